// Which doses the screens offer at a moment.
import { withoutBlanks } from '../lists';
import type { Diary, DoseEvent } from '../records/records';
import { dateAt, dateIn, type DateRange, HOUR, rangeAround, type Stamp } from '../time/days';
import { type Dose, isAnswered, isOpen, isSnoozing, LAPSES_AFTER, snoozedUntil } from './doses';

/** How far back "last taken" looks, and so how much is loaded at start-up. */
export const LAST_TAKEN_DAYS = 30;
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

/** An answer given after the dose lapsed is a correction, and says nothing of when it was taken. */
export function takenAt({ scheduledAt, actedAt = scheduledAt }: DoseEvent): Stamp | null {
  return Date.parse(actedAt) - Date.parse(scheduledAt) < LAPSES_AFTER ? actedAt : null;
}

export function lastTaken(
  events: Diary['doseEvents'],
  medicationId: string,
  now: number,
): Stamp | null {
  const { from } = rangeAround(dateAt(now), LAST_TAKEN_DAYS, 0);
  const taken = events.filter(
    (event) =>
      event.medicationId === medicationId && event.status === 'taken' && event.scheduledAt >= from,
  );
  // Only the newest few days can hold the latest, so only those are parsed.
  const newest = taken.reduce(
    (date, event) => (event.scheduledAt > date ? event.scheduledAt : date),
    from,
  );
  const recentFrom = rangeAround(dateIn(newest), 2, 0).from;
  return taken
    .filter((event) => event.scheduledAt >= recentFrom)
    .map((event) => takenAt(event) ?? event.scheduledAt)
    .reduce<Stamp | null>((a, b) => (a && Date.parse(a) > Date.parse(b) ? a : b), null);
}
