import {useTranslation} from 'react-i18next';
import {formatLocalDate} from '../../../../server/src/domain/wallClock';
import {Card, SectionCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {useToday} from '../../../hooks/useToday';
import {joinDetails} from '../../../utils/formatters';
import {RefreshableScrollView} from '../../shared/RefreshableScrollView';
import type {AppointmentDraft} from '../appointmentForm';
import type {CalendarColumn} from '../useCalendarColumns';
import {AgendaRow} from './AgendaRow';
import {DeviceCalendarSwitch} from './DeviceCalendarSwitch';

export function Agenda({columns, onCreate}: {columns: CalendarColumn[]; onCreate?(draft: AppointmentDraft): void}) {
  const {t} = useTranslation();
  const today = useToday();
  const bookedColumns = columns.filter(column => column.appointments.length > 0);
  const formatTitle = ({assigneeIds, title, date}: CalendarColumn) =>
    assigneeIds ? title : joinDetails(date === today && t('common.today'), formatLocalDate(date, 'EEEE, MMM d'));

  return (
    <RefreshableScrollView>
      {bookedColumns.map(column => (
        <SectionCard key={column.key} title={formatTitle(column)}>
          {column.appointments.map(appointment => (
            <AgendaRow key={appointment.id} appointment={appointment} date={column.date} />
          ))}
        </SectionCard>
      ))}
      {bookedColumns.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('calendar.empty.title')}
          hint={t('calendar.empty.hint')}
          action={onCreate && {label: t('calendar.book'), onPress: () => onCreate({date: columns[0]?.date})}}
        />
      )}
      <Card className="px-4 py-1">
        <DeviceCalendarSwitch />
      </Card>
    </RefreshableScrollView>
  );
}
