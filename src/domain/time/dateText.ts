import { format } from 'date-fns/format';

import {
  type Clock,
  clockIn,
  dateIn,
  type DateKey,
  type DateRange,
  EVERY_WEEKDAY,
  momentOf,
  noonOn,
  shiftDate,
  type Stamp,
  weekdayOf,
} from './days';

const A_MONDAY = '2024-01-01';

const inPattern = (date: DateKey, pattern: string): string => format(noonOn(date), pattern);

export const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  format(new Date(2024, month), 'MMMM'),
);

const WEEKDAY_NAMES = EVERY_WEEKDAY.map((weekday) =>
  inPattern(shiftDate(A_MONDAY, weekday - 1), 'EEE'),
);

/** `Mon` for 1. */
export const weekdayName = (weekday: number): string => WEEKDAY_NAMES[weekday - 1] ?? '';
/** `January 2027` */
export const monthText = (month: string): string =>
  `${MONTH_NAMES[Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`;
/** `6 Jan` */
export const shortDate = (date: DateKey): string => inPattern(date, 'd MMM');
/** `6 Jan 2027` */
export const fullDate = (date: DateKey): string => inPattern(date, 'd MMM yyyy');
/** `6 January 2027` */
export const longDate = (date: DateKey): string => inPattern(date, 'd MMMM yyyy');
/** `6 January` */
export const dayAndMonth = (date: DateKey): string => inPattern(date, 'd MMMM');
/** `Wednesday` */
export const longWeekday = (date: DateKey): string => inPattern(date, 'EEEE');

/** `Wed 6 Jan 2027`. It heads each row of a report, where `format` is too slow: see bench/rules.ts. */
export function weekdayDate(date: DateKey): string {
  const month = MONTH_NAMES[Number(date.slice(5, 7)) - 1]?.slice(0, 3);
  return `${weekdayName(weekdayOf(date))} ${Number(date.slice(8))} ${month} ${date.slice(0, 4)}`;
}

export const rangeText = ({ from, to }: DateRange): string =>
  from === to ? longDate(from) : `${longDate(from)} to ${longDate(to)}`;

export const shortRange = ({ from, to }: DateRange): string =>
  from === to ? shortDate(from) : `${shortDate(from)} to ${shortDate(to)}`;

export const momentText = (stamp: Stamp, timeText: (clock: Clock) => string): string =>
  `${fullDate(dateIn(stamp))}, ${timeText(clockIn(stamp))}`;

export function dayText(date: DateKey, today: DateKey): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return date === shiftDate(today, 1) ? 'Tomorrow' : weekdayDate(date);
}

export const clockText = (clock: Clock, twelveHour: boolean): string =>
  twelveHour ? format(momentOf(A_MONDAY, clock), 'h:mm aaa') : clock;

export function durationText(minutes: number): string {
  const whole = Math.round(minutes);
  return `${Math.floor(whole / 60)} h ${whole % 60} m`;
}
