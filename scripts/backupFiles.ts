// Whole diaries to and from backup files, for commands and tests. The app never holds one whole.
import { createReadStream, statSync } from 'node:fs';

import { blankDiary, type Collection, type Diary, recordsOf } from '../src/domain/records/records';
import { stampAt } from '../src/domain/time/days';
import { batchesOf } from '../src/storage/backup/batches';
import { checkBackup } from '../src/storage/backup/checkBackup';
import { BACKUP_FORMAT, type BackupSource } from '../src/storage/backup/format';
import { CURRENT_FORMAT } from '../src/storage/migrations';

export const sourceAt = (path: string): BackupSource => ({
  size: statSync(path).size,
  chunks: () => createReadStream(path),
});

/** What a restore of this file would store. */
export async function readBackup(source: BackupSource): Promise<Diary> {
  const backup = await checkBackup(source);
  const diary = blankDiary(backup.smallCollections.settings);
  for await (const { collection, records } of batchesOf(backup)) {
    if (collection === 'settings') continue;
    for (const record of records) recordsOf<Collection>(diary, collection).push(record);
  }
  return diary;
}

export const backupText = (diary: Diary, now: number): string =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: CURRENT_FORMAT,
    exportedAt: stampAt(now),
    ...diary,
  });
