import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { factsOf } from '../domain/records/collections';
import type { Collection, Records } from '../domain/records/records';
import { monthIn } from '../domain/time/days';
import { monthsWith } from '../store/diaryStore';
import { type MonthlyCollection, useDiary } from '../store/useDiary';
import { useLastLoaded } from './useLastLoaded';
import { useMonths } from './useMonths';

export interface Paging {
  loading: boolean;
  /** Absent once there is nothing earlier. */
  showEarlier?: () => void;
}

const NO_RECORDS: never[] = [];

/** The months in which any of these collections has records, newest first. */
export const useStoredMonths = (collections: readonly MonthlyCollection[]): string[] =>
  useDiary(useShallow(() => monthsWith(collections)));

function recordsSince<C extends Collection>(
  month: string,
  collection: C,
  records: readonly Records[C][],
): Records[C][] {
  const { dateOf } = factsOf(collection);
  return records.filter((record) => (dateOf(record) ?? '') >= month);
}

/**
 * Loads a history one month at a time, from the newest back. Its records are in no order.
 * `collections` must be a constant.
 */
export function useNewestMonths<C extends MonthlyCollection>(
  collections: readonly C[],
): Paging & { records: Records[C][] } {
  const [monthCount, setMonthCount] = useState(1);
  const months = useStoredMonths(collections);
  const thisMonth = useDiary((state) => monthIn(state.today));
  const newest = months[0] ?? thisMonth;
  const oldest = months.slice(0, monthCount).at(-1) ?? thisMonth;

  const lists = useMonths(collections, { from: `${oldest}-01`, to: `${newest}-01` }, (diary) =>
    collections.map((collection) => diary[collection] as readonly Records[C][]),
  );
  const records = useMemo(
    () =>
      lists &&
      collections.flatMap((collection, index) =>
        recordsSince(oldest, collection, lists[index] ?? []),
      ),
    [collections, lists, oldest],
  );

  const loading = records === null;
  const hasEarlier = monthCount < months.length;
  return {
    records: useLastLoaded(records) ?? NO_RECORDS,
    loading,
    showEarlier: hasEarlier && !loading ? () => setMonthCount(monthCount + 1) : undefined,
  };
}
