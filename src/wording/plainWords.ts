// The headline figures of a period. No praise, blame, cause or forecast.
import { coversHalf } from '../domain/insights/comparison';
import { crashFigures } from '../domain/insights/crashPattern';
import type { HeadlineBudget, LoweredDays } from '../domain/insights/headlineBudget';
import { averageOf, type Period } from '../domain/insights/period';
import { shortDate } from '../domain/time/dateText';
import { NOT_ENDED } from './crashes';
import { daysText } from './units';
import { oneDecimal } from './words';

export interface Headline {
  figure: string;
  meaning: string;
}

function loweredText({ days, lowest, highest, areBelowLatest }: LoweredDays): string {
  if (!areBelowLatest) return `; lower than usual on ${daysText(days)}`;
  const budgets = lowest === highest ? `${lowest}` : `${lowest}–${highest}`;
  return `; lowered to ${budgets} on ${daysText(days)}`;
}

export function budgetHeadline(
  { usual, earlier, changes, lowered }: HeadlineBudget,
  unit = usual === 1 ? 'spoon a day' : 'spoons a day',
): Headline {
  const latest = changes.at(-1);
  const since = latest ? `, since ${shortDate(latest.date)}` : '';
  return {
    figure: earlier === usual ? `${usual}` : `${earlier} → ${usual}`,
    meaning: `${unit}${since}${lowered ? loweredText(lowered) : ''}`,
  };
}

/** What the headline's two ends leave out. */
export function budgetStepsSentence({ earlier, changes }: HeadlineBudget): string | null {
  if (changes.length < 2) return null;
  const budgets = [earlier, ...changes.map(({ to }) => to)];
  const spread = `between ${Math.min(...budgets)} and ${Math.max(...budgets)}`;
  return `The budget changed ${changes.length} times, ${spread}.`;
}

export function crashHeadline(period: Period): Headline {
  const { daysInCrash } = crashFigures(period);
  if (!daysInCrash) return { figure: 'No crash', meaning: 'was logged' };
  const open = period.crashes.filter((crash) => !crash.end).length;
  const openNote = open ? ` (${open === 1 ? 'one' : open} ${NOT_ENDED})` : '';
  const verb = daysInCrash === 1 ? 'was' : 'were';
  return {
    figure: daysText(daysInCrash),
    meaning: `of ${period.days.length} ${verb} in a crash${openNote}`,
  };
}

export function fatigueHeadline({ days }: Period): Headline {
  const fatigue = averageOf(days, 'fatigue');
  if (!fatigue) return { figure: 'Fatigue', meaning: 'was not rated' };
  const only = coversHalf(fatigue.days, days.length) ? '' : 'only ';
  return {
    figure: oneDecimal(fatigue.value),
    meaning: `fatigue out of 10, on ${only}${daysText(fatigue.days)}`,
  };
}
