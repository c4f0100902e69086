// What a form says about the date and time that were typed.
import { dayText, shortDate, weekdayDate } from '../domain/time/dateText';
import { type Clock, clockIn, dateIn, type DateKey } from '../domain/time/days';
import type { Dated } from '../domain/time/moments';
import { DATE_HELP, EITHER_WAY_ROUND } from '../domain/time/typed';

/** `Today, Wed 6 Jan 2027`, for the dates that a text can mean. */
export function dateReading([date, other]: readonly DateKey[], today: DateKey): string {
  if (!date) return DATE_HELP;
  if (other) return EITHER_WAY_ROUND;
  const name = dayText(date, today);
  const written = weekdayDate(date);
  return name === written ? written : `${name}, ${written}`;
}

/** Null when an entry counts towards its own date. */
export function countsTowardsText(
  { date, stamp }: Dated,
  timeText: (clock: Clock) => string,
): string | null {
  if (dateIn(stamp) === date) return null;
  const when = `${timeText(clockIn(stamp))} on ${shortDate(dateIn(stamp))}`;
  const which = date < dateIn(stamp) ? 'the day before, ' : '';
  return `${when} counts towards ${which}${shortDate(date)}.`;
}
