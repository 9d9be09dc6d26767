import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {selectCustomerAppointments} from '../../../features/appointments/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import type {Appointment} from '../../../services/api.generated';
import {TYPE_STYLES} from '../../jobs/appointmentStyles';
import {JobBadges} from '../../jobs/components/JobBadges';
import {useScheduleFormatters} from '../../jobs/useScheduleFormatters';
import {SectionPlaceholder} from '../../shared/SectionPlaceholder';
import {AppointmentFormSheet} from './AppointmentFormSheet';

function CustomerJobRow({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatSchedule} = useScheduleFormatters(appointment.locationId);
  const {icon, tone} = TYPE_STYLES[appointment.type];
  return (
    <ListRow
      title={t(`jobs.types.${appointment.type}`)}
      subtitle={formatSchedule(appointment)}
      leading={<IconBox name={icon} tone={tone} />}
      badges={<JobBadges appointment={appointment} />}
      onPress={() => navigation.navigate('Job', {appointmentId: appointment.id})}
    />
  );
}

export function CustomerJobsCard({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const form = useDisclosure();
  const appointments = useAppSelector(state => selectCustomerAppointments(state, customerId));
  return (
    <SectionCard
      title={t('calendar.customerJobs.title')}
      action={<Button variant="link" label={t('calendar.book')} onPress={form.open} />}>
      {appointments.map(appointment => (
        <CustomerJobRow key={appointment.id} appointment={appointment} />
      ))}
      {appointments.length === 0 && (
        <SectionPlaceholder partitionName="appointments" emptyMessage={t('calendar.customerJobs.empty')} />
      )}
      {form.isOpen && <AppointmentFormSheet draft={{customerId}} onClose={form.close} />}
    </SectionCard>
  );
}
