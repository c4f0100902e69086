import type { Schedule } from '../domain/medications/doses';
import { weekdayName } from '../domain/time/dateText';
import type { Clock } from '../domain/time/days';
import { listText } from './words';

const howOften = (times: number): string => ['once', 'twice'][times - 1] ?? `${times} times`;

/** More times than `mostTimes` are counted, not listed. */
export function scheduleText(
  { times, weekdays }: Schedule,
  timeText: (clock: Clock) => string,
  mostTimes = Infinity,
): string {
  if (!times.length) return 'As needed';
  const days =
    new Set(weekdays).size === 7
      ? 'every day'
      : `on ${listText([...weekdays].sort().map(weekdayName))}`;
  if (times.length > mostTimes) return `${howOften(times.length)} ${days}`;
  return `${listText([...times].sort().map(timeText))}, ${days}`;
}
