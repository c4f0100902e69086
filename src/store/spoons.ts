import pLimit from 'p-limit';

import { freshId, put, remove } from '../domain/records/edits';
import { checked } from '../domain/records/fields';
import { type ActivityEntry, type Plan, recordSchemas } from '../domain/records/records';
import { overspendWarning } from '../domain/spoons/spoons';
import { stampAt } from '../domain/time/days';
import { change, rightNow, type Undo } from './diaryStore';

/** Asks whether to log an entry that would leave this many spoons. */
export type AskToOverspend = (left: number) => Promise<boolean>;

const oneAtATime = pLimit(1);

export function activityNow(typeId: string, cost: number): ActivityEntry {
  const { now, today } = rightNow();
  return { id: freshId(), typeId, date: today, time: stampAt(now), cost };
}

/** Saves the entry, unless it calls for a warning other than the one that was accepted. */
async function saveUnlessWarned(
  entry: ActivityEntry,
  plan: Plan | undefined,
  acceptedLeft: number | null,
): Promise<{ undo: Undo; warnedLeft: number | null }> {
  let warnedLeft: number | null = null;
  const undo = await change((diary, { today }) => {
    checked(recordSchemas.activityEntries, entry);
    const isPlanAlreadyDone = plan && !diary.plans.some(({ id }) => id === plan.id);
    if (isPlanAlreadyDone) return [];
    const left = overspendWarning(diary, entry, today);
    if (left !== null && left !== acceptedLeft) {
      warnedLeft = left;
      return [];
    }
    return [put('activityEntries', entry), ...(plan ? [remove('plans', plan)] : [])];
  });
  return { undo, warnedLeft };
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
    let outcome = await saveUnlessWarned(entry, plan, null);
    // The remainder can change while the question is open, and then it is asked again.
    while (outcome.warnedLeft !== null) {
      if (!(await ask(outcome.warnedLeft))) return null;
      outcome = await saveUnlessWarned(entry, plan, outcome.warnedLeft);
    }
    return outcome.undo.length ? outcome.undo : null;
  });

export const planActivity = (typeId: string, cost: number): Promise<Undo> =>
  change((_, { today }) => [put('plans', { id: freshId(), typeId, date: today, cost })]);

export const setTodaysBudget = (budget: number): Promise<Undo> =>
  change((_, { today }) => [put('dayBudgets', { date: today, budget })]);

export const resetTodaysBudget = (): Promise<Undo> =>
  change(({ dayBudgets }, { today }) =>
    dayBudgets.filter(({ date }) => date === today).map((day) => remove('dayBudgets', day)),
  );
