import { compareText, groupBy } from '../../domain/lists';
import type { DateKey } from '../../domain/time/days';

/** Each day with its records, for a history that has a heading for every day. */
export const newestDayFirst = <Dated extends { date: DateKey }>(
  records: readonly Dated[],
): [DateKey, Dated[]][] =>
  [...groupBy(records, ({ date }) => date)].sort(([a], [b]) => compareText(b, a));
