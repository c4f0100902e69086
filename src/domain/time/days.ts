import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, `2027-01-06`. These sort as text. */
export type DateKey = string;
/** A time of day, `07:30`. */
export type Clock = string;
/** An ISO time with the offset of the place where it was logged. These do not sort as text. */
export type Stamp = string;
/** Both ends count. */
export interface DateRange {
  from: DateKey;
  to: DateKey;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const HALF_DAY_MINUTES = 12 * 60;
export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

export const stampAt = (moment: number): Stamp => formatISO(moment).replace('Z', '+00:00');
export const dateAt = (moment: number): DateKey => formatISO(moment, { representation: 'date' });
export const clockAt = (moment: number): Clock => clockIn(formatISO(moment));

// Slicing keeps an entry where it was logged, and is far cheaper than parsing.
export const dateIn = (stamp: Stamp): DateKey => stamp.slice(0, 10);
export const clockIn = (stamp: Stamp): Clock => stamp.slice(11, 16);
export const monthIn = (date: DateKey | Stamp): string => date.slice(0, 7);

export const minutesIntoDay = (clock: Clock): number => +clock.slice(0, 2) * 60 + +clock.slice(3);

export function clockFromMinutes(minutes: number): Clock {
  const wrapped = ((minutes % 1440) + 1440) % 1440;
  return [Math.floor(wrapped / 60), wrapped % 60].map((n) => `${n}`.padStart(2, '0')).join(':');
}

/**
 * Days since 1970-01-01, free of time zones. Weekdays and shifts run for each day and dose, so they
 * count from this: bench/rules.ts times them against date-fns.
 */
export const dayNumber = (date: DateKey): number =>
  Date.UTC(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10)) / DAY;

export const dateFromDayNumber = (day: number): DateKey =>
  dateIn(new Date(day * DAY).toISOString());

export const shiftDate = (date: DateKey, days: number): DateKey =>
  dateFromDayNumber(dayNumber(date) + days);

/** A skipped clock time comes that much later; a repeated one is its first occurrence. */
export const momentOf = (date: DateKey, clock: Clock): number =>
  new Date(
    +date.slice(0, 4),
    +date.slice(5, 7) - 1,
    +date.slice(8, 10),
    0,
    minutesIntoDay(clock),
  ).getTime();

/** Stands for a date in date-fns: no change of the clocks skips noon. */
export const noonOn = (date: DateKey): number => momentOf(date, '12:00');

/** ISO: 1 is Monday. */
export const weekdayOf = (date: DateKey): number => ((dayNumber(date) + 10) % 7) + 1;

/** `2027-W01` */
export const weekKeyOf = (date: DateKey): string => format(noonOn(date), "RRRR-'W'II");
export const mondayOfWeekKey = (weekKey: string): DateKey => dateAt(parseISO(weekKey).getTime());

export const lengthOf = ({ from, to }: DateRange): number => dayNumber(to) - dayNumber(from) + 1;
export const isWithin = (date: DateKey, { from, to }: DateRange): boolean =>
  date >= from && date <= to;

export const overlaps = (a: DateRange, b: DateRange): boolean => a.from <= b.to && a.to >= b.from;

export const rangeEnding = (to: DateKey, days: number): DateRange => ({
  from: shiftDate(to, 1 - days),
  to,
});

export const rangeAround = (date: DateKey, before: number, after: number): DateRange => ({
  from: shiftDate(date, -before),
  to: shiftDate(date, after),
});

export function datesOf(range: DateRange): DateKey[] {
  const first = dayNumber(range.from);
  return Array.from({ length: lengthOf(range) }, (_, index) => dateFromDayNumber(first + index));
}

/** Every date of `2027-01`. */
export const rangeOfMonth = (month: string): DateRange => ({
  from: `${month}-01`,
  to: dateAt(endOfMonth(noonOn(`${month}-01`)).getTime()),
});

export const shiftMonth = (month: string, months: number): string =>
  monthIn(dateAt(addMonths(noonOn(`${month}-01`), months).getTime()));

/** Rows of seven from Monday, as on a calendar. Places outside the range are null. */
export function calendarRows(range: DateRange): (DateKey | null)[][] {
  const firstMonday = shiftDate(range.from, 1 - weekdayOf(range.from));
  const rowCount = Math.ceil(lengthOf({ from: firstMonday, to: range.to }) / 7);
  return Array.from({ length: rowCount }, (_, row) =>
    datesOf(rangeAround(shiftDate(firstMonday, row * 7), 0, 6)).map((date) =>
      isWithin(date, range) ? date : null,
    ),
  );
}

/** The diary's day of a time as it was written, for someone whose day starts at `dayStartsAt`. */
export const diaryDayIn = (stamp: Stamp, dayStartsAt: Clock): DateKey =>
  clockIn(stamp) < dayStartsAt ? shiftDate(dateIn(stamp), -1) : dateIn(stamp);

export const diaryDayAt = (moment: number, dayStartsAt: Clock): DateKey =>
  diaryDayIn(stampAt(moment), dayStartsAt);

/** The calendar date of a clock time in a diary day: its small hours fall on the next one. */
export const dateInDiaryDay = (day: DateKey, clock: Clock, dayStartsAt: Clock): DateKey =>
  clock < dayStartsAt ? shiftDate(day, 1) : day;

/** Stands for a diary day in an entry with no time. Noon is in that day wherever it starts. */
export const stampForDay = (day: DateKey): Stamp => stampAt(noonOn(day));

/** Sorts by real time. Of two equal stamps, the one added later comes first. */
export const newestFirst = <T>(records: readonly T[], stampOf: (record: T) => Stamp): T[] =>
  records
    .map((record) => ({ record, moment: Date.parse(stampOf(record)) }))
    .reverse()
    .sort((a, b) => b.moment - a.moment)
    .map(({ record }) => record);
