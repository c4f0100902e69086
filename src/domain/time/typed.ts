// Reads numbers, times, dates and names as people type them.
import { InputError } from '../inputError';
import { distinct, withoutBlanks } from '../lists';
import { MONTH_NAMES } from './dateText';
import {
  type Clock,
  clockFromMinutes,
  dateFromDayNumber,
  type DateKey,
  dayNumber,
  HALF_DAY_MINUTES,
  minutesIntoDay,
  shiftDate,
} from './days';

const DIGIT = /\p{Nd}/u;

/** Unicode lists each script's digits in a run from 0 to 9, and some runs follow each other. */
function digitValue(codePoint: number): number {
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Lower case, with Western digits and separators, and without marks of writing direction. */
const plain = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, (digit) => `${digitValue(digit.codePointAt(0) ?? 0)}`)
    .replace(/[\u066b\u060c]/g, '.')
    .replace(/[\u061c\u200e\u200f]/g, '')
    .trim()
    .toLowerCase();

/** Equal for two names that differ only in case, accents, spacing or the style of punctuation. */
export const foldName = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b-\u200d\s]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .toLowerCase();

/** NaN unless the text is a whole number, with or without a unit. */
export const readWhole = (text: string): number =>
  Number(/^\+?(\d+)(?:[.,]0?)?\s*(?:bpm|spoons?)?$/.exec(plain(text))?.[1] ?? NaN);

export const optionalText = (text: string): string | undefined => text.trim() || undefined;

export const CLOCK_HELP = 'Type a time like 7:30, 0730 or 7:30 pm.';

/** With no am or pm, it goes by the 24-hour clock. Forms use `clocksMeantBy`. */
export function readClock(text: string): Clock | null {
  const typed = plain(text)
    .replace(/^(noon|midday)$/, '12:00')
    .replace(/^(midnight|24[:.]?00)$/, '0:00');
  const match = /^(\d{1,2}?)(?:[:.,h ]?(\d\d))?\s*(?:([ap])\.?\s?m?\.?)?$/.exec(typed);
  if (!match) return null;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const half = match[3];
  if (minute > 59 || hour > 23) return null;
  if ((half === 'a' && hour > 12) || (half === 'p' && hour === 0)) return null;
  const halfStartsAt = half === 'p' ? 12 : 0;
  const hourOfDay = half ? halfStartsAt + (hour % 12) : hour;
  return clockFromMinutes(hourOfDay * 60 + minute);
}

/** Every time that the text can mean: none if unreadable, two for `7:30` on a 12-hour phone. */
export function clocksMeantBy(text: string, twelveHour: boolean): Clock[] {
  const clock = readClock(text);
  if (!clock) return [];
  // A leading zero, like an hour past 12, belongs to the 24-hour clock.
  const isBare = /^[1-9][^ap]*$/.test(plain(text)) && clock >= '01:00' && clock < '13:00';
  if (!twelveHour || !isBare) return [clock];
  const morning = minutesIntoDay(clock) % HALF_DAY_MINUTES;
  return [morning, morning + HALF_DAY_MINUTES].map(clockFromMinutes);
}

function realDate(year: number, month: number, day: number): DateKey | null {
  const fullYear = year < 100 ? 2000 + year : year;
  if (fullYear < 1970 || fullYear > 2099 || !(month <= 12 && day <= 31)) return null;
  const date = [fullYear, month, day].map((part) => `${part}`.padStart(2, '0')).join('-');
  return dateFromDayNumber(dayNumber(date)) === date ? date : null;
}

interface DateParts {
  year?: number;
  month?: number;
  day?: number;
}

/** Without a year, the nearest such date. Of two as near, the earlier. */
function dateOfParts({ year, month = NaN, day = NaN }: DateParts, today: DateKey): DateKey | null {
  if (year !== undefined) return realDate(year, month, day);
  const thisYear = Number(today.slice(0, 4));
  const years = [thisYear - 1, thisYear, thisYear + 1];
  const dates = withoutBlanks(years.map((nearYear) => realDate(nearYear, month, day)));
  const distance = (date: DateKey): number => Math.abs(dayNumber(date) - dayNumber(today));
  return dates.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

/** The ways to read the numbers in a date. `namedMonth` is 0 if the text names none. */
function readingsOf([first = NaN, second, third]: number[], namedMonth: number): DateParts[] {
  const startsWithYear = first > 999;
  if (startsWithYear && namedMonth) return [{ year: first, month: namedMonth, day: second }];
  if (startsWithYear) return [{ year: first, month: second, day: third }];
  if (namedMonth) return [{ day: first, month: namedMonth, year: second }];
  return [
    { day: first, month: second, year: third },
    { month: first, day: second, year: third },
  ];
}

/** Every date that the text can mean: none if unreadable, two for `01/02/2027`. */
export function datesMeantBy(text: string, today: DateKey): DateKey[] {
  const typed = plain(text);
  if (typed === 'today') return [today];
  if (typed === 'yesterday') return [shiftDate(today, -1)];
  if (typed === 'tomorrow') return [shiftDate(today, 1)];
  const numbers = (typed.match(/\d+/g) ?? []).map(Number);
  const words = typed.match(/[a-z]{3,}/g) ?? [];
  const month =
    MONTH_NAMES.findIndex((name) => words.some((word) => name.toLowerCase().startsWith(word))) + 1;
  if (numbers.length > (month ? 2 : 3)) return [];

  const readings = readingsOf(numbers, month).map((parts) => dateOfParts(parts, today));
  return distinct(withoutBlanks(readings));
}

/** Null unless the text can mean just one date. */
export function onlyDateIn(text: string, today: DateKey): DateKey | null {
  const [date, other] = datesMeantBy(text, today);
  return date && !other ? date : null;
}

export const DATE_HELP = 'Type a date like 6 Jan 2027.';
export const EITHER_WAY_ROUND =
  'The day and month could be either way round. Name the month, as in 6 Jan.';
export const AM_OR_PM = 'Is that am or pm?';
export const DATE_IN_FUTURE = 'That date is still in the future.';

export function requireDate(field: string, text: string, today: DateKey): DateKey {
  const [date, other] = datesMeantBy(text, today);
  if (!date) throw new InputError({ [field]: DATE_HELP });
  if (other) throw new InputError({ [field]: EITHER_WAY_ROUND });
  return date;
}

export function requireDateByToday(field: string, text: string, today: DateKey): DateKey {
  const date = requireDate(field, text, today);
  if (date > today) throw new InputError({ [field]: DATE_IN_FUTURE });
  return date;
}

function requireAmOrPm(field: string, text: string, twelveHour: boolean): void {
  if (clocksMeantBy(text, twelveHour).length > 1) throw new InputError({ [field]: AM_OR_PM });
}

export function requireClock(field: string, text: string, twelveHour: boolean): Clock {
  const clock = readClock(text);
  if (!clock) throw new InputError({ [field]: CLOCK_HELP });
  requireAmOrPm(field, text, twelveHour);
  return clock;
}

export function requirePast(field: string, moment: number, now: number): number {
  if (moment > now) throw new InputError({ [field]: 'That time is still in the future.' });
  return moment;
}
