import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {documentPicker} from './documentPicker';
import {imagePicker} from './imagePicker';
import {permissions} from './permissions';

jest.mock('./permissions', () => ({permissions: {requestPermission: jest.fn()}}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(() => jest.clearAllMocks());

describe('imagePicker', () => {
  test('returns library photos without asking for a permission', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///a.jpg'}, {uri: 'file:///b.jpg'}]});

    expect(await imagePicker.pickImages('library')).toEqual({
      status: 'picked',
      uris: ['file:///a.jpg', 'file:///b.jpg'],
    });
    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });

  test('does not open the camera when its permission is denied', async () => {
    permissions.requestPermission.mockResolvedValue('denied');

    expect(await imagePicker.pickImages('camera')).toEqual({status: 'denied'});
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test.each([
    [{assets: [{uri: 'file:///a.jpg'}]}, 'picked'],
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
  ])('reports the camera response %j as %s', async (response, status) => {
    permissions.requestPermission.mockResolvedValue('granted');
    launchCamera.mockResolvedValue(response);

    expect(await imagePicker.pickImages('camera')).toMatchObject({status});
  });
});

describe('documentPicker', () => {
  const PICKED_FILE = {uri: 'content://downloads/1', name: 'prices.csv', size: 120};

  test('returns a local copy of the picked file', async () => {
    pick.mockResolvedValue([PICKED_FILE]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/prices.csv'}]);

    expect(await documentPicker.pickSpreadsheet()).toEqual({
      status: 'picked',
      uri: 'file:///cache/prices.csv',
      name: 'prices.csv',
      sizeBytes: 120,
    });
  });

  test('reports cancellation', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickSpreadsheet()).toEqual({status: 'cancelled'});
  });

  test('rejects when the provider denies access to the file', async () => {
    pick.mockResolvedValue([PICKED_FILE]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Permission denied'}]);

    await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('Permission denied');
  });
});
