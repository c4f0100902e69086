import type { ReactElement } from 'react';

import { offerNotifications } from '../../components/doses/reminderPermission';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { ButtonRow, Rows } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { Toggle } from '../../components/ui/Toggle';
import { isTwelveHour, timeText } from '../../device/clockFormat';
import {
  blankMedication,
  countsDays,
  readMedication,
  typedMedication,
} from '../../domain/medications/typedMedication';
import { DOSE_CHANGES_LIMIT } from '../../domain/records/records';
import { isReminded } from '../../domain/reminders/isReminded';
import { dateAt } from '../../domain/time/days';
import { useForm } from '../../hooks/useForm';
import { useMinute } from '../../hooks/useMinute';
import type { ScreenProps } from '../../routes/routes';
import {
  addMedicationTakenEarlier,
  deleteMedication,
  saveMedication,
} from '../../store/medications';
import { useSetting } from '../../store/settings';
import { confirmSave } from './form/confirmSave';
import { CourseFields } from './form/CourseFields';
import { DoseChangeFields, withAnotherChange } from './form/DoseChangeFields';
import { NextDoses } from './form/NextDoses';
import { PatternFields } from './form/PatternFields';
import { TimeFields } from './form/TimeFields';

const STATES = [
  ['active', 'Taking'],
  ['paused', 'Paused'],
  ['stopped', 'Stopped'],
] as const;

export function MedicationForm({ route }: ScreenProps<'MedicationForm'>): ReactElement {
  const { medication } = route.params;
  const remindersOn = useSetting('remindersOn');
  const now = useMinute();
  const today = dateAt(now);
  const form = useForm(() =>
    medication ? typedMedication(medication, today, timeText) : blankMedication(today, timeText),
  );
  const { draft: typed, errors } = form;
  const hasTimes = typed.pattern !== 'asNeeded';
  const showsDates = hasTimes && (typed.hasDates || countsDays(typed.pattern));
  const isScheduled = hasTimes && typed.state === 'active';
  const changeCount = typed.doseChanges.length + (typed.dosesSoFar.doseChanges?.length ?? 0);

  const onSave = async (): Promise<null | void> => {
    const draft = readMedication(typed, dateAt(Date.now()), isTwelveHour());
    if (!(await confirmSave(draft))) return null;
    await (typed.tookEarlierToday ? addMedicationTakenEarlier(draft) : saveMedication(draft));
    if (isScheduled && isReminded(draft, { remindersOn })) await offerNotifications();
  };

  return (
    <FormScreen
      title={medication ? 'Edit medication' : 'Add medication'}
      form={form}
      onSave={onSave}
      deletion={medication && { what: 'medication', run: () => deleteMedication(medication) }}
    >
      <TextField label="Name" autoCorrect={false} {...form.field('name')} />
      <TextField
        label="Dose"
        placeholder="For example, 5 mg"
        autoCapitalize="none"
        {...form.field('dose')}
      />
      {medication && (
        <Field label="Status" hint="No change here alters past doses." error={errors.state}>
          <Segmented name="Status" options={STATES} {...form.field('state')} />
        </Field>
      )}
      <PatternFields form={form} />
      {hasTimes && <TimeFields form={form} />}
      {showsDates && <CourseFields form={form} today={today} />}
      {isScheduled && <NextDoses form={form} now={now} />}
      <DoseChangeFields form={form} today={today} />
      <ButtonRow>
        {hasTimes && !showsDates && (
          <Button
            look="link"
            label="Set start and end"
            onPress={() => form.set({ hasDates: true })}
          />
        )}
        {changeCount < DOSE_CHANGES_LIMIT && (
          <Button
            look="link"
            label="Plan a dose change"
            onPress={() => form.set({ doseChanges: withAnotherChange(typed.doseChanges, today) })}
          />
        )}
      </ButtonRow>
      {hasTimes && (
        <Rows>
          <Toggle
            title="Remind me"
            value={!typed.remindersOff}
            onChange={(on) => form.set({ remindersOff: !on })}
          />
        </Rows>
      )}
    </FormScreen>
  );
}
