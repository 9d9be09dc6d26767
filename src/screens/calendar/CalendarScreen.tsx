import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {usePermission} from '../../features/session/hooks';
import {useLayout} from '../../hooks/useLayout';
import {useToday} from '../../hooks/useToday';
import {HeaderAction} from '../shared/HeaderAction';
import {LoadedContent} from '../shared/LoadedContent';
import {Screen} from '../shared/Screen';
import type {AppointmentDraft} from './appointmentForm';
import {Agenda} from './components/Agenda';
import {AppointmentFormSheet} from './components/AppointmentFormSheet';
import {CalendarToolbar} from './components/CalendarToolbar';
import {TimeGrid} from './components/TimeGrid';
import {WeekRows} from './components/WeekRows';
import {useCalendarColumns, type CalendarView} from './useCalendarColumns';

export function CalendarScreen() {
  const {t} = useTranslation();
  const {isPhone, hasTwoPanes} = useLayout();
  const canSchedule = usePermission('schedule.manage');
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [view, setView] = useState<CalendarView>(canSchedule && !isPhone ? 'installers' : 'week');
  const [draft, setDraft] = useState<AppointmentDraft>();
  const date = selectedDate ?? today;
  const columns = useCalendarColumns(view, date);
  const openDraft = canSchedule ? setDraft : undefined;
  const emptyState: EmptyStateProps = {
    icon: 'calendar-blank-outline',
    title: t('calendar.empty.title'),
    hint: t(canSchedule ? 'calendar.empty.hint' : 'jobs.empty.hint'),
    action: canSchedule ? {label: t('calendar.book'), onPress: () => setDraft({date})} : undefined,
  };

  function openDay(dayDate: string): void {
    setSelectedDate(dayDate);
    setView('day');
  }

  function renderCalendar() {
    if (isPhone) {
      return <Agenda columns={columns} emptyState={emptyState} />;
    }
    const isEmpty = columns.every(column => column.appointments.length === 0);
    if (view === 'week' && !hasTwoPanes) {
      return (
        <Card className="flex-1">
          {isEmpty ? (
            <EmptyState {...emptyState} />
          ) : (
            <WeekRows columns={columns} onCreate={openDraft} onOpenDay={openDay} />
          )}
        </Card>
      );
    }
    return (
      <Card className="flex-1">
        <TimeGrid columns={columns} onCreate={openDraft} onOpenDay={view === 'week' ? openDay : undefined} />
        {isEmpty && (
          // The free hours around the card stay tappable.
          <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center">
            <Card>
              <EmptyState {...emptyState} />
            </Card>
          </View>
        )}
      </Card>
    );
  }

  return (
    <Screen
      title={t('calendar.title')}
      actions={canSchedule && <HeaderAction icon="plus" label={t('calendar.new')} onPress={() => setDraft({date})} />}>
      <View className="flex-1 gap-3">
        <CalendarToolbar view={view} date={date} onChangeView={setView} onChangeDate={setSelectedDate} />
        <LoadedContent partitionName="appointments">{renderCalendar()}</LoadedContent>
      </View>
      {draft && <AppointmentFormSheet draft={draft} onBooked={setSelectedDate} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}
