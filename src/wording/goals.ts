import type { Goal } from '../domain/records/records';

const PERIOD_WORDS = { daily: ' today', weekly: ' this week', monthly: ' this month', once: '' };

export const goalCountText = (goal: Goal, count: number, isDone: boolean): string =>
  `${count} of ${goal.target}${isDone ? ' · Done' : PERIOD_WORDS[goal.period]}`;

interface Count {
  period: Goal['period'];
  count: number;
}

export const periodChangeText = (before: Count, after: Count): string =>
  `The count of ${before.count}${PERIOD_WORDS[before.period]} does not carry over. ` +
  `Once saved, this goal shows ${after.count}${PERIOD_WORDS[after.period]}.`;
