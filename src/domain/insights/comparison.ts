// When two averages may be compared, and when they differ.
import { type DateKey, type DateRange, rangeEnding } from '../time/days';

/** Ratings that are closer than this, in points, are about the same. */
export const LEAST_DIFFERENCE = 0.5;

/** Keeps a gap that is exactly on a threshold from being lost to rounding. */
export const ROUNDING_MARGIN = 1e-9;

export type Direction = 'lower' | 'similar' | 'higher';

/** An average as it is shown, to one decimal place, in whole tenths. */
export const inTenths = (value: number): number => Math.round(value * 10);

/** Judged on the figures as they are shown, so that the words never disagree with them. */
export function directionOf(value: number, baseline: number): Direction {
  if (Math.abs(inTenths(value) - inTenths(baseline)) < inTenths(LEAST_DIFFERENCE)) return 'similar';
  return value < baseline ? 'lower' : 'higher';
}

/** A stretch speaks for itself only when half its days were logged. */
export const coversHalf = (daysLogged: number, days: number): boolean =>
  days > 0 && daysLogged * 2 >= days;

export const FINDING_DAYS = 365;

/** The days that a finding may draw on. */
export const findingRange = (lastDay: DateKey): DateRange => rangeEnding(lastDay, FINDING_DAYS);
