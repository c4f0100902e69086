// What the diary's own dates say about the phone's clock.
import { distinct, withoutBlanks } from '../lists';
import { factsOf } from '../records/collections';
import { type Collection, COLLECTIONS, type Diary, recordsOf } from '../records/records';
import { dateIn, type DateKey, dayNumber, shiftDate } from './days';

/** Time zones are up to 26 hours apart, so travel alone can set the date back by two days. */
export const TRAVEL_DAYS = 2;
const QUIET_DAYS = 62;

/** The monthly collections whose records are dated no later than the clock that made them. */
export const CLOCK_WITNESSES = COLLECTIONS.filter(
  (collection) => factsOf(collection).storedAs === 'monthly' && !factsOf(collection).canBeAhead,
);

export const isBeyondTravel = (date: DateKey, today: DateKey): boolean =>
  date > shiftDate(today, TRAVEL_DAYS);

function datesAfter<C extends Collection>(diary: Diary, collection: C, after: DateKey): DateKey[] {
  const { dateOf } = factsOf(collection);
  const later = recordsOf(diary, collection).filter((record) => (dateOf(record) ?? '') > after);
  return later.map((record) => dateIn(dateOf(record) ?? ''));
}

/** Dates that the clock has shown, oldest first. A month that is not loaded gives its first day. */
function datesSeen(diary: Diary, months: readonly string[], today: DateKey): DateKey[] {
  const stamps = withoutBlanks([
    diary.settings.disclaimerAcceptedAt,
    ...[...diary.medications, ...diary.pastSchedules].flatMap(({ since, until }) => [since, until]),
  ]);
  return distinct([
    ...stamps.map(dateIn),
    ...diary.pastDefaultBudgets.map(({ until }) => shiftDate(until, 1)),
    ...months.map((month) => `${month}-01`),
    ...CLOCK_WITNESSES.flatMap((collection) => datesAfter(diary, collection, today)),
  ]).sort();
}

/**
 * The diary's last date, if that suggests that the clock is behind. A short, distant run of dates
 * in a diary that was in use until today does not: it comes from a clock that was ahead.
 */
export function dateThatClockTrails(
  diary: Diary,
  months: readonly string[],
  today: DateKey,
): DateKey | null {
  const dates = datesSeen(diary, months, today);
  const lastPlausible = shiftDate(today, TRAVEL_DAYS);
  const later = dates.filter((date) => date > lastPlausible);
  const first = later[0];
  const last = later.at(-1);
  if (!first || !last) return null;

  const isNear = (from: DateKey, to: DateKey): boolean =>
    dayNumber(to) - dayNumber(from) <= QUIET_DAYS;
  const wasInUse = dates.some((date) => date <= lastPlausible && isNear(date, today));
  const isStrayRun = wasInUse && !isNear(today, first) && isNear(first, last);
  return isStrayRun ? null : last;
}
