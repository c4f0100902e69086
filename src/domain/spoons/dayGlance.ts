// What the strip of days shows.
import { type DateKey, type DateRange, dayNumber, rangeAround, shiftDate } from '../time/days';
import type { Tense } from '../time/tense';
import type { SpoonBalance } from './spoons';

/** The seven days that hold a date. Today is in the middle of its own, and the rest follow on. */
export function weekAround(date: DateKey, today: DateKey): DateRange {
  const weeksAway = Math.round((dayNumber(date) - dayNumber(today)) / 7);
  return rangeAround(shiftDate(today, weeksAway * 7), 3, 3);
}

/** A plan that was not done lapses with its day. */
export const withoutLapsedPlans = (balance: SpoonBalance, tense: Tense): SpoonBalance =>
  tense === 'past' ? { ...balance, planned: 0 } : balance;

export const overspent = ({ remaining }: SpoonBalance): number => Math.max(0, -remaining);

/** The planned spoons that the day has no room for. */
export const overPlanned = ({ planned, remaining }: SpoonBalance): number =>
  Math.max(0, planned - Math.max(0, remaining));

export interface DayGlance extends SpoonBalance {
  inCrash: boolean;
  tooUnwell: boolean;
  isLighter: boolean;
}

export type DayFact = 'crash' | 'used' | 'tooUnwell' | 'planned' | 'lighter';

/** What there is to say of a day, the most telling first. */
export function factsAbout(day: DayGlance): DayFact[] {
  const holding: [DayFact, boolean][] = [
    ['crash', day.inCrash],
    ['used', day.isLogged],
    ['tooUnwell', day.tooUnwell],
    ['planned', day.planned > 0],
    ['lighter', day.isLighter],
  ];
  return holding.filter(([, holds]) => holds).map(([fact]) => fact);
}
