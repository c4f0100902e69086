import { crashFigures } from '../domain/insights/crashPattern';
import type { Period } from '../domain/insights/period';
import { sparseCaveat } from './coverage';
import { crashesText, daysText } from './units';
import { paragraph } from './words';

export const NOT_ENDED = 'not marked ended';
export const OPEN_CRASH = `A crash that is ${NOT_ENDED} counts up to today.`;

export function crashSentence(period: Period): string {
  const { count, daysInCrash, open } = crashFigures(period);
  const total = period.days.length;
  if (!count) return `No crash was logged in these ${total} days.`;
  const verb = count === 1 ? 'was' : 'were';
  const openNote = count === 1 ? NOT_ENDED : `including ${open === 1 ? 'one' : open} ${NOT_ENDED}`;
  const crashes = open ? `${crashesText(count)} (${openNote})` : crashesText(count);
  const covered = daysInCrash === total ? 'all' : daysInCrash;
  return paragraph(
    `There ${verb} ${crashes}, covering ${covered} of these ${total} days.`,
    sparseCaveat(period),
  );
}

/** The report's terser form, with the longest crash. */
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
