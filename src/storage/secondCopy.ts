// The second copy outlives a store that has emptied. Parts never change, so only new ones are copied.
import type { Stamp } from '../domain/time/days';
import {
  type Catalogue,
  partKeysIn,
  readCatalogue,
  readShelf,
  writeCatalogue,
  writeShelf,
} from './catalogue';
import { CATALOGUE_KEYS, type PartAddress, shelfKey } from './keys';
import { parseOrUndefined } from './parts';
import { partsAmong } from './rebuildCatalogue';
import { removeWhere } from './sweeper';
import type { DeviceStorage, KeyValueStore } from './types';

/** Copies the parts that the target lacks. Returns the keys of those that could not be read. */
async function copyMissing(
  keys: readonly string[],
  source: KeyValueStore,
  target: KeyValueStore,
): Promise<string[]> {
  const alreadyThere = new Set(await target.keys());
  const unread: string[] = [];
  for (const key of keys.filter((wanted) => !alreadyThere.has(wanted))) {
    const text = await source.read(key).catch(() => null);
    if (text !== null && parseOrUndefined(text) !== undefined) await target.write([[key, text]]);
    else unread.push(key);
  }
  return unread;
}

/** The diary's catalogue, and that of the diary that Put back would return. */
async function withShelf(
  device: DeviceStorage,
  catalogue: Catalogue,
): Promise<{ shelf: Catalogue | null; partKeys: string[] }> {
  const shelf = catalogue.replaced ? await readShelf(device, catalogue.replaced) : null;
  return { shelf, partKeys: [...partKeysIn(catalogue), ...(shelf ? partKeysIn(shelf) : [])] };
}

/** Returns to the store whatever it has lost and the second copy still has. */
export async function refillStore(device: DeviceStorage, catalogue: Catalogue): Promise<void> {
  const { store, secondCopy } = device;
  // A store with no catalogue must stay empty, so that the next launch turns to the whole copy.
  if (!secondCopy || typeof (await readCatalogue(store)) !== 'object') return;
  const { shelf, partKeys } = await withShelf(device, catalogue);
  await copyMissing(partKeys, secondCopy, store);
  if (shelf && !(await store.keys()).includes(shelfKey(shelf.volume))) {
    await writeShelf(store, shelf);
  }
}

/** The earlier copy stays whole until this one's catalogue is written. */
export async function refreshSecondCopy(
  device: DeviceStorage,
  catalogue: Catalogue,
  copiedAt: Stamp,
): Promise<void> {
  const { store, secondCopy } = device;
  if (!secondCopy) return;
  const earlier = await readCatalogue(secondCopy);
  const { shelf, partKeys } = await withShelf(device, catalogue);
  const unread = await copyMissing(partKeys, store, secondCopy);

  // The earlier copy may hold the last readable version of a month that was saved since.
  const acknowledged = [...catalogue.acknowledged, ...(shelf?.acknowledged ?? [])];
  const newlyUnread = partsAmong(unread.filter((key) => !acknowledged.includes(key)));
  const isSavedSinceEarlier = ({ revision }: PartAddress): boolean =>
    typeof earlier === 'object' && revision > earlier.revision;
  if (newlyUnread.some(isSavedSinceEarlier)) return;

  if (shelf) await writeShelf(secondCopy, shelf);
  await writeCatalogue(secondCopy, { ...catalogue, copiedAt });
  const inUse = new Set([...CATALOGUE_KEYS, ...partKeys, shelf && shelfKey(shelf.volume)]);
  await removeWhere(secondCopy, (key) => !inUse.has(key));
}
