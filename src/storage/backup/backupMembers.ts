import { LIST_COLLECTIONS, type ListCollection } from '../../domain/records/records';
import { fileText } from './fileText';
import { type BackupSource, type OnProgress, refuse } from './format';
import { type Member, membersIn } from './members';

/** The writer escapes the replacement character, so a bare one means the wrong encoding. */
async function* withEveryLetter(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  for await (const text of pieces) {
    if (text.includes('\ufffd'))
      refuse(
        'Some letters in this file cannot be read. Use the original, or save it again as UTF-8.',
      );
    yield text;
  }
}

/** The members of a file that is known to be a backup. */
export const backupMembers = (
  source: BackupSource,
  onProgress?: OnProgress,
): AsyncGenerator<Member[]> => membersIn(withEveryLetter(fileText(source, onProgress)));

const LISTS = new Set<string>(LIST_COLLECTIONS);

/** Keys that the app does not know are passed over. */
export const isList = (key: string): key is ListCollection => LISTS.has(key);
