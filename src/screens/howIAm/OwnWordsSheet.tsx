import { type ReactElement, useEffect } from 'react';

import { SheetActions } from '../../components/forms/SheetActions';
import { TextField } from '../../components/forms/TextField';
import { askToDelete, askToDiscard } from '../../components/overlays/ask';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Section, Spread } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { OWN_PHRASES } from '../../domain/records/settings';
import { useForm } from '../../hooks/useForm';
import { addOwnPhrase, deleteOwnPhrase, useHowIAmChoices } from '../../store/howIAm';
import { attempt } from '../../store/toast';

async function askThenDelete(words: string): Promise<void> {
  if (await askToDelete('phrase')) await attempt(deleteOwnPhrase(words));
}

function OwnWords({ sheet }: { sheet: Sheet }): ReactElement {
  const { ownPhrases } = useHowIAmChoices();
  const form = useForm(() => ({ words: '' }));
  const { changed } = form;
  useEffect(() => {
    sheet.onDismiss(async () => {
      if (!changed || (await askToDiscard())) sheet.close();
    });
  }, [sheet, changed]);
  return (
    <>
      {ownPhrases.length < OWN_PHRASES.most ? (
        <>
          <TextField
            label="What would you like to say?"
            hint="It is kept for next time."
            multiline
            {...form.field('words')}
            error={Object.values(form.errors)[0]}
          />
          <SheetActions
            sheet={sheet}
            form={form}
            label="Add to the card"
            onSave={() => addOwnPhrase(form.draft.words)}
          />
        </>
      ) : (
        <>
          <Text>{`There is room for ${OWN_PHRASES.most} phrases. Delete one to write another.`}</Text>
          <Button look="outline" label="Close" onPress={sheet.close} />
        </>
      )}
      {ownPhrases.length > 0 && (
        <Section title="Written before">
          {ownPhrases.map((words) => (
            <Spread key={words}>
              <Text>{words}</Text>
              <Button
                look="link"
                label="Delete"
                about={words}
                onPress={() => askThenDelete(words)}
              />
            </Spread>
          ))}
        </Section>
      )}
    </>
  );
}

export function openOwnWords(): void {
  openSheet('My own words', (sheet) => <OwnWords sheet={sheet} />);
}
