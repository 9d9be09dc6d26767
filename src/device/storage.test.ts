import * as sensitiveInfo from 'react-native-sensitive-info';
import {keyValueStorage} from './keyValueStorage';
import {secureStorage} from './secureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-sensitive-info', () => ({getItem: jest.fn(), setItem: jest.fn(), deleteItem: jest.fn()}));

describe('keyValueStorage', () => {
  test('lists the values under a prefix in key order', async () => {
    await keyValueStorage.setItem('outbox/2', 'second');
    await keyValueStorage.setItem('carts/1', 'cart');
    await keyValueStorage.setItem('outbox/1', 'first');

    expect(await keyValueStorage.listValues('outbox/')).toEqual(['first', 'second']);
  });
});

describe('secureStorage', () => {
  test('stores a value without biometric protection', async () => {
    await secureStorage.setItem('session', 'token');

    expect(sensitiveInfo.setItem).toHaveBeenCalledWith('session', 'token', {
      service: 'floorwright',
      accessControl: 'none',
    });
  });

  test.each([
    [{key: 'session', value: 'token'}, 'token'],
    [null, null],
  ])('reads the item %j as %j', async (item, expectedValue) => {
    sensitiveInfo.getItem.mockResolvedValue(item);

    expect(await secureStorage.getItem('session')).toBe(expectedValue);
  });

  test('rejects when the keychain denies access', async () => {
    sensitiveInfo.getItem.mockRejectedValue(new Error('E_KEY_INVALIDATED'));

    await expect(secureStorage.getItem('session')).rejects.toThrow('E_KEY_INVALIDATED');
  });
});
