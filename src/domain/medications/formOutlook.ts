// What the medication form shows and asks about before it saves.
import { InputError } from '../inputError';
import type { Medication } from '../records/records';
import { dateAt, type DateKey, lengthOf, shiftDate } from '../time/days';
import { foldName } from '../time/typed';
import { type Dose, type DoseDiary, dosesIn } from './doses';
import { nextDosesIfSaved, openDoses } from './draftPreview';
import { diaryOfOne, type MedicationDraft, medicationEdits, stateOf } from './medications';
import { readMedication, type TypedMedication } from './typedMedication';

const DOSES_SHOWN = 3;
/** A course that ends within this many days has its doses counted. */
const COUNTED_DAYS = 31;

export interface FormOutlook {
  next: Dose[];
  lastDate?: DateKey;
  /** How many doses are left, in a short course. */
  dosesLeft?: number;
  /** For a new medication: its doses at today's times that have passed. */
  earlierToday: Dose[];
}

/** The doses that a new medication would have had so far today. */
export function earlierDosesToday(diary: DoseDiary, draft: MedicationDraft, now: number): Dose[] {
  if (diary.medications.some(({ id }) => id === draft.id)) return [];
  const medications = medicationEdits(diary, { ...draft, includesEarlierToday: true }, now)
    .filter((edit) => edit.collection === 'medications')
    .map((edit) => edit.record as Medication);
  const today = { from: dateAt(now), to: dateAt(now) };
  return dosesIn({ medications, pastSchedules: [], doseEvents: [] }, today, now).filter(
    (dose) => dose.dueAt < now,
  );
}

/** From yesterday, whose last dose may still be open. Null unless it is a short course. */
function mostDosesLeft({ lastDate, times }: MedicationDraft, today: DateKey): number | null {
  if (lastDate === undefined || lastDate > shiftDate(today, COUNTED_DAYS)) return null;
  return Math.max(0, lengthOf({ from: shiftDate(today, -1), to: lastDate })) * times.length;
}

/** Null while the schedule cannot be read. The name may still be blank. */
export function formOutlook(
  diary: DoseDiary,
  typed: TypedMedication,
  now: number,
  twelveHour: boolean,
): FormOutlook | null {
  try {
    const name = typed.name.trim() || '?';
    const draft = readMedication({ ...typed, name }, dateAt(now), twelveHour);
    const mostLeft = mostDosesLeft(draft, dateAt(now));
    const doses = nextDosesIfSaved(diary, draft, now, DOSES_SHOWN + (mostLeft ?? 0));
    if (!doses) return null;
    return {
      next: doses.slice(0, DOSES_SHOWN),
      lastDate: draft.lastDate,
      dosesLeft: mostLeft === null ? undefined : doses.length,
      earlierToday: earlierDosesToday(diary, draft, now),
    };
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

export interface CourseRecount {
  before: number;
  after: number;
}

/** Everything but the clock times that decides how many doses a course has. */
const shapeOf = (course: Medication | MedicationDraft): string =>
  [
    course.firstDate,
    course.lastDate,
    course.cycle?.on,
    course.cycle?.off,
    course.times.length,
    ...[...course.weekdays].sort(),
  ].join();

/** A course ends on a date, so a time moved across midnight can add a dose or drop one. */
export function courseRecount(
  diary: DoseDiary,
  draft: MedicationDraft,
  now: number,
): CourseRecount | null {
  const alone = diaryOfOne(diary, draft.id);
  const [old] = alone.medications;
  const mostLeft = mostDosesLeft(draft, dateAt(now));
  if (!old?.active || draft.state !== 'active' || mostLeft === null) return null;
  if (shapeOf(old) !== shapeOf(draft)) return null;
  const before = openDoses(alone, DOSES_SHOWN + mostLeft, now).length;
  const after = nextDosesIfSaved(diary, draft, now, DOSES_SHOWN + mostLeft)?.length ?? before;
  return after === before ? null : { before, after };
}

const isCurrent = (medication: Medication, today: DateKey): boolean =>
  stateOf(medication) !== 'stopped' && (medication.lastDate ?? today) >= today;

/** A current medication whose name the draft would newly share. */
export function namesakeOf(
  medications: readonly Medication[],
  draft: MedicationDraft,
  today: DateKey,
): Medication | null {
  if (draft.state === 'stopped' || (draft.lastDate ?? today) < today) return null;
  const namesakes = medications.filter(
    (medication) =>
      isCurrent(medication, today) && foldName(medication.name) === foldName(draft.name),
  );
  return namesakes.some(({ id }) => id === draft.id) ? null : (namesakes[0] ?? null);
}
