import type { ReactElement } from 'react';

import { InputError } from '../../domain/inputError';
import { useForm } from '../../hooks/useForm';
import { deleteAllData } from '../../store/wholeDiary';
import { SheetActions } from '../forms/SheetActions';
import { TextField } from '../forms/TextField';
import { openSheet, type Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function DeleteAllSheet({ sheet }: { sheet: Sheet }): ReactElement {
  const form = useForm(() => ({ word: '' }));
  const deleteIfConfirmed = async (): Promise<void> => {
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
      <SheetActions
        sheet={sheet}
        form={form}
        label="Delete everything"
        onSave={deleteIfConfirmed}
      />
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
