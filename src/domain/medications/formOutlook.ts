// What the medication form shows and asks about before it saves.
import { InputError } from '../inputError';
import type { Medication } from '../records/records';
import { dateAt, type DateKey, lengthOf, shiftDate } from '../time/days';
import { foldName } from '../time/typed';
import { type Dose, type DoseDiary, dosesIn } from './doses';
import { nextDosesIfSaved } from './draftPreview';
import { type MedicationDraft, medicationEdits, stateOf } from './medications';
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

/** From yesterday, whose last dose may still be open. */
const mostDosesLeft = (draft: MedicationDraft, today: DateKey, lastDate: DateKey): number =>
  Math.max(0, lengthOf({ from: shiftDate(today, -1), to: lastDate })) * draft.times.length;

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
    const { lastDate } = draft;
    const isCounted = lastDate !== undefined && lastDate <= shiftDate(dateAt(now), COUNTED_DAYS);
    const mostLeft = isCounted ? mostDosesLeft(draft, dateAt(now), lastDate) : 0;
    const doses = nextDosesIfSaved(diary, draft, now, DOSES_SHOWN + mostLeft);
    if (!doses) return null;
    return {
      next: doses.slice(0, DOSES_SHOWN),
      lastDate,
      dosesLeft: isCounted ? doses.length : undefined,
      earlierToday: earlierDosesToday(diary, draft, now),
    };
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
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
