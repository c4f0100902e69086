import { averageOf, type Day, isOverBudget } from '../domain/insights/period';
import { daysText, outOfTen } from './units';
import { paragraph } from './words';

export const roughBarsKey = (days: readonly Day[]): string | false =>
  days.some((day) => day.isRough) && 'A hollow bar is a rough total.';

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
