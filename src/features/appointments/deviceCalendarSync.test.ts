import {createMemoryDevice} from '../../../dev/device/memoryDevice';
import {DeviceCalendarSync} from './deviceCalendarSync';

const EVENT = {
  title: 'Install · Maya Okafor',
  startsAt: '2027-03-15T13:00:00.000Z',
  endsAt: '2027-03-15T19:00:00.000Z',
  location: '92 Quarry Road',
  notes: '',
};
const EVENTS = new Map([['job-1', EVENT]]);

function createFixture() {
  const device = createMemoryDevice('');
  return {
    device,
    calendarSync: new DeviceCalendarSync(device, 'user-1'),
    listEvents: () => [...device.state.calendarEvents.values()],
  };
}

test('creates one event when two runs overlap', async () => {
  const {calendarSync, listEvents} = createFixture();

  await Promise.all([calendarSync.replaceEvents(EVENTS), calendarSync.replaceEvents(EVENTS)]);

  expect(listEvents()).toEqual([EVENT]);
});

test('updates the same event after a restart', async () => {
  const {device, calendarSync, listEvents} = createFixture();
  const movedEvent = {...EVENT, startsAt: '2027-03-15T14:00:00.000Z'};
  await calendarSync.replaceEvents(EVENTS);

  await new DeviceCalendarSync(device, 'user-1').replaceEvents(new Map([['job-1', movedEvent]]));

  expect(listEvents()).toEqual([movedEvent]);
});

test('removes the event of an appointment that is gone', async () => {
  const {calendarSync, listEvents} = createFixture();
  await calendarSync.replaceEvents(EVENTS);

  await calendarSync.replaceEvents(new Map());

  expect(listEvents()).toEqual([]);
});

test("keeps another user's events on a shared device", async () => {
  const {device, calendarSync, listEvents} = createFixture();
  await calendarSync.replaceEvents(EVENTS);

  await new DeviceCalendarSync(device, 'user-2').replaceEvents(new Map());

  expect(listEvents()).toEqual([EVENT]);
});

test('writes the event in the run after a failed one', async () => {
  const {device, calendarSync, listEvents} = createFixture();
  jest.spyOn(device.calendar, 'saveEvent').mockRejectedValueOnce(new Error('No writable calendar'));
  await expect(calendarSync.replaceEvents(EVENTS)).rejects.toThrow();

  await calendarSync.replaceEvents(EVENTS);

  expect(listEvents()).toEqual([EVENT]);
});
