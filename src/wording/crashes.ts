import { crashFigures } from '../domain/insights/crashPattern';
import type { Period } from '../domain/insights/period';
import { sparseCaveat } from './coverage';
import { crashesText, daysText } from './units';
import { paragraph } from './words';

export const NOT_ENDED = 'not marked ended';
export const OPEN_CRASH = `A crash that is ${NOT_ENDED} counts up to today.`;

/** For the report, with the longest crash. */
export function crashSummary(period: Period): string {
  const { count, started, daysInCrash, longest, hasOpen } = crashFigures(period);
  if (!count) return 'No crash was logged.';
  const earlier = count > started ? ` (${count - started} began earlier)` : '';
  return paragraph(
    `${crashesText(count)}${earlier}, covering ${daysInCrash} of ${daysText(period.days.length)}.`,
    `Longest: ${daysText(longest)}.`,
    hasOpen && OPEN_CRASH,
    sparseCaveat(period),
  );
}
