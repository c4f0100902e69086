// Symptoms, crashes, sleep and the journal.
import { timeText } from '../device/clockFormat';
import { requireCrashInOrder } from '../domain/records/crashes';
import {
  clashesOnSaving,
  endingEdits,
  followingEdits,
  joiningEdits,
  type OverlapAnswer,
  overlapping,
} from '../domain/records/crashOverlaps';
import { put, remove } from '../domain/records/edits';
import { holdsChanges } from '../domain/records/journal';
import { nameFinder, requireRating } from '../domain/records/libraries';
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
import { dateIn, rangeAround } from '../domain/time/days';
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

/** Null calls the save off. */
export type AskAboutOverlap = (crash: Crash, others: Crash[]) => Promise<OverlapAnswer | null>;

export const joinCrashes = (crash: Crash): Promise<Undo> =>
  change(({ crashes, activityTypes }) =>
    joiningEdits(crash, overlapping(crash, crashes), nameFinder(activityTypes)),
  );

export async function saveCrash(crash: Crash, ask: AskAboutOverlap): Promise<Undo | null> {
  requireCrashInOrder(crash);
  const others = await withDiary(async ({ crashes }) => clashesOnSaving(crash, crashes));
  if (!others.length) return save(put('crashes', crash));
  const answer = await ask(crash, others);
  if (!answer) return null;
  if (answer === 'join') return joinCrashes(crash);
  return change(({ crashes }) => followingEdits(crash, overlapping(crash, crashes)));
}

export const endOpenCrashes = (): Promise<Undo> =>
  change(({ crashes }, { now }) => endingEdits(crashes, now));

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

/** A draft that adds nothing to the saved entry is removed. */
export const keepDraft = (draft: JournalDraft, saved?: JournalEntry): Promise<Undo> =>
  changeToLatest(`draft ${draft.id}`, () => [
    holdsChanges(draft, saved) ? put('journalDrafts', draft) : remove('journalDrafts', draft),
  ]);

export const discardDraft = (draft: JournalDraft): Promise<Undo> =>
  save(remove('journalDrafts', draft));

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
