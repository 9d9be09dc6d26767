import type CalendarEvents from 'react-native-calendar-events';

import type {DeviceCalendar} from './deviceServices';

/** On iOS the library creates its event store when it loads, and a store created before access is granted is empty. */
function loadLibrary(): typeof CalendarEvents {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first use, after the permission prompt.
  return require('react-native-calendar-events').default;
}

async function hasEvent(eventId: string): Promise<boolean> {
  return Boolean(await loadLibrary().findEventById(eventId));
}

/** Without a `calendarId` the library writes to calendar 1 on Android, which may be missing or read-only. */
async function findWritableCalendarId(): Promise<string> {
  const calendars = (await loadLibrary().findCalendars()).filter(candidate => candidate.allowsModifications);
  const writableCalendar = calendars.find(candidate => candidate.isPrimary) ?? calendars[0];
  if (!writableCalendar) {
    throw new Error('The device has no writable calendar');
  }
  return writableCalendar.id;
}

export const calendar: DeviceCalendar = {
  async saveEvent(event, eventId) {
    const target = eventId && (await hasEvent(eventId)) ? {id: eventId} : {calendarId: await findWritableCalendarId()};
    return loadLibrary().saveEvent(event.title, {
      ...target,
      // Android parses only UTC timestamps with milliseconds.
      startDate: new Date(event.startsAt).toISOString(),
      endDate: new Date(event.endsAt).toISOString(),
      location: event.location,
      // iOS reads `notes` and Android reads `description`.
      notes: event.notes,
      description: event.notes,
    });
  },
  async removeEvent(eventId) {
    if (await hasEvent(eventId)) {
      await loadLibrary().removeEvent(eventId);
    }
  },
};
