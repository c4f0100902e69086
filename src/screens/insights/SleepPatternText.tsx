import { type ReactElement, useMemo } from 'react';

import { Hint, Text } from '../../components/ui/Text';
import { findingRange } from '../../domain/insights/comparison';
import { periodOf } from '../../domain/insights/period';
import { sleepConclusion, type SleepPattern } from '../../domain/insights/sleepAndNextDay';
import { blankDiary } from '../../domain/records/records';
import type { DateKey } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { sleepFinding } from '../../wording/sleepAndNextDay';

const SOURCES = ['sleepEntries', 'symptomEntries'] as const;

interface Props {
  pattern: SleepPattern;
  lastDay: DateKey;
}

/** Loads a year of nights, and names the pattern only if they bear it out. */
export function SleepPatternText({ pattern, lastDay }: Props): ReactElement {
  const loaded = useMonths(SOURCES, findingRange(lastDay), (diary) => diary);
  const conclusion = useMemo(() => {
    if (!loaded) return null;
    const diary = { ...blankDiary(loaded.settings), ...loaded };
    return sleepConclusion(pattern, periodOf(diary, findingRange(lastDay), lastDay));
  }, [loaded, pattern, lastDay]);
  if (!conclusion) return <Hint>Reading earlier nights…</Hint>;
  return <Text size="small">{sleepFinding(conclusion)}</Text>;
}
