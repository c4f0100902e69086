import { memo, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import type { ActivityType } from '../../domain/records/records';
import { showActivityAgain } from '../../store/libraries';
import { attempt } from '../../store/toast';
import { openCostSheet } from './CostSheet';

interface Props {
  type: ActivityType;
  cost: number;
  /** What it would do to the day, when the day is known. */
  detail?: string;
  isWarning: boolean;
  onPick: (type: ActivityType, cost: number) => unknown;
  onCost: (type: ActivityType, cost: number) => void;
}

export const PickerRow = memo(function PickerRow({
  type,
  cost,
  detail,
  isWarning,
  onPick,
  onCost,
}: Props): ReactElement {
  const changeCost = (): void => openCostSheet(type, cost, (chosen) => onCost(type, chosen));
  return (
    <Row
      title={type.name}
      detail={detail}
      detailTone={isWarning ? 'warm' : 'muted'}
      onPress={() => onPick(type, cost)}
      action={
        <Button label={`${cost}`} about={`change the cost of ${type.name}`} onPress={changeCost} />
      }
    />
  );
});

export function HiddenActivityRow({ type }: { type: ActivityType }): ReactElement {
  return (
    <Row
      title={type.name}
      value="Show again"
      onPress={() => attempt(showActivityAgain(type.id), `Showing ${type.name} again`)}
    />
  );
}
