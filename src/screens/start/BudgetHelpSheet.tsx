import { type ReactElement, useState } from 'react';

import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/chips';
import { ButtonRow, Wrap } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { toggled } from '../../domain/lists';
import { type DayPart, ORDINARY_DAY, startingBudget } from '../../domain/spoons/firstBudget';
import { spoonsText } from '../../wording/units';

type OnChoose = (budget: number) => void;

const labelOf = ({ name, times, cost }: DayPart): string =>
  times > 1 ? `${name}, ${times} times · ${cost}` : `${name} · ${cost}`;

function BudgetHelp({ sheet, onChoose }: { sheet: Sheet; onChoose: OnChoose }): ReactElement {
  const [ticked, setTicked] = useState<DayPart[]>([]);
  const budget = startingBudget(ticked);
  const choose = (): void => {
    if (ticked.length) onChoose(budget);
    sheet.close();
  };
  return (
    <>
      <Hint>Tick what an ordinary day holds. Leave out anything that makes you worse later.</Hint>
      <Wrap>
        {ORDINARY_DAY.map((part) => (
          <Chip
            key={part.name}
            label={labelOf(part)}
            checked={ticked.includes(part)}
            onPress={() => setTicked((before) => toggled(before, part))}
          />
        ))}
      </Wrap>
      <Text size="strong" aria-live="polite">
        {ticked.length ? `That adds up to ${spoonsText(budget)}.` : 'Nothing is ticked yet.'}
      </Text>
      <ButtonRow>
        <Button look="outline" label="Cancel" onPress={sheet.close} />
        <Button look="main" label="Use this" onPress={choose} />
      </ButtonRow>
    </>
  );
}

export function openBudgetHelp(onChoose: OnChoose): void {
  openSheet('An ordinary day', (sheet) => <BudgetHelp sheet={sheet} onChoose={onChoose} />);
}
