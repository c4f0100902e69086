// Doses follow from the schedule. Only answers are stored.
import { compareText, groupBy } from '../lists';
import { gapsIn, touches } from '../records/gaps';
import { UNNAMED } from '../records/libraries';
import type { Diary, DoseEvent, Medication, PastSchedule } from '../records/records';
import {
  type Clock,
  clockAt,
  clockIn,
  dateAt,
  dateIn,
  type DateKey,
  type DateRange,
  isWithin,
} from '../time/days';
import { placerFor } from './placement';
import { doseOn, LAPSES_AFTER, type Schedule, slotsOf, type SlotTime } from './schedule';

export const DOSE_SOURCES = ['medications', 'pastSchedules', 'doseEvents'] as const;

export type DoseDiary = Pick<Diary, (typeof DOSE_SOURCES)[number]> & Partial<Pick<Diary, 'gaps'>>;
export { LAPSES_AFTER, type Schedule, slotsOf, type SlotTime };

export interface Dose {
  /**
   * Medication, slot and the calendar date of `dueAt`: there is one dose for each. A time moved back
   * across midnight may take a new slot, and near an edit a dose may still have the old one.
   */
  key: string;
  medicationId: string;
  /** Absent on a dose taken as needed. */
  slot?: string;
  date: DateKey;
  time: Clock;
  dueAt: number;
  name: string;
  dose: string;
  /** `unknown` takes the place of `missed` where the answer may have been lost. */
  status: DoseEvent['status'] | 'unknown';
  event?: DoseEvent;
  /** Its month lost dose records, so it is outside adherence. */
  uncounted?: boolean;
}

export const slotKey = (medicationId: string, slot: string): string => `${medicationId}/${slot}`;
export const doseKey = (slot: string, date: DateKey): string => `${slot}/${date}`;
export const dateInDoseKey = (key: string): DateKey => key.slice(-10);

export const isAnswered = ({ status }: Pick<Dose, 'status'>): boolean =>
  status === 'taken' || status === 'skipped';

export const isOpen = ({ status }: Dose): boolean => status === 'pending' || status === 'snoozed';

export const snoozedUntil = ({ event }: Dose): number | null =>
  event?.status === 'snoozed' && event.snoozeUntil ? Date.parse(event.snoozeUntil) : null;

/** Its snooze has not yet run out. */
export const isSnoozing = (dose: Dose, now: number): boolean => (snoozedUntil(dose) ?? 0) > now;

/** What "mark as taken" can act on, missed doses included. */
export const dueUnanswered = (doses: readonly Dose[], now: number): Dose[] =>
  doses.filter((dose) => !isAnswered(dose) && dose.dueAt <= now);

export const doseTitle = ({ name, dose }: { name: string; dose: string }): string =>
  dose ? `${name} ${dose}` : name;

export const pastSchedulesOf = (diary: DoseDiary, medication: Medication): PastSchedule[] =>
  diary.pastSchedules
    .filter((schedule) => schedule.medicationId === medication.id)
    .sort((a, b) => a.order - b.order);

/** Every schedule that a medication has had, oldest first. */
export function schedulesOf(diary: DoseDiary, medication: Medication): Schedule[] {
  const past = pastSchedulesOf(diary, medication);
  return medication.active || medication.until ? [...past, medication] : past;
}

function statusAt(now: number, dueAt: number, event?: DoseEvent): Dose['status'] {
  const stored = event?.status ?? 'pending';
  return !isAnswered({ status: stored }) && now >= dueAt + LAPSES_AFTER ? 'missed' : stored;
}

/** Of two records for one dose, an answer stands over none, and a later over an earlier. */
const weightOf = (event: DoseEvent): number =>
  isAnswered(event) ? Date.parse(event.actedAt ?? event.scheduledAt) : 0;

function recordedDose(event: DoseEvent, medication: Schedule | undefined, now: number): Dose {
  const { medicationId, slot, scheduledAt } = event;
  const date = dateIn(scheduledAt);
  const dueAt = Date.parse(scheduledAt);
  return {
    key: doseKey(slotKey(medicationId, slot ?? event.id), date),
    medicationId,
    slot,
    date,
    time: clockIn(scheduledAt),
    dueAt,
    name: event.name ?? medication?.name ?? UNNAMED,
    dose: event.dose ?? (medication ? doseOn(medication, date) : ''),
    status: statusAt(now, dueAt, event),
    event,
  };
}

/**
 * A dose in a month that lost records. The answers that survive are not counted either, since
 * without the doses that had none they would flatter the figure. Today's still count.
 */
function withAnswersLost(dose: Dose, today: DateKey): Dose {
  if (dose.status === 'missed') return { ...dose, status: 'unknown', uncounted: true };
  return dose.date < today ? { ...dose, uncounted: true } : dose;
}

/** Every dose dated in the range, scheduled or recorded, in the order that they fall due. */
export function dosesIn(diary: DoseDiary, range: DateRange, now: number): Dose[] {
  const doses = new Map<string, Dose>();
  const place = placerFor(range);
  for (const medication of diary.medications) {
    const medicationId = medication.id;
    for (const { slot, date, time, dueAt, schedule } of place(schedulesOf(diary, medication))) {
      const key = doseKey(slotKey(medicationId, slot), date);
      const { name } = schedule;
      const dose = doseOn(schedule, date);
      const status = statusAt(now, dueAt);
      doses.set(key, { key, medicationId, slot, date, time, dueAt, name, dose, status });
    }
  }

  const events = diary.doseEvents.filter((event) => isWithin(dateIn(event.scheduledAt), range));
  for (const [medicationId, itsEvents] of groupBy(events, (event) => event.medicationId)) {
    const medication = diary.medications.find((other) => other.id === medicationId);
    for (const event of itsEvents) {
      const dose = recordedDose(event, medication, now);
      const rival = doses.get(dose.key)?.event;
      if (!rival || weightOf(event) >= weightOf(rival)) doses.set(dose.key, dose);
    }
  }
  const gaps = gapsIn(diary.gaps ?? [], ['doseEvents'], range);
  const isLost = ({ date }: Dose): boolean =>
    gaps.some((gap) => touches(gap, { from: date, to: date }));
  const found = [...doses.values()];
  const judged = gaps.length
    ? found.map((dose) => (isLost(dose) ? withAnswersLost(dose, dateAt(now)) : dose))
    : found;
  return judged.sort(
    (a, b) => a.dueAt - b.dueAt || compareText(a.name, b.name) || compareText(a.key, b.key),
  );
}

/** The clock time to show: on the night that the clocks skip it, the later one. */
export const shownTime = (dose: Dose): Clock => (dose.event ? dose.time : clockAt(dose.dueAt));
