import type { DateRange } from '../domain/days';
import { type Answer, answerEdits, asNeededIntake } from '../domain/doseAnswers';
import { dateInDoseKey, type Dose, dosesIn } from '../domain/doses';
import { put } from '../domain/edits';
import { type MedicationDraft, medicationEdits } from '../domain/medications';
import type { Diary, Medication } from '../domain/records';
import { type DocumentName, documentsFor } from '../storage/documents';
import { change, type Undo } from './diaryStore';

export const saveMedication = (draft: MedicationDraft): Promise<Undo> =>
  change((diary, { now }) => medicationEdits(diary, draft, now));

export const takeAsNeeded = (medication: Medication): Promise<Undo> =>
  change((_, { now }) => [put('doseEvents', asNeededIntake(medication, now))]);

function rangeOf(keys: readonly string[]): DateRange | null {
  const dates = keys.map(dateInDoseKey).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}

export function documentsForDoses(keys: readonly string[]): DocumentName[] {
  const range = rangeOf(keys);
  return range ? documentsFor(['doseEvents'], range) : [];
}

export function dosesWithKeys(diary: Diary, keys: readonly string[], now: number): Dose[] {
  const range = rangeOf(keys);
  return range ? dosesIn(diary, range, now).filter((dose) => keys.includes(dose.key)) : [];
}

/** Doses are looked up afresh, so a repeated tap finds its own answer and adds nothing. */
export const answerDoses = (keys: readonly string[], answer: Answer): Promise<Undo> =>
  change(
    (diary, { now }) =>
      dosesWithKeys(diary, keys, now).flatMap((dose) => answerEdits(dose, answer, now)),
    documentsForDoses(keys),
  );
