// Removes parts that no catalogue lists. It can fail without harm: a later sweep finds them.
import { type Catalogue, partKeysIn } from './catalogue';
import { volumeOf } from './keys';
import type { KeyValueStore } from './types';

export async function removeWhere(
  store: KeyValueStore,
  isUnwanted: (key: string) => boolean,
): Promise<void> {
  const keys = (await store.keys()).filter(isUnwanted);
  if (keys.length) await store.remove(keys);
}

/** Spares the catalogues, the replaced diary and whatever was kept aside. */
export function sweep(store: KeyValueStore, catalogue: Catalogue): Promise<void> {
  const inUse = new Set([...partKeysIn(catalogue), ...catalogue.keptAside]);
  return removeWhere(store, (key) => {
    const volume = volumeOf(key);
    return volume !== undefined && volume !== catalogue.replaced && !inUse.has(key);
  });
}
