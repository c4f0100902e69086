import type { ReactElement } from 'react';

import { isInCheckIn } from '../../../domain/records/checkIn';
import { setInCheckIn } from '../../../store/checkIn';
import { attempt } from '../../../store/toast';
import { useDiary } from '../../../store/useDiary';
import { openSheet, type Sheet } from '../../overlays/sheets';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/chips';
import { Wrap } from '../../ui/layout';
import { Hint } from '../../ui/Text';

function SymptomChoices({ sheet }: { sheet: Sheet }): ReactElement {
  const types = useDiary((state) => state.diary.symptomTypes).filter((type) => !type.hidden);
  return (
    <>
      <Hint>Every check-in asks about the ticked ones. The others keep their tiles.</Hint>
      <Wrap>
        {types.map((type) => (
          <Chip
            key={type.id}
            label={type.name}
            checked={isInCheckIn(type)}
            onPress={() => attempt(setInCheckIn(type.id, !isInCheckIn(type)))}
          />
        ))}
      </Wrap>
      <Button look="main" label="Done" onPress={sheet.close} />
    </>
  );
}

export function openSymptomChoices(): void {
  openSheet('Symptoms to ask about', (sheet) => <SymptomChoices sheet={sheet} />);
}
