// Which dose an answer is most likely meant for. Two at once for one medication invite the wrong one.
import { groupBy } from '../lists';
import { HOUR } from '../time/days';
import { isWaiting, OFFERED_EARLY } from './doseDay';
import { type Dose, isAnswered, isOpen, snoozedUntil } from './doses';

/** Any earlier than this before its time, a one-tap answer could be meant for the dose before. */
const CLEARLY_NEXT = HOUR;

/** Its own time, or the end of its snooze. */
export const callsAt = (dose: Dose): number => snoozedUntil(dose) ?? dose.dueAt;

/** From when a later dose is the nearer of the two. */
const overtakesAt = (earlier: Dose, later: Dose): number =>
  Math.max((callsAt(earlier) + later.dueAt) / 2, later.dueAt - OFFERED_EARLY) + 1;

const byMedication = (doses: readonly Dose[]): Dose[][] => [
  ...groupBy(
    doses.filter((dose) => dose.slot),
    (dose) => dose.medicationId,
  ).values(),
];

/** `doses` are one medication's, in order. */
function offerAmong(doses: readonly Dose[], now: number): Dose[] {
  const waiting = doses.findLast((dose) => isWaiting(dose, now));
  if (!waiting) return [];
  const later = doses.filter((dose) => dose.dueAt > waiting.dueAt);
  // Calling for it now would prompt a second dose on top of the one just taken.
  if (later.some((dose) => dose.status === 'taken')) return [];
  const nearer = later.findLast((dose) => overtakesAt(waiting, dose) <= now);
  if (!nearer) return [waiting];
  return nearer.status === 'pending' ? [nearer] : [];
}

/**
 * One dose for each medication that has any waiting: the nearest to now, which may not be due yet.
 * The doses that it passes over can still be answered, but nothing calls for them.
 */
export function offeredDoses(doses: readonly Dose[], now: number): Dose[] {
  const offered = byMedication(doses).flatMap((itsDoses) => offerAmong(itsDoses, now));
  return doses.filter((dose) => offered.includes(dose));
}

export const isClearlyMeant = (dose: Dose, now: number): boolean =>
  dose.dueAt - CLEARLY_NEXT <= now;

/** The open doses that call next, all at one time. */
export function comingDoses(doses: readonly Dose[], now: number): Dose[] {
  const coming = doses.filter((dose) => isOpen(dose) && callsAt(dose) > now);
  const soonest = Math.min(...coming.map(callsAt));
  return coming.filter((dose) => callsAt(dose) === soonest);
}

/** The moments at which the offer changes with no one touching it. */
export const offerTurningPoints = (doses: readonly Dose[]): number[] =>
  byMedication(doses).flatMap((itsDoses) =>
    itsDoses.flatMap((dose, index) =>
      isOpen(dose)
        ? itsDoses
            .slice(index + 1)
            .flatMap((later) => [overtakesAt(dose, later), later.dueAt - CLEARLY_NEXT])
        : [],
    ),
  );

/** In order of time, but an offered group goes ahead of the unanswered doses that it passed over. */
export function doseGroups(doses: readonly Dose[], offered: readonly Dose[]): Dose[][] {
  const groups = [...groupBy(doses, (dose) => dose.dueAt).values()];
  const isOffered = (group: Dose[]): boolean => group.some((dose) => offered.includes(dose));
  const firstOpen = groups.findIndex((group) => group.some(isOpen));
  const rest = groups.slice(Math.max(0, firstOpen));
  return [
    ...groups.filter((group) => !rest.includes(group)),
    ...rest.filter(isOffered).reverse(),
    ...rest.filter((group) => !isOffered(group)),
  ];
}

/** Unanswered doses of one medication that lie on two dates, or either side of now. */
export function easilyMistaken(doses: readonly Dose[], now: number): Dose[] {
  return byMedication(doses.filter((dose) => !isAnswered(dose)))
    .filter(
      (itsDoses) =>
        itsDoses.length > 1 &&
        itsDoses.some((dose) => dose.dueAt > now || dose.date !== itsDoses[0]?.date),
    )
    .flat();
}
