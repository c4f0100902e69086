import { memo, type ReactElement } from 'react';

import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { useDiary } from '../../store/useDiary';
import { overBudgetCaveat, overBudgetFinding, overBudgetMethod } from '../../wording/overBudget';
import { paragraph } from '../../wording/words';
import { useOverBudgetFinding } from './useOverBudgetFinding';

const TITLE = 'After days over budget';

export const OverBudgetCard = memo(function OverBudgetCard(): ReactElement {
  const result = useOverBudgetFinding(useDiary((state) => state.latestDate));
  if (!result) return <Card title={TITLE}>{null}</Card>;
  return (
    <Card title={TITLE}>
      <Text>{paragraph(overBudgetFinding(result), overBudgetCaveat(result))}</Text>
      <Hint>{overBudgetMethod(result)}</Hint>
    </Card>
  );
});
