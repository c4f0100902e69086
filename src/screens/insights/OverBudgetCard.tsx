import type { ReactElement } from 'react';

import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { AfterOverBudget } from '../../domain/insights/afterOverBudget';
import { rangeText } from '../../domain/time/dateText';
import { overBudgetCaveat, overBudgetFinding, overBudgetMethod } from '../../wording/overBudget';
import { oneDecimal, paragraph } from '../../wording/words';
import { Fold } from './Fold';

export function OverBudgetCard({ result }: { result: AfterOverBudget }): ReactElement {
  const { state, gap, over, within, range } = result;
  return (
    <Card title="After days over budget">
      <Text size="title">
        {state === 'higher' ? `+${oneDecimal(gap ?? 0)} fatigue` : `${over} over, ${within} within`}
      </Text>
      <Hint>{rangeText(range)}</Hint>
      <Text size="small">{paragraph(overBudgetFinding(result), overBudgetCaveat(result))}</Text>
      <Fold about="after days over budget">
        <Hint>{overBudgetMethod(result)}</Hint>
      </Fold>
    </Card>
  );
}
