import type { ReactElement } from 'react';

import { ListGap } from '../../components/diary/GapNotice';
import { Screen } from '../../components/diary/Screen';
import { DoseList, TakeAllButton } from '../../components/doses/DoseCard';
import { logDoseNow } from '../../components/doses/logDose';
import { useLastTaken } from '../../components/doses/useLastTaken';
import { Button } from '../../components/ui/Button';
import { ButtonRow, Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { distinct, withoutBlanks } from '../../domain/lists';
import { currentRange, dosesOfTheDay } from '../../domain/medications/doseDay';
import { doseTitle, dueUnanswered } from '../../domain/medications/doses';
import { stateOf } from '../../domain/medications/medications';
import type { Medication } from '../../domain/records/records';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { scheduleText } from '../../wording/schedules';
import { ReminderNotices } from './ReminderNotices';

const STATE_WORDS = { active: undefined, paused: 'Paused', stopped: 'Stopped' };

const isAsNeeded = ({ active, times }: Medication): boolean => active && !times.length;

function MedicationRow({ medication }: { medication: Medication }): ReactElement {
  const lastTaken = useLastTaken(medication.id);
  const title = doseTitle(medication);
  const asNeeded = isAsNeeded(medication);
  const take = (): Promise<boolean> => logDoseNow(medication);
  return (
    <Row
      title={title}
      detail={withoutBlanks([
        scheduleText(medication, timeText),
        asNeeded ? lastTaken : medication.remindersOff && 'No reminders',
      ]).join(' · ')}
      value={STATE_WORDS[stateOf(medication)]}
      onPress={() => open('MedicationForm', { medication })}
      action={asNeeded && <Button label="Log dose" about={title} onPress={take} />}
    />
  );
}

interface SectionProps {
  title: string;
  medications: Medication[];
}

function MedicationSection({ title, medications }: SectionProps): ReactElement | null {
  if (!medications.length) return null;
  return (
    <Section title={title}>
      <Rows>
        {medications.map((medication) => (
          <MedicationRow key={medication.id} medication={medication} />
        ))}
      </Rows>
    </Section>
  );
}

export function MedicationsScreen(): ReactElement {
  const medications = useDiary((state) => state.diary.medications);
  const now = useDiary((state) => state.now);
  const dosesAroundNow = useDiary((state) => state.dosesAroundNow);
  const doses = dosesOfTheDay(dosesAroundNow, now);
  const dueTimes = distinct(dueUnanswered(doses, now).map((dose) => dose.dueAt)).length;
  const asNeeded = medications.filter(isAsNeeded);
  const others = medications.filter((medication) => !isAsNeeded(medication));
  const footer = (
    <ButtonRow>
      <Button look="outline" label="History" onPress={() => open('DoseHistory', {})} />
      <Button look="main" label="Add medication" onPress={() => open('MedicationForm', {})} />
    </ButtonRow>
  );
  return (
    <Screen title="Medications" footer={footer}>
      <ReminderNotices />
      <ListGap sources={['medications', 'doseEvents']} range={currentRange(now)}>
        {!medications.length && (
          <Text tone="muted">
            No medications yet. Add one to get quiet reminders, and to see whether you took it.
          </Text>
        )}
      </ListGap>
      <MedicationSection title="When needed" medications={asNeeded} />
      {doses.length > 0 && (
        <Section title="Today's doses">
          <DoseList doses={doses} />
          {dueTimes > 1 && <TakeAllButton doses={doses} which="all due so far" />}
        </Section>
      )}
      <MedicationSection
        title="Your medications"
        medications={others.sort((a, b) => Number(b.active) - Number(a.active))}
      />
    </Screen>
  );
}
