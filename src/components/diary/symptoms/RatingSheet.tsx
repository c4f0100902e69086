import { type ReactElement, useEffect, useState } from 'react';

import type { Rating } from '../../../domain/records/ratings';
import type { SymptomType } from '../../../domain/records/records';
import { dayText } from '../../../domain/time/dateText';
import type { DateKey } from '../../../domain/time/days';
import { optionalText } from '../../../domain/time/typed';
import { useForm } from '../../../hooks/useForm';
import { rateSymptom } from '../../../store/entries';
import { showToast } from '../../../store/toast';
import { rightNow, useDiary } from '../../../store/useDiary';
import { loggedText, scaleHint, standingOffer, TIMED_RATINGS_STAY } from '../../../wording/ratings';
import { FieldError } from '../../forms/Field';
import { NumberGrid } from '../../forms/NumberGrid';
import { NoteField } from '../../forms/TextField';
import { askToDiscard } from '../../overlays/ask';
import { openSheet, type Sheet } from '../../overlays/sheets';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { HeartRateFields } from './HeartRateFields';
import { usePreviousRating } from './previousRating';

interface Props {
  sheet: Sheet;
  type: SymptomType;
  date: DateKey;
}

function RatingSheet({ sheet, type, date }: Props): ReactElement {
  const form = useForm(() => ({ note: '' }));
  const [withNote, setWithNote] = useState(false);
  const [lying, setLying] = useState<Rating>();
  const previous = usePreviousRating(type, date);
  const isPast = useDiary((state) => date < state.today);
  const { note } = form.draft;
  useEffect(() => {
    sheet.onDismiss(async () => {
      if (!note || (await askToDiscard())) sheet.close();
    });
  }, [sheet, note]);

  const save = async (rating: Rating): Promise<void> => {
    const { entry, undo } = await rateSymptom(type, { ...rating, date, note: optionalText(note) });
    if (entry.posture === 'lying') {
      form.set({ note: '' });
      setWithNote(false);
      setLying(entry);
    } else {
      sheet.close();
    }
    showToast(loggedText(type, entry), { undo });
  };
  const log = (rating: Rating): Promise<boolean> => form.submit(() => save(rating));

  return (
    <>
      {withNote && <NoteField autoFocus {...form.field('note')} />}
      {type.kind === 'bpm' ? (
        <HeartRateFields
          key={lying ? 'standing' : 'first'}
          isStanding={lying !== undefined}
          hint={lying && standingOffer(lying)}
          error={form.errors.value}
          onSave={log}
        />
      ) : (
        <>
          <Hint>{scaleHint(type)}</Hint>
          {isPast && previous?.date === date && !previous.untimed && (
            <Hint>{TIMED_RATINGS_STAY}</Hint>
          )}
          <NumberGrid name={type.name} mark={previous} onPick={(value) => log({ value })} />
          <FieldError message={form.errors.value} />
        </>
      )}
      <ButtonRow>
        {!withNote && <Button look="link" label="Add a note" onPress={() => setWithNote(true)} />}
        <Button look="link" label={lying ? 'Not now' : 'Cancel'} onPress={sheet.dismiss} />
      </ButtonRow>
    </>
  );
}

export function openRatingSheet(type: SymptomType, date: DateKey): void {
  const { today } = rightNow();
  const title = date === today ? type.name : `${type.name} · ${dayText(date, today)}`;
  openSheet(title, (sheet) => <RatingSheet sheet={sheet} type={type} date={date} />);
}
