// What one schedule says: its times, the dates that it falls on, and the dose on each.
import { type FieldErrors } from '../inputError';
import { compareText } from '../lists';
import type { PastSchedule } from '../records/records';
import { type Clock, type DateKey, dayNumber, HOUR, type Stamp, weekdayOf } from '../time/days';

/** A dose is open until this long after its time. */
export const LAPSES_AFTER = 12 * HOUR;

export type Schedule = Omit<PastSchedule, 'id' | 'medicationId' | 'order' | 'until'> & {
  until?: Stamp;
};
export type ScheduleDays = Pick<Schedule, 'weekdays' | 'firstDate' | 'lastDate' | 'cycle'>;
export type ScheduleDoses = Pick<Schedule, 'dose' | 'doseChanges'>;
export type DatedDose = NonNullable<Schedule['doseChanges']>[number];

export interface SlotTime {
  slot: string;
  time: Clock;
}

export const slotsOf = ({ times, slots }: Pick<Schedule, 'times' | 'slots'>): SlotTime[] =>
  times.map((time, index) => ({ slot: slots?.[index] ?? time, time }));

/** 1 on the first date, and again as each round starts. Null with no cycle, or before it. */
export function dayOfCycle({ cycle, firstDate }: ScheduleDays, date: DateKey): number | null {
  if (!cycle || !firstDate || date < firstDate) return null;
  return ((dayNumber(date) - dayNumber(firstDate)) % (cycle.on + cycle.off)) + 1;
}

/** The one rule for whether a schedule has doses on a date. */
export function fallsOn(schedule: ScheduleDays, date: DateKey): boolean {
  const { weekdays, firstDate = date, lastDate = date, cycle } = schedule;
  if (date < firstDate || date > lastDate || !weekdays.includes(weekdayOf(date))) return false;
  return !cycle || (dayOfCycle(schedule, date) ?? Infinity) <= cycle.on;
}

/** The fewest days from one date with doses to the next. */
export function daysApart({ cycle, weekdays }: ScheduleDays): number {
  if (cycle) return cycle.on === 1 ? cycle.off + 1 : 1;
  const gaps = weekdays.flatMap((day) => weekdays.map((other) => (other - day + 7) % 7 || 7));
  return Math.min(7, ...gaps);
}

/** Its last date has passed. */
export const hasEnded = ({ lastDate }: ScheduleDays, today: DateKey): boolean =>
  lastDate !== undefined && lastDate < today;

/** Equal for two schedules whose doses fall at the same moments. */
export function timingOf(schedule: Schedule): string {
  const { weekdays, firstDate, lastDate, cycle } = schedule;
  return JSON.stringify([
    slotsOf(schedule),
    [...weekdays].sort(),
    firstDate,
    lastDate,
    cycle?.on,
    cycle?.off,
  ]);
}

/** Oldest first. */
export const datedDosesOf = ({ doseChanges = [] }: ScheduleDoses): DatedDose[] =>
  [...doseChanges].sort((a, b) => compareText(a.from, b.from));

/** The dose text on a date. */
export function doseOn(schedule: ScheduleDoses, date: DateKey): string {
  if (!schedule.doseChanges) return schedule.dose;
  const begun = datedDosesOf(schedule).filter(({ from }) => from <= date);
  return begun.at(-1)?.dose ?? schedule.dose;
}

/** The rules between a schedule's dates, for the form and the backup check alike. */
export function dateErrors(schedule: ScheduleDays & ScheduleDoses): FieldErrors {
  const { weekdays, firstDate, lastDate, cycle, doseChanges = [] } = schedule;
  const errors: FieldErrors = {};
  if (cycle && !firstDate) errors.firstDate = 'Choose the first date, to count the days from.';
  if (cycle && new Set(weekdays).size < 7) errors.weekdays = 'A cycle needs all seven weekdays.';
  if (firstDate && lastDate && lastDate < firstDate)
    errors.lastDate = 'The last date cannot be before the first.';
  doseChanges.forEach(({ from }, index) => {
    if (doseChanges.findIndex((other) => other.from === from) < index)
      errors[`doseChanges.${index}.from`] = 'This date is already listed.';
  });
  return errors;
}
