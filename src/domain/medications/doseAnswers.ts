import { InputError } from '../inputError';
import { type Edit, freshId, put, remove } from '../records/edits';
import type { DoseEvent, Medication } from '../records/records';
import { dateIn, DAY, type Stamp, stampAt } from '../time/days';
import type { Dose } from './doses';
import { TAKEN_WITHIN_DAYS } from './intakes';
import { doseOn } from './schedule';
import { snoozeEnd } from './snooze';

export type Answer =
  | { status: 'taken' | 'skipped' }
  | { status: 'snoozed'; minutes: number }
  /** Takes an answer back. */
  | { status: 'pending' };

function eventFor(dose: Dose, status: DoseEvent['status']): DoseEvent {
  return {
    id: dose.event?.id ?? freshId(),
    medicationId: dose.medicationId,
    ...(dose.slot ? { slot: dose.slot } : { asNeeded: true }),
    scheduledAt: dose.event?.scheduledAt ?? stampAt(dose.dueAt),
    status,
    name: dose.name,
    dose: dose.dose,
  };
}

/** The edits that record an answer: none if it changes nothing. */
export function answerEdits(dose: Dose, answer: Answer, now: number): Edit[] {
  if (answer.status === 'pending') return dose.event ? [remove('doseEvents', dose.event)] : [];
  const event = eventFor(dose, answer.status);
  if (answer.status === 'snoozed') {
    const end = snoozeEnd(dose, answer.minutes, now);
    return end ? [put('doseEvents', { ...event, snoozeUntil: stampAt(end) })] : [];
  }
  if (dose.status === answer.status) return [];
  return [put('doseEvents', { ...event, actedAt: stampAt(now) })];
}

/** Marks a dose taken at a time that the user gave. A dose outside any schedule moves there. */
export function timeTakenEdits(dose: Dose, at: Stamp, now: number): Edit[] {
  const { event } = dose;
  const isTaken = event?.status === 'taken';
  if (isTaken && event.takenAt === at) return [];
  if (event && !dose.slot) {
    const moved = { ...event, status: 'taken' as const, scheduledAt: at, takenAt: at };
    return [put('doseEvents', moved)];
  }
  if (Math.abs(Date.parse(at) - dose.dueAt) > TAKEN_WITHIN_DAYS * DAY) {
    throw new InputError({
      'taken.day': `That is more than ${TAKEN_WITHIN_DAYS} days from this dose. Check the date.`,
    });
  }
  const taken = isTaken ? event : { ...eventFor(dose, 'taken'), actedAt: stampAt(now) };
  return [put('doseEvents', { ...taken, takenAt: at })];
}

export const onTimeEdits = (dose: Dose, now: number): Edit[] =>
  timeTakenEdits(dose, dose.event?.scheduledAt ?? stampAt(dose.dueAt), now);

/** A dose outside any schedule, taken now or at an earlier time. */
export function asNeededIntake(medication: Medication, now: number, earlier?: Stamp): DoseEvent {
  const { id, name, times } = medication;
  const at = earlier ?? stampAt(now);
  return {
    id: freshId(),
    medicationId: id,
    asNeeded: true,
    ...(times.length > 0 && { extra: true }),
    scheduledAt: at,
    status: 'taken',
    actedAt: stampAt(now),
    ...(earlier && { takenAt: earlier }),
    name,
    dose: doseOn(medication, dateIn(at)),
  };
}
