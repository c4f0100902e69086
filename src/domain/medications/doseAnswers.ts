import { type Edit, freshId, put, remove } from '../records/edits';
import type { DoseEvent, Medication } from '../records/records';
import { stampAt } from '../time/days';
import type { Dose } from './doses';
import { snoozeEnd } from './snooze';

export type Answer =
  | { status: 'taken' | 'skipped' }
  | { status: 'snoozed'; minutes: number }
  /** Takes an answer back. */
  | { status: 'pending' };

/** The edits that record an answer: none if it changes nothing. */
export function answerEdits(dose: Dose, answer: Answer, now: number): Edit[] {
  if (answer.status === 'pending') return dose.event ? [remove('doseEvents', dose.event)] : [];
  const event: DoseEvent = {
    id: dose.event?.id ?? freshId(),
    medicationId: dose.medicationId,
    ...(dose.slot ? { slot: dose.slot } : { asNeeded: true }),
    scheduledAt: dose.event?.scheduledAt ?? stampAt(dose.dueAt),
    status: answer.status,
    name: dose.name,
    dose: dose.dose,
  };
  if (answer.status === 'snoozed') {
    const end = snoozeEnd(dose, answer.minutes, now);
    return end ? [put('doseEvents', { ...event, snoozeUntil: stampAt(end) })] : [];
  }
  if (dose.status === answer.status) return [];
  return [put('doseEvents', { ...event, actedAt: stampAt(now) })];
}

export function asNeededIntake({ id, name, dose }: Medication, now: number): DoseEvent {
  const at = stampAt(now);
  return {
    id: freshId(),
    medicationId: id,
    asNeeded: true,
    scheduledAt: at,
    status: 'taken',
    actedAt: at,
    name,
    dose,
  };
}
