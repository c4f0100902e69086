// Whole-diary operations: open, replace, put back and erase.
import { groupBy } from '../domain/lists';
import { type Diary, LIST_COLLECTIONS, recordsOf } from '../domain/records';
import {
  type Catalogue,
  emptyCatalogue,
  partKey,
  partNamer,
  readCatalogue,
  readCatalogueAt,
  rebuildCatalogue,
  setParts,
  shelfKey,
  volumeOf,
} from './catalogue';
import { DiaryStorage } from './diaryStorage';
import { shardOf, WHOLE } from './documents';
import { encodeParts } from './parts';
import type { KeyValueStore } from './types';

const BATCH_CHARACTERS = 1_000_000;

export type Trouble = 'damaged' | 'unreadable' | 'lost';

/** Writes nothing. `newer` means that a later version of the app stored this diary. */
export async function openStorage(
  store: KeyValueStore,
): Promise<{ storage: DiaryStorage; trouble: Trouble | null } | 'newer'> {
  const reading = await readCatalogue(store);
  if (reading === 'newer') return reading;
  if (typeof reading === 'object')
    return { storage: new DiaryStorage(store, reading), trouble: null };
  if (reading === 'absent' && !store.wasUsed()) {
    return { storage: new DiaryStorage(store, emptyCatalogue()), trouble: null };
  }
  const rebuilt = rebuildCatalogue(await store.keys());
  const trouble = reading !== 'absent' ? reading : rebuilt.revision ? 'damaged' : 'lost';
  return { storage: new DiaryStorage(store, rebuilt), trouble };
}

async function removeWhere(
  store: KeyValueStore,
  unwanted: (key: string) => boolean,
): Promise<void> {
  const keys = (await store.keys()).filter(unwanted);
  if (keys.length) await store.remove(keys);
}

/** Shelves the present volume and makes another current, in one commit. */
async function switchTo(storage: DiaryStorage, target: Catalogue): Promise<DiaryStorage> {
  const { store, catalogue } = storage;
  const revision = await storage.nextRevision();
  const worthKeeping = Object.keys(catalogue.documents).length > 0;
  if (worthKeeping) await store.write([[shelfKey(catalogue.volume), JSON.stringify(catalogue)]]);
  const next = {
    ...target,
    revision,
    keptAside: catalogue.keptAside,
    replaced: worthKeeping ? catalogue.volume : undefined,
  };
  await storage.commit(next);
  const switched = new DiaryStorage(store, next);
  switched.tidy([]);
  return switched;
}

/** All or nothing: the new diary is written beside the old one before it takes over. */
export async function replaceDiary(
  storage: DiaryStorage,
  diary: Diary,
  onProgress: (share: number) => void,
): Promise<DiaryStorage> {
  const { store } = storage;
  const target = emptyCatalogue();
  const partName = partNamer(await storage.nextRevision());
  const documents = [...LIST_COLLECTIONS, 'settings' as const].flatMap((collection) =>
    [...groupBy(recordsOf(diary, collection), (record) => shardOf(collection, record))].map(
      ([shard, records]) => ({ name: { collection, shard }, records }),
    ),
  );
  try {
    let batch: [string, string][] = [];
    let size = 0;
    for (const [position, { name, records }] of documents.entries()) {
      const texts = encodeParts(records);
      setParts(
        target,
        name,
        texts.map((_, index) => partName(index)),
      );
      texts.forEach((text, index) => {
        batch.push([partKey(target.volume, name, partName(index)), text]);
        size += text.length;
      });
      if (size < BATCH_CHARACTERS && position < documents.length - 1) continue;
      await store.write(batch);
      [batch, size] = [[], 0];
      onProgress((position + 1) / documents.length);
    }
  } catch (error) {
    await removeWhere(store, (key) => volumeOf(key) === target.volume).catch(() => undefined);
    throw error;
  }

  return switchTo(storage, target);
}

/** Swaps the two diaries, so that entries made since the restore are not lost either. */
export async function putBackDiary(storage: DiaryStorage): Promise<DiaryStorage> {
  const shelved = await readCatalogueAt(storage.store, shelfKey(storage.catalogue.replaced ?? ''));
  if (typeof shelved !== 'object') throw new Error(`The replaced diary is ${shelved}.`);
  const switched = await switchTo(storage, shelved);
  // A rebuilt catalogue takes the volume with the newest part, so give this one a new part.
  const settings = [{ collection: 'settings', shard: WHOLE } as const];
  await switched.load(settings);
  await switched.save([], settings).catch(() => undefined);
  return switched;
}

export async function eraseDiary(store: KeyValueStore): Promise<DiaryStorage> {
  store.markUsed(false);
  await removeWhere(store, () => true);
  return new DiaryStorage(store, emptyCatalogue());
}
