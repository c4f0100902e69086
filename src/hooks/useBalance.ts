import { balanceOn, type SpoonBalance } from '../domain/spoons/spoons';
import type { DateKey } from '../domain/time/days';
import { useMonths } from './useMonths';

/** A loss in these makes the spoons remaining untrue. */
export const REMAINDER_SOURCES = ['activityEntries', 'dayBudgets', 'dayNotes'] as const;
const SOURCES = [...REMAINDER_SOURCES, 'plans'] as const;

/** Any day's spoons. Null until its month has loaded. */
export const useBalance = (date: DateKey): SpoonBalance | null =>
  useMonths(SOURCES, { from: date, to: date }, (diary) => balanceOn(diary, date));
