import { memo, type ReactElement } from 'react';

import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { afterOverBudget } from '../../domain/insights/afterOverBudget';
import { periodOf } from '../../domain/insights/period';
import { rangeEnding } from '../../domain/time/days';
import { useDiary } from '../../store/useDiary';
import { gapNotice } from '../../wording/losses';
import { overBudgetBasis, overBudgetFinding } from '../../wording/overBudget';
import { useInsightsDiary } from './useInsightsDiary';

const DAYS = 90;
const TITLE = 'After days over budget';

/** Always the last 90 days, whatever range is chosen: fewer cannot answer the question. */
export const OverBudgetCard = memo(function OverBudgetCard(): ReactElement {
  const today = useDiary((state) => state.latestDate);
  // All that the longest range needs, so that choosing it does not wait for storage.
  const diary = useInsightsDiary(today, DAYS);
  if (!diary) return <Card title={TITLE}>{null}</Card>;
  const range = rangeEnding(today, DAYS);
  const result = afterOverBudget(periodOf(diary, range, today).days);
  return (
    <Card title={TITLE}>
      <Text>{overBudgetFinding(result)}</Text>
      <Hint>
        {overBudgetBasis(result)} This card always looks at the last {DAYS} days.{' '}
        {gapNotice(diary.gaps, range)}
      </Hint>
    </Card>
  );
});
