import { type DateKey, monthIn, weekKeyOf } from '../time/days';
import type { Diary, Goal } from './records';

export function periodKeyOf(period: Goal['period'], date: DateKey): string {
  if (period === 'daily') return date;
  if (period === 'weekly') return weekKeyOf(date);
  return period === 'monthly' ? monthIn(date) : 'once';
}

export const progressIn = (
  progress: Diary['goalProgress'],
  goalId: string,
  periodKey: string,
): number =>
  progress.find((other) => other.goalId === goalId && other.periodKey === periodKey)?.count ?? 0;

export const isDone = (goal: Goal, count: number): boolean =>
  goal.period === 'once' && count >= goal.target;
