// A backup as one string.
import { dateAt, stampAt } from '../domain/days';
import { type Extent, extentOf, mergeExtents } from '../domain/extent';
import { blankDiary, COLLECTIONS, recordsOf } from '../domain/records';
import { FIRST_RUN_SETTINGS } from '../domain/settings';
import { files } from '../files/files';
import { backupText } from '../storage/backupFormat';
import { DocumentCache } from '../storage/documentCache';
import { readBackup, requireBackupSize } from '../storage/readBackup';
import type { RecordBatch } from '../storage/writeVolume';
import { inTurn, storage } from './diaryStore';
import { changeSettings } from './settings';

export async function saveBackup(): Promise<void> {
  const now = Date.now();
  const cache = new DocumentCache();
  await inTurn(async () => {
    for (const name of storage().documents()) cache.set(await storage().peek(name));
  });
  const text = backupText(cache.refresh(blankDiary(FIRST_RUN_SETTINGS)), now);
  await files.shareBackup(text, `Fatigue diary backup ${dateAt(now)}.json`);
  await changeSettings({ backupPreparedAt: stampAt(now) });
}

export async function chooseBackup(): Promise<{ batches: RecordBatch[]; incoming: Extent } | null> {
  const file = await files.pickBackup();
  if (!file) return null;
  requireBackupSize(file.size);
  const diary = readBackup(await file.bytes());
  const batches = COLLECTIONS.map((collection) => ({
    collection,
    records: recordsOf(diary, collection),
  }));
  const extents = batches.map(({ collection, records }) => extentOf(collection, records));
  return { batches, incoming: extents.reduce(mergeExtents) };
}
