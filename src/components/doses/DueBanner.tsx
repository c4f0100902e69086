import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWaiting } from '../../domain/medications/doseDay';
import type { Dose } from '../../domain/medications/doses';
import { useDiary } from '../../store/diaryStore';
import { openSheet, type Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { DoseList } from './DoseCard';

function dueDoses({ doses, now, diary }: ReturnType<typeof useDiary.getState>): Dose[] {
  const reminded = (dose: Dose): boolean =>
    diary.medications.some(({ id, remindersOff }) => id === dose.medicationId && !remindersOff);
  return diary.settings.remindersOn
    ? doses.filter((dose) => isWaiting(dose, now) && reminded(dose))
    : [];
}

function DueSheet({ sheet, keys }: { sheet: Sheet; keys: string[] }): ReactElement {
  const doses = useDiary((state) => state.doses).filter((dose) => keys.includes(dose.key));
  return (
    <>
      <DoseList doses={doses} />
      <Button look="link" label="Close" onPress={sheet.close} />
    </>
  );
}

/** The reminder inside the app. It opens over the screen, so nothing being typed is lost. */
export function DueBanner(): ReactElement {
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
          style={styles.banner}
          onPress={show}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
