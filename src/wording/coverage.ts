// How much of a period was logged.
import { mayHideCrashes } from '../domain/insights/crashPattern';
import { loggedDays, type Period } from '../domain/insights/period';
import { daysText } from './units';

export const NOT_LOGGED = 'not logged';

export const loggedText = (period: Period): string =>
  `logged on ${loggedDays(period)} of ${daysText(period.days.length)}`;

/** Keeps a thinly logged stretch from reading as one with few crashes. */
export const sparseCaveat = (period: Period): string | null =>
  mayHideCrashes(period) ? 'Most days were not logged, so there may have been more.' : null;
