import { groupingOnce } from '../lists';
import type { DateKey } from '../time/days';

const byDate = groupingOnce((record: { date: DateKey }) => record.date);

/** A day's records. Only the first call for a list goes through all of it. */
export const recordsOn = <T extends { date: DateKey }>(
  records: readonly T[],
  date: DateKey,
): readonly T[] => byDate(records).get(date) ?? [];

/** The dates that have any of these records, in no order. */
export const datesWith = (records: readonly { date: DateKey }[]): DateKey[] => [
  ...byDate(records).keys(),
];
