import {Platform} from 'react-native';
import {type Permission, PERMISSIONS, requestMultiple, requestNotifications, RESULTS} from 'react-native-permissions';

import type {Permissions} from './deviceServices';

// Calendar access is requested here because react-native-calendar-events uses an API that fails on iOS 17.
const IOS_PERMISSIONS = {camera: [PERMISSIONS.IOS.CAMERA], calendar: [PERMISSIONS.IOS.CALENDARS]};
const ANDROID_PERMISSIONS = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  calendar: [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR],
};

export const permissions: Permissions = {
  async requestPermission(name) {
    if (name === 'notifications') {
      const {status} = await requestNotifications(['alert', 'sound']);
      return status === RESULTS.GRANTED ? 'granted' : 'denied';
    }
    const required: Permission[] = Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
    const statuses = await requestMultiple(required);
    return required.every(permission => statuses[permission] === RESULTS.GRANTED) ? 'granted' : 'denied';
  },
};
