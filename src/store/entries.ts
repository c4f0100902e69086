// Symptoms, crashes, sleep and the journal.
import { timeText } from '../device/clockFormat';
import { requireCrashInOrder } from '../domain/records/crashes';
import { put, remove } from '../domain/records/edits';
import { requireRating } from '../domain/records/libraries';
import { type DayRating, placeRating } from '../domain/records/ratings';
import type {
  Crash,
  JournalDraft,
  JournalEntry,
  SleepEntry,
  SymptomEntry,
  SymptomType,
} from '../domain/records/records';
import { requireNoOverlap, requireSleepInOrder } from '../domain/records/sleep';
import { dateIn, rangeAround, stampAt } from '../domain/time/days';
import { documentsFor } from '../storage/documents';
import { change, changeToLatest, save, storage, type Undo, withDiary } from './diaryStore';

export const saveSymptom = (entry: SymptomEntry, type: SymptomType | undefined): Promise<Undo> =>
  change(() => {
    if (type) requireRating(type, entry.value);
    return [put('symptomEntries', entry)];
  });

export interface SavedRating {
  entry: SymptomEntry;
  undo: Undo;
}

/** Rates a symptom for today or a past day. */
export const rateSymptom = (
  type: SymptomType,
  rating: Omit<DayRating, 'typeId'>,
): Promise<SavedRating> =>
  withDiary(
    async ({ symptomEntries }, moment) => {
      requireRating(type, rating.value);
      const placed = placeRating(symptomEntries, { ...rating, typeId: type.id }, moment);
      const undo = await storage().save([
        put('symptomEntries', placed.entry),
        ...placed.superseded.map((entry) => remove('symptomEntries', entry)),
      ]);
      return { entry: placed.entry, undo };
    },
    documentsFor(['symptomEntries'], { from: rating.date, to: rating.date }),
  );

export const deleteSymptom = (entry: SymptomEntry): Promise<Undo> =>
  save(remove('symptomEntries', entry));

export const saveCrash = (crash: Crash): Promise<Undo> =>
  change(() => {
    requireCrashInOrder(crash);
    return [put('crashes', crash)];
  });

export const endCrash = (crash: Crash): Promise<Undo> =>
  saveCrash({ ...crash, end: stampAt(Date.now()) });

export const deleteCrash = (crash: Crash): Promise<Undo> => save(remove('crashes', crash));

export const saveSleep = (sleep: SleepEntry): Promise<Undo> =>
  change(
    ({ sleepEntries }) => {
      requireSleepInOrder(sleep);
      requireNoOverlap(sleep, sleepEntries, timeText);
      return [put('sleepEntries', sleep)];
    },
    documentsFor(['sleepEntries'], rangeAround(dateIn(sleep.wake), 2, 2)),
  );

export const deleteSleep = (sleep: SleepEntry): Promise<Undo> =>
  save(remove('sleepEntries', sleep));

/** A draft with no text is removed. */
export const keepDraft = (draft: JournalDraft): Promise<Undo> =>
  changeToLatest(`draft ${draft.id}`, () => [
    draft.text ? put('journalDrafts', draft) : remove('journalDrafts', draft),
  ]);

/** The entry and the removal of its draft are one save. */
export const saveJournalEntry = (entry: JournalEntry, draftId: string): Promise<Undo> =>
  change(({ journalDrafts }) => [
    put('journalEntries', entry),
    ...journalDrafts
      .filter(({ id }) => id === draftId)
      .map((draft) => remove('journalDrafts', draft)),
  ]);

export const deleteJournalEntry = (entry: JournalEntry): Promise<Undo> =>
  save(remove('journalEntries', entry), remove('journalDrafts', entry));
