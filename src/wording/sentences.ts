// The figures in words, for Insights and the PDF alike. No praise, blame, cause or forecast.
import { type AfterOverBudget, NEEDS } from '../domain/insights/afterOverBudget';
import { crashFigures } from '../domain/insights/crashPattern';
import { type TypicalBudget, typicalBudget, whatEnergyBuys } from '../domain/insights/energy';
import {
  type Average,
  averageOf,
  type Day,
  isOverBudget,
  loggedDays,
  type Period,
} from '../domain/insights/period';
import { fatigueChange } from '../domain/insights/symptoms';
import { withoutBlanks } from '../domain/lists';
import type { Adherence } from '../domain/medications/adherence';
import type { Dose } from '../domain/medications/doses';
import { counted, listText, oneDecimal } from './words';

export const NOT_LOGGED = 'not logged';
export const NOT_ENDED = 'not marked ended';
export const OPEN_CRASH = `A crash that is ${NOT_ENDED} counts up to today.`;
export const MISSED_MEANS = '“Missed” means no answer recorded.';
export const LATE_COST =
  'Effort often shows one to three days later, so someone can seem fine at the time. Crashes also happen despite careful pacing. A blank day may mean too unwell to log.';

export const daysText = (days: number): string => counted(days, 'day');
export const spoonsText = (spoons: number): string => counted(spoons, 'spoon');
export const crashesText = (crashes: number): string => counted(crashes, 'crash', 'crashes');
export const outOfTen = ({ value }: Average): string => `${oneDecimal(value)} out of 10`;

export const loggedText = (period: Period): string =>
  `logged on ${loggedDays(period)} of ${daysText(period.days.length)}`;

/** Keeps a thinly logged stretch from reading as a good one. */
export const sparseCaveat = (period: Period): string =>
  loggedDays(period) * 2 < period.days.length && !period.days.every((day) => day.inCrash)
    ? ' Most days were not logged, so there may have been more.'
    : '';

export const budgetSpread = ({ lowest, highest }: TypicalBudget): string =>
  lowest === highest ? '' : `from ${lowest} to ${highest}`;

function crashSentence(period: Period): string {
  const { count, daysInCrash, hasOpen } = crashFigures(period);
  const total = period.days.length;
  if (!count) return `No crash was logged in these ${total} days.`;
  const which = `${count === 1 ? 'There was' : 'There were'} ${crashesText(count)}`;
  const open = hasOpen ? ` (${count === 1 ? '' : 'including one '}${NOT_ENDED})` : '';
  const cover = daysInCrash === total ? 'all' : `${daysInCrash}`;
  return `${which}${open}, covering ${cover} of these ${total} days.${sparseCaveat(period)}`;
}

/** The report's terser form, with the longest crash. */
export function crashSummary(period: Period): string {
  const { count, started, daysInCrash, longest, hasOpen } = crashFigures(period);
  if (!count) return 'No crash was logged.';
  const earlier = count > started ? ` (${count - started} began earlier)` : '';
  return `${crashesText(count)}${earlier}, covering ${daysInCrash} of ${daysText(period.days.length)}. Longest: ${daysText(longest)}.${hasOpen ? ` ${OPEN_CRASH}` : ''}${sparseCaveat(period)}`;
}

function fatigueSentence({ days }: Period): string {
  const fatigue = averageOf(days, 'fatigue');
  if (!fatigue) return 'Fatigue was not rated on these days.';
  return `Fatigue averaged ${outOfTen(fatigue)} (10 is the worst), on the ${daysText(fatigue.days)} it was rated.`;
}

function changeSentence(before: Period, period: Period): string | null {
  const change = fatigueChange(before.days, period.days);
  if (!change) return null;
  const gap = change.after.value - change.before.value;
  const how = Math.abs(gap) < 0.5 ? 'about the same as' : gap > 0 ? 'worse than' : 'lower than';
  return `That is ${how} in the ${before.days.length} days before: ${oneDecimal(change.before.value)}, rated on ${daysText(change.before.days)}.`;
}

function energySentence(period: Period): string {
  const budget = typicalBudget(period);
  const spread = budgetSpread(budget);
  const start = `A day's budget was ${spread ? 'typically ' : ''}${spoonsText(budget.typical)}${spread && ` (${spread})`}`;
  const costs = whatEnergyBuys(period).map(
    ({ name, typicalCost }, index) => `“${name}” ${index ? '' : 'took '}${typicalCost}`,
  );
  return costs.length
    ? `${start}; each time, ${listText(costs)}.`
    : `${start}, for everything in it.`;
}

export const plainWords = (before: Period, period: Period): string[] =>
  withoutBlanks([
    crashSentence(period),
    fatigueSentence(period),
    changeSentence(before, period),
    energySentence(period),
  ]);

export function overBudgetFinding({ state, gap, span, over, within }: AfterOverBudget): string {
  if (state === 'higher') {
    return `In the three days after going over budget, fatigue was about ${oneDecimal(gap ?? 0)} points higher than after similar days within it. This is a pattern, not proof, and not anyone's fault.`;
  }
  if (state === 'unclear') {
    return 'These days show no clear pattern after going over budget. That does not mean going over has no cost: a diary can easily miss a real effect.';
  }
  if (span < NEEDS.span)
    return `Too few days to say. This needs ${NEEDS.span} days since the first entry, and so far there ${span === 1 ? 'is' : 'are'} ${span}.`;
  if (over + within < NEEDS.days) {
    return `Too few days to say. This needs ${NEEDS.days} days with both spoons and fatigue logged, and fatigue rated on the days after.`;
  }
  return `Too few days to say. This needs ${NEEDS.eachSide} days on each side of the budget to compare. There is no need to go over to find out.`;
}

export const overBudgetBasis = ({ over, within }: AfterOverBudget): string =>
  over + within
    ? `Based on the ${daysText(over + within)} with enough logged to compare: ${over} over budget and ${within} within it.`
    : 'No day has enough logged around it to compare yet.';

/** The timeline for someone who cannot see it. */
export function timelineAlternative(
  days: readonly Day[],
  shows = { spoons: true, fatigue: true, crashes: true },
): string {
  const used = averageOf(days, 'used');
  const fatigue = averageOf(days, 'fatigue');
  return withoutBlanks([
    `Chart of ${daysText(days.length)}.`,
    shows.spoons &&
      `Spoons logged on ${used?.days ?? 0}, over budget on ${days.filter(isOverBudget).length}.`,
    shows.fatigue && fatigue && `Fatigue averaged ${outOfTen(fatigue)}, rated on ${fatigue.days}.`,
    shows.crashes && `In a crash on ${days.filter((day) => day.inCrash).length}.`,
  ]).join(' ');
}

export const percentText = ({ percent }: Adherence): string =>
  percent === null ? '–' : `${percent}%`;

/** What adherence leaves out, or an empty string. */
export function uncountedText(doses: readonly Dose[]): string {
  const count = doses.filter((dose) => dose.slot && dose.uncounted).length;
  return count ? `It leaves out ${counted(count, 'dose')} from months with lost records.` : '';
}

export const adherenceText = (adherence: Adherence): string =>
  `${percentText(adherence)} (${adherence.taken} taken, ${adherence.skipped} skipped, ${adherence.missed} missed)`;
