import type { DateRange } from '../domain/days';
import { type Answer, answerEdits, asNeededIntake } from '../domain/doseAnswers';
import { dateInDoseKey, type Dose, dosesIn } from '../domain/doses';
import { put, remove } from '../domain/edits';
import { InputError } from '../domain/inputError';
import { type MedicationDraft, medicationEdits } from '../domain/medications';
import type { Diary, Medication } from '../domain/records';
import { type DocumentName, documentsFor } from '../storage/documents';
import { changeHistory } from './clock';
import { change, type Undo } from './diaryStore';
import { isReferredTo } from './references';

export const saveMedication = (draft: MedicationDraft): Promise<Undo> =>
  changeHistory((diary, { now }) => medicationEdits(diary, draft, now));

/** For one added by mistake. Once a dose is recorded it is part of the history, and can only stop. */
export const deleteMedication = (medication: Medication): Promise<Undo> =>
  change(async ({ pastSchedules }) => {
    if (await isReferredTo('medications', medication.id)) {
      throw new InputError({
        state: 'It has recorded doses, so it cannot be deleted. You can mark it Stopped.',
      });
    }
    const past = pastSchedules.filter(({ medicationId }) => medicationId === medication.id);
    return [remove('medications', medication), ...past.map((own) => remove('pastSchedules', own))];
  });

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
