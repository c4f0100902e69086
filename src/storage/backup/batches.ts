// The second reading of a file: hands its records over a batch at a time.
import { factsOf } from '../../domain/records/collections';
import {
  type Collection,
  COLLECTIONS,
  type DoseEvent,
  type Records,
  recordsOf,
} from '../../domain/records/records';
import type { RecordBatch } from '../writeVolume';
import { backupMembers, isList } from './backupMembers';
import type { CheckedBackup } from './checkBackup';
import { slotFiller } from './doseSlots';
import type { OnProgress } from './format';
import { readRecord } from './readRecord';

const BATCH_RECORDS = 2000;

export async function* batchesOf(
  { source, version, smallCollections }: CheckedBackup,
  onProgress?: OnProgress,
): AsyncGenerator<RecordBatch> {
  for (const collection of COLLECTIONS) {
    const records = recordsOf(smallCollections, collection);
    if (records.length) yield { collection, records };
  }
  const withSlot = slotFiller(smallCollections);
  const waiting: Records[Collection][] = [];
  for await (const members of backupMembers(source, onProgress)) {
    for (const { key, value, isItem } of members) {
      if (!isList(key) || factsOf(key).storedAs !== 'monthly') continue;
      if (isItem) {
        const record = readRecord(key, value, version);
        waiting.push(key === 'doseEvents' ? withSlot(record as DoseEvent) : record);
      }
      const isReady = isItem ? waiting.length === BATCH_RECORDS : waiting.length > 0;
      if (isReady) yield { collection: key, records: waiting.splice(0) };
    }
  }
}
