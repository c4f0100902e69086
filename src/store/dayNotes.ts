import { put, remove } from '../domain/records/edits';
import type { DayNote } from '../domain/records/records';
import type { DateKey } from '../domain/time/days';
import { documentsFor } from '../storage/documents';
import { change, type Undo } from './diaryStore';

/** A note with nothing left in it is removed. */
const changeDayNote = (date: DateKey, changes: Omit<DayNote, 'date'>): Promise<Undo> =>
  change(
    ({ dayNotes }) => {
      const note = { ...dayNotes.find((other) => other.date === date), ...changes, date };
      const isEmpty = !note.tooUnwell && note.roughTotal === undefined;
      return [isEmpty ? remove('dayNotes', note) : put('dayNotes', note)];
    },
    documentsFor(['dayNotes'], { from: date, to: date }),
  );

export const setRoughTotal = (date: DateKey, roughTotal: number | undefined): Promise<Undo> =>
  changeDayNote(date, { roughTotal });

export const setTooUnwell = (date: DateKey, isTooUnwell: boolean): Promise<Undo> =>
  changeDayNote(date, { tooUnwell: isTooUnwell || undefined });
