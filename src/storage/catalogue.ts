// The catalogue names the parts that make up the diary. Writing it is what commits a save.
import * as z from 'zod/mini';

import { freshId } from '../domain/edits';
import { COLLECTIONS } from '../domain/records';
import type { DocumentName } from './documents';
import { parseOrUndefined } from './parts';
import type { KeyValueStore } from './types';

const FORMAT = 1;
/** Two copies, so that losing one loses nothing. */
const COPIES = ['catalogue', 'catalogue-copy'];

const texts = z.array(z.string());
const catalogueSchema = z.object({
  format: z.literal(FORMAT),
  revision: z.int(),
  /** Each restore starts a new volume. */
  volume: z.string(),
  /** Collection, then shard, then part ids with the newest first. */
  documents: z.record(z.string(), z.record(z.string(), texts)),
  /** Keys of failed parts that the user knows of. They are tried again at each load. */
  excused: texts,
  /** Keys of damaged parts whose readable records were saved anew, and of parts with no owner. */
  keptAside: texts,
  /** The volume that the last restore replaced. */
  replaced: z.optional(z.string()),
});

export type Catalogue = z.infer<typeof catalogueSchema>;

const shortId = (): string => freshId().slice(0, 6);

export const emptyCatalogue = (): Catalogue => ({
  format: FORMAT,
  revision: 0,
  volume: shortId(),
  documents: {},
  excused: [],
  keptAside: [],
});

/** No key is ever written twice, so a save cannot harm what is already stored. */
export function partNamer(revision: number): (index: number) => string {
  const tag = shortId();
  return (index) => `${revision}-${tag}.${index}`;
}

export const partKey = (
  volume: string,
  { collection, shard }: DocumentName,
  part: string,
): string => `diary/${volume}/${collection}/${shard}/${part}`;

/** Where a replaced volume's catalogue is kept. */
export const shelfKey = (volume: string): string => `diary/${volume}/catalogue`;
export const volumeOf = (key: string): string | undefined => key.split('/')[1];
const revisionOf = (key: string): number => parseInt(key.split('/')[4] ?? '', 10);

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

export const keysIn = (catalogue: Catalogue): string[] => [
  ...documentsIn(catalogue).flatMap((name) =>
    partsOf(catalogue, name).map((part) => partKey(catalogue.volume, name, part)),
  ),
  ...catalogue.keptAside,
];

export function writeCatalogue(store: KeyValueStore, catalogue: Catalogue): Promise<void> {
  const text = JSON.stringify(catalogue);
  return store.write(COPIES.map((key) => [key, text]));
}

type Reading = Catalogue | 'absent' | 'unreadable' | 'damaged' | 'newer';

export async function readCatalogueAt(store: KeyValueStore, key: string): Promise<Reading> {
  const text = await store.read(key).catch(() => undefined);
  if (typeof text !== 'string') return text === null ? 'absent' : 'unreadable';
  const value = parseOrUndefined(text);
  const result = catalogueSchema.safeParse(value);
  if (result.success) return result.data;
  const newer = z.object({ format: z.number().check(z.gt(FORMAT)) });
  return newer.safeParse(value).success ? 'newer' : 'damaged';
}

export async function readCatalogue(store: KeyValueStore): Promise<Reading> {
  const copies = await Promise.all(COPIES.map((key) => readCatalogueAt(store, key)));
  if (copies.includes('newer')) return 'newer';
  const [latest] = copies
    .filter((copy) => typeof copy === 'object')
    .sort((a, b) => b.revision - a.revision);
  return latest ?? copies.find((copy) => copy !== 'absent') ?? 'absent';
}

/** With both copies gone, the keys themselves say what there is. */
export function rebuildCatalogue(keys: readonly string[]): Catalogue {
  const catalogue = emptyCatalogue();
  const parts = keys
    .filter((key) => revisionOf(key) >= 0)
    .sort(
      (a, b) => revisionOf(b) - revisionOf(a) || +(a.split('.')[1] ?? 0) - +(b.split('.')[1] ?? 0),
    );
  // A restore writes settings last, so a volume that has them is complete.
  const complete = new Set(parts.filter((key) => key.includes('/settings/')).map(volumeOf));
  const newest = parts.find((key) => complete.has(volumeOf(key))) ?? parts[0];
  if (!newest) return catalogue;
  catalogue.revision = revisionOf(parts[0] ?? newest);
  catalogue.volume = volumeOf(newest) ?? catalogue.volume;
  catalogue.replaced = [...complete].find(
    (volume) => volume && volume !== catalogue.volume && keys.includes(shelfKey(volume)),
  );
  for (const key of parts) {
    const [, volume, stored, shard = '', part = ''] = key.split('/');
    const collection = COLLECTIONS.find((other) => other === stored);
    if (volume !== catalogue.volume || !collection) {
      if (volume !== catalogue.replaced) catalogue.keptAside.push(key);
      continue;
    }
    const name = { collection, shard };
    setParts(catalogue, name, [...partsOf(catalogue, name), part]);
  }
  return catalogue;
}
