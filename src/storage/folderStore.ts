// A key-value store in the app's private files, with one file for each key.
import { Directory, File, Paths } from 'expo-file-system';

import type { KeyValueStore } from './types';

const UNFINISHED = 'unfinished';

export function folderStore(root: 'cache' | 'document', folderName: string): KeyValueStore {
  const folder = (): Directory => new Directory(Paths[root], folderName);
  const fileFor = (key: string): File => new File(folder(), key.replaceAll('/', '_'));
  return {
    async read(key) {
      const file = fileFor(key);
      return file.exists ? file.text() : null;
    },

    // A file takes its name only once it is whole.
    async write(pairs) {
      folder().create({ idempotent: true });
      for (const [key, text] of pairs) {
        const file = fileFor(UNFINISHED);
        file.create({ overwrite: true });
        file.write(text);
        await file.move(fileFor(key), { overwrite: true });
      }
    },

    async remove(keys) {
      for (const file of keys.map(fileFor)) if (file.exists) file.delete();
    },

    async keys() {
      const entries = folder().exists ? folder().list() : [];
      return entries.map(({ name }) => name.replaceAll('_', '/'));
    },
  };
}
