import type { ReactElement } from 'react';

import { Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { timeText } from '../../device/clockFormat';
import { withoutBlanks } from '../../domain/lists';
import { doseTitle } from '../../domain/medications/doses';
import { stateOf } from '../../domain/medications/medications';
import { doseOn, hasEnded } from '../../domain/medications/schedule';
import type { Medication } from '../../domain/records/records';
import { dateAt, type DateKey } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { progressText, scheduleText } from '../../wording/schedules';

const STATE_WORDS = { active: undefined, paused: 'Paused', stopped: 'Stopped' };

interface SectionProps {
  title: string;
  medications: Medication[];
  today: DateKey;
}

function MedicationSection({ title, medications, today }: SectionProps): ReactElement | null {
  if (!medications.length) return null;
  return (
    <Section title={title}>
      <Rows>
        {medications.map((medication) => (
          <Row
            key={medication.id}
            title={doseTitle({ name: medication.name, dose: doseOn(medication, today) })}
            detail={withoutBlanks([
              scheduleText(medication, timeText),
              medication.active && progressText(medication, today),
              medication.remindersOff && 'No reminders',
            ]).join(' · ')}
            value={STATE_WORDS[stateOf(medication)]}
            mark="chevron-right"
            onPress={() => open('MedicationForm', { medication })}
          />
        ))}
      </Rows>
    </Section>
  );
}

/** Those taken as needed have a list of their own. */
export function MedicationLists(): ReactElement {
  const medications = useDiary((state) => state.diary.medications);
  const today = useDiary((state) => dateAt(state.now));
  const isCurrent = (medication: Medication): boolean =>
    medication.active && !hasEnded(medication, today);
  const scheduled = medications.filter(({ times }) => times.length);
  const past = medications.filter((medication) => !isCurrent(medication));
  return (
    <>
      <MedicationSection
        title="Your medications"
        medications={scheduled.filter(isCurrent)}
        today={today}
      />
      <MedicationSection title="Not taking now" medications={past} today={today} />
    </>
  );
}
