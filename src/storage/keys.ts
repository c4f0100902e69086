// The keys of the store. Released diaries are found by them, so their shapes never change.
import { isCollection } from '../domain/records/collections';
import { freshId } from '../domain/records/edits';
import type { DocumentName } from './documents';
import { CURRENT_FORMAT, FIRST_FORMAT } from './migrations';

/** Two copies, so that losing one loses nothing. */
export const CATALOGUE_KEYS = ['catalogue', 'catalogue-copy'];

export const shortId = (): string => freshId().slice(0, 6);

/** Where a replaced volume's catalogue is kept. */
export const shelfKey = (volume: string): string => `diary/${volume}/catalogue`;

export const partKey = (volume: string, name: DocumentName, part: string): string =>
  `diary/${volume}/${name.collection}/${name.shard}/${part}`;

export const volumeOf = (key: string): string | undefined => key.split('/')[1];

/** A part's id carries its format, so that it is read rightly whatever catalogue lists it. */
export const partId = (revision: number, tag: string, index: number): string =>
  `${revision}-${tag}.${index}.v${CURRENT_FORMAT}`;

export const formatOfPart = (part: string): number =>
  Number(/\.v(\d+)$/.exec(part)?.[1] ?? FIRST_FORMAT);

export interface PartAddress {
  key: string;
  volume: string;
  /** Null for a collection that this version does not know. */
  name: DocumentName | null;
  part: string;
  revision: number;
  index: number;
}

/** Null for a key that is not a part's. */
export function addressOf(key: string): PartAddress | null {
  const match = /^diary\/([^/]+)\/([^/]+)\/([^/]+)\/((\d+)-\w+\.(\d+).*)$/.exec(key);
  if (!match) return null;
  const [, volume = '', collection = '', shard = '', part = '', revision, index] = match;
  const name = isCollection(collection) ? { collection, shard } : null;
  return { key, volume, name, part, revision: Number(revision), index: Number(index) };
}
