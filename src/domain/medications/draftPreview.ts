// What saving the medication form would lead to. Nothing here is saved.
import { InputError } from '../inputError';
import { CYCLE_DAYS, type DoseEvent } from '../records/records';
import { dateAt, rangeAround } from '../time/days';
import { type Dose, type DoseDiary, dosesIn, isOpen } from './doses';
import { type MedicationDraft, medicationEdits } from './medications';

/** The draft's medication alone, as it would be stored. Null if the draft would be refused. */
function savedAlone(diary: DoseDiary, draft: MedicationDraft, now: number): DoseDiary | null {
  try {
    const edits = medicationEdits(diary, { ...draft, name: draft.name.trim() || '?' }, now);
    const recordsIn = <T>(collection: string): T[] =>
      edits.filter((edit) => edit.collection === collection).map(({ record }) => record as T);
    const changed = recordsIn<DoseEvent>('doseEvents').map(({ id }) => id);
    return {
      medications: recordsIn('medications'),
      pastSchedules: [
        ...diary.pastSchedules,
        ...recordsIn<DoseDiary['pastSchedules'][number]>('pastSchedules'),
      ],
      doseEvents: diary.doseEvents.filter(
        (event) => event.medicationId === draft.id && !changed.includes(event.id),
      ),
    };
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

/**
 * The first `count` doses that would have no answer, including any that is due now. Null while
 * the schedule has a fault; the name may still be blank.
 */
export function nextDosesIfSaved(
  diary: DoseDiary,
  draft: MedicationDraft,
  now: number,
  count = 3,
): Dose[] | null {
  const saved = savedAlone(diary, draft, now);
  if (!saved) return null;
  return dosesIn(saved, rangeAround(dateAt(now), 1, CYCLE_DAYS.max), now)
    .filter(isOpen)
    .slice(0, count);
}

export interface SoonAfterTaken {
  taken: Dose;
  takenAt: number;
  next: Dose;
}

/** Set when saving would put a dose unusually soon after one that was taken, so the form can ask. */
export function soonAfterTaken(
  diary: DoseDiary,
  draft: MedicationDraft,
  now: number,
): SoonAfterTaken | null {
  const [next] = nextDosesIfSaved(diary, draft, now, 1) ?? [];
  const taken = dosesIn(diary, rangeAround(dateAt(now), 1, 1), now)
    .filter((dose) => dose.medicationId === draft.id && dose.status === 'taken')
    .at(-1);
  if (!next || !taken || next.dueAt - taken.dueAt >= (12 * 3_600_000) / draft.times.length)
    return null;
  return { taken, takenAt: taken.dueAt, next };
}
