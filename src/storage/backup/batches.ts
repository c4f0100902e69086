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
import { rereadRecords } from './readRecord';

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
    for (const { key, value, continues } of members) {
      if (!isList(key) || factsOf(key).storedAs !== 'monthly' || !Array.isArray(value)) continue;
      for (const record of rereadRecords(key, value, version))
        waiting.push(key === 'doseEvents' ? withSlot(record as DoseEvent) : record);
      const smallestBatch = continues ? BATCH_RECORDS : 1;
      while (waiting.length >= smallestBatch)
        yield { collection: key, records: waiting.splice(0, BATCH_RECORDS) };
    }
  }
}
