import type { ReactElement } from 'react';

import { timeText } from '../../device/clockFormat';
import { type Dose, doseTitle, isAnswered, shownTime } from '../../domain/medications/doses';
import { intakeTime, mayHaveBeenOnTime } from '../../domain/medications/intakes';
import { weekdayDate } from '../../domain/time/dateText';
import { type Stamp, stampAt } from '../../domain/time/days';
import { setTimeTaken } from '../../store/medications';
import { useDiary } from '../../store/useDiary';
import { unscheduledText } from '../../wording/intakes';
import { askToDelete } from '../overlays/ask';
import { openSheet, type Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/layout';
import { Hint, Text } from '../ui/Text';
import { doseStatusText } from './doseWords';
import { giveAnswer } from './giveAnswer';
import { openLogDose } from './logDose';
import { sayOnTime } from './OnTimeButton';
import { TimeTakenSheet } from './TimeTakenSheet';

function likelyTime({ status, event, dueAt }: Dose): Stamp | undefined {
  if (status === 'taken' && event) return intakeTime(event);
  return dueAt <= Date.now() ? stampAt(dueAt) : undefined;
}

function openTimeTaken(dose: Dose): void {
  openSheet(doseTitle(dose), (sheet) => (
    <TimeTakenSheet
      sheet={sheet}
      from={likelyTime(dose)}
      done={`${doseTitle(dose)}: time saved`}
      save={(at) => setTimeTaken(dose.key, at)}
    />
  ));
}

function DoseSheet({ dose, sheet }: { dose: Dose; sheet: Sheet }): ReactElement {
  const medication = useDiary(({ diary }) =>
    diary.medications.find(({ id }) => id === dose.medicationId),
  );
  const now = useDiary((state) => state.now);
  const closeAfter = async (saving: Promise<boolean>): Promise<void> => {
    if (await saving) sheet.close();
  };
  const give = (status: 'taken' | 'skipped' | 'pending'): Promise<void> =>
    closeAfter(giveAnswer([dose], { status }));
  const replaceWith = (openNext: () => void): void => {
    sheet.close();
    openNext();
  };
  const when = dose.slot ? timeText(shownTime(dose)) : unscheduledText(dose.event).toLowerCase();
  const isTaken = dose.status === 'taken';

  return (
    <>
      <Hint>{`${weekdayDate(dose.date)}, ${when}`}</Hint>
      <Text>{doseStatusText(dose, now)}</Text>
      <ButtonRow across={2}>
        {!isTaken && <Button label="Taken" onPress={() => give('taken')} />}
        {mayHaveBeenOnTime(dose, now) && (
          <Button label="Taken on time" onPress={() => closeAfter(sayOnTime([dose]))} />
        )}
        <Button label="Set time taken" onPress={() => replaceWith(() => openTimeTaken(dose))} />
        {dose.slot && dose.status !== 'skipped' && (
          <Button label="Skipped" onPress={() => give('skipped')} />
        )}
        {dose.slot && isAnswered(dose) && (
          <Button label="Clear answer" onPress={() => give('pending')} />
        )}
        {!dose.slot && (
          <Button
            label="Delete dose"
            onPress={async () => (await askToDelete('dose')) && give('pending')}
          />
        )}
      </ButtonRow>
      <ButtonRow>
        {dose.slot && isTaken && medication && (
          <Button
            look="link"
            label="Log an extra dose"
            onPress={() => replaceWith(() => openLogDose(medication))}
          />
        )}
        <Button look="link" label="Cancel" onPress={sheet.close} />
      </ButtonRow>
    </>
  );
}

/** Shows one dose, and corrects its answer or its time. */
export function openDose(dose: Dose): void {
  openSheet(doseTitle(dose), (sheet) => <DoseSheet dose={dose} sheet={sheet} />);
}
