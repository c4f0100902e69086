import { format } from 'date-fns/format';

import { dayText, fullDate, shortDate, weekdayDate, weekdayName } from '../domain/time/dateText';
import { type DateKey, type DateRange, monthIn, noonOn, weekdayOf } from '../domain/time/days';

/** The year is given only when it is not this one. */
const dateFrom = (date: DateKey, today: DateKey): string =>
  date.slice(0, 4) === today.slice(0, 4) ? shortDate(date) : fullDate(date);

/** `Today` and `Wed 6 Jan`, or `Saturday` and `9 Jan`. */
export function dayTitle(date: DateKey, today: DateKey): { title: string; subtitle: string } {
  const name = dayText(date, today);
  const subtitle = dateFrom(date, today);
  if (name === weekdayDate(date)) return { title: format(noonOn(date), 'EEEE'), subtitle };
  return { title: name, subtitle: `${weekdayName(weekdayOf(date))} ${subtitle}` };
}

/** `Saturday 9 Jan`, or `Tomorrow, Thu 7 Jan`. */
export function dayName(date: DateKey, today: DateKey): string {
  const { title, subtitle } = dayTitle(date, today);
  return title === dayText(date, today) ? `${title}, ${subtitle}` : `${title} ${subtitle}`;
}

/** `3 to 9 Jan`, or `31 Jan to 6 Feb`. */
export function weekText({ from, to }: DateRange, today: DateKey): string {
  const start = monthIn(from) === monthIn(to) ? Number(from.slice(8)) : shortDate(from);
  return `${start} to ${dateFrom(to, today)}`;
}
