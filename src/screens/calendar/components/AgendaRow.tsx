import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getLocalDate} from '../../../../server/src/domain/time';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {formatAppointmentTitle} from '../../../features/appointments/deviceEntries';
import {useRecord} from '../../../features/records/hooks';
import type {Appointment} from '../../../services/api.generated';
import {JobBadges} from '../../jobs/components/JobBadges';
import {useScheduleFormatters} from '../../jobs/useScheduleFormatters';

/** An appointment in the list of one `date`. */
export function AgendaRow({appointment, date}: {appointment: Appointment; date: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime, timeZone} = useScheduleFormatters(appointment.locationId);
  const assignee = useRecord('users', appointment.assigneeIds[0]);
  const isFirstDay = getLocalDate(appointment.start, timeZone) === date;
  return (
    <ListRow
      title={formatAppointmentTitle(appointment, t)}
      subtitle={appointment.address}
      leading={
        <View className="min-w-[70px]">
          <Text variant="strong">{isFirstDay ? formatTime(appointment.start) : t('calendar.continued')}</Text>
        </View>
      }
      trailing={assignee && <Avatar name={assignee.name} />}
      badges={<JobBadges appointment={appointment} />}
      onPress={() => navigation.navigate('Job', {appointmentId: appointment.id})}
    />
  );
}
