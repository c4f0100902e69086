import type { ReactElement } from 'react';

import { Fold } from '../../components/ui/Fold';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { AfterOverBudget } from '../../domain/insights/afterOverBudget';
import { overBudgetCaveat, overBudgetFinding, overBudgetMethod } from '../../wording/overBudget';
import { overBudgetFigure, overBudgetGloss } from '../../wording/overBudgetCard';
import { paragraph } from '../../wording/words';

export function OverBudgetCard({ result }: { result: AfterOverBudget }): ReactElement {
  return (
    <Card title="After days over budget">
      <Text size="title">{overBudgetFigure(result)}</Text>
      <Text size="small">{paragraph(overBudgetGloss(result), overBudgetCaveat(result))}</Text>
      <Fold about="after days over budget">
        <Hint>{overBudgetFinding(result)}</Hint>
        <Hint>{overBudgetMethod(result)}</Hint>
      </Fold>
    </Card>
  );
}
