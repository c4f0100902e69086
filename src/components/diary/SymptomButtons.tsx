import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { higherIsBetter, ratingText, scaleEnds } from '../../domain/records/libraries';
import type { SymptomType } from '../../domain/records/records';
import { optionalText, readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import { logSymptom } from '../../store/entries';
import { showToast } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { target } from '../../theme/tokens';
import { NumberGrid } from '../forms/NumberGrid';
import { NoteField, TextField } from '../forms/TextField';
import { askToDiscard } from '../overlays/ask';
import { openSheet, type Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { Chip } from '../ui/choices';
import { ButtonRow, Wrap } from '../ui/layout';
import { Hint } from '../ui/Text';

const PEM_MEANS = 'Post-exertional malaise: feeling worse after effort. ';

function RatingSheet({ sheet, type }: { sheet: Sheet; type: SymptomType }): ReactElement {
  const form = useForm(() => ({ value: '', note: '' }));
  const [withNote, setWithNote] = useState(false);
  const { draft } = form;
  useEffect(() => {
    sheet.onDismiss(async () => {
      if (!draft.note || (await askToDiscard())) sheet.close();
    });
  }, [sheet, draft.note]);

  const log = (value: number): Promise<boolean> =>
    form.submit(async () => {
      const undo = await logSymptom(type, value, optionalText(draft.note));
      sheet.close();
      showToast(`Logged ${type.name}: ${ratingText(type, value)}`, { undo });
    });
  const logTyped = (): Promise<boolean> => log(readWhole(draft.value));

  return (
    <>
      {withNote && <NoteField autoFocus {...form.field('note')} />}
      {type.kind === 'bpm' ? (
        <>
          <TextField
            label="Beats a minute (bpm)"
            inputMode="numeric"
            autoFocus
            {...form.field('value')}
            onSubmitEditing={logTyped}
          />
          <Button look="main" label="Save" onPress={logTyped} />
        </>
      ) : (
        <>
          <Hint>{(type.key === 'pem' ? PEM_MEANS : '') + scaleEnds(higherIsBetter(type))}</Hint>
          <NumberGrid name={type.name} onPick={log} />
        </>
      )}
      <ButtonRow>
        {!withNote && <Button look="link" label="Add a note" onPress={() => setWithNote(true)} />}
        <Button look="link" label="Cancel" onPress={sheet.dismiss} />
      </ButtonRow>
    </>
  );
}

/** One tap opens the scale, and one more saves. */
export function SymptomButtons({ tiles }: { tiles?: boolean }): ReactElement {
  const types = useDiary((state) => state.diary.symptomTypes).filter((type) => !type.hidden);
  const rate = (type: SymptomType) => () =>
    openSheet(type.name, (sheet) => <RatingSheet sheet={sheet} type={type} />);
  if (!types.length) return <Hint>Every symptom is hidden. Libraries can show them again.</Hint>;
  return tiles ? (
    <ButtonRow across={3}>
      {types.map((type) => (
        <Button key={type.id} label={type.name} style={styles.tile} onPress={rate(type)} />
      ))}
    </ButtonRow>
  ) : (
    <Wrap>
      {types.map((type) => (
        <Chip key={type.id} label={type.name} onPress={rate(type)} />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({ tile: { minHeight: target.scale, paddingHorizontal: 6 } });
