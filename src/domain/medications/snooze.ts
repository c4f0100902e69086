// A snooze always returns: it ends while its dose can still be answered.
import { SNOOZE_MINUTES } from '../records/settings';
import { MINUTE } from '../time/days';
import { type Dose, isOpen, LAPSES_AFTER } from './doses';

/** The least time left to answer in, between a snooze's end and the dose's lapse. */
const TIME_TO_ANSWER = 5 * MINUTE;

const latestEnd = (dose: Dose): number => dose.dueAt + LAPSES_AFTER - TIME_TO_ANSWER;

const wantedEnd = (dose: Dose, minutes: number, now: number): number =>
  Math.max(now, dose.dueAt) + minutes * MINUTE;

/**
 * When a snooze ends, or null if it is too late for one. A notification's button can be pressed
 * hours after it was offered, so a snooze that would outlast its dose is cut short.
 */
export function snoozeEnd(dose: Dose, minutes: number, now: number): number | null {
  const end = Math.min(wantedEnd(dose, minutes, now), latestEnd(dose));
  return isOpen(dose) && end > now ? end : null;
}

/** The lengths to offer: those that every one of the doses can have in full. */
export const snoozeLengths = (doses: readonly Dose[], now: number): number[] =>
  SNOOZE_MINUTES.filter((minutes) =>
    doses.every((dose) => snoozeEnd(dose, minutes, now) === wantedEnd(dose, minutes, now)),
  );

/** The moments at which a length stops being offered. */
export const snoozeTurningPoints = (dose: Dose): number[] =>
  SNOOZE_MINUTES.map((minutes) => latestEnd(dose) - minutes * MINUTE + 1);
