import { InputError } from '../inputError';
import { shortDate } from '../time/dateText';
import {
  type Clock,
  clockIn,
  dateIn,
  type DateKey,
  MINUTE,
  momentOf,
  shiftDate,
  stampAt,
} from '../time/days';
import type { SleepEntry } from './records';

export type SleepTimes = Pick<SleepEntry, 'bedtime' | 'wake'>;

export const REFRESHMENT_ENDS = '0 is not at all refreshed, 10 is fully refreshed';

/** A bedtime later than the wake time was on the evening before. */
export function sleepTimes(wakeDate: DateKey, bedtime: Clock, wake: Clock): SleepTimes {
  if (bedtime === wake) throw new InputError({ wake: 'Bedtime and wake time are the same.' });
  const bedDate = bedtime > wake ? shiftDate(wakeDate, -1) : wakeDate;
  return { bedtime: stampAt(momentOf(bedDate, bedtime)), wake: stampAt(momentOf(wakeDate, wake)) };
}

/** Real elapsed time, whatever the clocks did. */
export const sleepMinutes = (sleep: SleepTimes): number =>
  Math.round((Date.parse(sleep.wake) - Date.parse(sleep.bedtime)) / MINUTE);

/** A night with no sleep at all is stored with its bedtime at its wake time. */
export const isSleepless = (sleep: SleepTimes): boolean => sleepMinutes(sleep) === 0;

const NAP = { underMinutes: 180, from: '09:00', to: '21:00' };

/** The user's word, or else a short sleep in the daytime. */
export function isNap(sleep: SleepTimes & Pick<SleepEntry, 'nap'>): boolean {
  if (sleep.nap !== undefined) return sleep.nap;
  const isInDaytime =
    dateIn(sleep.bedtime) === dateIn(sleep.wake) &&
    clockIn(sleep.bedtime) >= NAP.from &&
    clockIn(sleep.wake) <= NAP.to;
  return isInDaytime && !isSleepless(sleep) && sleepMinutes(sleep) < NAP.underMinutes;
}

const LONGEST_USUAL_MINUTES = 16 * 60;

/** It happens, but more often a time was mistyped. */
export const isUnusuallyLong = (sleep: SleepTimes): boolean =>
  sleepMinutes(sleep) > LONGEST_USUAL_MINUTES;

export const sleepSpanText = (sleep: SleepTimes, timeText: (clock: Clock) => string): string =>
  `${timeText(clockIn(sleep.bedtime))} to ${timeText(clockIn(sleep.wake))}`;

export function requireSleepInOrder(sleep: SleepTimes): void {
  if (sleepMinutes(sleep) <= 0) throw new InputError({ wake: 'Waking must come after bedtime.' });
}

export function requireNoOverlap(
  sleep: SleepEntry,
  others: readonly SleepEntry[],
  timeText: (clock: Clock) => string,
): void {
  const start = Date.parse(sleep.bedtime);
  const end = Date.parse(sleep.wake);
  const clash = others.find(
    (other) =>
      other.id !== sleep.id && Date.parse(other.bedtime) < end && Date.parse(other.wake) > start,
  );
  if (!clash) return;
  const times = sleepSpanText(clash, timeText);
  throw new InputError({
    wake: `This overlaps the sleep logged for ${shortDate(dateIn(clash.wake))}, ${times}.`,
  });
}
