import type { DoseChange } from '../domain/insights/medicationChanges';
import { averageOf, type Day, isOverBudget } from '../domain/insights/period';
import type { Week } from '../domain/insights/weeks';
import { withoutBlanks } from '../domain/lists';
import { shortDate } from '../domain/time/dateText';
import type { Clock } from '../domain/time/days';
import { NOT_LOGGED } from './coverage';
import { OPEN_CRASH } from './crashes';
import { KIND_MEANINGS } from './dayKinds';
import { usedFigure } from './dayTotals';
import { changeText } from './medicationChanges';
import { daysText, outOfTen } from './units';
import { oneDecimal, paragraph } from './words';

export const roughBarsKey = (days: readonly Day[], isByWeeks = false): string | false =>
  days.some((day) => day.isRough) && `A hollow bar ${isByWeeks ? 'includes' : 'is'} a rough total.`;

const spoonsUsedText = ({ used, isRough, budget }: Day): string =>
  used === null
    ? `Spoons ${NOT_LOGGED}`
    : `${usedFigure({ used, isRough })} of ${budget} spoons used`;

export const dayFigures = (day: Day): string =>
  withoutBlanks([
    spoonsUsedText(day),
    `Fatigue ${day.fatigue === null ? NOT_LOGGED : oneDecimal(day.fatigue)}`,
    day.inCrash && 'In a crash',
    day.tooUnwell && 'Too unwell to log',
  ]).join(' · ');

export function weekFigures({ days, daysInCrash }: Week): string {
  const used = averageOf(days, 'used');
  const fatigue = averageOf(days, 'fatigue');
  return withoutBlanks([
    used
      ? `${oneDecimal(used.value)} spoons a day, on ${daysText(used.days)}`
      : `Spoons ${NOT_LOGGED}`,
    `Fatigue ${fatigue ? `${oneDecimal(fatigue.value)}, on ${daysText(fatigue.days)}` : NOT_LOGGED}`,
    daysInCrash > 0 && `${daysText(daysInCrash)} in a crash`,
  ]).join(' · ');
}

export const doseChangeText = (
  { name, change }: DoseChange,
  timeText: (clock: Clock) => string,
): string => `${shortDate(change.date)}, ${name}: ${changeText(change, timeText)}`;

export const timelineMethod = (isByWeeks: boolean): string[] => [
  `A lighter day has ${KIND_MEANINGS.lighter}, and a very hard one ${KIND_MEANINGS['very-hard']}. Any part of a day in a crash makes it a crash day. ${OPEN_CRASH}`,
  paragraph(
    isByWeeks && 'Each bar and point is the average of the days logged that week.',
    'Effort often shows one to three days later. A dot in place of a bar means that no activity was logged. Shading is a crash.',
    'A triangle shows when a dose changed, and not what came of it.',
  ),
];

/** The timeline for someone who cannot see it. */
export function timelineAlternative(
  days: readonly Day[],
  shows = { spoons: true, fatigue: true, crashes: true },
): string {
  const daysWithSpoons = averageOf(days, 'used')?.days ?? 0;
  const daysOverBudget = days.filter(isOverBudget).length;
  const daysInCrash = days.filter((day) => day.inCrash).length;
  const fatigue = averageOf(days, 'fatigue');
  return paragraph(
    `Chart of ${daysText(days.length)}.`,
    shows.spoons && `Spoons logged on ${daysWithSpoons}, over budget on ${daysOverBudget}.`,
    shows.fatigue && fatigue && `Fatigue averaged ${outOfTen(fatigue)}, rated on ${fatigue.days}.`,
    shows.crashes && `In a crash on ${daysInCrash}.`,
  );
}
