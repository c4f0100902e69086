// A slot is the lasting identity of one dose time, so that editing the time moves its dose.
import { compareText } from '../lists';
import { freshId } from '../records/edits';
import type { Clock } from '../time/days';
import type { SlotTime } from './doses';

/** A time that was there before keeps its slot, even if its row was removed and added again. */
export function keepSlots(rows: readonly SlotTime[], before: readonly SlotTime[]): SlotTime[] {
  const oldSlotAt = (time: Clock): string | undefined =>
    before.find((old) => old.time === time)?.slot;
  const freedSlots = before
    .filter((old) => !rows.some((row) => row.time === old.time))
    .map((old) => old.slot);
  const unclaimedSlots = freedSlots.filter(
    (slot) => !rows.some((row) => row.slot === slot && !oldSlotAt(row.time)),
  );
  const newSlotAt = (time: Clock): string =>
    before.some((old) => old.slot === time) ? freshId() : time;
  const slotOfChangedRow = ({ slot, time }: SlotTime): string =>
    freedSlots.includes(slot) ? slot : (unclaimedSlots.shift() ?? newSlotAt(time));
  return rows
    .map((row) => ({ time: row.time, slot: oldSlotAt(row.time) ?? slotOfChangedRow(row) }))
    .sort((a, b) => compareText(a.time, b.time));
}
