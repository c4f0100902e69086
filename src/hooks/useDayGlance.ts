import { useMemo } from 'react';

import { datesTouched } from '../domain/records/crashes';
import type { Crash } from '../domain/records/records';
import { type DayGlance, withoutLapsedPlans } from '../domain/spoons/dayGlance';
import { type DayBudget, dayBudgetOn, isLighter } from '../domain/spoons/lighterDays';
import { type DateKey, isWithin } from '../domain/time/days';
import { tenseOf } from '../domain/time/tense';
import { useDiary } from '../store/useDiary';
import { useBalance } from './useBalance';
import { useMonths } from './useMonths';

const BUDGET_SOURCES = ['dayBudgets'] as const;
const NOTE_SOURCES = ['dayNotes'] as const;

export const useDayBudget = (date: DateKey): DayBudget | null =>
  useMonths(BUDGET_SOURCES, { from: date, to: date }, (diary) => dayBudgetOn(diary, date));

export function useCrashOn(date: DateKey): Crash | undefined {
  const crashes = useDiary((state) => state.diary.crashes);
  const today = useDiary((state) => state.today);
  return useMemo(
    () => crashes.find((crash) => isWithin(date, datesTouched(crash, today))),
    [crashes, date, today],
  );
}

/** Null until the day's month has loaded. */
export function useDayGlance(date: DateKey): DayGlance | null {
  const balance = useBalance(date);
  const budget = useDayBudget(date);
  const tense = useDiary((state) => tenseOf(date, state.today));
  const inCrash = useCrashOn(date) !== undefined;
  const tooUnwell = useMonths(NOTE_SOURCES, { from: date, to: date }, ({ dayNotes }) =>
    dayNotes.some((note) => note.date === date && note.tooUnwell),
  );
  if (!balance || !budget || tooUnwell === null) return null;
  return {
    ...withoutLapsedPlans(balance, tense),
    inCrash,
    tooUnwell,
    isLighter: isLighter(budget),
  };
}
