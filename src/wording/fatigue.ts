import type { Direction } from '../domain/insights/comparison';
import { averageOf, type Period } from '../domain/insights/period';
import { fatigueChange } from '../domain/insights/symptoms';
import { daysText, outOfTen } from './units';
import { oneDecimal } from './words';

const COMPARED: Record<Direction, string> = {
  lower: 'lower than',
  similar: 'about the same as',
  higher: 'worse than',
};

export function fatigueSentence({ days }: Period): string {
  const fatigue = averageOf(days, 'fatigue');
  if (!fatigue) return 'Fatigue was not rated on these days.';
  return (
    `Fatigue averaged ${outOfTen(fatigue)} (10 is the worst), ` +
    `on the ${daysText(fatigue.days)} it was rated.`
  );
}

export function fatigueChangeSentence(before: Period, period: Period): string | null {
  const change = fatigueChange(before.days, period.days);
  if (!change) return null;
  return (
    `That is ${COMPARED[change.direction]} in the ${before.days.length} days before: ` +
    `${oneDecimal(change.before.value)}, rated on ${daysText(change.before.days)}.`
  );
}
