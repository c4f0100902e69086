// The app's passing files. They live in the cache, which the phone does not back up.
import { Directory, File, Paths } from 'expo-file-system';

export const OUTBOX = 'Outbox';
export const INBOX = 'Inbox';
/** Where expo-document-picker and expo-print leave their copies. */
export const PICKER_FOLDER = 'DocumentPicker';
const PRINT_FOLDER = 'Print';

/** A place for a file, cleared of any earlier one. */
export function cacheFile(folderName: string, fileName: string): File {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  if (file.exists) file.delete();
  return file;
}

export function deleteQuietly(target: File | Directory): void {
  try {
    if (target.exists) target.delete();
  } catch {
    // What is left in the cache goes at the next launch.
  }
}

export function sweepCache(): void {
  for (const name of [OUTBOX, INBOX, PICKER_FOLDER, PRINT_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
