import { put, remove } from '../domain/records/edits';
import { isDone, periodKeyOf, progressIn } from '../domain/records/goals';
import type { Goal } from '../domain/records/records';
import { change, save, type Undo } from './diaryStore';
import { withEveryMonthOf } from './everyMonth';

export const saveGoal = (goal: Goal): Promise<Undo> => save(put('goals', goal));

const recount = (goal: Goal, next: (count: number) => number): Promise<Undo> =>
  change(({ goalProgress }, { today }) => {
    const periodKey = periodKeyOf(goal.period, today);
    const before = progressIn(goalProgress, goal.id, periodKey);
    const progress = { goalId: goal.id, periodKey, count: next(before) };
    if (progress.count === before) return [];
    return [progress.count ? put('goalProgress', progress) : remove('goalProgress', progress)];
  });

export const addToGoal = (goal: Goal): Promise<Undo> =>
  recount(goal, (count) => (isDone(goal, count) ? count : count + 1));

export const takeFromGoal = (goal: Goal): Promise<Undo> =>
  recount(goal, (count) => Math.max(0, count - 1));

/** Its counts go with it, from every month. */
export const deleteGoal = (goal: Goal): Promise<Undo> =>
  change(async () => {
    const { goalProgress } = await withEveryMonthOf(['goalProgress']);
    const counts = goalProgress.filter(({ goalId }) => goalId === goal.id);
    return [remove('goals', goal), ...counts.map((count) => remove('goalProgress', count))];
  });
