import { keyOf } from '../domain/records/collections';
import type { Collection, Gap, Records } from '../domain/records/records';
import { type Catalogue, partsOf } from './catalogue';
import { type DocumentName, WHOLE } from './documents';
import { formatOfPart, partKey } from './keys';
import { type DecodedPart, decodePart } from './parts';
import type { DeviceStorage, KeyValueStore } from './types';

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
  return records.filter((record) => {
    const key = keyOf(collection, record);
    const isFirst = !seen.has(key);
    seen.add(key);
    return isFirst;
  });
}

/** A part never changes, so the second copy's is as good as the store's. Null if unreadable. */
async function readPart(
  { store, secondCopy }: DeviceStorage,
  collection: Collection,
  key: string,
): Promise<DecodedPart | null> {
  const readFrom = async (source: KeyValueStore): Promise<DecodedPart | null> => {
    const text = await source.read(key).catch(() => null);
    return text === null ? null : decodePart(collection, text, formatOfPart(key));
  };
  const stored = await readFrom(store);
  if (!secondCopy || (stored && !stored.damaged)) return stored;
  const copied = await readFrom(secondCopy);
  return copied && !copied.damaged ? copied : (stored ?? copied);
}

/** Never throws: a part that the catalogue lists and the store does not return is a fault. */
export async function readDocument(
  device: DeviceStorage,
  catalogue: Catalogue,
  name: DocumentName,
): Promise<LoadedDocument> {
  const faults: Fault[] = [];
  const parts = await Promise.all(
    partsOf(catalogue, name).map(async (part) => {
      const key = partKey(catalogue.volume, name, part);
      const decoded = await readPart(device, name.collection, key);
      const records = decoded?.records ?? [];
      if (!decoded) faults.push({ part, key, kind: 'unreadable', salvaged: false });
      if (decoded?.damaged)
        faults.push({ part, key, kind: 'damaged', salvaged: records.length > 0 });
      return records;
    }),
  );
  // A part that has become readable again may repeat records that were saved since.
  const records =
    parts.length > 1 ? withoutRepeats(name.collection, parts.flat()) : (parts[0] ?? []);
  return { name, records, faults };
}
