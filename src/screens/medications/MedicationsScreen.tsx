import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { DoseCard, TakeAllButton } from '../../components/DoseCard';
import { useLastTaken } from '../../components/doseWords';
import { ButtonRow, Rows, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { shieldLastTap } from '../../components/TapShield';
import { Text } from '../../components/Text';
import { timeText } from '../../device/clockFormat';
import { dosesOfTheDay } from '../../domain/doseDay';
import { doseTitle } from '../../domain/doses';
import { present } from '../../domain/lists';
import { scheduleText, stateOf } from '../../domain/medications';
import type { Medication } from '../../domain/records';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/diaryStore';
import { takeAsNeeded } from '../../store/medications';
import { attempt } from '../../store/toast';
import { ReminderNotices } from './ReminderNotices';

const STATE_WORDS = { active: undefined, paused: 'Paused', stopped: 'Stopped' };

function MedicationRow({ medication }: { medication: Medication }): ReactElement {
  const last = useLastTaken(medication.id);
  const title = doseTitle(medication);
  const asNeeded = medication.active && !medication.times.length;
  const take = (): void => {
    shieldLastTap();
    void attempt(takeAsNeeded(medication), `${title}: taken`);
  };
  return (
    <Row
      title={title}
      detail={present([
        scheduleText(medication, timeText),
        asNeeded ? last : medication.remindersOff && 'No reminders',
      ]).join(' · ')}
      value={STATE_WORDS[stateOf(medication)]}
      onPress={() => open('MedicationForm', { medication })}
      action={asNeeded && <Button label="Taken" about={title} onPress={take} />}
    />
  );
}

export function MedicationsScreen(): ReactElement {
  const medications = useDiary((state) => state.diary.medications);
  const doses = dosesOfTheDay(
    useDiary((state) => state.doses),
    useDiary((state) => state.now),
  );
  const footer = (
    <ButtonRow>
      <Button look="outline" label="History" onPress={() => open('DoseHistory', {})} />
      <Button look="main" label="Add medication" onPress={() => open('MedicationForm', {})} />
    </ButtonRow>
  );
  return (
    <Screen title="Medications" footer={footer}>
      <ReminderNotices />
      {doses.length > 0 && (
        <Section title="Today's doses">
          {doses.map((dose) => (
            <DoseCard key={dose.key} dose={dose} />
          ))}
          <TakeAllButton doses={doses} />
        </Section>
      )}
      {medications.length ? (
        <Section title="Your medications">
          <Rows>
            {[...medications]
              .sort((a, b) => Number(b.active) - Number(a.active))
              .map((medication) => (
                <MedicationRow key={medication.id} medication={medication} />
              ))}
          </Rows>
        </Section>
      ) : (
        <Text tone="muted">
          No medications yet. Add one to get quiet reminders, and to see whether you took it.
        </Text>
      )}
    </Screen>
  );
}
