import type { ReactElement } from 'react';

import { Card } from '../../components/layout';
import { Hint, Text } from '../../components/Text';
import { rangeEnding } from '../../domain/days';
import { gapNotice } from '../../domain/gaps';
import { afterOverBudget } from '../../domain/insights/afterOverBudget';
import { periodOf } from '../../domain/insights/period';
import { useLoaded } from '../../hooks/useLoaded';
import { overBudgetBasis, overBudgetFinding } from '../../report/sentences';
import { useDiary } from '../../store/diaryStore';

const DAYS = 90;
const SOURCES = ['activityEntries', 'dayBudgets', 'symptomEntries'] as const;
const TITLE = 'After days over budget';

/** Always the last 90 days, whatever range is chosen: fewer cannot answer the question. */
export function OverBudgetCard(): ReactElement {
  const [diary, today] = [useDiary((state) => state.diary), useDiary((state) => state.today)];
  const range = rangeEnding(today, DAYS);
  if (!useLoaded(SOURCES, range)) return <Card title={TITLE}>{null}</Card>;
  const result = afterOverBudget(periodOf(diary, range, today).days);
  return (
    <Card title={TITLE}>
      <Text>{overBudgetFinding(result)}</Text>
      <Hint>{`${overBudgetBasis(result)} This card always looks at the last ${DAYS} days. ${gapNotice(diary.gaps, range) ?? ''}`}</Hint>
    </Card>
  );
}
