import type { Schedule } from '../domain/medications/doses';
import { weekdayName } from '../domain/time/dateText';
import type { Clock } from '../domain/time/days';
import { listText } from './words';

export function scheduleText(
  { times, weekdays }: Schedule,
  timeText: (clock: Clock) => string,
): string {
  if (!times.length) return 'As needed';
  const days =
    new Set(weekdays).size === 7
      ? 'every day'
      : `on ${listText([...weekdays].sort().map(weekdayName))}`;
  return `${listText([...times].sort().map(timeText))}, ${days}`;
}
