import {format} from 'date-fns';
import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {getMinuteOfDay} from '../../../../server/src/domain/wallClock';
import {Text} from '../../../components/Text';
import type {DayBlock, HourRange} from '../../../features/appointments/dayLayout';
import {selectTimeZone} from '../../../features/session/selectors';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector} from '../../../hooks/useStore';
import type {Appointment} from '../../../services/api.generated';
import type {AppointmentDraft} from '../appointmentForm';
import type {CalendarColumn} from '../useCalendarColumns';
import {AppointmentBlock} from './AppointmentBlock';

export const AXIS_WIDTH = 64;
const BLOCK_INSET = 2;

interface TimeScale extends HourRange {
  hourHeight: number;
}

function listHours({startHour, endHour}: HourRange): number[] {
  return Array.from({length: endHour - startHour}, (_unused, index) => startHour + index);
}

function formatHour(hour: number, pattern: string): string {
  return format(new Date(2000, 0, 1, hour), pattern);
}

export const HourAxis = memo(function HourAxis({scale}: {scale: TimeScale}) {
  return (
    <View aria-hidden style={{width: AXIS_WIDTH}}>
      {listHours(scale).map(hour => (
        <View key={hour} className="items-end pr-2.5 pt-0.5" style={{height: scale.hourHeight}}>
          <Text variant="caption">{formatHour(hour, 'h a')}</Text>
        </View>
      ))}
    </View>
  );
});

function CurrentTimeLine({scale: {startHour, endHour, hourHeight}}: {scale: TimeScale}) {
  const hour = getMinuteOfDay(useNow(), useAppSelector(selectTimeZone)) / 60;
  if (hour < startHour || hour >= endHour) {
    return null;
  }
  return (
    <View
      pointerEvents="none"
      className="absolute -left-px right-0 h-0.5 bg-danger"
      style={{top: (hour - startHour) * hourHeight}}
    />
  );
}

interface TimeColumnProps {
  column: CalendarColumn;
  blocks: DayBlock<Appointment>[];
  width: number;
  scale: TimeScale;
  isToday: boolean;
  onCreate?(draft: AppointmentDraft): void;
}

export const TimeColumn = memo(function TimeColumn({column, blocks, width, scale, isToday, onCreate}: TimeColumnProps) {
  const {date, assigneeIds} = column;
  const minuteHeight = scale.hourHeight / 60;
  return (
    <View role="group" aria-label={column.title} className="border-l border-border" style={{width}}>
      {listHours(scale).map(hour => (
        <Pressable
          key={hour}
          aria-hidden
          tabIndex={-1}
          disabled={!onCreate}
          onPress={() => onCreate?.({date, clockTime: formatHour(hour, 'HH:mm'), assigneeIds})}
          className="border-b border-border active:bg-muted"
          style={{height: scale.hourHeight}}
        />
      ))}
      {blocks.map(({appointment, offsetMinutes, durationMinutes, laneIndex, laneCount}) => (
        <View
          key={appointment.id}
          className="absolute"
          style={{
            top: offsetMinutes * minuteHeight + BLOCK_INSET,
            left: (laneIndex * width) / laneCount + BLOCK_INSET,
          }}>
          <AppointmentBlock
            appointment={appointment}
            width={width / laneCount - 2 * BLOCK_INSET}
            height={durationMinutes * minuteHeight - 2 * BLOCK_INSET}
          />
        </View>
      ))}
      {isToday && <CurrentTimeLine scale={scale} />}
    </View>
  );
});
