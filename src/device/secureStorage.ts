import {deleteItem, getItem, setItem, type SensitiveInfoOptions} from 'react-native-sensitive-info';

import type {SecureStorage} from './deviceServices';

// The library's default access control shows a biometric prompt on every read.
const OPTIONS: SensitiveInfoOptions = {service: 'floorwright', accessControl: 'none'};

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await getItem(key, OPTIONS);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, OPTIONS);
  },
};
