import { put } from '../domain/records/edits';
import { isDone, periodKeyOf, progressIn } from '../domain/records/goals';
import type { Goal } from '../domain/records/records';
import { change, save, type Undo } from './diaryStore';

export const saveGoal = (goal: Goal): Promise<Undo> => save(put('goals', goal));

export const addToGoal = (goal: Goal): Promise<Undo> =>
  change(({ goalProgress }, { today }) => {
    const periodKey = periodKeyOf(goal.period, today);
    const count = progressIn(goalProgress, goal.id, periodKey);
    return isDone(goal, count)
      ? []
      : [put('goalProgress', { goalId: goal.id, periodKey, count: count + 1 })];
  });
