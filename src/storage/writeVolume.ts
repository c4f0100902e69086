// Writes a restored diary beside the present one. Nothing lists it until it is committed.
import { groupBy } from '../domain/lists';
import type { Collection, Records } from '../domain/records/records';
import { type Catalogue, documentsIn, emptyCatalogue, partsOf, setParts } from './catalogue';
import type { DiaryStorage } from './diaryStorage';
import { type DocumentName, shardOf, WHOLE } from './documents';
import { volumeOf } from './keys';
import { PartWriter } from './partWriter';
import { readDocument } from './readDocument';
import { removeWhere } from './sweeper';

export interface RecordBatch {
  collection: Collection;
  records: readonly Records[Collection][];
}

export type RecordBatches = AsyncIterable<RecordBatch> | Iterable<RecordBatch>;

const CHARACTERS_PER_WRITE = 1_000_000;
/** A file in no order leaves each month in many small parts, which would slow every later load. */
const MOST_PARTS_LEFT_APART = 4;

export async function writeVolume(
  { device, committer }: DiaryStorage,
  batches: RecordBatches,
): Promise<Catalogue> {
  const target = emptyCatalogue();
  const writer = new PartWriter(committer.store, target.volume, await committer.nextRevision());
  const append = async (name: DocumentName, records: readonly object[]): Promise<void> => {
    setParts(target, name, [...partsOf(target, name), ...writer.add(name, records)]);
    if (writer.waitingCharacters >= CHARACTERS_PER_WRITE) await writer.flush();
  };
  const joinParts = async (name: DocumentName): Promise<void> => {
    await writer.flush();
    const { records, faults } = await readDocument(device, target, name);
    if (!faults.length) setParts(target, name, writer.add(name, records));
  };

  try {
    let settings: readonly object[] = [];
    for await (const { collection, records } of batches) {
      if (collection === 'settings') {
        settings = records;
        continue;
      }
      const byShard = groupBy(records, (record) => shardOf<Collection>(collection, record));
      for (const [shard, inShard] of byShard) await append({ collection, shard }, inShard);
    }
    for (const name of documentsIn(target)) {
      if (partsOf(target, name).length > MOST_PARTS_LEFT_APART) await joinParts(name);
    }
    // Last, because a rebuilt catalogue takes a volume with settings to be complete.
    await append({ collection: 'settings', shard: WHOLE }, settings);
    await writer.flush();
    return target;
  } catch (error) {
    const isInTarget = (key: string): boolean => volumeOf(key) === target.volume;
    await removeWhere(device.store, isInTarget).catch(() => undefined);
    throw error;
  }
}
