// A slot is the lasting identity of one dose time, so that editing the time moves its dose.
import { compareText } from '../lists';
import { freshId } from '../records/edits';
import { type Clock, HALF_DAY_MINUTES, minutesIntoDay } from '../time/days';
import type { SlotTime } from './schedule';

const SUCCESSOR_MARK = '..';

/** Shared by a slot and those that took over from it. */
export const lineOf = (slot: string): string => slot.split(SUCCESSOR_MARK)[0] ?? slot;

export const slotAfter = (slot: string, editCount: number): string =>
  `${lineOf(slot)}${SUCCESSOR_MARK}${editCount}`;

/** The shorter way round the clock. */
export function minutesApart(a: Clock, b: Clock): number {
  const minutes = Math.abs(minutesIntoDay(a) - minutesIntoDay(b));
  return Math.min(minutes, 2 * HALF_DAY_MINUTES - minutes);
}

/**
 * A time that was there before keeps its slot, even if its row was removed and added again. A
 * changed time takes the nearest of its row's own slot and those that no row holds any more.
 */
export function keepSlots(rows: readonly SlotTime[], before: readonly SlotTime[]): SlotTime[] {
  const unchanged = before.filter((old) => rows.some((row) => row.time === old.time));
  const changedRows = rows.filter((row) => !before.some((old) => old.time === row.time));
  const freed = before.filter((old) => !unchanged.includes(old));
  const unclaimed = freed.filter((old) => !changedRows.some((row) => row.slot === old.slot));
  const newSlotAt = (time: Clock): string =>
    before.some((old) => lineOf(old.slot) === time) ? freshId() : time;

  const changed = changedRows.map(({ slot, time }) => {
    unclaimed.unshift(...freed.filter((old) => old.slot === slot));
    unclaimed.sort((a, b) => minutesApart(a.time, time) - minutesApart(b.time, time));
    return { time, slot: unclaimed.shift()?.slot ?? newSlotAt(time) };
  });
  return [...unchanged, ...changed].sort((a, b) => compareText(a.time, b.time));
}
