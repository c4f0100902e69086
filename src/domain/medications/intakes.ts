// When doses were really taken.
import type { Diary, DoseEvent } from '../records/records';
import { dateAt, dateIn, type DateRange, DAY, MINUTE, rangeAround, type Stamp } from '../time/days';
import { type Dose, LAPSES_AFTER } from './doses';

/** How far back "last taken" looks, and so how much is loaded at start-up. */
export const LAST_TAKEN_DAYS = 30;
/** How many days from its own time a scheduled dose can be said to have been taken. */
export const TAKEN_WITHIN_DAYS = 7;
const LATE_AFTER = 30 * MINUTE;
const REPEAT_MINUTES = 10;

type Events = Diary['doseEvents'];

/**
 * The time that the user gave, or else the time of the answer. An answer given after the dose
 * lapsed is a correction, and says nothing of when it was taken.
 */
export function takenAt(event: DoseEvent): Stamp | null {
  const { scheduledAt, actedAt = scheduledAt } = event;
  if (event.takenAt) return event.takenAt;
  return Date.parse(actedAt) - Date.parse(scheduledAt) < LAPSES_AFTER ? actedAt : null;
}

/** The best that is known of when a dose was taken. */
export const intakeTime = (event: DoseEvent): Stamp => takenAt(event) ?? event.scheduledAt;

/** Its time is well past, and the user has not said when it was taken. */
export function mayHaveBeenOnTime({ slot, status, dueAt, event }: Dose, now: number): boolean {
  if (!slot || event?.takenAt) return false;
  const markedAt = status === 'taken' ? Date.parse(event?.actedAt ?? '') : now;
  return markedAt - dueAt > LATE_AFTER;
}

const takenOf = (events: Events, medicationId: string): DoseEvent[] =>
  events.filter((event) => event.medicationId === medicationId && event.status === 'taken');

/** The times of the doses taken around these dates. Only those are worth parsing. */
function intakesNear(events: Events, medicationId: string, range: DateRange): Stamp[] {
  return takenOf(events, medicationId).flatMap((event) => {
    const date = dateIn(event.takenAt ?? event.scheduledAt);
    return date >= range.from && date <= range.to ? [intakeTime(event)] : [];
  });
}

export function lastTaken(events: Events, medicationId: string, now: number): Stamp | null {
  const { from } = rangeAround(dateAt(now), LAST_TAKEN_DAYS, 0);
  const taken = takenOf(events, medicationId).filter((event) => event.scheduledAt >= from);
  const newest = taken
    .map((event) => event.takenAt ?? event.scheduledAt)
    .reduce((a, b) => (a > b ? a : b), from);
  return intakesNear(taken, medicationId, rangeAround(dateIn(newest), 2, 0)).reduce<Stamp | null>(
    (a, b) => (a && Date.parse(a) > Date.parse(b) ? a : b),
    null,
  );
}

export const isInLastDay = (stamp: Stamp, now: number): boolean =>
  Date.parse(stamp) <= now && now - Date.parse(stamp) < DAY;

export const countInLastDay = (events: Events, medicationId: string, now: number): number =>
  intakesNear(events, medicationId, rangeAround(dateAt(now), 3, 2)).filter((stamp) =>
    isInLastDay(stamp, now),
  ).length;

/** A recorded dose that a new one would fall close to. */
export interface CloseIntake {
  at: Stamp;
  /** From the recorded dose to the new one: negative if the new one comes first. */
  minutesApart: number;
  /** Set when it is the prescribed gap that makes it close. */
  gapMinutes?: number;
}

/** The dates that can hold a dose close to this moment. */
export function datesCloseTo(moment: number, gapMinutes = 0): DateRange {
  const days = Math.ceil((gapMinutes * MINUTE) / DAY) + TAKEN_WITHIN_DAYS + 1;
  return rangeAround(dateAt(moment), days, days);
}

/** The nearest dose, on either side, that is minutes away or inside the prescribed gap. */
export function closeIntake(
  events: Events,
  { id, gapMinutes }: { id: string; gapMinutes?: number },
  moment: number,
): CloseIntake | null {
  // Seconds are never shown, so they are left out.
  const minutesFrom = (stamp: Stamp): number =>
    Math.floor(moment / MINUTE) - Math.floor(Date.parse(stamp) / MINUTE);
  const distance = (stamp: Stamp): number => Math.abs(minutesFrom(stamp));
  const [at] = intakesNear(events, id, datesCloseTo(moment, gapMinutes)).sort(
    (a, b) => distance(a) - distance(b),
  );
  if (!at) return null;
  const minutesApart = minutesFrom(at);
  if (gapMinutes && distance(at) < gapMinutes) return { at, minutesApart, gapMinutes };
  return distance(at) <= REPEAT_MINUTES ? { at, minutesApart } : null;
}
