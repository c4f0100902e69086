// Replays a medication's schedules, to find when its doses fall.
import {
  clockIn,
  dateIn,
  type DateKey,
  type DateRange,
  datesOf,
  momentOf,
  shiftDate,
  type Stamp,
  stampAt,
} from '../time/days';
import { handoverRange, handoverTo } from './handover';
import { fallsOn, LAPSES_AFTER, type Schedule, slotsOf, type SlotTime } from './schedule';

export interface PlacedDose extends SlotTime {
  date: DateKey;
  dueAt: number;
  /** The one that gives it its name and dose. */
  schedule: Schedule;
}

type PlacedBySlot = Map<string, PlacedDose>;

interface Span {
  schedule: Schedule;
  slots: SlotTime[];
  start: number;
  /** A pause or a stop withdraws the doses due after this. */
  cutOff: number;
}

/**
 * When a schedule changed, by the clock that doses follow. A change made in another time zone
 * counts at its written clock time, so that travel neither adds nor removes past doses.
 */
function onLocalClock(stamp: Stamp): number {
  const moment = Date.parse(stamp);
  if (stamp.endsWith('Z') || stampAt(moment).slice(-6) === stamp.slice(-6)) return moment;
  return momentOf(dateIn(stamp), clockIn(stamp)) + (moment % 60_000);
}

function cutOffOf({ until, withdrawsOpen }: Schedule, next: Schedule | undefined): number {
  if (!until) return Infinity;
  if (withdrawsOpen) return onLocalClock(until) - LAPSES_AFTER;
  return next?.since === until ? Infinity : onLocalClock(until);
}

function spansNear(schedules: Schedule[], range: DateRange): Span[] {
  const from = shiftDate(range.from, -1);
  const to = shiftDate(range.to, 1);
  return schedules.flatMap((schedule, index) => {
    const { since, until } = schedule;
    if (dateIn(since) > to || (until && dateIn(until) < from)) return [];
    const cutOff = cutOffOf(schedule, schedules[index + 1]);
    return [{ schedule, slots: slotsOf(schedule), start: onLocalClock(since), cutOff }];
  });
}

function withdrawAfter(placed: PlacedBySlot, moment: number): void {
  placed.forEach(({ dueAt }, slot) => {
    if (dueAt > moment) placed.delete(slot);
  });
}

/** A schedule with no handover, as format 1 has them: it touches no dose that was already due. */
function applyByDate(placed: PlacedBySlot, { schedule, slots, start }: Span, date: DateKey): void {
  const wanted = fallsOn(schedule, date) ? slots : [];
  placed.forEach(({ dueAt }, slot) => {
    if (dueAt > start && !wanted.some((other) => other.slot === slot)) placed.delete(slot);
  });
  for (const { slot, time } of wanted) {
    const before = placed.get(slot);
    if (before && before.dueAt <= start) continue;
    const dueAt = momentOf(date, time);
    if (dueAt >= start) placed.set(slot, { slot, date, time, dueAt, schedule });
    else if (before) placed.set(slot, { ...before, schedule });
  }
}

/** Of the doses that had not lapsed, only those that the handover keeps are left. */
function applyHandover(
  placed: PlacedBySlot,
  { schedule, slots, start }: Span,
  date: DateKey,
): void {
  const { kept = [], starts = [] } = schedule.handover ?? {};
  withdrawAfter(placed, start - LAPSES_AFTER);
  for (const dose of kept) {
    if (dose.date === date)
      placed.set(dose.slot, { ...dose, dueAt: momentOf(date, dose.time), schedule });
  }
  if (!fallsOn(schedule, date)) return;
  for (const { slot, time } of slots) {
    if (placed.has(slot) || starts.some((first) => first.time === time && date < first.date))
      continue;
    const dueAt = momentOf(date, time);
    if (dueAt >= start) placed.set(slot, { slot, date, time, dueAt, schedule });
  }
}

function replay(schedules: Schedule[], range: DateRange, dates: DateKey[]): PlacedDose[] {
  const spans = spansNear(schedules, range);
  if (!spans.length) return [];
  return dates.flatMap((date) => {
    const placed: PlacedBySlot = new Map();
    for (const span of spans) {
      if (span.schedule.handover) applyHandover(placed, span, date);
      else applyByDate(placed, span, date);
      withdrawAfter(placed, span.cutOff);
    }
    return [...placed.values()];
  });
}

/** An edit that was redated after a wrong clock is handed over afresh, at its new date. */
function withHandoversInDate(schedules: Schedule[]): Schedule[] {
  const result: Schedule[] = [];
  for (const schedule of schedules) {
    if (!schedule.handover || schedule.handover.at === schedule.since) {
      result.push(schedule);
      continue;
    }
    const start = onLocalClock(schedule.since);
    const range = handoverRange(start);
    const doses = replay(result, range, datesOf(range))
      .map((dose) => ({ ...dose, isAnswered: false }))
      .sort((a, b) => a.dueAt - b.dueAt);
    result.push({ ...schedule, handover: handoverTo(schedule, result, doses, start) });
  }
  return result;
}

/** Gives the doses in the range of one medication's schedules, which come oldest first. */
export function placerFor(range: DateRange): (schedules: Schedule[]) => PlacedDose[] {
  const dates = datesOf(range);
  return (schedules) => replay(withHandoversInDate(schedules), range, dates);
}
