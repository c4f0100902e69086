import { useMemo } from 'react';

import { LEAD_UP_DAYS } from '../../domain/insights/crashPattern';
import { blankDiary, type Diary } from '../../domain/records/records';
import { type DateKey, rangeEnding } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';

const DAY_SOURCES = ['activityEntries', 'dayBudgets', 'dayNotes', 'sleepEntries'] as const;
const RATING_SOURCES = ['symptomEntries'] as const;

/** The last `days` days, those leading up to them, and the ratings of the period before. */
export function useInsightsDiary(today: DateKey, days: number): Diary | null {
  const recent = useMonths(DAY_SOURCES, rangeEnding(today, days + LEAD_UP_DAYS), (diary) => diary);
  const symptomEntries = useMonths(
    RATING_SOURCES,
    rangeEnding(today, days * 2),
    (diary) => diary.symptomEntries,
  );
  return useMemo(
    () => recent && symptomEntries && { ...blankDiary(recent.settings), ...recent, symptomEntries },
    [recent, symptomEntries],
  );
}
