import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatLocalDate, getDayRange} from '../../../../server/src/domain/wallClock';
import {IconButton} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {selectTimeZone} from '../../../features/session/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {Appointment} from '../../../services/api.generated';
import type {AppointmentDraft} from '../appointmentForm';
import type {CalendarColumn} from '../useCalendarColumns';
import {AppointmentBlock} from './AppointmentBlock';

const DATE_WIDTH = 72;
const ACTION_WIDTH = 52;
const BLOCK_GAP = 8;
const MIN_BLOCK_WIDTH = 170;

interface WeekRowsProps {
  columns: CalendarColumn[];
  onCreate?(draft: AppointmentDraft): void;
  onOpenDay(date: string): void;
}

interface DayRowProps extends Omit<WeekRowsProps, 'columns'> {
  column: CalendarColumn;
  blockWidth: number;
  minHeight: number;
  isFirst: boolean;
}

function DayRow({
  column: {date, title, appointments},
  blockWidth,
  minHeight,
  isFirst,
  onCreate,
  onOpenDay,
}: DayRowProps) {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const isToday = useToday() === date;
  const day = getDayRange(date, useAppSelector(selectTimeZone));

  function formatHours({start, end}: Appointment): string {
    const times = {start: formatTime(start), end: formatTime(end)};
    if (start < day.start) {
      return t(end > day.end ? 'calendar.hours.allDay' : 'calendar.hours.until', times);
    }
    return t(end > day.end ? 'calendar.hours.from' : 'calendar.hours.range', times);
  }

  return (
    <View
      role="group"
      aria-label={title}
      className={`flex-row ${isFirst ? '' : 'border-t border-border'}`}
      style={{minHeight}}>
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => onOpenDay(date)}
        className="items-center gap-1 py-3 active:opacity-70"
        style={{width: DATE_WIDTH}}>
        <Text variant="label" color={isToday ? 'primary-text' : 'secondary'}>
          {formatLocalDate(date, 'EEE')}
        </Text>
        <View className={`min-h-9 min-w-9 items-center justify-center rounded-full ${isToday ? 'bg-primary' : ''}`}>
          <Text variant="heading" color={isToday ? 'on-primary' : 'foreground'}>
            {formatLocalDate(date, 'd')}
          </Text>
        </View>
      </Pressable>
      <View className="flex-1 flex-row flex-wrap content-start py-3" style={{gap: BLOCK_GAP}}>
        {appointments.map(appointment => (
          <AppointmentBlock
            key={appointment.id}
            appointment={appointment}
            width={blockWidth}
            timeLabel={formatHours(appointment)}
          />
        ))}
        {appointments.length === 0 && (
          <Text color="secondary" className="py-3">
            {t('calendar.empty.title')}
          </Text>
        )}
      </View>
      <View className="items-center py-3" style={{width: ACTION_WIDTH}}>
        {onCreate && (
          <IconButton
            variant="plain"
            icon="plus"
            label={t('calendar.bookOn', {day: title})}
            onPress={() => onCreate({date})}
          />
        )}
      </View>
    </View>
  );
}

/** The week with one row per day, for a window in which seven columns could not hold a name. */
export function WeekRows({columns, ...rowProps}: WeekRowsProps) {
  const [size, setSize] = useState({width: 0, height: 0});
  const blocksWidth = size.width - DATE_WIDTH - ACTION_WIDTH + BLOCK_GAP;
  const blocksPerRow = Math.max(1, Math.floor(blocksWidth / (MIN_BLOCK_WIDTH + BLOCK_GAP)));
  return (
    <View className="flex-1" onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout)}>
      {size.width > 0 && (
        <FlashList
          data={columns}
          keyExtractor={column => column.id}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item, index}) => (
            <DayRow
              {...rowProps}
              column={item}
              blockWidth={Math.floor(blocksWidth / blocksPerRow) - BLOCK_GAP}
              // The spare share lets a busy day grow without scrolling.
              minHeight={Math.floor(size.height / (columns.length + 1))}
              isFirst={index === 0}
            />
          )}
        />
      )}
    </View>
  );
}
