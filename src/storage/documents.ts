// Which document a record lives in.
import { type DateRange, mondayOfWeekKey, monthIn, shiftDate } from '../domain/days';
import { type Collection, COLLECTIONS, type Records } from '../domain/records';

/** The shard of a collection that is not split by month. */
export const WHOLE = 'all';

export interface DocumentName {
  collection: Collection;
  /** A month, or WHOLE. */
  shard: string;
}

const MONTHLY: { [C in Collection]?: (record: Records[C]) => string } = {
  dayBudgets: ({ date }) => date,
  activityEntries: ({ date }) => date,
  plans: ({ date }) => date,
  symptomEntries: ({ date }) => date,
  sleepEntries: ({ wake }) => wake,
  doseEvents: ({ scheduledAt }) => scheduledAt,
  journalEntries: ({ at }) => at,
  breathSessions: ({ at }) => at,
  goalProgress: ({ periodKey: key }) =>
    key === 'once' ? WHOLE : key.includes('W') ? mondayOfWeekKey(key) : key,
};

export const shardOf = <C extends Collection>(collection: C, record: Records[C]): string =>
  monthIn(MONTHLY[collection]?.(record) ?? WHOLE);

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
