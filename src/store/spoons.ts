import pLimit from 'p-limit';

import { stampAt } from '../domain/days';
import { freshId, put, remove } from '../domain/edits';
import { checked } from '../domain/fields';
import { type ActivityEntry, type Plan, recordSchemas } from '../domain/records';
import { overspendWarning } from '../domain/spoons';
import { change, rightNow, type Undo } from './diaryStore';

/** Asks whether to log an entry that would leave this many spoons. */
export type AskToOverspend = (left: number) => Promise<boolean>;

const oneAtATime = pLimit(1);

export function activityNow(typeId: string, cost: number): ActivityEntry {
  const { now, today } = rightNow();
  return { id: freshId(), typeId, date: today, time: stampAt(now), cost };
}

/**
 * The one way to save an activity, so that the warning guards every path. Entries wait for each
 * other, so each is checked against the true remainder. Null if nothing was saved.
 */
export const spendSpoons = (
  entry: ActivityEntry,
  ask: AskToOverspend,
  plan?: Plan,
): Promise<Undo | null> =>
  oneAtATime(async () => {
    checked(recordSchemas.activityEntries, entry);
    const warning: { left: number | null; accepted: number | null } = {
      left: null,
      accepted: null,
    };
    for (;;) {
      const undo = await change((diary, { today }) => {
        const alreadyDone = plan && !diary.plans.some(({ id }) => id === plan.id);
        const left = alreadyDone ? null : overspendWarning(diary, entry, today);
        warning.left = left === warning.accepted ? null : left;
        if (alreadyDone || warning.left !== null) return [];
        return [put('activityEntries', entry), ...(plan ? [remove('plans', plan)] : [])];
      });
      if (warning.left === null) return undo.length ? undo : null;
      if (!(await ask(warning.left))) return null;
      warning.accepted = warning.left;
    }
  });

export const planActivity = (typeId: string, cost: number): Promise<Undo> =>
  change((_, { today }) => [put('plans', { id: freshId(), typeId, date: today, cost })]);

export const setTodaysBudget = (budget: number): Promise<Undo> =>
  change((_, { today }) => [put('dayBudgets', { date: today, budget })]);

export const resetTodaysBudget = (): Promise<Undo> =>
  change(({ dayBudgets }, { today }) =>
    dayBudgets.filter(({ date }) => date === today).map((day) => remove('dayBudgets', day)),
  );
