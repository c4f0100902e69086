import type { ReactElement } from 'react';

import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/Stepper';
import { NoteField } from '../../components/forms/TextField';
import { MomentFields, readMoment, typedMoment } from '../../components/forms/timeFields';
import { overspendQuestion } from '../../components/overlays/ask';
import { nameFinder } from '../../domain/records/libraries';
import { COST } from '../../domain/records/records';
import { optionalText, readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { deleteActivity, spendSpoons } from '../../store/spoons';
import { useDiary } from '../../store/useDiary';

export function ActivityEntryForm({ route }: ScreenProps<'ActivityEntryForm'>): ReactElement {
  const { entry } = route.params;
  const name = nameFinder(useDiary((state) => state.diary.activityTypes))(entry.typeId);
  const stored = { date: entry.date, stamp: entry.time, untimed: entry.untimed };
  const form = useForm(() => ({
    cost: `${entry.cost}`,
    when: typedMoment(stored),
    note: entry.note ?? '',
  }));
  const onSave = (): Promise<unknown> => {
    const { date, stamp, untimed } = readMoment('when', form.draft.when, 'diary', stored);
    const cost = readWhole(form.draft.cost);
    const note = optionalText(form.draft.note);
    const edited = { ...entry, date, time: stamp, untimed, cost, note };
    return spendSpoons(edited, overspendQuestion(name, cost));
  };
  return (
    <FormScreen
      title={name}
      form={form}
      onSave={onSave}
      deletion={{ what: 'entry', run: () => deleteActivity(entry) }}
    >
      <NumberField label="Spoons" {...COST} {...form.field('cost')} />
      <MomentFields
        field="when"
        calendar="diary"
        stored={stored}
        errors={form.errors}
        {...form.field('when')}
      />
      <NoteField {...form.field('note')} />
    </FormScreen>
  );
}
