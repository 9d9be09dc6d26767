import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {listDayAppointments} from '../../../features/appointments/dayLayout';
import {selectLocationAppointments} from '../../../features/appointments/selectors';
import {selectTimeZone} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {SectionPlaceholder} from '../../shared/SectionPlaceholder';
import {AgendaRow} from './AgendaRow';

export function TodayCard({className}: {className?: string}) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const today = useToday();
  const timeZone = useAppSelector(selectTimeZone);
  const locationAppointments = useAppSelector(selectLocationAppointments);
  const appointments = useMemo(
    () => listDayAppointments(locationAppointments, today, timeZone),
    [locationAppointments, today, timeZone],
  );
  return (
    <SectionCard
      title={t('common.today')}
      className={className}
      action={<Button variant="link" label={t('calendar.title')} onPress={() => openTab('Calendar')} />}>
      {appointments.map(appointment => (
        <AgendaRow key={appointment.id} appointment={appointment} date={today} />
      ))}
      {appointments.length === 0 && (
        <SectionPlaceholder partitionName="appointments" emptyMessage={t('jobs.nothingToday')} />
      )}
    </SectionCard>
  );
}
