// Backups and spreadsheets on their way out of the app, and backups on their way in.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { cacheFile, deleteQuietly, INBOX, OUTBOX, PICKER_FOLDER } from './cache';
import { hasCode } from './errorCode';
import { FILE_TYPES, type FileKind, type OutgoingFile, type PickedFile } from './types';

/** The screen waits while a chunk is parsed, and the phone's engine has no JIT. */
const CHUNK_BYTES = 16 * 1024;
/** Each write to a picked folder opens its file anew, so these are larger. */
const COPY_BYTES = 1024 * 1024;

function* chunksOf(file: File, length: number): Generator<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let bytes = handle.readBytes(length); bytes.length; bytes = handle.readBytes(length))
      yield bytes;
  } finally {
    handle.close();
  }
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

/** `File.copy` would refuse or overwrite a file of the same name. A created file gets a number. */
function copyInto(folder: Directory, file: File, fileName: string, mimeType: string): void {
  const copy = folder.createFile(fileName, mimeType);
  try {
    for (const bytes of chunksOf(file, COPY_BYTES)) copy.write(bytes, { append: true });
  } catch (error) {
    // Half a file must not be left looking like a whole one.
    deleteQuietly(copy);
    throw error;
  }
}

export function startFile(kind: FileKind, fileName: string): OutgoingFile {
  const file = cacheFile(OUTBOX, fileName);
  file.create();
  return {
    append: (bytes) => file.write(bytes, { append: true }),
    async send(destination) {
      if (destination === 'share') {
        // This resolves before the other app has read the file, which must therefore stay.
        await shareAsync(file.uri, FILE_TYPES[kind]);
        return true;
      }
      const folder = await pickFolder();
      if (!folder) return false;
      copyInto(folder, file, fileName, FILE_TYPES[kind].mimeType);
      deleteQuietly(file);
      return true;
    },
    discard: () => deleteQuietly(file),
  };
}

export async function pickBackup(): Promise<PickedFile | null> {
  // Any type: mail and chat apps often relabel JSON. Android tells the size without a copy.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
  if (!assets?.[0]) return null;
  const original = new File(assets[0].uri);
  const copy = cacheFile(INBOX, 'backup.json');
  return {
    size: assets[0].size ?? original.size,
    async *chunks() {
      // Another app's file may not open as a handle, or may change between check and restore.
      if (!copy.exists) await original.copy(copy);
      yield* chunksOf(copy, CHUNK_BYTES);
    },
    discard() {
      deleteQuietly(copy);
      deleteQuietly(new Directory(Paths.cache, PICKER_FOLDER));
    },
  };
}
