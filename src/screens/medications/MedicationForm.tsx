import type { ReactElement } from 'react';

import { offerNotifications } from '../../components/doses/reminderPermission';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { TimeField } from '../../components/forms/TimeField';
import { Button } from '../../components/ui/Button';
import { Chip, Segmented } from '../../components/ui/choices';
import { Rows, Section, Wrap } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { isTwelveHour, timeText } from '../../device/clockFormat';
import { toggled } from '../../domain/lists';
import { slotsOf } from '../../domain/medications/doses';
import { type MedicationDraft, stateOf } from '../../domain/medications/medications';
import { freshId } from '../../domain/records/edits';
import { TIMES_LIMIT } from '../../domain/records/records';
import { isReminded } from '../../domain/reminders/isReminded';
import { weekdayName } from '../../domain/time/dateText';
import { EVERY_WEEKDAY } from '../../domain/time/days';
import { readClock, requireAmOrPm } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { deleteMedication, saveMedication } from '../../store/medications';
import { useSetting } from '../../store/settings';

const USUAL_TIMES = ['08:00', '20:00', '13:00', '22:00', '17:00'];
const STATES = [
  ['active', 'Taking'],
  ['paused', 'Paused'],
  ['stopped', 'Stopped'],
] as const;

function withAnotherTime(times: MedicationDraft['times']): MedicationDraft['times'] {
  const free = USUAL_TIMES.find((time) => !times.some(({ text }) => readClock(text) === time));
  return [...times, { slot: freshId(), text: free ? timeText(free) : '' }];
}

export function MedicationForm({ route }: ScreenProps<'MedicationForm'>): ReactElement {
  const { medication } = route.params;
  const remindersOn = useSetting('remindersOn');
  const form = useForm<MedicationDraft>(() => ({
    id: medication?.id ?? freshId(),
    name: medication?.name ?? '',
    dose: medication?.dose ?? '',
    times: medication
      ? slotsOf(medication).map(({ slot, time }) => ({ slot, text: timeText(time) }))
      : withAnotherTime([]),
    weekdays: medication?.weekdays ?? EVERY_WEEKDAY,
    remindersOff: medication?.remindersOff ?? false,
    state: medication ? stateOf(medication) : 'active',
  }));
  const { draft, errors } = form;
  const { times, weekdays } = draft;
  const onSave = async (): Promise<void> => {
    times.forEach(({ text }, index) => requireAmOrPm(`times.${index}`, text, isTwelveHour()));
    await saveMedication(draft);
    const isScheduled = draft.state === 'active' && times.length > 0;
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
      <Section title="Schedule">
        {times.map((row, index) => (
          <TimeField
            key={row.slot}
            label={`Time ${index + 1}`}
            value={row.text}
            error={errors[`times.${index}`]}
            onChange={(text) =>
              form.set({ times: times.map((other) => (other === row ? { ...row, text } : other)) })
            }
          >
            <Button
              look="link"
              label={`Remove time ${index + 1}`}
              onPress={() => form.set({ times: toggled(times, row) })}
            />
          </TimeField>
        ))}
        {times.length < TIMES_LIMIT && (
          <Button
            icon="plus"
            label="Add a time"
            onPress={() => form.set({ times: withAnotherTime(times) })}
          />
        )}
        <Hint>With no times, it is taken as needed.</Hint>
      </Section>
      {times.length > 0 && (
        <>
          <Field label="Days" error={errors.weekdays}>
            <Wrap>
              {EVERY_WEEKDAY.map((weekday) => (
                <Chip
                  key={weekday}
                  label={weekdayName(weekday)}
                  checked={weekdays.includes(weekday)}
                  onPress={() => form.set({ weekdays: toggled(weekdays, weekday) })}
                />
              ))}
            </Wrap>
          </Field>
          <Rows>
            <Toggle
              title="Remind me"
              value={!draft.remindersOff}
              onChange={(on) => form.set({ remindersOff: !on })}
            />
          </Rows>
        </>
      )}
    </FormScreen>
  );
}
