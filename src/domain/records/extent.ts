// How much the user has put in a diary, and over which dates.
import { dateIn, type DateRange } from '../time/days';
import { factsOf } from './collections';
import type { Collection, Records } from './records';

export interface Extent {
  entries: number;
  /** When the diary was kept, which plans and budgets do not show. Null if no entry does. */
  range: DateRange | null;
}

export const NO_EXTENT: Extent = { entries: 0, range: null };

export function extentOf<C extends Collection>(
  collection: C,
  records: readonly Records[C][],
): Extent {
  const { isContent, dateOf, canBeAhead } = factsOf(collection);
  const content = records.filter(isContent);
  const dates = canBeAhead ? [] : content.flatMap((record) => dateOf(record) ?? []).sort();
  const first = dates[0];
  const last = dates.at(-1);
  const range = first && last ? { from: dateIn(first), to: dateIn(last) } : null;
  return { entries: content.length, range };
}

function spanning(a: DateRange | null, b: DateRange | null): DateRange | null {
  if (!a || !b) return a ?? b;
  return { from: a.from < b.from ? a.from : b.from, to: a.to > b.to ? a.to : b.to };
}

export const mergeExtents = (a: Extent, b: Extent): Extent => ({
  entries: a.entries + b.entries,
  range: spanning(a.range, b.range),
});
