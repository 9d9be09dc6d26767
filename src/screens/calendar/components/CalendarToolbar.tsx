import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addDaysToDate} from '../../../../server/src/domain/time';
import {formatLocalDate, listWeekDates} from '../../../../server/src/domain/wallClock';
import {Button, IconButton} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chips';
import {Text} from '../../../components/Text';
import {usePermission} from '../../../features/session/hooks';
import {useLayout} from '../../../hooks/useLayout';
import {useToday} from '../../../hooks/useToday';
import type {CalendarView} from '../useCalendarColumns';
import {DeviceCalendarSwitch} from './DeviceCalendarSwitch';

interface CalendarToolbarProps {
  view: CalendarView;
  date: string;
  onChangeView(view: CalendarView): void;
  onChangeDate(date: string): void;
}

function formatWeek(date: string): string {
  const dates = listWeekDates(date);
  return [dates[0] ?? date, dates[6] ?? date].map(boundary => formatLocalDate(boundary, 'MMM d')).join(' – ');
}

export function CalendarToolbar({view, date, onChangeView, onChangeDate}: CalendarToolbarProps) {
  const {t} = useTranslation();
  const {isPhone, hasTwoPanes} = useLayout();
  const today = useToday();
  const canSchedule = usePermission('schedule.manage');
  const views: CalendarView[] = canSchedule ? ['day', 'week', 'installers'] : ['day', 'week'];
  const period = view === 'week' ? 'week' : 'day';
  const dayCount = period === 'week' ? 7 : 1;
  const isTodayShown = period === 'week' ? listWeekDates(date).includes(today) : date === today;

  return (
    <View className={hasTwoPanes ? 'flex-row items-center gap-6' : 'gap-1'}>
      <View className={`flex-row items-center gap-2 ${hasTwoPanes ? 'flex-1' : ''}`}>
        <IconButton
          icon="chevron-left"
          label={t(`calendar.previous.${period}`)}
          onPress={() => onChangeDate(addDaysToDate(date, -dayCount))}
        />
        <IconButton
          icon="chevron-right"
          label={t(`calendar.next.${period}`)}
          onPress={() => onChangeDate(addDaysToDate(date, dayCount))}
        />
        <Text role="heading" variant="heading" className="shrink px-2">
          {period === 'week' ? formatWeek(date) : formatLocalDate(date, isPhone ? 'EEE, MMMM d' : 'EEEE, MMMM d')}
        </Text>
        {!isTodayShown && <Button variant="tinted" label={t('common.today')} onPress={() => onChangeDate(today)} />}
      </View>
      <View className={`items-center justify-between gap-6 ${hasTwoPanes ? 'flex-row-reverse' : 'flex-row'}`}>
        <ChipGroup
          isWrapped
          options={views.map(value => ({value, label: t(`calendar.views.${value}`)}))}
          value={view}
          onChange={onChangeView}
        />
        {!isPhone && <DeviceCalendarSwitch />}
      </View>
    </View>
  );
}
