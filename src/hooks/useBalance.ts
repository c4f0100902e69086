import { PLAN_SOURCES } from '../domain/spoons/plans';
import { balanceOn, type SpoonBalance } from '../domain/spoons/spoons';
import type { DateKey } from '../domain/time/days';
import { useMonths } from './useMonths';

/** A loss in these makes the spoons remaining untrue. */
export const REMAINDER_SOURCES = ['activityEntries', 'dayBudgets', 'dayNotes'] as const;
/** The monthly collections that `balanceOn` reads. */
export const BALANCE_SOURCES = [...REMAINDER_SOURCES, ...PLAN_SOURCES] as const;

/** Any day's spoons. Null until its month has loaded. */
export const useBalance = (date: DateKey): SpoonBalance | null =>
  useMonths(BALANCE_SOURCES, { from: date, to: date }, (diary) => balanceOn(diary, date));
