import { type ReactElement, useEffect, useState } from 'react';

import { previousRating, previousRatingRange, type Rating } from '../../../domain/records/ratings';
import type { SymptomType } from '../../../domain/records/records';
import { dayText } from '../../../domain/time/dateText';
import type { DateKey } from '../../../domain/time/days';
import { optionalText } from '../../../domain/time/typed';
import { useForm } from '../../../hooks/useForm';
import { useMonths } from '../../../hooks/useMonths';
import { rateSymptom } from '../../../store/entries';
import { showToast } from '../../../store/toast';
import { rightNow } from '../../../store/useDiary';
import { loggedText } from '../../../wording/ratings';
import { NoteField } from '../../forms/TextField';
import { askToDiscard } from '../../overlays/ask';
import { openSheet, type Sheet } from '../../overlays/sheets';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/layout';
import { HeartRateFields } from './HeartRateFields';
import { SymptomScale } from './SymptomScale';

const SOURCES = ['symptomEntries'] as const;

interface Props {
  sheet: Sheet;
  type: SymptomType;
  date: DateKey;
}

function RatingSheet({ sheet, type, date }: Props): ReactElement {
  const form = useForm(() => ({ note: '' }));
  const [withNote, setWithNote] = useState(false);
  const [isStanding, setIsStanding] = useState(false);
  const previous = useMonths(SOURCES, previousRatingRange(date), ({ symptomEntries }) =>
    previousRating(symptomEntries, type.id, date),
  );
  const { note } = form.draft;
  useEffect(() => {
    sheet.onDismiss(async () => {
      if (!note || (await askToDiscard())) sheet.close();
    });
  }, [sheet, note]);

  const save = async (rating: Rating): Promise<void> => {
    const { entry, undo } = await rateSymptom(type, { ...rating, date, note: optionalText(note) });
    if (rating.posture === 'lying') {
      form.set({ note: '' });
      setWithNote(false);
      setIsStanding(true);
    } else {
      sheet.close();
      showToast(loggedText(type, entry), { undo });
    }
  };
  const log = (rating: Rating): Promise<boolean> => form.submit(() => save(rating));
  const shared = {
    type,
    date,
    previous: previous ?? undefined,
    error: form.errors.value,
    onSave: log,
  };

  return (
    <>
      {withNote && <NoteField autoFocus {...form.field('note')} />}
      {type.kind === 'bpm' ? (
        <HeartRateFields key={`${isStanding}`} isStanding={isStanding} {...shared} />
      ) : (
        <SymptomScale {...shared} />
      )}
      <ButtonRow>
        {!withNote && <Button look="link" label="Add a note" onPress={() => setWithNote(true)} />}
        <Button look="link" label={isStanding ? 'Not now' : 'Cancel'} onPress={sheet.dismiss} />
      </ButtonRow>
    </>
  );
}

export function openRatingSheet(type: SymptomType, date: DateKey): void {
  const { today } = rightNow();
  const title = date === today ? type.name : `${type.name} · ${dayText(date, today)}`;
  openSheet(title, (sheet) => <RatingSheet sheet={sheet} type={type} date={date} />);
}
