import type { ReactElement } from 'react';

import { ChoiceChips } from '../../components/choices';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { Rows } from '../../components/layout';
import { NumberField } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { Toggle } from '../../components/Toggle';
import { stampAt } from '../../domain/days';
import { freshId, put } from '../../domain/edits';
import type { Goal } from '../../domain/records';
import { readWhole } from '../../domain/typed';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { save } from '../../store/diaryStore';

const PERIODS = [
  ['daily', 'Daily'],
  ['weekly', 'Weekly'],
  ['monthly', 'Monthly'],
  ['once', 'One-off'],
] as const;

const newGoal = (): Goal => ({
  id: freshId(),
  title: '',
  period: 'daily',
  target: 1,
  createdAt: stampAt(Date.now()),
  archived: false,
});

export function GoalForm({ route }: ScreenProps<'GoalForm'>): ReactElement {
  const { goal } = route.params;
  const form = useForm(() => ({ ...(goal ?? newGoal()), target: `${goal?.target ?? 1}` }));
  const { draft } = form;
  const onSave = (): Promise<unknown> =>
    save(put('goals', { ...draft, title: draft.title.trim(), target: readWhole(draft.target) }));
  return (
    <FormScreen title={goal ? 'Edit goal' : 'New goal'} form={form} onSave={onSave}>
      <TextField label="Title" {...form.field('title')} />
      <Field label="Period">
        <ChoiceChips name="Period" options={PERIODS} {...form.field('period')} />
      </Field>
      <NumberField label="Target count" min={1} max={99} {...form.field('target')} />
      {goal && (
        <Rows>
          <Toggle title="Archived" detail="Left off Today" {...form.field('archived')} />
        </Rows>
      )}
    </FormScreen>
  );
}
