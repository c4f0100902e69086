// Symptoms, crashes, sleep, journal and goals.
import { timeText } from '../device/clockFormat';
import { requireCrashInOrder } from '../domain/records/crashes';
import { freshId, put, remove } from '../domain/records/edits';
import { isDone, periodKeyOf, progressIn } from '../domain/records/goals';
import { requireRating } from '../domain/records/libraries';
import type {
  Crash,
  Goal,
  JournalDraft,
  JournalEntry,
  SleepEntry,
  SymptomEntry,
  SymptomType,
} from '../domain/records/records';
import { requireNoOverlap, requireSleepInOrder } from '../domain/records/sleep';
import { dateIn, rangeAround, stampAt } from '../domain/time/days';
import { documentsFor } from '../storage/documents';
import { change, changeToLatest, rightNow, save, type Undo } from './diaryStore';

export const saveSymptom = (entry: SymptomEntry, type: SymptomType | undefined): Promise<Undo> =>
  change(() => {
    if (type) requireRating(type, entry.value);
    return [put('symptomEntries', entry)];
  });

export function logSymptom(type: SymptomType, value: number, note?: string): Promise<Undo> {
  const { now, today } = rightNow();
  return saveSymptom(
    { id: freshId(), typeId: type.id, date: today, at: stampAt(now), value, note },
    type,
  );
}

export const saveCrash = (crash: Crash): Promise<Undo> =>
  change(() => {
    requireCrashInOrder(crash);
    return [put('crashes', crash)];
  });

export const endCrash = (crash: Crash): Promise<Undo> =>
  saveCrash({ ...crash, end: stampAt(Date.now()) });

export const saveSleep = (sleep: SleepEntry): Promise<Undo> =>
  change(
    ({ sleepEntries }) => {
      requireSleepInOrder(sleep);
      requireNoOverlap(sleep, sleepEntries, timeText);
      return [put('sleepEntries', sleep)];
    },
    documentsFor(['sleepEntries'], rangeAround(dateIn(sleep.wake), 2, 2)),
  );

export const keepDraft = (draft: JournalDraft): Promise<Undo> =>
  changeToLatest(`draft ${draft.id}`, () => [(draft.text ? put : remove)('journalDrafts', draft)]);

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

export const addToGoal = (goal: Goal): Promise<Undo> =>
  change(({ goalProgress }, { today }) => {
    const periodKey = periodKeyOf(goal.period, today);
    const count = progressIn(goalProgress, goal.id, periodKey);
    return isDone(goal, count)
      ? []
      : [put('goalProgress', { goalId: goal.id, periodKey, count: count + 1 })];
  });
