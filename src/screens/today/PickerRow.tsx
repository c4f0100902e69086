import { memo, type ReactElement } from 'react';

import { NumberGrid } from '../../components/forms/NumberGrid';
import { openSheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Hint } from '../../components/ui/Text';
import type { ActivityType } from '../../domain/records/records';
import { signed } from '../../wording/words';

interface Props {
  type: ActivityType;
  cost: number;
  /** The spoons there are before this activity, when the day is known. */
  available: number | null;
  onPick: (type: ActivityType, cost: number) => unknown;
  onCost: (type: ActivityType, cost: number) => void;
}

export const PickerRow = memo(function PickerRow({
  type,
  cost,
  available,
  onPick,
  onCost,
}: Props): ReactElement {
  const { name } = type;
  const left = available === null ? null : available - cost;
  const changeCost = (): void => {
    openSheet(name, (sheet) => (
      <>
        <Hint>Spoons for this entry only</Hint>
        <NumberGrid
          name="Spoons"
          value={cost}
          onPick={(value) => {
            onCost(type, value);
            sheet.close();
          }}
        />
        <Button look="link" label="Cancel" onPress={sheet.close} />
      </>
    ));
  };
  return (
    <Row
      title={name}
      detail={left === null ? undefined : `Leaves ${signed(left)}`}
      detailTone={left !== null && left < 0 && cost > 0 ? 'warm' : 'muted'}
      onPress={() => onPick(type, cost)}
      action={
        <Button label={`${cost}`} about={`change the cost of ${name}`} onPress={changeCost} />
      }
    />
  );
});
