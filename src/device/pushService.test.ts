import notifee, {EventType} from '@notifee/react-native';
import {permissions} from './permissions';
import {createPushService} from './pushService';

jest.mock('./permissions', () => ({permissions: {requestPermission: jest.fn()}}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
  AndroidImportance: {HIGH: 4},
  EventType: {DISMISSED: 0, PRESS: 1},
  TriggerType: {TIMESTAMP: 0},
  default: {
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const HOUR_MS = 3_600_000;
const MESSAGE = {id: 'a', title: 'Payment received', body: '$200.00', link: 'floorwright://orders/1'};

function emitEvent(type) {
  return notifee.onForegroundEvent.mock.lastCall[0]({type, detail: {notification: {data: {link: MESSAGE.link}}}});
}

function listScheduledIds() {
  return notifee.createTriggerNotification.mock.calls.map(([notification]) => notification.id);
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each(['granted', 'denied'])('reports a %s notification permission', async result => {
  permissions.requestPermission.mockResolvedValue(result);

  expect(await createPushService().register()).toBe(result);
});

test('shows a notification that carries its link', async () => {
  await createPushService().showLocal(MESSAGE);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({id: 'a', data: {link: MESSAGE.link}}),
  );
});

test('delivers a tap that came before any listener', async () => {
  const pushService = createPushService();
  const listener = jest.fn();
  await emitEvent(EventType.PRESS);

  pushService.onOpen(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE.link]]);
});

test('opens nothing when a notification is dismissed', async () => {
  const listener = jest.fn();
  createPushService().onOpen(listener);

  await emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('replaces the scheduled reminders with those in the future', async () => {
  await createPushService().setReminders([
    {...MESSAGE, id: 'past', showAtMs: Date.now() - HOUR_MS},
    {...MESSAGE, id: 'future', showAtMs: Date.now() + HOUR_MS},
  ]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalled();
  expect(listScheduledIds()).toEqual(['future']);
});

test('schedules only the 50 earliest reminders', async () => {
  const reminders = Array.from({length: 60}, (_, index) => ({
    ...MESSAGE,
    id: `hour-${60 - index}`,
    showAtMs: Date.now() + (60 - index) * HOUR_MS,
  }));

  await createPushService().setReminders(reminders);

  expect(listScheduledIds().at(-1)).toBe('hour-50');
});
