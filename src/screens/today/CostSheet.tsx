import { NumberGrid } from '../../components/forms/NumberGrid';
import { openSheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import type { ActivityType } from '../../domain/records/records';
import { costsByLength } from '../../domain/spoons/outlook';

export function openCostSheet(
  type: ActivityType,
  cost: number,
  onChoose: (cost: number) => void,
): void {
  const { short, usual, long } = costsByLength(type.cost);
  openSheet(type.name, (sheet) => {
    const choose = (chosen: number): void => {
      onChoose(chosen);
      sheet.close();
    };
    return (
      <>
        <Hint>Spoons for this entry only</Hint>
        {usual > 0 && (
          <>
            <ButtonRow>
              <Button label={`Short · ${short}`} onPress={() => choose(short)} />
              <Button label={`Usual · ${usual}`} onPress={() => choose(usual)} />
              <Button label={`Long · ${long}`} onPress={() => choose(long)} />
            </ButtonRow>
            <Hint>Or any number</Hint>
          </>
        )}
        <NumberGrid name="Spoons" value={cost} onPick={choose} />
        <Button look="link" label="Cancel" onPress={sheet.close} />
      </>
    );
  });
}
