import type {CalendarEvent, DeviceServices} from '../../device/deviceServices';

type CalendarDevice = Pick<DeviceServices, 'calendar' | 'keyValueStorage'>;

/** What this device last wrote for an appointment. */
interface StoredEvent {
  appointmentId: string;
  eventId: string;
  event: CalendarEvent;
}

/** Mirrors one user's appointments in the device calendar. Event ids never leave the device. */
export class DeviceCalendarSync {
  private lastRun: Promise<unknown> = Promise.resolve();
  private readonly keyPrefix: string;

  constructor(
    private readonly device: CalendarDevice,
    userId: string,
  ) {
    this.keyPrefix = `deviceCalendar.${userId}.event.`;
  }

  /**
   * Makes the calendar hold exactly `eventsByAppointmentId`. Runs are sequential, since two concurrent
   * runs would both create an event that neither has stored yet.
   */
  replaceEvents(eventsByAppointmentId: ReadonlyMap<string, CalendarEvent>): Promise<void> {
    const run = this.lastRun.then(() => this.writeDifferences(eventsByAppointmentId));
    this.lastRun = run.catch(() => undefined);
    return run;
  }

  private async writeDifferences(eventsByAppointmentId: ReadonlyMap<string, CalendarEvent>): Promise<void> {
    const {calendar, keyValueStorage} = this.device;
    const storedEvents = (await keyValueStorage.listValues(this.keyPrefix)).map(
      json => JSON.parse(json) as StoredEvent,
    );
    const storedByAppointmentId = new Map(storedEvents.map(stored => [stored.appointmentId, stored]));

    for (const {appointmentId, eventId} of storedEvents) {
      if (!eventsByAppointmentId.has(appointmentId)) {
        await calendar.removeEvent(eventId);
        await keyValueStorage.removeItem(this.keyPrefix + appointmentId);
      }
    }
    for (const [appointmentId, event] of eventsByAppointmentId) {
      const stored = storedByAppointmentId.get(appointmentId);
      if (JSON.stringify(stored?.event) !== JSON.stringify(event)) {
        const eventId = await calendar.saveEvent(event, stored?.eventId ?? null);
        await keyValueStorage.setItem(this.keyPrefix + appointmentId, JSON.stringify({appointmentId, eventId, event}));
      }
    }
  }
}
