// The night before a day: what was logged for it, and what to offer when nothing was.
import {
  clockAt,
  clockIn,
  dateIn,
  type DateKey,
  HOUR,
  momentOf,
  newestFirst,
  stampAt,
} from '../time/days';
import type { SleepEntry } from './records';
import {
  isNap,
  isUnusuallyLong,
  sleepKind,
  sleepMinutes,
  type SleepTimes,
  sleepTimes,
} from './sleep';

/** How far back a night still suggests the next one's times. */
export const USUAL_NIGHT_DAYS = 7;
export const FIRST_OFFER = { bedtime: '23:00', wake: '08:00' };
/** Someone who is up this much before their usual time has probably woken early. */
const EARLY_WAKING = 3 * HOUR;

/** The sleeps that ended on a date, without its naps. The longest is first. */
export const nightEnding = (sleeps: readonly SleepEntry[], date: DateKey): SleepEntry[] =>
  sleeps
    .filter((sleep) => dateIn(sleep.wake) === date && !isNap(sleep))
    .sort((a, b) => sleepMinutes(b) - sleepMinutes(a));

/** The main sleep of the latest night that had any. */
export function latestNight(sleeps: readonly SleepEntry[]): SleepEntry | undefined {
  const nights = sleeps.filter((sleep) => sleepKind(sleep) === 'night');
  const [latest] = newestFirst(nights, (sleep) => sleep.wake);
  return latest && nightEnding(nights, dateIn(latest.wake))[0];
}

export const nightBefore = (sleeps: readonly SleepEntry[], date: DateKey): SleepEntry | undefined =>
  latestNight(sleeps.filter((sleep) => dateIn(sleep.wake) < date));

/** The last night's clock times, if they make a likely night on this date too. */
function clocksToOffer(last: SleepEntry | undefined, date: DateKey): typeof FIRST_OFFER {
  if (!last || isUnusuallyLong(last)) return FIRST_OFFER;
  const bedtime = clockIn(last.bedtime);
  const wake = clockIn(last.wake);
  // A short sleep can vanish into the hour that the clocks skip.
  const hasLength = bedtime > wake || momentOf(date, bedtime) < momentOf(date, wake);
  return hasLength ? { bedtime, wake } : FIRST_OFFER;
}

/** The last night's times, moved to this date. Null if it is logged, or is not yet over. */
export function nightToOffer(
  sleeps: readonly SleepEntry[],
  date: DateKey,
  now: number,
): SleepTimes | null {
  if (nightEnding(sleeps, date).length) return null;
  const usual = clocksToOffer(nightBefore(sleeps, date), date);
  const times = sleepTimes(date, usual.bedtime, usual.wake);
  const untilWaking = Date.parse(times.wake) - now;
  if (untilWaking <= 0) return times;
  const wokeEarly = { ...times, wake: stampAt(momentOf(date, clockAt(now))) };
  const isOver = untilWaking <= EARLY_WAKING && Date.parse(wokeEarly.wake) <= now;
  return isOver && sleepMinutes(wokeEarly) > 0 ? wokeEarly : null;
}
