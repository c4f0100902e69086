// Which document a record lives in.
import { factsOf } from '../domain/records/collections';
import { type Collection, COLLECTIONS, type Records } from '../domain/records/records';
import { type DateRange, monthIn, shiftDate } from '../domain/time/days';

/** The shard of a collection that is not split by month. */
export const WHOLE = 'all';

export interface DocumentName {
  collection: Collection;
  /** A month, or WHOLE. */
  shard: string;
}

export function shardOf<C extends Collection>(collection: C, record: Records[C]): string {
  const { storedAs, dateOf } = factsOf(collection);
  const date = storedAs === 'monthly' ? dateOf(record) : null;
  return date ? monthIn(date) : WHOLE;
}

export const nameText = ({ collection, shard }: DocumentName): string => `${collection}/${shard}`;

export const WHOLE_DOCUMENTS: DocumentName[] = COLLECTIONS.map((collection) => ({
  collection,
  shard: WHOLE,
}));

export function documentsFor(collections: readonly Collection[], range: DateRange): DocumentName[] {
  const names: DocumentName[] = [];
  for (let shard = monthIn(range.from); shard <= monthIn(range.to);) {
    for (const collection of collections) names.push({ collection, shard });
    shard = monthIn(shiftDate(`${shard}-28`, 4));
  }
  return names;
}
