// Which doses the screens offer at a moment.
import { withoutBlanks } from '../lists';
import { dateAt, type DateRange, HOUR, rangeAround } from '../time/days';
import { type Dose, isAnswered, isOpen, isSnoozing, LAPSES_AFTER, snoozedUntil } from './doses';

const EARLY_PAST_MIDNIGHT = 3 * HOUR;
const ANSWER_STAYS = HOUR;

/** Every dose that can be open now lies here, wherever the phone has travelled. */
export const currentRange = (now: number): DateRange => rangeAround(dateAt(now), 2, 1);

const answeredAt = (dose: Dose): number => Date.parse(dose.event?.actedAt ?? '');
const justAnswered = (dose: Dose, now: number): boolean =>
  isAnswered(dose) && now - answeredAt(dose) < ANSWER_STAYS;

/** Its time, or the end of its snooze, has come, and it has no answer. */
export const isWaiting = (dose: Dose, now: number): boolean =>
  isOpen(dose) && (snoozedUntil(dose) ?? dose.dueAt) <= now;

/** Today's scheduled doses, with those either side of midnight that still matter. */
export function dosesOfTheDay(doses: readonly Dose[], now: number): Dose[] {
  const today = dateAt(now);
  return doses.filter((dose) => {
    if (!dose.slot) return false;
    if (dose.date === today || justAnswered(dose, now)) return true;
    if (isSnoozing(dose, now)) return true;
    return isOpen(dose) && dose.dueAt - now < EARLY_PAST_MIDNIGHT;
  });
}

/**
 * What Today shows: doses that are due, and the next ones. A dose stays for a while after its
 * answer, so that a second tap cannot land on the one after it.
 */
export function nextDoses(doses: readonly Dose[], now: number): Dose[] {
  const offered = dosesOfTheDay(doses, now);
  const nextDueAt = offered.find((dose) => isOpen(dose) && dose.dueAt > now)?.dueAt;
  // Two Taken buttons for one medication would invite the wrong one.
  const waiting = new Set(
    offered.filter((dose) => isWaiting(dose, now)).map((dose) => dose.medicationId),
  );
  return offered.filter(
    (dose) =>
      justAnswered(dose, now) ||
      isSnoozing(dose, now) ||
      isWaiting(dose, now) ||
      (isOpen(dose) && dose.dueAt === nextDueAt && !waiting.has(dose.medicationId)),
  );
}

/** The moments at which these doses look different with no one touching them. */
export const doseTurningPoints = (doses: readonly Dose[]): number[] =>
  doses.flatMap((dose) =>
    isAnswered(dose)
      ? [answeredAt(dose) + ANSWER_STAYS]
      : withoutBlanks([
          dose.dueAt - EARLY_PAST_MIDNIGHT + 1,
          dose.dueAt,
          snoozedUntil(dose),
          dose.dueAt + LAPSES_AFTER,
        ]),
  );
