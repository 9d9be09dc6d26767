import AsyncStorage from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from './deviceServices';

export const keyValueStorage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  async listValues(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix)).sort();
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap(([, value]) => value ?? []);
  },
};
