import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import type { KeyValueStore } from './types';

const marker = (): File => new File(Paths.document, 'diary-in-use');

export const keyValue: KeyValueStore = {
  // One key at a time: on Android an unreadable value fails a whole multiGet.
  read: (key) => AsyncStorage.getItem(key),
  write: (pairs) => AsyncStorage.multiSet(pairs),
  // Never clear(): on iOS that drops the exclusion from iCloud backup.
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
  wasUsed: () => marker().exists,
  markUsed(used) {
    if (used === marker().exists) return;
    if (used) marker().create();
    else marker().delete();
  },
  claim: () => Promise.resolve(),
};
