import {format} from 'date-fns';
import {useState} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {getLocalDate} from '../../../../server/src/domain/time';
import {getMinuteOfDay} from '../../../../server/src/domain/wallClock';
import {Avatar} from '../../../components/Avatar';
import {Text} from '../../../components/Text';
import {
  calculateHourRange,
  layOutSegments,
  listDaySegments,
  type HourRange,
} from '../../../features/appointments/dayLayout';
import {selectTimeZone} from '../../../features/session/selectors';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector} from '../../../hooks/useStore';
import type {AppointmentDraft} from '../appointmentForm';
import type {CalendarColumn} from '../useCalendarColumns';
import {AppointmentBlock} from './AppointmentBlock';

const MIN_HOUR_HEIGHT = 64;
const AXIS_WIDTH = 64;
const MIN_DAY_WIDTH = 70;
const MIN_ASSIGNEE_WIDTH = 160;

interface TimeGridProps {
  columns: CalendarColumn[];
  /** Called for a tap on a free hour. */
  onCreate?(draft: AppointmentDraft): void;
  /** Called for a tap on a column's header. */
  onOpenDay?(date: string): void;
}

function listHours({startHour, endHour}: HourRange): number[] {
  return Array.from({length: endHour - startHour}, (_unused, index) => startHour + index);
}

function formatHour(hour: number, pattern: string): string {
  return format(new Date(2000, 0, 1, hour), pattern);
}

interface ColumnHeaderProps {
  column: CalendarColumn;
  isToday: boolean;
  laneCount: number;
  onOpenDay?(date: string): void;
}

function ColumnHeader({column, isToday, laneCount, onOpenDay}: ColumnHeaderProps) {
  return (
    <Pressable
      role={onOpenDay && 'button'}
      disabled={!onOpenDay}
      onPress={() => onOpenDay?.(column.date)}
      className="min-h-16 justify-center border-l border-border active:opacity-70"
      style={{flex: laneCount}}>
      <View className="flex-row items-center gap-2 px-3">
        {Boolean(column.assigneeIds?.length) && <Avatar name={column.title} />}
        <Text
          variant="strong"
          color={isToday && !column.assigneeIds ? 'primary-text' : 'foreground'}
          numberOfLines={2}
          className="shrink">
          {column.title}
        </Text>
      </View>
    </Pressable>
  );
}

/** A column's width is proportional to its `laneCount`, so that overlapping appointments stay readable. */
function layOutColumns(columns: CalendarColumn[], timeZone: string) {
  const segmentLists = columns.map(column => listDaySegments(column.appointments, column.date, timeZone));
  const hourRange = calculateHourRange(segmentLists.flat());
  const grid = columns.map((column, index) => {
    const blocks = layOutSegments(segmentLists[index] ?? [], hourRange);
    return {column, blocks, maxLaneCount: Math.max(1, ...blocks.map(block => block.laneCount))};
  });
  return {grid, hourRange};
}

export function TimeGrid({columns, onCreate, onOpenDay}: TimeGridProps) {
  const timeZone = useAppSelector(selectTimeZone);
  const now = useNow();
  const [viewportHeight, setViewportHeight] = useState(0);
  const today = getLocalDate(now, timeZone);
  const {grid, hourRange} = layOutColumns(columns, timeZone);
  const hours = listHours(hourRange);
  const hourHeight = Math.max(MIN_HOUR_HEIGHT, Math.floor(viewportHeight / hours.length));
  const getHeight = (minuteCount: number) => (minuteCount / 60) * hourHeight;
  const nowTop = getHeight(getMinuteOfDay(now, timeZone) - hourRange.startHour * 60);
  const isNowShown = nowTop >= 0 && nowTop < hours.length * hourHeight;
  const totalLaneCount = grid.reduce((count, {maxLaneCount}) => count + maxLaneCount, 0);
  const minWidth = AXIS_WIDTH + totalLaneCount * (columns[0]?.assigneeIds ? MIN_ASSIGNEE_WIDTH : MIN_DAY_WIDTH);

  return (
    <ScrollView horizontal contentContainerClassName="grow">
      <View className="grow" style={{width: minWidth}}>
        <View className="flex-row border-b border-border" style={{paddingLeft: AXIS_WIDTH}}>
          {grid.map(({column, maxLaneCount}) => (
            <ColumnHeader
              key={column.key}
              column={column}
              isToday={column.date === today}
              laneCount={maxLaneCount}
              onOpenDay={onOpenDay}
            />
          ))}
        </View>
        <ScrollView
          tabIndex={0}
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          className="flex-1"
          contentContainerClassName="grow flex-row">
          <View aria-hidden style={{width: AXIS_WIDTH}}>
            {hours.map(hour => (
              <View key={hour} className="items-end pr-2.5 pt-0.5" style={{height: hourHeight}}>
                <Text variant="caption">{formatHour(hour, 'h a')}</Text>
              </View>
            ))}
          </View>
          {grid.map(({column, blocks, maxLaneCount}) => (
            <View
              key={column.key}
              role="group"
              aria-label={column.title}
              className="border-l border-border"
              style={{flex: maxLaneCount}}>
              {hours.map(hour => (
                <Pressable
                  key={hour}
                  aria-hidden
                  tabIndex={-1}
                  disabled={!onCreate}
                  onPress={() =>
                    onCreate?.({
                      date: column.date,
                      clockTime: formatHour(hour, 'HH:mm'),
                      assigneeIds: column.assigneeIds,
                    })
                  }
                  className="border-b border-border active:bg-muted"
                  style={{height: hourHeight}}
                />
              ))}
              {blocks.map(({appointment, offsetMinutes, durationMinutes, laneIndex, laneCount}) => (
                <View
                  key={appointment.id}
                  className="absolute p-0.5"
                  style={{
                    top: getHeight(offsetMinutes),
                    height: getHeight(durationMinutes),
                    left: `${(laneIndex * 100) / laneCount}%`,
                    width: `${100 / laneCount}%`,
                  }}>
                  <AppointmentBlock appointment={appointment} />
                </View>
              ))}
              {isNowShown && column.date === today && (
                <View
                  pointerEvents="none"
                  className="absolute -left-px right-0 h-0.5 bg-danger"
                  style={{top: nowTop}}
                />
              )}
            </View>
          ))}
        </ScrollView>
      </View>
    </ScrollView>
  );
}
