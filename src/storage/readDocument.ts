import { keyOf } from '../domain/collections';
import type { Collection, Gap, Records } from '../domain/records';
import { type Catalogue, partKey, partsOf } from './catalogue';
import { type DocumentName, WHOLE } from './documents';
import { decodePart } from './parts';
import type { KeyValueStore } from './types';

export interface Fault {
  part: string;
  key: string;
  kind: 'unreadable' | 'damaged';
  /** Some of its records could be read. */
  salvaged: boolean;
}

export interface LoadedDocument {
  name: DocumentName;
  records: Records[Collection][];
  faults: Fault[];
}

export const gapFor = ({ collection, shard }: DocumentName): Gap =>
  shard === WHOLE ? { collection } : { collection, month: shard };

/** Keeps the first record for each key. */
export function withoutRepeats<C extends Collection>(
  collection: C,
  records: readonly Records[C][],
): Records[C][] {
  const seen = new Set<string>();
  return records.filter((record) => seen.size < seen.add(keyOf(collection, record)).size);
}

/** Never throws: a part that the catalogue lists and the store does not return is a fault. */
export async function readDocument(
  store: KeyValueStore,
  catalogue: Catalogue,
  name: DocumentName,
): Promise<LoadedDocument> {
  const faults: Fault[] = [];
  const parts = await Promise.all(
    partsOf(catalogue, name).map(async (part) => {
      const key = partKey(catalogue.volume, name, part);
      const text = await store.read(key).catch(() => null);
      if (text === null) {
        faults.push({ part, key, kind: 'unreadable', salvaged: false });
        return [];
      }
      const { records, damaged } = decodePart(name.collection, text);
      if (damaged) faults.push({ part, key, kind: 'damaged', salvaged: records.length > 0 });
      return records;
    }),
  );
  // A part that has become readable again may repeat records that were saved since.
  const records =
    parts.length > 1 ? withoutRepeats(name.collection, parts.flat()) : (parts[0] ?? []);
  return { name, records, faults };
}
