import {useTranslation} from 'react-i18next';
import {isLineUnreserved, listDoubleBookings} from '../../../server/src/domain/appointments';
import {formatAppointmentTitle} from '../../features/appointments/deviceEntries';
import {selectAppointments} from '../../features/appointments/selectors';
import {useRecord, useRecords} from '../../features/records/hooks';
import {useAppSelector} from '../../hooks/useStore';
import {useScheduleFormatters} from '../jobs/useScheduleFormatters';
import {buildAppointmentFields, isCompleteWallClock, type AppointmentFormValues} from './appointmentForm';

/** Returns a message for each double booking, and one for unreserved materials. None prevents saving. */
export function useBookingWarnings(appointmentId: string, values: AppointmentFormValues, locationId: string): string[] {
  const {t} = useTranslation();
  const {formatSchedule, timeZone} = useScheduleFormatters(locationId);
  const appointments = useAppSelector(selectAppointments);
  const users = useRecords('users');
  const order = useRecord('orders', values.orderId);

  const hasTimes = isCompleteWallClock(values.start) && isCompleteWallClock(values.end);
  const doubleBookings = hasTimes
    ? listDoubleBookings({...buildAppointmentFields(values, timeZone), id: appointmentId}, appointments)
    : [];
  const warnings: string[] = doubleBookings.map(({assigneeId, appointment}) =>
    t('calendar.form.doubleBooking', {
      assignee: users.find(user => user.id === assigneeId)?.name,
      title: formatAppointmentTitle(appointment, t),
      time: formatSchedule(appointment),
    }),
  );
  const unreservedLines = values.type === 'installation' && order ? order.lines.filter(isLineUnreserved) : [];
  if (unreservedLines.length > 0) {
    warnings.push(t('calendar.form.unreserved', {names: unreservedLines.map(line => line.name).join(', ')}));
  }
  return warnings;
}
