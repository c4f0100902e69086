import type { ReactElement } from 'react';

import { Field, FieldError } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Rows } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { Toggle } from '../../components/ui/Toggle';
import { freshId } from '../../domain/records/edits';
import type { SymptomType } from '../../domain/records/records';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { deleteType, requireDeletable, saveSymptomType } from '../../store/libraries';

const KINDS = [
  ['scale', '0 to 10'],
  ['bpm', 'Beats a minute'],
] as const;
const DIRECTIONS = [
  [false, 'Higher is worse'],
  [true, 'Higher is better'],
] as const;

export function SymptomTypeForm({ route }: ScreenProps<'SymptomTypeForm'>): ReactElement {
  const { type } = route.params;
  const form = useForm<SymptomType>(
    () =>
      type ?? {
        id: freshId(),
        name: '',
        kind: 'scale',
        higherIsBetter: false,
        builtIn: false,
        hidden: false,
      },
  );
  const { draft } = form;
  return (
    <FormScreen
      title={type ? 'Edit symptom' : 'New symptom'}
      form={form}
      onSave={() => saveSymptomType({ ...draft, name: draft.name.trim() })}
      deletion={
        type && !type.builtIn
          ? {
              what: 'symptom',
              check: () => requireDeletable('symptomTypes', type.id),
              run: () => deleteType('symptomTypes', type.id),
            }
          : undefined
      }
    >
      <TextField label="Name" {...form.field('name')} />
      {!type && (
        <Field
          label="Scale"
          hint="This is fixed once saved, so that old ratings keep their meaning."
        >
          <Segmented name="Scale" options={KINDS} {...form.field('kind')} />
          {draft.kind === 'scale' && (
            <Segmented name="Direction" options={DIRECTIONS} {...form.field('higherIsBetter')} />
          )}
        </Field>
      )}
      <Rows>
        <Toggle
          title="Hidden"
          detail="Left off Today and Log. Past entries stay."
          {...form.field('hidden')}
        />
      </Rows>
      <FieldError message={form.errors.hidden} />
    </FormScreen>
  );
}
