import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { folderStore } from './folderStore';
import type { DeviceStorage, Mark } from './types';

const NEARLY_FULL_BYTES = 2 * 1024 * 1024;

const markFile = (mark: Mark): File => new File(Paths.document, `diary-${mark}`);

export const deviceStorage: DeviceStorage = {
  store: {
    // One key at a time: on Android an unreadable value fails a whole multiGet.
    read: (key) => AsyncStorage.getItem(key),
    write: (pairs) => AsyncStorage.multiSet(pairs),
    // Never clear(): on iOS that drops the exclusion from iCloud backup.
    remove: (keys) => AsyncStorage.multiRemove(keys),
    keys: () => AsyncStorage.getAllKeys(),
  },

  // iOS sends Documents to iCloud, but not the cache. Android's cloud backup is off altogether.
  secondCopy: folderStore(Platform.OS === 'ios' ? 'cache' : 'document', 'second-copy'),

  hasMark: (mark) => markFile(mark).exists,

  setMark(mark, isSet) {
    const file = markFile(mark);
    if (isSet === file.exists) return;
    if (isSet) file.create();
    else file.delete();
  },

  // Android passes on SQLite's words, and multiSet rejects with a list. iOS gives no cause.
  isFull: (writeError) =>
    /disk is full/.test(String(writeError)) || Paths.availableDiskSpace < NEARLY_FULL_BYTES,

  claim: () => Promise.resolve(),
};
