import { groupBy } from '../lists';
import type { Dose } from './doses';

export interface Adherence {
  taken: number;
  skipped: number;
  missed: number;
  /** Null when there were no doses to count. */
  percent: number | null;
}

/**
 * taken ÷ (taken + skipped + missed). Open doses, those taken as needed and those in a month that
 * lost records do not count.
 */
export function adherenceOf(doses: readonly Dose[]): Adherence {
  const counts = { taken: 0, skipped: 0, missed: 0, pending: 0, snoozed: 0, unknown: 0 };
  for (const dose of doses) if (dose.slot && !dose.uncounted) counts[dose.status] += 1;
  const { taken, skipped, missed } = counts;
  const total = taken + skipped + missed;
  return { taken, skipped, missed, percent: total ? Math.round((taken * 100) / total) : null };
}

/** With most doses unanswered, the figure tells of logging more than of taking. */
export const meansLittle = ({ taken, skipped, missed }: Adherence): boolean =>
  missed > taken + skipped;

export interface AsNeededUse {
  doses: number;
  days: number;
  mostInADay: number;
}

/** The doses taken outside any schedule. Null if there were none. */
export function asNeededUse(doses: readonly Dose[]): AsNeededUse | null {
  const taken = doses.filter((dose) => !dose.slot && dose.status === 'taken');
  if (!taken.length) return null;
  const daily = [...groupBy(taken, (dose) => dose.date).values()].map(({ length }) => length);
  return { doses: taken.length, days: daily.length, mostInADay: Math.max(...daily) };
}
