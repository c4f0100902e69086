// The budget that a headline gives: always one that really applied.
import { defaultBudgetOn } from '../spoons/spoons';
import { type DateKey, shiftDate } from '../time/days';
import type { Period } from './period';

export interface BudgetChange {
  /** The first day of the new budget. */
  date: DateKey;
  from: number;
  to: number;
}

export interface LoweredDays {
  days: number;
  lowest: number;
  highest: number;
  /** False when some were set under an older, larger budget, and would not look low beside today's. */
  areBelowLatest: boolean;
}

export interface HeadlineBudget {
  /** The usual budget on the period's last day. */
  usual: number;
  /** The usual budget before the first change. The same as `usual` if it came back, or never moved. */
  earlier: number;
  /** Oldest first. */
  changes: BudgetChange[];
  /** Single days set below the usual budget of their time. */
  lowered: LoweredDays | null;
}

/** `diaryStart` is from `diaryStartIn`: a budget that ended before the first entry was never used. */
export function headlineBudget(period: Period, diaryStart: DateKey | null): HeadlineBudget {
  const { diary, range } = period;
  const changes: BudgetChange[] = [];
  const loweredBudgets: number[] = [];
  const earlier = defaultBudgetOn(diary, diaryStart ?? shiftDate(range.from, -1));
  let usual = earlier;
  for (const { date, budget } of period.days) {
    if (diaryStart && date < diaryStart) continue;
    const usualThatDay = defaultBudgetOn(diary, date);
    if (usualThatDay !== usual) changes.push({ date, from: usual, to: usualThatDay });
    if (budget < usualThatDay) loweredBudgets.push(budget);
    usual = usualThatDay;
  }
  const lowered = {
    days: loweredBudgets.length,
    lowest: Math.min(...loweredBudgets),
    highest: Math.max(...loweredBudgets),
    areBelowLatest: loweredBudgets.every((budget) => budget < usual),
  };
  return { usual, earlier, changes, lowered: lowered.days ? lowered : null };
}
