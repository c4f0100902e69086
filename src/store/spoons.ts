import pLimit from 'p-limit';

import { freshId, put, remove } from '../domain/records/edits';
import { checked } from '../domain/records/fields';
import { type ActivityEntry, type Plan, recordSchemas } from '../domain/records/records';
import { overspendWarning } from '../domain/spoons/spoons';
import { stampAt } from '../domain/time/days';
import { change, rightNow, save, storage, type Undo, withDiary } from './diaryStore';

/** Asks whether to log an entry that would leave this many spoons. */
export type AskToOverspend = (left: number) => Promise<boolean>;

const oneAtATime = pLimit(1);

export function activityNow(typeId: string, cost: number): ActivityEntry {
  const { now, today } = rightNow();
  return { id: freshId(), typeId, date: today, time: stampAt(now), cost };
}

type Outcome = { undo: Undo | null } | { wouldLeave: number };

/** Checks and saves in one turn. `acceptedLeft` is the remainder that the user has agreed to. */
const saveUnlessWarned = (
  entry: ActivityEntry,
  plan: Plan | undefined,
  acceptedLeft?: number,
): Promise<Outcome> =>
  withDiary(async (diary, { today }) => {
    checked(recordSchemas.activityEntries, entry);
    const isPlanAlreadyDone = plan && !diary.plans.some(({ id }) => id === plan.id);
    if (isPlanAlreadyDone) return { undo: null };

    const wouldLeave = overspendWarning(diary, entry, today);
    if (wouldLeave !== null && wouldLeave !== acceptedLeft) return { wouldLeave };

    const edits = [put('activityEntries', entry)];
    if (plan) edits.push(remove('plans', plan));
    const undo = await storage().save(edits);
    return { undo: undo.length ? undo : null };
  });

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
    let outcome = await saveUnlessWarned(entry, plan);
    // The remainder can change while the question is open, and then it is asked again.
    while ('wouldLeave' in outcome) {
      if (!(await ask(outcome.wouldLeave))) return null;
      outcome = await saveUnlessWarned(entry, plan, outcome.wouldLeave);
    }
    return outcome.undo;
  });

export const deleteActivity = (entry: ActivityEntry): Promise<Undo> =>
  save(remove('activityEntries', entry));

export const planActivity = (typeId: string, cost: number): Promise<Undo> =>
  change((_, { today }) => [put('plans', { id: freshId(), typeId, date: today, cost })]);

export const removePlan = (plan: Plan): Promise<Undo> => save(remove('plans', plan));

export const setTodaysBudget = (budget: number): Promise<Undo> =>
  change((_, { today }) => [put('dayBudgets', { date: today, budget })]);

export const resetTodaysBudget = (): Promise<Undo> =>
  change(({ dayBudgets }, { today }) =>
    dayBudgets.filter(({ date }) => date === today).map((day) => remove('dayBudgets', day)),
  );
