import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useGoBack } from '../../components/diary/Screen';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberGrid } from '../../components/forms/NumberGrid';
import { TextField } from '../../components/forms/TextField';
import {
  MomentFields,
  readMoment,
  stampMeantBy,
  typedMoment,
} from '../../components/forms/timeFields';
import { ask } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { Segmented } from '../../components/ui/Segmented';
import { freshId } from '../../domain/records/edits';
import { fits, tooLong } from '../../domain/records/fields';
import { JOURNAL_KINDS, newDraftId } from '../../domain/records/journal';
import { scaleEnds } from '../../domain/records/libraries';
import { JOURNAL_LIMIT, type JournalDraft, type JournalEntry } from '../../domain/records/records';
import { dateIn, type Stamp, stampAt } from '../../domain/time/days';
import type { Dated, TypedMoment } from '../../domain/time/moments';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { deleteJournalEntry, discardDraft, keepDraft, saveJournalEntry } from '../../store/entries';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';

const KINDS = [
  ['journal', JOURNAL_KINDS.journal],
  ['gratitude', JOURNAL_KINDS.gratitude],
] as const;

const DISCARD_DRAFT = {
  title: 'Discard this draft?',
  message: 'What you wrote here will not be kept.',
};
const DISCARD_CHANGES = {
  title: 'Discard your changes?',
  message: 'The entry goes back to how it was last saved.',
};

/** `at` is the moment that it was opened with, and `when` is what the fields now hold. */
type Typed = JournalEntry & { when: TypedMoment };

const datedAt = (stamp: Stamp): Dated => ({ date: dateIn(stamp), stamp });

function typedFrom({ id, kind, text, mood, at = stampAt(Date.now()) }: JournalDraft): Typed {
  return { id, kind, text, mood, at, when: typedMoment(datedAt(at)) };
}

function startOf({ entry, draftId }: ScreenProps<'JournalEditor'>['route']['params']): Typed {
  const id = entry?.id ?? draftId ?? newDraftId();
  const kept = useDiary.getState().diary.journalDrafts.find((draft) => draft.id === id);
  if (kept) return typedFrom({ ...kept, at: kept.at ?? entry?.at });
  return typedFrom(entry ?? { id, kind: 'journal', text: '' });
}

export function JournalEditor({ route }: ScreenProps<'JournalEditor'>): ReactElement {
  const { entry } = route.params;
  const goBack = useGoBack();
  const form = useForm(() => startOf(route.params));
  const { draft } = form;
  const hasDraft = useDiary(({ diary }) => diary.journalDrafts.some(({ id }) => id === draft.id));
  const [draftIsKept, setDraftIsKept] = useState(true);
  const stored = datedAt(draft.at);

  const edit = (changes: Partial<Typed>): void => {
    form.set(changes);
    const { when, ...written } = { ...draft, ...changes };
    const at = stampMeantBy(when, 'calendar', stored) ?? written.at;
    void attempt(keepDraft({ ...written, at }, entry)).then(setDraftIsKept);
  };
  const discard = async (): Promise<void> => {
    const question = entry ? DISCARD_CHANGES : DISCARD_DRAFT;
    if (!(await ask({ ...question, yes: 'Discard', no: 'Keep editing' }))) return;
    if (!(await attempt(discardDraft(draft)))) return;
    if (entry) form.set(typedFrom(entry));
    else goBack();
  };
  const onSave = (): Promise<unknown> => {
    const { when, ...written } = draft;
    const at = readMoment('when', when, 'calendar', stored).stamp;
    return saveJournalEntry({ ...written, id: entry?.id ?? freshId(), at }, draft.id);
  };

  return (
    <FormScreen
      title={entry ? 'Edit entry' : 'New entry'}
      form={form}
      keepsDraft={draftIsKept}
      onSave={onSave}
      deletion={entry && { what: 'entry', run: () => deleteJournalEntry(entry) }}
    >
      <Segmented
        name="Type"
        options={KINDS}
        value={draft.kind}
        onChange={(kind) => edit({ kind })}
      />
      <TextField
        label="Text"
        hint="Kept as a draft while you type."
        multiline
        style={styles.text}
        value={draft.text}
        error={fits(draft.text, JOURNAL_LIMIT) ? form.errors.text : tooLong(JOURNAL_LIMIT)}
        onChange={(text) => edit({ text })}
      />
      <Field label="Mood (optional)" hint={`${scaleEnds(true)}. Tap again to clear.`}>
        <NumberGrid
          name="Mood"
          value={draft.mood ?? null}
          onPick={(mood) => edit({ mood: mood === draft.mood ? undefined : mood })}
        />
      </Field>
      <MomentFields
        field="when"
        calendar="calendar"
        stored={stored}
        errors={form.errors}
        value={draft.when}
        onChange={(when) => edit({ when })}
      />
      {hasDraft && (
        <Button look="link" label={entry ? 'Discard changes' : 'Discard draft'} onPress={discard} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
