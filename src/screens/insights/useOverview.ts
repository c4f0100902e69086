import { useMemo } from 'react';

import { diaryStartIn, ENTRY_SOURCES } from '../../domain/insights/diaryStart';
import { type Period, periodOf } from '../../domain/insights/period';
import { daysCompared, type RecentChange, recentChange } from '../../domain/insights/recentChange';
import { type DateKey, type DateRange, rangeEnding } from '../../domain/time/days';
import { useDiaryOver } from '../../hooks/useMonths';
import { useStoredMonths } from '../../hooks/useNewestMonths';
import { useDiary } from '../../store/useDiary';

const SOURCES = [...ENTRY_SOURCES, 'dayBudgets'] as const;

export interface Overview {
  period: Period;
  diaryStart: DateKey | null;
  change: RecentChange | null;
  /** The period, and the days before it that the figures draw on. */
  rangeRead: DateRange;
}

/** The last `days` days. Null until their months are loaded. */
export function useOverview(days: number): Overview | null {
  const today = useDiary((state) => state.today);
  const lastDate = useDiary((state) => state.latestDate);
  const storedMonths = useStoredMonths(ENTRY_SOURCES);
  const daysRead = Math.max(days, 2 * daysCompared(days));
  const diary = useDiaryOver(SOURCES, rangeEnding(lastDate, daysRead));
  return useMemo(() => {
    if (!diary) return null;
    const period = periodOf(diary, rangeEnding(lastDate, days), lastDate);
    return {
      period,
      diaryStart: diaryStartIn(period, storedMonths),
      change: recentChange(period, today),
      rangeRead: rangeEnding(lastDate, daysRead),
    };
  }, [days, daysRead, diary, lastDate, storedMonths, today]);
}
