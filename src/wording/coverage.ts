// How much of a period was logged.
import { mayHideCrashes } from '../domain/insights/crashPattern';
import { sinceDiaryStart } from '../domain/insights/diaryStart';
import { coverageOf, type Period } from '../domain/insights/period';
import { shortDate } from '../domain/time/dateText';
import type { DateKey } from '../domain/time/days';
import { daysText } from './units';
import { paragraph } from './words';

export const NOT_LOGGED = 'not logged';

export function loggedText({ days }: Period): string {
  const { logged, tooUnwell, onlySleepOrCrash } = coverageOf(days);
  const counts = [
    { leading: 'logged', following: 'logged', count: logged },
    {
      leading: 'logged only for sleep or a crash',
      following: 'only sleep or a crash',
      count: onlySleepOrCrash,
    },
    { leading: 'marked too unwell to log', following: 'too unwell to log', count: tooUnwell },
  ].filter(({ count }) => count > 0);
  const outOf = `of ${daysText(days.length)}`;
  if (!counts.length) return `logged on 0 ${outOf}`;
  return counts
    .map(({ leading, following, count }, index) =>
      index ? `${following} on ${count} more` : `${leading} on ${count} ${outOf}`,
    )
    .join('; ');
}

/** Keeps a thinly logged stretch from reading as one with few crashes. */
export const sparseCaveat = (period: Period): string | null =>
  mayHideCrashes(period) ? 'Most days were not logged, so there may have been more.' : null;

export function coverageSentences(period: Period, diaryStart: DateKey | null): string {
  const kept = sinceDiaryStart(period, diaryStart);
  const logged = loggedText(kept);
  return paragraph(
    kept.range.from > period.range.from && `The diary began on ${shortDate(kept.range.from)}.`,
    `${logged.charAt(0).toUpperCase()}${logged.slice(1)}.`,
    mayHideCrashes(kept) && 'Crashes may have gone unlogged.',
  );
}
