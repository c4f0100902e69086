import { useMemo } from 'react';

import {
  type AfterOverBudget,
  afterOverBudget,
  OVER_BUDGET_SOURCES,
} from '../../domain/insights/afterOverBudget';
import { findingRange } from '../../domain/insights/comparison';
import { blankDiary } from '../../domain/records/records';
import type { DateKey } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';

/** Loads up to a year of months, and gives null until they are there. */
export function useOverBudgetFinding(lastDay: DateKey): AfterOverBudget | null {
  // Only what the finding reads, so that other saves do not work it out again.
  const records = useMonths(OVER_BUDGET_SOURCES, findingRange(lastDay), (diary) => ({
    settings: diary.settings,
    pastDefaultBudgets: diary.pastDefaultBudgets,
    dayBudgets: diary.dayBudgets,
    dayNotes: diary.dayNotes,
    activityEntries: diary.activityEntries,
    symptomTypes: diary.symptomTypes,
    symptomEntries: diary.symptomEntries,
    gaps: diary.gaps,
  }));
  return useMemo(
    () => records && afterOverBudget({ ...blankDiary(records.settings), ...records }, lastDay),
    [records, lastDay],
  );
}
