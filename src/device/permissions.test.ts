import {Platform} from 'react-native';
import {requestMultiple, requestNotifications} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function answerRequests(getStatus) {
  requestMultiple.mockImplementation(async names =>
    Object.fromEntries(names.map((name, index) => [name, getStatus(index === names.length - 1)])),
  );
}

test('requests read and write access to the calendar', async () => {
  answerRequests(() => 'granted');

  expect(await permissions.requestPermission('calendar')).toBe('granted');
  expect(requestMultiple).toHaveBeenLastCalledWith(
    Platform.select({
      ios: ['ios.permission.CALENDARS'],
      android: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
    }),
  );
});

test.each(['denied', 'blocked', 'unavailable'])('reports the camera status %s as denied', async status => {
  answerRequests(() => status);

  expect(await permissions.requestPermission('camera')).toBe('denied');
});

test('reports denial when any one calendar permission is denied', async () => {
  answerRequests(isLast => (isLast ? 'denied' : 'granted'));

  expect(await permissions.requestPermission('calendar')).toBe('denied');
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
])('reports the notification status %s as %s', async (status, expectedResult) => {
  requestNotifications.mockResolvedValue({status, settings: {}});

  expect(await permissions.requestPermission('notifications')).toBe(expectedResult);
});
