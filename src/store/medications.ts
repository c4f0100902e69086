import { InputError } from '../domain/inputError';
import {
  type Answer,
  answerEdits,
  asNeededIntake,
  onTimeEdits,
  timeTakenEdits,
} from '../domain/medications/doseAnswers';
import { dateInDoseKey, type Dose, dosesIn } from '../domain/medications/doses';
import { type SoonAfterTaken, soonAfterTaken } from '../domain/medications/draftPreview';
import {
  type CourseRecount,
  courseRecount,
  earlierDosesToday,
  namesakeOf,
} from '../domain/medications/formOutlook';
import { type CloseIntake, closeIntake, datesCloseTo } from '../domain/medications/intakes';
import { type MedicationDraft, medicationEdits } from '../domain/medications/medications';
import { type Edit, put, remove } from '../domain/records/edits';
import type { Diary, Medication } from '../domain/records/records';
import { dateAt, type DateRange, type Stamp } from '../domain/time/days';
import { type DocumentName, documentsFor } from '../storage/documents';
import { changeHistory } from './clock';
import { change, type Undo, withDiary } from './diaryStore';
import { isReferredTo } from './references';

export const saveMedication = (draft: MedicationDraft): Promise<Undo> =>
  changeHistory((diary, { now }) => medicationEdits(diary, draft, now));

/** Adds it with today's earlier doses already taken, so that none of them falls due. */
export const addMedicationTakenEarlier = (draft: MedicationDraft): Promise<Undo> =>
  changeHistory((diary, { now }) => [
    ...medicationEdits(diary, { ...draft, includesEarlierToday: true }, now),
    ...earlierDosesToday(diary, draft, now).flatMap((dose) => onTimeEdits(dose, now)),
  ]);

interface Doubts {
  namesake: Medication | null;
  recount: CourseRecount | null;
  soon: SoonAfterTaken | null;
}

/** Saves nothing. Throws if the draft would be refused, so that the user is not asked in vain. */
export const checkMedication = (draft: MedicationDraft): Promise<Doubts> =>
  withDiary((diary, { now }) => {
    medicationEdits(diary, draft, now);
    return Promise.resolve({
      namesake: namesakeOf(diary.medications, draft, dateAt(now)),
      recount: courseRecount(diary, draft, now),
      soon: soonAfterTaken(diary, draft, now),
    });
  });

/** For one added by mistake. Once a dose is recorded it is part of the history, and can only stop. */
export const deleteMedication = (medication: Medication): Promise<Undo> =>
  change(async ({ pastSchedules }) => {
    if (await isReferredTo('medications', medication.id)) {
      throw new InputError({
        state: 'It has recorded doses, so it cannot be deleted. You can mark it Stopped.',
      });
    }
    const past = pastSchedules.filter(({ medicationId }) => medicationId === medication.id);
    return [
      remove('medications', medication),
      ...past.map((schedule) => remove('pastSchedules', schedule)),
    ];
  });

export type AskAboutIntake = (close: CloseIntake) => Promise<boolean>;

/** Logs an as-needed or extra dose. One close to another asks first, and is null if declined. */
export async function logIntake(
  medication: Medication,
  confirm: AskAboutIntake,
  earlier?: Stamp,
): Promise<Undo | null> {
  const moment = earlier ? Date.parse(earlier) : Date.now();
  const needs = documentsFor(['doseEvents'], datesCloseTo(moment, medication.gapMinutes));
  const closeIn = (diary: Diary): CloseIntake | null =>
    closeIntake(diary.doseEvents, medication, moment);
  const edits = (now: number): Edit[] => [
    put('doseEvents', asNeededIntake(medication, now, earlier)),
  ];

  const undo = await change((diary, { now }) => (closeIn(diary) ? [] : edits(now)), needs);
  if (undo.length) return undo;
  const close = await withDiary((diary) => Promise.resolve(closeIn(diary)), needs);
  if (close && !(await confirm(close))) return null;
  return change((_, { now }) => edits(now), needs);
}

function rangeOf(keys: readonly string[]): DateRange | null {
  const dates = keys.map(dateInDoseKey).sort();
  const from = dates[0];
  const to = dates.at(-1);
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

export const setTimeTaken = (key: string, at: Stamp): Promise<Undo> =>
  change(
    (diary, { now }) =>
      dosesWithKeys(diary, [key], now).flatMap((dose) => timeTakenEdits(dose, at, now)),
    documentsForDoses([key]),
  );

export const markTakenOnTime = (keys: readonly string[]): Promise<Undo> =>
  change(
    (diary, { now }) =>
      dosesWithKeys(diary, keys, now)
        .filter((dose) => dose.dueAt <= now)
        .flatMap((dose) => onTimeEdits(dose, now)),
    documentsForDoses(keys),
  );
