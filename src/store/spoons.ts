import pLimit from 'p-limit';
import { create } from 'zustand';

import { freshId, remove } from '../domain/records/edits';
import { checked } from '../domain/records/fields';
import { type ActivityEntry, recordSchemas } from '../domain/records/records';
import { withEdits } from '../domain/records/withEdits';
import { loggingEdits } from '../domain/spoons/planEdits';
import { type DayPlan, PLAN_SOURCES, plansOn } from '../domain/spoons/plans';
import { balanceOn, overspendWarning, type SpoonBalance } from '../domain/spoons/spoons';
import { type DateKey, stampAt, stampForDay } from '../domain/time/days';
import { requirePossibleClock } from '../domain/time/possibleClock';
import { documentsFor } from '../storage/documents';
import { rightNow, save, storage, type Undo, withDiary } from './diaryStore';

/** Asks whether to log an entry that would leave this many spoons. */
export type AskToOverspend = (left: number) => Promise<boolean>;

const oneAtATime = pLimit(1);

const useSaving = create<{ date: DateKey; balance: SpoonBalance } | null>(() => null);

/** While an activity is being written, the spoons that its day will have. No rule reads this. */
export const useBalanceBeingSaved = (date: DateKey): SpoonBalance | null =>
  useSaving((saving) => (saving?.date === date ? saving.balance : null));

export function activityNow(typeId: string, cost: number): ActivityEntry {
  const { now, today } = rightNow();
  return { id: freshId(), typeId, date: today, time: stampAt(now), cost };
}

/** Now, if the date is today. On another day it has no time. */
export function activityOn(date: DateKey, typeId: string, cost: number): ActivityEntry {
  const entry = activityNow(typeId, cost);
  return entry.date === date ? entry : { ...entry, date, time: stampForDay(date), untimed: true };
}

type Outcome = { undo: Undo | null } | { wouldLeave: number };

/** Checks and saves in one turn. `acceptedLeft` is the remainder that the user has agreed to. */
async function saveUnlessWarned(
  entry: ActivityEntry,
  plan: DayPlan | undefined,
  acceptedLeft?: number,
): Promise<Outcome> {
  requirePossibleClock(Date.now());
  const { date } = checked(recordSchemas.activityEntries, entry);
  const needs = documentsFor(['activityEntries', ...PLAN_SOURCES], { from: date, to: date });
  return withDiary(async (diary, { today }) => {
    const isPlanAlreadyDone = plan && !plansOn(diary, date).some(({ id }) => id === plan.id);
    if (isPlanAlreadyDone) return { undo: null };

    const wouldLeave = overspendWarning(diary, entry, today);
    if (wouldLeave !== null && wouldLeave !== acceptedLeft) return { wouldLeave };

    const edits = loggingEdits(diary, entry, plan);
    useSaving.setState({ date, balance: balanceOn(withEdits(diary, edits), date) }, true);
    const undo = await storage().save(edits);
    return { undo: undo.length ? undo : null };
  }, needs).finally(() => useSaving.setState(null, true));
}

/**
 * The one way to save an activity, so that every path warns and completes a plan. Entries wait
 * for each other, so each is checked against the true remainder. Null if nothing was saved.
 */
export const spendSpoons = (
  entry: ActivityEntry,
  ask: AskToOverspend,
  plan?: DayPlan,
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
