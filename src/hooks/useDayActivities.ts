import { useMemo } from 'react';

import { recordsOn } from '../domain/records/byDate';
import type { ActivityEntry } from '../domain/records/records';
import type { DayOutlook } from '../domain/spoons/outlook';
import { type DayPlan, PLAN_SOURCES, plansOn } from '../domain/spoons/plans';
import { totalCost } from '../domain/spoons/spoons';
import type { DateKey } from '../domain/time/days';
import { useBalance } from './useBalance';
import { useMonths } from './useMonths';

const ENTRY_SOURCES = ['activityEntries'] as const;

/** Null until the day's month has loaded. */
export const useDayEntries = (date: DateKey): ActivityEntry[] | null =>
  useMonths(ENTRY_SOURCES, { from: date, to: date }, (diary) => [
    ...recordsOn(diary.activityEntries, date),
  ]);

/** Null until the day's month has loaded. */
export function useDayPlans(date: DateKey): DayPlan[] | null {
  const records = useMonths(PLAN_SOURCES, { from: date, to: date }, (diary) => ({
    plans: diary.plans,
    repeatingPlans: diary.repeatingPlans,
    clearedRepeats: diary.clearedRepeats,
  }));
  return useMemo(() => records && plansOn(records, date), [records, date]);
}

/** Null until the day's month has loaded. */
export function useDayOutlook(date: DateKey): DayOutlook | null {
  const balance = useBalance(date);
  const entries = useDayEntries(date);
  const plans = useDayPlans(date);
  return useMemo(
    () => balance && entries && plans && { ...balance, date, logged: totalCost(entries), plans },
    [balance, date, entries, plans],
  );
}
