import type { ReactElement } from 'react';

import { FormScreen } from '../../components/forms/FormScreen';
import { PostureChoice } from '../../components/forms/PostureChoice';
import { NumberField } from '../../components/forms/Stepper';
import { NoteField } from '../../components/forms/TextField';
import { MomentFields, readMoment, typedMoment } from '../../components/forms/timeFields';
import { higherIsBetter, scaleEnds, UNNAMED } from '../../domain/records/libraries';
import { BPM } from '../../domain/records/records';
import { optionalText, readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { deleteSymptom, saveSymptom } from '../../store/entries';
import { useDiary } from '../../store/useDiary';

export function SymptomEntryForm({ route }: ScreenProps<'SymptomEntryForm'>): ReactElement {
  const { entry } = route.params;
  const type = useDiary((state) => state.diary.symptomTypes.find(({ id }) => id === entry.typeId));
  const stored = { date: entry.date, stamp: entry.at, untimed: entry.untimed };
  const form = useForm(() => ({
    value: `${entry.value}`,
    posture: entry.posture,
    when: typedMoment(stored),
    note: entry.note ?? '',
  }));
  const onSave = (): Promise<unknown> => {
    const { date, stamp, untimed } = readMoment('when', form.draft.when, 'diary', stored);
    const value = readWhole(form.draft.value);
    const note = optionalText(form.draft.note);
    const { posture } = form.draft;
    return saveSymptom({ ...entry, date, at: stamp, untimed, value, posture, note }, type);
  };
  const scale =
    type?.kind === 'bpm'
      ? { label: 'Beats a minute (bpm)', ...BPM }
      : { label: 'Rating', hint: type && scaleEnds(higherIsBetter(type)), min: 0, max: 10 };
  return (
    <FormScreen
      title={type?.name ?? UNNAMED}
      form={form}
      onSave={onSave}
      deletion={{ what: 'entry', run: () => deleteSymptom(entry) }}
    >
      <NumberField {...scale} {...form.field('value')} />
      {type?.kind === 'bpm' && <PostureChoice {...form.field('posture')} />}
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
