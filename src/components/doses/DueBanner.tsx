import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWaiting } from '../../domain/medications/doseDay';
import type { Dose } from '../../domain/medications/doses';
import { isReminded } from '../../domain/reminders/isReminded';
import { useDiary, type VisibleState } from '../../store/useDiary';
import { openSheet, type Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { DoseList } from './DoseCard';

export function dueDoses({ dosesAroundNow, now, diary }: VisibleState): Dose[] {
  const remindedIds = diary.medications
    .filter((medication) => isReminded(medication, diary.settings))
    .map(({ id }) => id);
  return dosesAroundNow.filter(
    (dose) => isWaiting(dose, now) && remindedIds.includes(dose.medicationId),
  );
}

function DueSheet({ sheet, keys }: { sheet: Sheet; keys: string[] }): ReactElement {
  const dosesAroundNow = useDiary((state) => state.dosesAroundNow);
  const doses = dosesAroundNow.filter((dose) => keys.includes(dose.key));
  return (
    <>
      <DoseList doses={doses} />
      <Button look="link" label="Close" onPress={sheet.close} />
    </>
  );
}

/** The reminder inside the app. It opens over the screen, so nothing being typed is lost. */
export function DueBanner({ isInset }: { isInset?: boolean }): ReactElement {
  const count = useDiary((state) => dueDoses(state).length);
  const show = (): void => {
    const keys = dueDoses(useDiary.getState()).map((dose) => dose.key);
    openSheet('On your schedule', (sheet) => <DueSheet sheet={sheet} keys={keys} />);
  };
  return (
    <View collapsable={false} aria-live="polite">
      {count > 0 && (
        <Button
          icon="bell"
          label={count === 1 ? 'A dose is due' : `${count} doses are due`}
          style={!isInset && styles.banner}
          onPress={show}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
