import type {TFunction} from 'i18next';
import type {CalendarEvent, Reminder} from '../../device/deviceServices';
import type {Appointment} from '../../services/api.generated';
import {joinDetails} from '../../utils/formatters';

const REMINDER_LEAD_TIME_MS = 60 * 60 * 1000;
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 50;

export function formatAppointmentTitle(appointment: Pick<Appointment, 'type' | 'customerName'>, t: TFunction): string {
  return joinDetails(t(`jobs.types.${appointment.type}`), appointment.customerName);
}

/** Returns an event for each appointment that the user is assigned to or booked, by appointment id. */
export function buildCalendarEvents(
  appointments: readonly Appointment[],
  userId: string,
  t: TFunction,
): Map<string, CalendarEvent> {
  return new Map(
    appointments
      .filter(
        ({status, assigneeIds, createdBy}) =>
          status !== 'cancelled' && (assigneeIds.includes(userId) || createdBy === userId),
      )
      .map(appointment => [
        appointment.id,
        {
          title: formatAppointmentTitle(appointment, t),
          startsAt: appointment.start,
          endsAt: appointment.end,
          location: appointment.address,
          notes: [appointment.customerPhone, appointment.notes].filter(Boolean).join('\n'),
        },
      ]),
  );
}

/** Returns a reminder one hour before each of the next scheduled appointments, given earliest first. */
export function buildReminders(appointments: readonly Appointment[], now: string, t: TFunction): Reminder[] {
  return appointments
    .filter(appointment => appointment.status === 'scheduled' && appointment.start > now)
    .slice(0, MAX_REMINDER_COUNT)
    .map(appointment => ({
      id: `reminder-${appointment.id}`,
      title: formatAppointmentTitle(appointment, t),
      body: joinDetails(t('calendar.reminder'), appointment.address),
      link: `floorwright://jobs/${appointment.id}`,
      showAtMs: Date.parse(appointment.start) - REMINDER_LEAD_TIME_MS,
    }));
}
