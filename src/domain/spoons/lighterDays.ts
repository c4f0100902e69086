// Lowering the budgets of the days around a demanding one.
import { InputError } from '../inputError';
import { type Edit, put } from '../records/edits';
import { checked, whole } from '../records/fields';
import type { Diary } from '../records/records';
import { BUDGET } from '../records/settings';
import { type DateKey, datesOf, rangeAround } from '../time/days';
import { budgetOn, defaultBudgetOn } from './spoons';

type Budgets = Pick<Diary, 'settings' | 'pastDefaultBudgets' | 'dayBudgets'>;

export const FEWER = { min: 1, max: BUDGET.max - BUDGET.min };

export interface DayBudget {
  budget: number;
  usual: number;
}

export const dayBudgetOn = (diary: Budgets, date: DateKey): DayBudget => ({
  budget: budgetOn(diary, date),
  usual: defaultBudgetOn(diary, date),
});

export const isLighter = ({ budget, usual }: DayBudget): boolean => budget < usual;

function othersAround(date: DateKey, today: DateKey, before: number, after: number): DateKey[] {
  const dates = datesOf(rangeAround(date, before, after));
  return dates.filter((other) => other !== date && other >= today);
}

/** The day before and the two after, leaving out any that has passed. */
export const daysEitherSide = (date: DateKey, today: DateKey): DateKey[] =>
  othersAround(date, today, 1, 2);

/** The days that can be picked: one more on each side. */
export const daysToOffer = (date: DateKey, today: DateKey): DateKey[] =>
  othersAround(date, today, 2, 3);

/** Where the amount starts: a quarter of the budget. */
export const startingFewer = (budget: number): number =>
  Math.max(FEWER.min, Math.round(budget / 4));

export const loweredBudget = (budget: number, fewer: number): number =>
  Math.max(BUDGET.min, budget - fewer);

export function lighterDayEdits(diary: Budgets, dates: readonly DateKey[], fewer: number): Edit[] {
  if (!dates.length) throw new InputError({ dates: 'Tick at least one day.' });
  checked(whole(FEWER.min, FEWER.max), fewer);
  return dates.flatMap((date) => {
    const before = budgetOn(diary, date);
    const budget = loweredBudget(before, fewer);
    return budget < before ? [put('dayBudgets', { date, budget })] : [];
  });
}
