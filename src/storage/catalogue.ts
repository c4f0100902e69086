// The catalogue names the parts that make up the diary. Writing it is what commits a save.
import * as z from 'zod/mini';

import { COLLECTIONS } from '../domain/records/records';
import type { DocumentName } from './documents';
import { CATALOGUE_KEYS, partKey, shelfKey, shortId } from './keys';
import { CURRENT_FORMAT, FIRST_FORMAT, migrateRecord } from './migrations';
import { parseOrUndefined } from './parts';
import type { DeviceStorage, KeyValueStore } from './types';

const texts = z.array(z.string());
const formatSchema = z.object({ format: z.int().check(z.gte(FIRST_FORMAT)) });
const catalogueSchema = z.object({
  revision: z.int(),
  /** Each restore starts a new volume. */
  volume: z.string(),
  /** Collection, then shard, then part ids with the newest first. */
  documents: z.record(z.string(), z.record(z.string(), texts)),
  /** Keys of failed parts that the user knows of. They are tried again at each load. */
  acknowledged: texts,
  /** Keys of damaged parts whose readable records were saved anew, and of parts with no owner. */
  keptAside: texts,
  /** The volume that Put back returns to. */
  replaced: z.optional(z.string()),
  /** Set from a restore until the user enters something. */
  untouched: z.optional(z.boolean()),
  /** When the second copy was made. Only that copy's catalogue has it. */
  copiedAt: z.optional(z.string()),
});

export type Catalogue = z.infer<typeof catalogueSchema>;

export const emptyCatalogue = (): Catalogue => ({
  revision: 0,
  volume: shortId(),
  documents: {},
  acknowledged: [],
  keptAside: [],
});

export const partsOf = (catalogue: Catalogue, { collection, shard }: DocumentName): string[] =>
  catalogue.documents[collection]?.[shard] ?? [];

export function setParts(
  catalogue: Catalogue,
  { collection, shard }: DocumentName,
  parts: string[],
): void {
  const shards = { ...catalogue.documents[collection], [shard]: parts };
  if (!parts.length) delete shards[shard];
  catalogue.documents = { ...catalogue.documents, [collection]: shards };
}

export const documentsIn = (catalogue: Catalogue): DocumentName[] =>
  COLLECTIONS.flatMap((collection) =>
    Object.keys(catalogue.documents[collection] ?? {})
      .sort()
      .map((shard) => ({ collection, shard })),
  );

export const partKeysIn = (catalogue: Catalogue): string[] =>
  documentsIn(catalogue).flatMap((name) =>
    partsOf(catalogue, name).map((part) => partKey(catalogue.volume, name, part)),
  );

const catalogueText = (catalogue: Catalogue): string =>
  JSON.stringify({ format: CURRENT_FORMAT, ...catalogue });

export function writeCatalogue(store: KeyValueStore, catalogue: Catalogue): Promise<void> {
  const text = catalogueText(catalogue);
  return store.write(CATALOGUE_KEYS.map((key) => [key, text]));
}

export const writeShelf = (store: KeyValueStore, catalogue: Catalogue): Promise<void> =>
  store.write([[shelfKey(catalogue.volume), catalogueText(catalogue)]]);

type Reading = Catalogue | 'absent' | 'unreadable' | 'damaged' | 'newer';

async function readCatalogueAt(store: KeyValueStore, key: string): Promise<Reading> {
  const text = await store.read(key).catch(() => undefined);
  if (text === undefined) return 'unreadable';
  if (text === null) return 'absent';
  const raw = parseOrUndefined(text);
  const format = formatSchema.safeParse(raw).data?.format;
  if (format === undefined) return 'damaged';
  if (format > CURRENT_FORMAT) return 'newer';
  return catalogueSchema.safeParse(migrateRecord('catalogue', raw, format)).data ?? 'damaged';
}

export async function readCatalogue(store: KeyValueStore): Promise<Reading> {
  const readings = await Promise.all(CATALOGUE_KEYS.map((key) => readCatalogueAt(store, key)));
  if (readings.includes('newer')) return 'newer';
  const [latest] = readings
    .filter((reading) => typeof reading === 'object')
    .sort((a, b) => b.revision - a.revision);
  return latest ?? readings.find((reading) => reading !== 'absent') ?? 'absent';
}

/** The catalogue of a replaced diary, or null if it cannot be read. */
export async function readShelf(device: DeviceStorage, volume: string): Promise<Catalogue | null> {
  for (const source of [device.store, device.secondCopy]) {
    const reading = source && (await readCatalogueAt(source, shelfKey(volume)));
    if (reading && typeof reading === 'object') return reading;
  }
  return null;
}
