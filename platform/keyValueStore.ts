import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppError} from '../services/AppError';
import type {KeyValueStore} from '../services/KeyValueStore';
import {runWrite} from './files/diskSpace';

// Android stores a value larger than its 2 MiB cursor window, and then fails
// every read that includes it.
const MAX_VALUE_BYTE_COUNT = 2_000_000;

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: key => AsyncStorage.getItem(key),
  getItems: async keys => {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value);
  },
  setItem: async (key, value) => {
    const byteCount = utf8fromStringLoose(value).length;
    if (byteCount > MAX_VALUE_BYTE_COUNT) {
      throw new AppError(
        'storageFailed',
        `value of ${key} must have at most ${MAX_VALUE_BYTE_COUNT} bytes, got ${byteCount}`,
      );
    }
    await runWrite(() => AsyncStorage.setItem(key, value));
  },
  removeItem: key => runWrite(() => AsyncStorage.removeItem(key)),
};
