// What a check-in asks, and in what order.
import { type Dose, dueUnanswered, isOpen } from '../medications/doses';
import { type Clock, type DateKey, diaryDayAt } from '../time/days';
import type { Rating } from './ratings';
import type { SymptomEntry, SymptomType } from './records';
import type { SleepTimes } from './sleep';

/** What a day still lacks besides its symptoms. */
export interface LeftToAsk {
  night: SleepTimes | null;
  doses: readonly Dose[];
}

export interface PreparedCheckIn extends LeftToAsk {
  /** As they stood at the start, for marking each previous value. */
  ratings: readonly SymptomEntry[];
}

export type CheckInStep = { key: string } & (
  | { kind: 'symptom' | 'standing'; type: SymptomType }
  | { kind: 'sleep'; night: SleepTimes }
  | { kind: 'doses'; doses: readonly Dose[] }
);

export const isInCheckIn = (type: SymptomType): boolean => !type.hidden && !type.notInCheckIn;

/** A day's doses that are due and have no answer. Today's include any still open from before. */
export function dosesToAsk(
  doses: readonly Dose[],
  date: DateKey,
  now: number,
  dayStartsAt: Clock,
): Dose[] {
  const isToday = diaryDayAt(now, dayStartsAt) === date;
  return dueUnanswered(doses, now).filter(
    (dose) =>
      dose.status !== 'unknown' &&
      (diaryDayAt(dose.dueAt, dayStartsAt) === date || (isToday && isOpen(dose))),
  );
}

/** `answers` are by each step's key. A lying heart rate is followed by a standing one. */
export function checkInSteps(
  types: readonly SymptomType[],
  { night, doses }: LeftToAsk,
  answers: Partial<Record<string, Rating>>,
): CheckInStep[] {
  const steps: CheckInStep[] = [];
  for (const type of types.filter(isInCheckIn)) {
    const key = `symptom ${type.id}`;
    const standingKey = `standing ${type.id}`;
    steps.push({ kind: 'symptom', key, type });
    if (answers[key]?.posture === 'lying' || answers[standingKey]) {
      steps.push({ kind: 'standing', key: standingKey, type });
    }
  }
  if (night) steps.push({ kind: 'sleep', key: 'sleep', night });
  if (doses.length) steps.push({ kind: 'doses', key: 'doses', doses });
  return steps;
}
