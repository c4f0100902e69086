import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberGrid } from '../../components/forms/NumberGrid';
import { TextField } from '../../components/forms/TextField';
import { askToDiscard } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { Segmented } from '../../components/ui/choices';
import { freshId } from '../../domain/records/edits';
import { fits, tooLong } from '../../domain/records/fields';
import { JOURNAL_KINDS, NEW_DRAFT } from '../../domain/records/journal';
import { scaleEnds } from '../../domain/records/libraries';
import { JOURNAL_LIMIT, type JournalDraft } from '../../domain/records/records';
import { stampAt } from '../../domain/time/days';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { deleteJournalEntry, keepDraft, saveJournalEntry } from '../../store/entries';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';

const KINDS = [
  ['journal', JOURNAL_KINDS.journal],
  ['gratitude', JOURNAL_KINDS.gratitude],
] as const;

export function JournalEditor({ route }: ScreenProps<'JournalEditor'>): ReactElement {
  const { entry } = route.params;
  const saved: JournalDraft = {
    id: entry?.id ?? NEW_DRAFT,
    kind: entry?.kind ?? 'journal',
    text: entry?.text ?? '',
    mood: entry?.mood,
  };
  const hasDraft = useDiary((state) => state.diary.journalDrafts.some(({ id }) => id === saved.id));
  const form = useForm(
    () => useDiary.getState().diary.journalDrafts.find(({ id }) => id === saved.id) ?? saved,
  );
  const [draftIsKept, setDraftIsKept] = useState(true);
  const { draft } = form;

  const edit = (changes: Partial<JournalDraft>): void => {
    form.set(changes);
    void attempt(keepDraft({ ...draft, ...changes })).then(setDraftIsKept);
  };
  const discard = async (): Promise<void> => {
    if (!(await askToDiscard())) return;
    if (await attempt(keepDraft({ ...saved, text: '' }))) form.set(saved);
  };
  const onSave = (): Promise<unknown> =>
    saveJournalEntry(
      { ...draft, id: entry?.id ?? freshId(), at: entry?.at ?? stampAt(Date.now()) },
      saved.id,
    );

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
      {hasDraft && <Button look="link" label="Discard draft" onPress={discard} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
