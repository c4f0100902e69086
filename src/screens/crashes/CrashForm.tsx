import type { ReactElement } from 'react';

import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberGrid } from '../../components/forms/NumberGrid';
import { NoteField, TextField } from '../../components/forms/TextField';
import { MomentFields, readMoment, typedMoment, typedNow } from '../../components/forms/timeFields';
import { openSheet } from '../../components/overlays/sheets';
import { AfterFirstFrame } from '../../components/ui/AfterFirstFrame';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/chips';
import { Rows, Wrap } from '../../components/ui/layout';
import { Toggle } from '../../components/ui/Toggle';
import { InputError } from '../../domain/inputError';
import { toggled } from '../../domain/lists';
import { SEVERITY_ENDS, triggerOf } from '../../domain/records/crashes';
import { freshId } from '../../domain/records/edits';
import { nameFinder } from '../../domain/records/libraries';
import type { ActivityType } from '../../domain/records/records';
import {
  dateIn,
  type DateKey,
  momentOf,
  shiftDate,
  type Stamp,
  stampAt,
  stampForDay,
} from '../../domain/time/days';
import type { Dated, TypedMoment } from '../../domain/time/moments';
import { optionalText } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { saveCrash } from '../../store/entries';
import { rightNow, useDiary } from '../../store/useDiary';
import { askAboutOverlap } from './askAboutOverlap';

const dated = (stamp: Stamp | undefined): Dated | undefined =>
  stamp ? { date: dateIn(stamp), stamp } : undefined;

/** One from before yesterday starts as ended, or it would cover every day since. */
function timesStartingOn(date: DateKey): {
  start: TypedMoment;
  hasEnded?: true;
  end?: TypedMoment;
} {
  const start = typedMoment({ date, stamp: stampForDay(date) });
  if (date >= shiftDate(rightNow().today, -1)) return { start };
  const end = typedMoment({ date, stamp: stampAt(momentOf(date, '23:59')) });
  return { start, hasEnded: true, end };
}

function chooseActivity(
  types: readonly ActivityType[],
  onChoose: (type: ActivityType) => void,
): void {
  openSheet('Suspected trigger', (sheet) => (
    <>
      <Wrap>
        {types.map((type) => (
          <Chip
            key={type.id}
            label={type.name}
            onPress={() => {
              onChoose(type);
              sheet.close();
            }}
          />
        ))}
      </Wrap>
      <Button look="link" label="Cancel" onPress={sheet.close} />
    </>
  ));
}

export function CrashForm({ route }: ScreenProps<'CrashForm'>): ReactElement {
  const { crash, date } = route.params;
  const activityTypes = useDiary((state) => state.diary.activityTypes);
  const symptomTypes = useDiary((state) => state.diary.symptomTypes);
  const start = dated(crash?.start);
  const end = dated(crash?.end);
  const form = useForm(() => ({
    id: crash?.id ?? freshId(),
    severity: crash?.severity ?? null,
    start: start ? typedMoment(start) : typedNow('calendar'),
    hasEnded: end !== undefined,
    end: end ? typedMoment(end) : typedNow('calendar'),
    ...(date && timesStartingOn(date)),
    triggerTypeId: crash?.triggerTypeId,
    triggerText: (crash && triggerOf(crash, nameFinder(activityTypes))) ?? '',
    symptomIds: crash?.symptomIds ?? [],
    notes: crash?.notes ?? '',
  }));
  const { draft, errors } = form;

  const onSave = (): Promise<unknown> => {
    if (draft.severity === null) throw new InputError({ severity: 'Choose a severity.' });
    return saveCrash(
      {
        id: draft.id,
        start: readMoment('start', draft.start, 'calendar', start).stamp,
        end: draft.hasEnded ? readMoment('end', draft.end, 'calendar', end).stamp : undefined,
        severity: draft.severity,
        triggerTypeId: draft.triggerTypeId,
        triggerText: draft.triggerTypeId ? undefined : optionalText(draft.triggerText),
        symptomIds: draft.symptomIds,
        notes: optionalText(draft.notes),
      },
      askAboutOverlap,
    );
  };
  const pickTrigger = (): void =>
    chooseActivity(
      activityTypes.filter((type) => !type.hidden),
      ({ id, name }) => form.set({ triggerTypeId: id, triggerText: name }),
    );

  return (
    <FormScreen title={crash ? 'Edit crash' : 'Log a crash'} form={form} onSave={onSave}>
      <Field label="Severity" hint={`${SEVERITY_ENDS}. The rest can wait.`} error={errors.severity}>
        <NumberGrid
          name="Severity"
          from={1}
          to={5}
          across={5}
          value={draft.severity}
          onPick={(severity) => form.set({ severity })}
        />
      </Field>
      <MomentFields
        field="start"
        labels={['Start day', 'Start time']}
        stored={start}
        calendar="calendar"
        errors={errors}
        {...form.field('start')}
      />
      <Rows>
        <Toggle title="It has ended" {...form.field('hasEnded')} />
      </Rows>
      {draft.hasEnded && (
        <MomentFields
          field="end"
          labels={['End day', 'End time']}
          stored={end}
          calendar="calendar"
          errors={errors}
          {...form.field('end')}
        />
      )}
      <TextField
        label="Suspected trigger"
        hint="There is not always one."
        {...form.field('triggerText')}
        onChange={(triggerText) => form.set({ triggerText, triggerTypeId: undefined })}
      />
      <Button label="Choose an activity" onPress={pickTrigger} />
      <AfterFirstFrame>
        <Field label="Symptoms" error={errors.symptomIds}>
          <Wrap>
            {symptomTypes
              .filter(({ id, hidden }) => !hidden || form.initial.symptomIds.includes(id))
              .map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  checked={draft.symptomIds.includes(id)}
                  onPress={() => form.set({ symptomIds: toggled(draft.symptomIds, id) })}
                />
              ))}
          </Wrap>
        </Field>
        <NoteField label="Notes" {...form.field('notes')} />
      </AfterFirstFrame>
    </FormScreen>
  );
}
