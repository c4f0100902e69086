import type { ReactElement } from 'react';

import { Field, FieldError } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/Stepper';
import { TextField } from '../../components/forms/TextField';
import { ChoiceChips } from '../../components/ui/chips';
import { Rows } from '../../components/ui/layout';
import { Toggle } from '../../components/ui/Toggle';
import { distinct } from '../../domain/lists';
import { CATEGORIES } from '../../domain/records/builtIns';
import { freshId } from '../../domain/records/edits';
import { COST } from '../../domain/records/records';
import { readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { deleteType, requireDeletable, saveActivityType } from '../../store/libraries';
import { useDiary } from '../../store/useDiary';

export function ActivityTypeForm({ route }: ScreenProps<'ActivityTypeForm'>): ReactElement {
  const { type, name = '' } = route.params;
  const types = useDiary((state) => state.diary.activityTypes);
  const form = useForm(() => ({
    id: freshId(),
    name,
    category: 'Physical',
    builtIn: false,
    hidden: false,
    ...type,
    favourite: type?.favourite ?? false,
    cost: `${type?.cost ?? 1}`,
  }));
  const { draft, errors } = form;
  const categories = distinct([
    ...CATEGORIES,
    ...types.map(({ category }) => category || 'Other'),
    'Other',
  ]);
  return (
    <FormScreen
      title={type ? 'Edit activity' : 'New activity'}
      form={form}
      onSave={() =>
        saveActivityType({ ...draft, name: draft.name.trim(), cost: readWhole(draft.cost) })
      }
      deletion={
        type && !type.builtIn
          ? {
              what: 'activity',
              check: () => requireDeletable('activityTypes', type.id),
              run: () => deleteType('activityTypes', type.id),
            }
          : undefined
      }
    >
      <TextField label="Name" {...form.field('name')} />
      <NumberField
        label="Cost in spoons"
        hint={type && 'Past entries keep the cost that they had.'}
        {...COST}
        {...form.field('cost')}
      />
      <Field label="Category">
        <ChoiceChips
          name="Category"
          options={categories.map((category) => [category, category])}
          {...form.field('category')}
        />
      </Field>
      <Rows>
        <Toggle title="Favourite" detail="A one-tap button on Today" {...form.field('favourite')} />
        <Toggle
          title="Hidden"
          detail="Left out of the picker. Past entries stay."
          {...form.field('hidden')}
        />
      </Rows>
      <FieldError message={errors.favourite ?? errors.hidden} />
    </FormScreen>
  );
}
