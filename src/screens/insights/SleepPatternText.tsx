import { type ReactElement, useMemo } from 'react';

import { Hint, Text } from '../../components/ui/Text';
import { findingRange } from '../../domain/insights/comparison';
import { periodOf } from '../../domain/insights/period';
import { sleepConclusion, type SleepPattern } from '../../domain/insights/sleepAndNextDay';
import type { DateKey } from '../../domain/time/days';
import { useDiaryOver } from '../../hooks/useMonths';
import { sleepFinding } from '../../wording/sleepAndNextDay';

const SOURCES = ['sleepEntries', 'symptomEntries'] as const;

interface Props {
  pattern: SleepPattern;
  lastDay: DateKey;
}

/** Loads a year of nights, and names the pattern only if they bear it out. */
export function SleepPatternText({ pattern, lastDay }: Props): ReactElement {
  const diary = useDiaryOver(SOURCES, findingRange(lastDay));
  const conclusion = useMemo(
    () => diary && sleepConclusion(pattern, periodOf(diary, findingRange(lastDay), lastDay)),
    [diary, pattern, lastDay],
  );
  if (!conclusion) return <Hint>Reading earlier nights…</Hint>;
  return <Text size="small">{sleepFinding(conclusion)}</Text>;
}
