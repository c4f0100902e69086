import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { timeText } from '../../device/clockFormat';
import { withoutBlanks } from '../../domain/lists';
import { type Dose, doseTitle } from '../../domain/medications/doses';
import { countInLastDay, intakeTime, isInLastDay } from '../../domain/medications/intakes';
import { doseOn } from '../../domain/medications/schedule';
import type { Medication } from '../../domain/records/records';
import { dayText } from '../../domain/time/dateText';
import { clockIn, dateAt, dateIn, MINUTE, stampAt } from '../../domain/time/days';
import { useMinute } from '../../hooks/useMinute';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { dayCountText, sinceLastText } from '../../wording/intakes';
import { openSheet, type Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { ButtonRow, Rows, Section } from '../ui/layout';
import { Row } from '../ui/Row';
import { logDoseNow, openLogDose } from './logDose';
import { openDose } from './openDose';
import { useIntakes } from './useLastTaken';

interface Props {
  medication: Medication;
}

/** `Last 2 h 10 m ago · 2 in 24 hours`. It keeps time only while its screen is in front. */
function useRecentUse(medicationId: string): string | undefined {
  const intakes = useIntakes(medicationId);
  const savedNow = useDiary((state) => state.now);
  const isFocused = useIsFocused();
  const last = intakes?.isComplete ? intakes.last : null;
  const now = Math.max(savedNow, useMinute(isFocused && !!last && isInLastDay(last, savedNow)));
  if (!intakes || !last || !isInLastDay(last, now)) return intakes?.text;
  return withoutBlanks([
    sinceLastText(Math.floor((now - Date.parse(last)) / MINUTE)),
    intakes.isLastDayComplete && dayCountText(countInLastDay(intakes.events, medicationId, now)),
  ]).join(' · ');
}

function RecentDoses({ medication, sheet }: Props & { sheet: Sheet }): ReactElement {
  const now = useDiary((state) => state.now);
  const doses = useDiary((state) => state.dosesAroundNow)
    .filter((dose) => dose.medicationId === medication.id && dose.status === 'taken')
    .reverse();
  const titleOf = ({ event, dueAt }: Dose): string => {
    const at = event ? intakeTime(event) : stampAt(dueAt);
    return `${dayText(dateIn(at), dateAt(now))}, ${timeText(clockIn(at))}`;
  };
  const replaceWith = (openNext: () => void): void => {
    sheet.close();
    openNext();
  };
  return (
    <>
      <Button
        label="Log an earlier dose"
        onPress={() => replaceWith(() => openLogDose(medication))}
      />
      {doses.length > 0 && (
        <Rows>
          {doses.map((dose) => (
            <Row
              key={dose.key}
              title={titleOf(dose)}
              value={dose.dose}
              onPress={() => openDose(dose)}
            />
          ))}
        </Rows>
      )}
      <ButtonRow>
        <Button
          look="link"
          label="Edit medication"
          onPress={() => replaceWith(() => open('MedicationForm', { medication }))}
        />
        <Button look="link" label="Close" onPress={sheet.close} />
      </ButtonRow>
    </>
  );
}

function AsNeededRow({ medication }: Props): ReactElement {
  const today = useDiary((state) => dateAt(state.now));
  const title = doseTitle({ name: medication.name, dose: doseOn(medication, today) });
  return (
    <Row
      title={title}
      detail={useRecentUse(medication.id)}
      onPress={() =>
        openSheet(title, (sheet) => <RecentDoses medication={medication} sheet={sheet} />)
      }
      action={<Button label="Log dose" about={title} onPress={() => logDoseNow(medication)} />}
    />
  );
}

/** The medications taken as needed, under their own heading. Nothing, if there are none. */
export function AsNeededList(): ReactElement | null {
  const medications = useDiary((state) => state.diary.medications).filter(
    ({ active, times }) => active && !times.length,
  );
  if (!medications.length) return null;
  return (
    <Section title="As needed">
      <Rows>
        {medications.map((medication) => (
          <AsNeededRow key={medication.id} medication={medication} />
        ))}
      </Rows>
    </Section>
  );
}
