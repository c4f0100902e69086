// Which doses the screens offer at a moment.
import { withoutBlanks } from '../lists';
import { dateAt, type DateRange, HOUR, rangeAround } from '../time/days';
import { type Dose, isAnswered, isOpen, LAPSES_AFTER, snoozedUntil } from './doses';

/** How long before its time a dose can be offered: across midnight, or in place of an earlier one. */
export const OFFERED_EARLY = 3 * HOUR;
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
    return isOpen(dose) && dose.dueAt - now < OFFERED_EARLY;
  });
}

/** The moments at which these doses look different with no one touching them. */
export const doseTurningPoints = (doses: readonly Dose[]): number[] =>
  doses.flatMap((dose) =>
    isAnswered(dose)
      ? [answeredAt(dose) + ANSWER_STAYS]
      : withoutBlanks([
          dose.dueAt - OFFERED_EARLY + 1,
          dose.dueAt,
          snoozedUntil(dose),
          dose.dueAt + LAPSES_AFTER,
        ]),
  );
