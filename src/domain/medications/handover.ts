// How an edit passes from the old schedule to the new one, without doubling or dropping a dose.
// docs/reminders.md gives the rules.
import { withoutBlanks } from '../lists';
import {
  type Clock,
  dateAt,
  type DateKey,
  type DateRange,
  datesOf,
  HOUR,
  momentOf,
  rangeAround,
  shiftDate,
} from '../time/days';
import { lineOf, minutesApart, slotAfter } from './keepSlots';
import { fallsOn, LAPSES_AFTER, type Schedule, slotsOf, type SlotTime } from './schedule';

const LEAST_GAP = 12 * HOUR;
const MOST_GAP = 36 * HOUR;

type Handover = NonNullable<Schedule['handover']>;

interface Occurrence {
  date: DateKey;
  dueAt: number;
}

/** A dose of the medication as it stood before the edit. */
export interface EarlierDose extends Occurrence, SlotTime {
  isAnswered: boolean;
}

/** The dates whose doses an edit at this moment takes into account. */
export const handoverRange = (moment: number): DateRange => rangeAround(dateAt(moment), 2, 2);

const occurrence = (date: DateKey, time: Clock): Occurrence => ({
  date,
  dueAt: momentOf(date, time),
});

/** Only a slot with doses on consecutive days may have two on one date. */
function mayFollow(schedule: Schedule, last: Occurrence, next: Occurrence): boolean {
  const gap = next.dueAt - last.dueAt;
  if (next.date !== last.date) return gap >= LEAST_GAP;
  return gap > LEAST_GAP && fallsOn(schedule, shiftDate(next.date, 1));
}

/** Its time has come, or it or a later one was answered, so an edit does not move it. */
function standingOf(line: EarlierDose[], now: number): EarlierDose[] {
  const answered = line.filter((dose) => dose.isAnswered).map((dose) => dose.dueAt);
  return line.filter((dose) => dose.dueAt <= Math.max(now, ...answered));
}

const inLine = (doses: EarlierDose[], slot: string): EarlierDose[] =>
  doses.filter((dose) => lineOf(dose.slot) === lineOf(slot));

/** The slot already had its time beside this dose's, so it is no replacement for it. */
function stoodBeside({ slot, time }: SlotTime, dose: EarlierDose, earlier: Schedule[]): boolean {
  const inForce = earlier.filter(({ since }) => Date.parse(since) <= dose.dueAt).at(-1);
  const slots = inForce ? slotsOf(inForce) : [];
  return (
    slots.some((other) => other.slot === dose.slot) &&
    slots.some((other) => other.slot === slot && other.time === time)
  );
}

/** By slot: the last dose of a removed time, which the nearest new time then follows. */
function inheritedDoses(
  next: Schedule,
  earlier: Schedule[],
  doses: EarlierDose[],
  now: number,
): Map<string, EarlierDose> {
  const slots = slotsOf(next);
  const previous = earlier.slice(-1).flatMap(slotsOf);
  const lastOf = (slot: string): EarlierDose | undefined =>
    standingOf(inLine(doses, slot), now).at(-1);
  const newcomers = slots.filter(
    ({ slot }) => !lastOf(slot) || !previous.some((old) => old.slot === slot),
  );
  const orphans = doses.filter(
    (dose) =>
      dose === lastOf(dose.slot) && !slots.some(({ slot }) => lineOf(slot) === lineOf(dose.slot)),
  );
  const inherited = new Map<string, EarlierDose>();
  for (const orphan of orphans.reverse()) {
    const [heir] = newcomers
      .filter((slot) => !inherited.has(slot.slot) && !stoodBeside(slot, orphan, earlier))
      .filter(({ slot }) => (lastOf(slot)?.dueAt ?? 0) < orphan.dueAt)
      .sort((a, b) => minutesApart(a.time, orphan.time) - minutesApart(b.time, orphan.time));
    if (heir) inherited.set(heir.slot, orphan);
  }
  return inherited;
}

/** The new time has passed or is too far off, so this dose would otherwise be lost. */
function keepsOldTime(
  dose: EarlierDose,
  last: Occurrence | undefined,
  next: Occurrence | undefined,
): boolean {
  if (!next) return true;
  if (last && dose.dueAt - last.dueAt <= MOST_GAP) return next.dueAt - last.dueAt > MOST_GAP;
  return next.date !== dose.date && next.dueAt - dose.dueAt > LEAST_GAP;
}

interface SlotHandover {
  kept: EarlierDose[];
  /** The first date of the new time. Absent when no recent dose holds it back. */
  from?: DateKey;
}

function slotHandover(
  schedule: Schedule,
  time: Clock,
  line: EarlierDose[],
  inherited: EarlierDose | undefined,
  now: number,
): SlotHandover {
  const standing = standingOf(line, now);
  const kept = standing.filter(
    (dose) => dose.dueAt + LAPSES_AFTER > now && fallsOn(schedule, dose.date),
  );
  let last = inherited ?? standing.at(-1);
  const isAllowed = (next: Occurrence): boolean => !last || mayFollow(schedule, last, next);
  const occurrences = datesOf(rangeAround(dateAt(now), 0, 4)).map((date) => occurrence(date, time));
  const upcoming = occurrences.filter(({ date, dueAt }) => dueAt >= now && fallsOn(schedule, date));

  for (const dose of line.slice(standing.length)) {
    if (!fallsOn(schedule, dose.date) || !isAllowed(dose)) continue;
    if (!keepsOldTime(dose, last, upcoming.find(isAllowed))) break;
    kept.push(dose);
    last = dose;
  }
  return { kept, from: last && occurrences.find(isAllowed)?.date };
}

/** `doses` are those of `handoverRange`, in the order that they fall due. */
export function handoverTo(
  next: Schedule,
  earlier: Schedule[],
  doses: EarlierDose[],
  now: number,
): Handover {
  const inherited = inheritedDoses(next, earlier, doses, now);
  const bySlot = slotsOf(next).map(({ slot, time }) => ({
    time,
    ...slotHandover(next, time, inLine(doses, slot), inherited.get(slot), now),
  }));
  return {
    at: next.since,
    kept: bySlot.flatMap(({ kept }) => kept.map(({ slot, date, time }) => ({ slot, date, time }))),
    starts: withoutBlanks(
      bySlot.map(({ time, from }) => from !== undefined && { time, date: from }),
    ),
  };
}

/** A slot has one dose a date, so a time that adds a second (00:30, then 23:30) takes a new slot. */
export function slotsAfterHandover(
  next: Schedule,
  { kept, starts }: Handover,
  doses: EarlierDose[],
  editCount: number,
): string[] {
  const held = [
    ...kept,
    ...doses.filter((dose) => dose.isAnswered || dose.dueAt <= Date.parse(next.since)),
  ];
  return slotsOf(next).map(({ slot, time }) => {
    const from = starts.find((start) => start.time === time)?.date;
    const clashes = held.some((dose) => dose.slot === slot && dose.date === from);
    return clashes ? slotAfter(slot, editCount) : slot;
  });
}
