import {useEffect, useMemo, useRef, useState} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Text} from '../../../components/Text';
import {calculateHourRange, layOutSegments, listDaySegments} from '../../../features/appointments/dayLayout';
import {selectTimeZone} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {AppointmentDraft} from '../appointmentForm';
import type {CalendarColumn} from '../useCalendarColumns';
import {AXIS_WIDTH, HourAxis, TimeColumn} from './TimeColumn';

const HEADER_HEIGHT = 64;
const MIN_HOUR_HEIGHT = 64;
const MIN_DAY_LANE_WIDTH = 84;
const MIN_ASSIGNEE_LANE_WIDTH = 160;

interface Size {
  width: number;
  height: number;
}

interface TimeGridProps {
  columns: CalendarColumn[];
  /** Called for a tap on a free hour. */
  onCreate?(draft: AppointmentDraft): void;
  /** Called for a tap on a column's header. */
  onOpenDay?(date: string): void;
}

interface ColumnHeaderProps extends Pick<TimeGridProps, 'onOpenDay'> {
  column: CalendarColumn;
  isToday: boolean;
  width: number;
}

function ColumnHeader({column, isToday, width, onOpenDay}: ColumnHeaderProps) {
  return (
    <Pressable
      role={onOpenDay && 'button'}
      disabled={!onOpenDay}
      onPress={() => onOpenDay?.(column.date)}
      className="flex-row items-center gap-2 border-l border-border px-3 active:opacity-70"
      style={{width}}>
      {Boolean(column.assigneeIds?.length) && <Avatar name={column.title} />}
      <Text
        variant="strong"
        color={isToday && !column.assigneeIds ? 'primary-text' : 'foreground'}
        numberOfLines={2}
        className="shrink">
        {column.title}
      </Text>
    </Pressable>
  );
}

/** A column's width is proportional to its lane count, so that overlapping appointments stay readable. */
function layOutGrid(columns: CalendarColumn[], timeZone: string, size: Size) {
  const segmentLists = columns.map(column => listDaySegments(column.appointments, column.date, timeZone));
  const hourRange = calculateHourRange(segmentLists.flat());
  const lanedColumns = columns.map((column, index) => {
    const blocks = layOutSegments(segmentLists[index] ?? [], hourRange);
    return {column, blocks, laneCount: Math.max(1, ...blocks.map(block => block.laneCount))};
  });
  const totalLaneCount = lanedColumns.reduce((count, {laneCount}) => count + laneCount, 0);
  const minLaneWidth = columns[0]?.assigneeIds ? MIN_ASSIGNEE_LANE_WIDTH : MIN_DAY_LANE_WIDTH;
  const laneWidth = Math.max(minLaneWidth, (size.width - AXIS_WIDTH) / totalLaneCount);
  const hourCount = hourRange.endHour - hourRange.startHour;
  return {
    scale: {...hourRange, hourHeight: Math.max(MIN_HOUR_HEIGHT, (size.height - HEADER_HEIGHT) / hourCount)},
    gridColumns: lanedColumns.map(({laneCount, ...gridColumn}) => ({...gridColumn, width: laneCount * laneWidth})),
  };
}

function SizedTimeGrid({columns, size, onCreate, onOpenDay}: TimeGridProps & {size: Size}) {
  const timeZone = useAppSelector(selectTimeZone);
  const today = useToday();
  const {scale, gridColumns} = useMemo(() => layOutGrid(columns, timeZone, size), [columns, timeZone, size]);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsets = gridColumns.flatMap(({blocks}) => blocks.map(block => block.offsetMinutes));
  const firstBlockTop = offsets.length > 0 ? (Math.min(...offsets) / 60) * scale.hourHeight : 0;
  const isFirstBlockVisible = firstBlockTop + scale.hourHeight <= size.height - HEADER_HEIGHT;
  const scrollY = isFirstBlockVisible ? 0 : firstBlockTop - scale.hourHeight;

  // A day with only evening appointments would otherwise look empty.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: scrollY, animated: false});
  }, [scrollY]);

  return (
    <ScrollView horizontal>
      <View>
        <View className="flex-row border-b border-border" style={{height: HEADER_HEIGHT, paddingLeft: AXIS_WIDTH}}>
          {gridColumns.map(({column, width}) => (
            <ColumnHeader
              key={column.id}
              column={column}
              isToday={column.date === today}
              width={width}
              onOpenDay={onOpenDay}
            />
          ))}
        </View>
        <ScrollView ref={scrollViewRef} tabIndex={0} className="flex-1" contentContainerClassName="flex-row">
          <HourAxis scale={scale} />
          {gridColumns.map(gridColumn => (
            <TimeColumn
              key={gridColumn.column.id}
              {...gridColumn}
              scale={scale}
              isToday={gridColumn.column.date === today}
              onCreate={onCreate}
            />
          ))}
        </ScrollView>
      </View>
    </ScrollView>
  );
}

/** Fills its parent. It measures that first, so that the cells and blocks render once, at their final size. */
export function TimeGrid(props: TimeGridProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View className="flex-1" onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout)}>
      {size && <SizedTimeGrid {...props} size={size} />}
    </View>
  );
}
