// Restore and Delete all, which Settings, first run and recovery share.
import { type ReactElement, useState } from 'react';
import { ProgressBar } from 'react-native-paper';

import { extentText } from '../domain/extent';
import { InputError } from '../domain/inputError';
import { useForm } from '../hooks/useForm';
import { showToast } from '../store/toast';
import { deleteAllData, restore } from '../store/wholeDiary';
import { chooseBackup } from '../store/wholeFile';
import { askToReplace } from './replaceQuestions';
import { Button } from './Button';
import { FieldError } from './Field';
import { Stack } from './layout';
import { SheetActions } from './SheetActions';
import { openSheet, type Sheet } from './sheets';
import { Text } from './Text';
import { TextField } from './TextField';

export function RestoreButton(): ReactElement {
  const form = useForm(() => ({}));
  const [progress, setProgress] = useState<number | null>(null);
  const run = async (): Promise<void> => {
    const chosen = await chooseBackup().catch((error: unknown) => {
      throw error instanceof InputError
        ? error
        : new InputError({ file: 'This file could not be read.' });
    });
    if (!chosen) return;
    if (!(await askToReplace(chosen.incoming))) return;
    setProgress(0);
    await restore(chosen.batches).finally(() => setProgress(null));
    showToast(`Restored ${extentText(chosen.incoming)}`);
  };
  const label =
    progress !== null ? 'Restoring…' : form.busy ? 'Checking the file…' : 'Restore from a backup';
  return (
    <Stack>
      <Button label={label} aria-busy={form.busy} onPress={() => form.submit(run)} />
      {progress !== null && <ProgressBar aria-label="Restoring" animatedValue={progress} />}
      <FieldError message={form.errors.file} />
    </Stack>
  );
}

function DeleteAllSheet({ sheet }: { sheet: Sheet }): ReactElement {
  const form = useForm(() => ({ word: '' }));
  const run = async (): Promise<void> => {
    if (form.draft.word.trim().toUpperCase() !== 'DELETE')
      throw new InputError({ word: 'Type DELETE to go ahead.' });
    await deleteAllData();
  };
  return (
    <>
      <Text>
        This erases every entry, setting and reminder on this phone, and cannot be undone. Backups
        and PDFs that you saved elsewhere stay.
      </Text>
      <TextField
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('word')}
      />
      <SheetActions sheet={sheet} form={form} label="Delete everything" onSave={run} />
    </>
  );
}

export function DeleteAllButton(): ReactElement {
  return (
    <Button
      look="link"
      icon="trash-2"
      label="Delete all data"
      onPress={() => openSheet('Delete all data', (sheet) => <DeleteAllSheet sheet={sheet} />)}
    />
  );
}
