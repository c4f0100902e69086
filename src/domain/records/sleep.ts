import { InputError } from '../inputError';
import { shortDate } from '../time/dateText';
import {
  type Clock,
  clockIn,
  dateAt,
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

const SAME_TIMES = 'Bedtime and wake time are the same. If you did not sleep, choose No sleep.';

/** A bedtime later than the wake time was on the evening before. */
export function sleepTimes(wakeDate: DateKey, bedtime: Clock, wake: Clock): SleepTimes {
  const bedDate = bedtime > wake ? shiftDate(wakeDate, -1) : wakeDate;
  const start = momentOf(bedDate, bedtime);
  const end = momentOf(wakeDate, wake);
  // Two different times can be one moment when the clocks go forward.
  if (start === end) throw new InputError({ wake: SAME_TIMES });
  return { bedtime: stampAt(start), wake: stampAt(end) };
}

const SLEEPLESS_AT = '06:00';

/** The night before this date, with no sleep in it. */
export function sleeplessNight(date: DateKey, now: number): Omit<SleepEntry, 'id'> {
  const usual = momentOf(date, SLEEPLESS_AT);
  const stamp = stampAt(date === dateAt(now) ? Math.min(usual, now) : usual);
  return { bedtime: stamp, wake: stamp, refreshment: 0, wakeUps: 0 };
}

/** Real elapsed time, whatever the clocks did. */
export const sleepMinutes = (sleep: SleepTimes): number =>
  Math.round((Date.parse(sleep.wake) - Date.parse(sleep.bedtime)) / MINUTE);

/** A night with no sleep at all is stored with its bedtime at its wake time. */
export const isSleepless = (sleep: SleepTimes): boolean => sleepMinutes(sleep) === 0;

const NAP = { underMinutes: 180, from: '09:00', to: '21:00' };

/** The user's word, or else a short sleep in the daytime. */
export function isNap(sleep: SleepTimes & Pick<SleepEntry, 'nap'>): boolean {
  if (isSleepless(sleep)) return false;
  if (sleep.nap !== undefined) return sleep.nap;
  const isInDaytime =
    dateIn(sleep.bedtime) === dateIn(sleep.wake) &&
    clockIn(sleep.bedtime) >= NAP.from &&
    clockIn(sleep.wake) <= NAP.to;
  return isInDaytime && sleepMinutes(sleep) < NAP.underMinutes;
}

export type SleepKind = 'night' | 'nap' | 'sleepless';

export function sleepKind(sleep: SleepTimes & Pick<SleepEntry, 'nap'>): SleepKind {
  if (isSleepless(sleep)) return 'sleepless';
  return isNap(sleep) ? 'nap' : 'night';
}

const LONGEST_USUAL_MINUTES = 16 * 60;

/** It happens, but more often a time was mistyped. */
export const isUnusuallyLong = (sleep: SleepTimes): boolean =>
  sleepMinutes(sleep) > LONGEST_USUAL_MINUTES;

export const sleepSpanText = (sleep: SleepTimes, timeText: (clock: Clock) => string): string =>
  `${timeText(clockIn(sleep.bedtime))} to ${timeText(clockIn(sleep.wake))}`;

export function requireSleepInOrder(sleep: SleepTimes): void {
  if (Date.parse(sleep.wake) < Date.parse(sleep.bedtime))
    throw new InputError({ wake: 'Waking must come after bedtime.' });
}

/** A sleepless night leaves room for naps, and for sleep that began after it. */
const contradicts = (sleepless: SleepEntry, other: SleepEntry): boolean =>
  isSleepless(sleepless) &&
  !isNap(other) &&
  dateIn(other.wake) === dateIn(sleepless.wake) &&
  Date.parse(other.bedtime) <= Date.parse(sleepless.wake);

function overlap(a: SleepEntry, b: SleepEntry): boolean {
  if (isSleepless(a) || isSleepless(b)) return contradicts(a, b) || contradicts(b, a);
  return Date.parse(a.bedtime) < Date.parse(b.wake) && Date.parse(b.bedtime) < Date.parse(a.wake);
}

export function requireNoOverlap(
  sleep: SleepEntry,
  others: readonly SleepEntry[],
  timeText: (clock: Clock) => string,
): void {
  const clash = others.find((other) => other.id !== sleep.id && overlap(sleep, other));
  if (!clash) return;
  const date = shortDate(dateIn(clash.wake));
  const message = isSleepless(clash)
    ? `A night with no sleep is already logged for ${date}.`
    : `This overlaps the sleep logged for ${date}, ${sleepSpanText(clash, timeText)}.`;
  throw new InputError({ wake: message });
}
