// The latest stretch against the one before it. Someone who paces well holds fatigue level by doing
// less, so fatigue is compared only where spoons used can be.
import { type DateKey, rangeEnding, shiftDate } from '../time/days';
import { coversHalf, type Direction, directionOf, inTenths } from './comparison';
import { type Average, averageOf, type Day, type Period, periodOf } from './period';

/** A longer period is compared with itself, half against half. */
const LONGEST_COMPARED_WHOLE = 30;
/** Spoons used have changed when they move by this share of the earlier figure. */
const LEAST_SPOON_SHARE = 0.1;

export interface Change {
  before: Average;
  after: Average;
  direction: Direction;
}

export interface RecentChange {
  /** The length of each stretch. */
  days: number;
  spoons: Change;
  fatigue: Change | null;
}

export const daysCompared = (periodLength: number): number =>
  periodLength > LONGEST_COMPARED_WHOLE ? Math.floor(periodLength / 2) : periodLength;

function changeIn(
  measure: 'used' | 'fatigue',
  daysBefore: readonly Day[],
  daysAfter: readonly Day[],
): Change | null {
  const before = averageOf(daysBefore, measure);
  const after = averageOf(daysAfter, measure);
  if (!before || !coversHalf(before.days, daysBefore.length)) return null;
  if (!after || !coversHalf(after.days, daysAfter.length)) return null;
  return { before, after, direction: directionOf(after.value, before.value) };
}

function spoonChange(daysBefore: readonly Day[], daysAfter: readonly Day[]): Change | null {
  const change = changeIn('used', daysBefore, daysAfter);
  if (!change) return null;
  const before = inTenths(change.before.value);
  const share = Math.abs(inTenths(change.after.value) - before) / before;
  return share < LEAST_SPOON_SHARE ? { ...change, direction: 'similar' } : change;
}

/** The diary must hold twice `daysCompared`. `unfinishedDay` has not yet used all its spoons. */
export function recentChange(period: Period, unfinishedDay: DateKey): RecentChange | null {
  const { diary, range, today } = period;
  const days = daysCompared(period.days.length);
  const after = period.days.slice(-days);
  const before =
    days < period.days.length
      ? period.days.slice(-2 * days, -days)
      : periodOf(diary, rangeEnding(shiftDate(range.from, -1), days), today).days;
  const spoons = spoonChange(
    before,
    after.filter(({ date }) => date < unfinishedDay),
  );
  return spoons && { days, spoons, fatigue: changeIn('fatigue', before, after) };
}

/** A shorter stretch against another is mostly chance. */
const LEAST_DAYS_FOR_FALL = 7;

/** The period's second half against its first, if its days held less. No other dates are read. */
export function fallWithin(period: Period, unfinishedDay: DateKey): RecentChange | null {
  const days = Math.floor(period.days.length / 2);
  if (days < LEAST_DAYS_FOR_FALL) return null;
  const spoons = spoonChange(
    period.days.slice(-2 * days, -days),
    period.days.slice(-days).filter(({ date }) => date < unfinishedDay),
  );
  return spoons?.direction === 'lower' ? { days, spoons, fatigue: null } : null;
}
