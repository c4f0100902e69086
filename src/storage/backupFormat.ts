import { stampAt } from '../domain/days';
import { type Diary, LIST_COLLECTIONS, recordsOf } from '../domain/records';
import { withOwners } from '../domain/wholeReferences';
import { withoutRepeats } from './readDocument';

export const BACKUP_FORMAT = 'fatigue-diary';
export const BACKUP_VERSION = 1;

/** One record on each line, so that a person can read the file. */
export function backupText(stored: Diary, now: number): string {
  const exportedAt = stampAt(now);
  const diary = withOwners(stored, exportedAt);
  const head = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: diary.settings,
  };
  const members = [
    ...Object.entries(head).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`),
    ...LIST_COLLECTIONS.map((collection) => {
      const records = withoutRepeats(collection, recordsOf(diary, collection));
      return `"${collection}": [${records.map((record) => `\n${JSON.stringify(record)}`).join(',')}\n]`;
    }),
  ];
  // Escaped, so that a bare replacement character always means a file in the wrong encoding.
  return `{\n${members.join(',\n')}\n}\n`.replace(/\ufffd/g, '\\ufffd');
}
