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
  momentInDiaryDay,
  shiftDate,
} from './days';

const plain = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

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

/** Without a year, the most recent such date. */
function dateOfParts({ year, month = NaN, day = NaN }: DateParts, today: DateKey): DateKey | null {
  if (year !== undefined) return realDate(year, month, day);
  const thisYear = Number(today.slice(0, 4));
  const dateThisYear = realDate(thisYear, month, day);
  return dateThisYear && dateThisYear <= today ? dateThisYear : realDate(thisYear - 1, month, day);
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
  const numbers = (typed.match(/\d+/g) ?? []).map(Number);
  const words = typed.match(/[a-z]{3,}/g) ?? [];
  const month =
    MONTH_NAMES.findIndex((name) => words.some((word) => name.toLowerCase().startsWith(word))) + 1;
  if (numbers.length > (month ? 2 : 3)) return [];

  const readings = readingsOf(numbers, month).map((parts) => dateOfParts(parts, today));
  return distinct(withoutBlanks(readings));
}

export function requireDate(field: string, text: string, today: DateKey): DateKey {
  const [date, other] = datesMeantBy(text, today);
  if (!date) throw new InputError({ [field]: 'Type a date like 6 Jan 2027.' });
  if (other) {
    throw new InputError({
      [field]: 'The day and month could be either way round. Name the month, as in 6 Jan.',
    });
  }
  return date;
}

export function requireClock(field: string, text: string): Clock {
  const clock = readClock(text);
  if (!clock) throw new InputError({ [field]: CLOCK_HELP });
  return clock;
}

export function requirePast(field: string, moment: number, now: number): number {
  if (moment > now) throw new InputError({ [field]: 'That time is still in the future.' });
  return moment;
}

/** A day and a time as they stand in a form. */
export interface TypedMoment {
  day: string;
  clock: string;
}

/** Errors are keyed `<field>.day` and `<field>.clock`. */
export function requireMoment(
  field: string,
  typed: TypedMoment,
  at: { now: number; today: DateKey; dayStartsAt: Clock },
): { date: DateKey; moment: number } {
  const date = requireDate(`${field}.day`, typed.day, at.today);
  const clock = requireClock(`${field}.clock`, typed.clock);
  const moment = momentInDiaryDay(date, clock, at.dayStartsAt);
  const fieldAtFault = date > at.today ? 'day' : 'clock';
  return { date, moment: requirePast(`${field}.${fieldAtFault}`, moment, at.now) };
}
