import type { ReactElement } from 'react';

import type { Dose } from '../../domain/medications/doses';
import { snoozeLengths } from '../../domain/medications/snooze';
import { useDiary } from '../../store/useDiary';
import { openSheet, type Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/layout';
import { Hint } from '../ui/Text';
import { giveAnswer } from './giveAnswer';
import { namesText } from './groupWords';

function SnoozeSheet({ doses, sheet }: { doses: readonly Dose[]; sheet: Sheet }): ReactElement {
  const now = useDiary((state) => state.now);
  const lengths = snoozeLengths(doses, now);
  const snooze = async (minutes: number): Promise<void> => {
    if (await giveAnswer(doses, { status: 'snoozed', minutes })) sheet.close();
  };
  return (
    <>
      <Hint>{lengths.length ? namesText(doses) : 'It is too late for another reminder.'}</Hint>
      <ButtonRow>
        {lengths.map((minutes) => (
          <Button key={minutes} label={`${minutes} minutes`} onPress={() => snooze(minutes)} />
        ))}
      </ButtonRow>
      <Button look="link" label="Cancel" onPress={sheet.close} />
    </>
  );
}

export function offerSnooze(doses: readonly Dose[]): void {
  openSheet('Snooze', (sheet) => <SnoozeSheet doses={doses} sheet={sheet} />);
}
