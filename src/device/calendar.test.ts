import CalendarEvents from 'react-native-calendar-events';
import {calendar} from './calendar';

jest.mock('react-native-calendar-events', () => ({
  __esModule: true,
  default: {findCalendars: jest.fn(), findEventById: jest.fn(), saveEvent: jest.fn(), removeEvent: jest.fn()},
}));

const EVENT = {
  title: 'Installation',
  startsAt: '2027-02-22T14:00:00Z',
  endsAt: '2027-02-22T18:00:00Z',
  location: '12 Elm St',
  notes: 'Gate code 4411',
};

function getSavedDetails() {
  return CalendarEvents.saveEvent.mock.lastCall[1];
}

beforeEach(() => {
  CalendarEvents.findEventById.mockResolvedValue(null);
  CalendarEvents.findCalendars.mockResolvedValue([
    {id: 'holidays', isPrimary: true, allowsModifications: false},
    {id: 'shared', isPrimary: false, allowsModifications: true},
    {id: 'personal', isPrimary: true, allowsModifications: true},
  ]);
});

test('creates an event in the primary writable calendar', async () => {
  CalendarEvents.saveEvent.mockResolvedValue('7');

  expect(await calendar.saveEvent(EVENT, null)).toBe('7');
  expect(getSavedDetails()).toMatchObject({calendarId: 'personal', startDate: '2027-02-22T14:00:00.000Z'});
});

test('updates an existing event', async () => {
  CalendarEvents.findEventById.mockResolvedValue({id: '7'});

  await calendar.saveEvent(EVENT, '7');

  expect(getSavedDetails().id).toBe('7');
});

test('creates an event again after the user deleted it', async () => {
  await calendar.saveEvent(EVENT, '7');

  expect(getSavedDetails().id).toBeUndefined();
});

test('ignores the removal of a missing event', async () => {
  await calendar.removeEvent('7');

  expect(CalendarEvents.removeEvent).not.toHaveBeenCalled();
});

test('rejects when calendar access is denied', async () => {
  CalendarEvents.findCalendars.mockRejectedValue(new Error('unauthorized to access calendar'));

  await expect(calendar.saveEvent(EVENT, null)).rejects.toThrow('unauthorized');
});

test('rejects when no calendar is writable', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([]);

  await expect(calendar.saveEvent(EVENT, null)).rejects.toThrow('no writable calendar');
});
