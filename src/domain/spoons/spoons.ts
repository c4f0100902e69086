import { sum } from '../lists';
import { recordsOn } from '../records/byDate';
import { type Edit, put } from '../records/edits';
import type { ActivityEntry, Diary } from '../records/records';
import { replacementEdits } from '../records/replacement';
import { type DateKey, shiftDate } from '../time/days';
import { type PlanRecords, plansOn } from './plans';

type Budgets = Pick<Diary, 'settings' | 'pastDefaultBudgets' | 'dayBudgets'>;
type SpoonRecords = Budgets & PlanRecords & Pick<Diary, 'activityEntries' | 'dayNotes'>;

export interface SpoonBalance {
  budget: number;
  used: number;
  /** `used` is a rough total that the user gave. */
  isRough: boolean;
  /** False when `used` is 0 only because nothing was logged. */
  isLogged: boolean;
  /** Set aside for later, and not spent. */
  planned: number;
  remaining: number;
}

/** The default as it stood on that date. */
export function defaultBudgetOn(diary: Budgets, date: DateKey): number {
  let earliest: { until: DateKey; budget: number } | undefined;
  for (const past of diary.pastDefaultBudgets) {
    if (past.until >= date && (!earliest || past.until < earliest.until)) earliest = past;
  }
  return earliest?.budget ?? diary.settings.defaultBudget;
}

export const budgetOn = (diary: Budgets, date: DateKey): number =>
  recordsOn(diary.dayBudgets, date)[0]?.budget ?? defaultBudgetOn(diary, date);

export const totalCost = (items: readonly { cost: number }[]): number =>
  sum(items.map((item) => item.cost));

export interface SpoonsUsed {
  used: number;
  isRough: boolean;
}

/** A rough total stands for a day unless its entries add up to more. Null if it has neither. */
export function spoonsUsed(
  entries: readonly ActivityEntry[],
  roughTotal: number | undefined,
): SpoonsUsed | null {
  const logged = totalCost(entries);
  if (roughTotal !== undefined && roughTotal >= logged) return { used: roughTotal, isRough: true };
  return entries.length ? { used: logged, isRough: false } : null;
}

export function balanceOn(diary: SpoonRecords, date: DateKey): SpoonBalance {
  const budget = budgetOn(diary, date);
  const spent = spoonsUsed(
    recordsOn(diary.activityEntries, date),
    recordsOn(diary.dayNotes, date)[0]?.roughTotal,
  );
  const used = spent?.used ?? 0;
  return {
    budget,
    used,
    isRough: spent?.isRough ?? false,
    isLogged: spent !== null,
    planned: totalCost(plansOn(diary, date)),
    remaining: budget - used,
  };
}

/** A quarter of the budget or less. */
export const isLow = ({ budget, remaining }: SpoonBalance): boolean => remaining <= budget / 4;

/** What saving this new or edited entry would leave, when that calls for the warning. */
export function overspendWarning(
  diary: Diary,
  entry: ActivityEntry,
  today: DateKey,
): number | null {
  if (!diary.settings.warnNegative || entry.date !== today) return null;
  const todaysEntries = recordsOn(diary.activityEntries, today);
  const before = todaysEntries.find((other) => other.id === entry.id);
  const added = entry.cost - (before?.cost ?? 0);
  // A rough total may already cover the entry, so the day is added up afresh.
  const activityEntries = [...todaysEntries.filter((other) => other !== before), entry];
  const left = balanceOn({ ...diary, activityEntries }, today).remaining;
  return added > 0 && left < 0 ? left : null;
}

/** The past defaults, cut off so that the current one applies after `lastDate`. */
export const defaultBudgetsUpTo = (
  diary: Budgets,
  lastDate: DateKey,
): Diary['pastDefaultBudgets'] => [
  ...diary.pastDefaultBudgets.filter(({ until }) => until < lastDate),
  { until: lastDate, budget: defaultBudgetOn(diary, lastDate) },
];

/** A new default applies from today; earlier days keep theirs. */
export function defaultBudgetEdits(diary: Budgets, defaultBudget: number, today: DateKey): Edit[] {
  const past = defaultBudgetsUpTo(diary, shiftDate(today, -1));
  return [
    ...replacementEdits('pastDefaultBudgets', diary.pastDefaultBudgets, past),
    put('settings', { ...diary.settings, defaultBudget }),
  ];
}
