import {
  type Clock,
  clockIn,
  dateIn,
  type DateKey,
  type DateRange,
  shiftDate,
  type Stamp,
  weekdayOf,
} from './days';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const weekdayName = (weekday: number): string => DAY_NAMES[weekday - 1] ?? '';
const monthName = (date: string): string => MONTH_NAMES[+date.slice(5, 7) - 1] ?? '';

/** `January 2027` */
export const monthText = (month: string): string => `${monthName(month)} ${month.slice(0, 4)}`;
/** `6 Jan` */
export const shortDate = (date: DateKey): string =>
  `${+date.slice(8)} ${monthName(date).slice(0, 3)}`;
/** `6 Jan 2027` */
export const fullDate = (date: DateKey): string => `${shortDate(date)} ${date.slice(0, 4)}`;
/** `6 January 2027` */
const longDate = (date: DateKey): string => `${+date.slice(8)} ${monthText(date)}`;
/** `Wed 6 Jan 2027` */
export const weekdayDate = (date: DateKey): string =>
  `${weekdayName(weekdayOf(date))} ${fullDate(date)}`;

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

export function clockText(clock: Clock, twelveHour: boolean): string {
  if (!twelveHour) return clock;
  const hour = +clock.slice(0, 2);
  return `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

export function durationText(minutes: number): string {
  const whole = Math.round(minutes);
  return `${Math.floor(whole / 60)} h ${whole % 60} m`;
}
