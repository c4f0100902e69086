// Which doses a notification stands for.
import * as z from 'zod/mini';

import { dateInDoseKey, doseKey } from '../medications/doses';
import { clock } from '../records/fields';
import { dateFromDayNumber, DAY, MINUTE, minutesIntoDay } from '../time/days';

const keys = z.array(z.string());

export const reminderTargetSchema = z.union([
  z.object({ doses: keys }),
  // A repeating reminder cannot name a date; its delivery time gives that.
  // `except` and `also` are the doses on which the coming week differs from its slots.
  z.object({ time: clock, slots: keys, except: keys, also: keys, utcOffset: z.number() }),
]);

export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export function doseKeysFor(target: ReminderTarget, deliveredAt: number): string[] {
  if ('doses' in target) return target.doses;
  // It rang by the zone in which it was set or by the one it rang in: take the one that fits better.
  const nearest = (utcOffset: number): { day: number; error: number } => {
    const days = (deliveredAt + (utcOffset - minutesIntoDay(target.time)) * MINUTE) / DAY;
    return { day: Math.round(days), error: Math.abs(days - Math.round(days)) };
  };
  const whereSet = nearest(target.utcOffset);
  const whereRung = nearest(-new Date(deliveredAt).getTimezoneOffset());
  const date = dateFromDayNumber(whereSet.error < whereRung.error ? whereSet.day : whereRung.day);
  return [...target.slots.map((slot) => doseKey(slot, date)), ...target.also].filter(
    (key) => dateInDoseKey(key) === date && !target.except.includes(key),
  );
}
