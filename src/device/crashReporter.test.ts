import * as firebase from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

function createReporter({isFirebaseLinked}) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isFirebaseLinked ? {} : null);
  return createCrashReporter();
}

beforeEach(() => jest.clearAllMocks());

test('does not start Firebase in a build without credentials', () => {
  createReporter({isFirebaseLinked: false}).recordError(new Error('Render failed'));

  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
});

test('records an error', () => {
  const error = new Error('Render failed');

  createReporter({isFirebaseLinked: true}).recordError(error);

  expect(firebase.recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('omits the content of a thrown value that is not an Error', () => {
  createReporter({isFirebaseLinked: true}).recordError({customerName: 'Maya Okafor'});

  expect(firebase.recordError).toHaveBeenCalledWith('crashlytics', new Error('Thrown object value'));
});

test('clears the user id on sign-out', () => {
  createReporter({isFirebaseLinked: true}).setUserId(null);

  expect(firebase.setUserId).toHaveBeenCalledWith('crashlytics', '');
});
