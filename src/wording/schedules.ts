import { withoutBlanks } from '../domain/lists';
import {
  datedDosesOf,
  dayOfCycle,
  hasEnded,
  type Schedule,
  type ScheduleDays,
} from '../domain/medications/schedule';
import { shortDate, weekdayName } from '../domain/time/dateText';
import { type Clock, type DateKey, lengthOf } from '../domain/time/days';
import { counted, listText } from './words';

const howOften = (times: number): string => ['once', 'twice'][times - 1] ?? `${times} times`;

function daysText({ weekdays, cycle }: ScheduleDays): string {
  if (!cycle?.off) {
    return new Set(weekdays).size === 7
      ? 'every day'
      : `on ${listText([...weekdays].sort().map(weekdayName))}`;
  }
  if (cycle.on > 1) return `${cycle.on} days on and ${cycle.off} off`;
  return cycle.off === 1 ? 'every other day' : `every ${cycle.off + 1} days`;
}

/** More times than `mostTimes` are counted, not listed. */
export function scheduleText(
  schedule: Schedule,
  timeText: (clock: Clock) => string,
  mostTimes = Infinity,
): string {
  const { times, cycle } = schedule;
  if (!times.length) return 'As needed';
  const days = daysText(schedule);
  if (times.length <= mostTimes) return `${listText([...times].sort().map(timeText))}, ${days}`;
  const hasRuns = cycle && cycle.on > 1 && cycle.off > 0;
  return `${howOften(times.length)}${hasRuns ? ' a day,' : ''} ${days}`;
}

export const doseOrNone = (dose: string): string => dose || 'no dose given';

/** `4 Jan to 10 Jan`. Empty if it has neither date. */
export function datesText({ firstDate, lastDate }: ScheduleDays): string {
  if (!lastDate) return firstDate ? `from ${shortDate(firstDate)}` : '';
  return `${firstDate ? `${shortDate(firstDate)} to` : 'until'} ${shortDate(lastDate)}`;
}

function placeInCycle(schedule: ScheduleDays, date: DateKey): string | false {
  const { cycle } = schedule;
  const day = dayOfCycle(schedule, date);
  if (!cycle?.off || cycle.on === 1 || !day) return false;
  return day <= cycle.on
    ? `day ${day} of ${cycle.on}`
    : `day ${day - cycle.on} of ${counted(cycle.off, 'day')} off`;
}

function placeInCourse(schedule: ScheduleDays, date: DateKey): (string | false)[] {
  const { firstDate, lastDate } = schedule;
  if (firstDate && date < firstDate) return [datesText(schedule)];
  const inCycle = placeInCycle(schedule, date);
  if (!lastDate) return [inCycle];
  if (inCycle || !firstDate) return [inCycle, `until ${shortDate(lastDate)}`];
  return [
    `day ${lengthOf({ from: firstDate, to: date })} of ${lengthOf({ from: firstDate, to: lastDate })}`,
  ];
}

/** Where a schedule stands on a date, and its next dose change: `day 3 of 7, 3 mg from 11 Jan`. */
export function progressText(
  schedule: Schedule,
  date: DateKey,
  typed = (text: string): string => text,
): string | false {
  const { lastDate } = schedule;
  if (lastDate && hasEnded(schedule, date)) return `ended ${shortDate(lastDate)}`;
  const next = datedDosesOf(schedule).find(({ from }) => from > date && !hasEnded(schedule, from));
  const parts = withoutBlanks([
    ...placeInCourse(schedule, date),
    next && `${doseOrNone(next.dose && typed(next.dose))} from ${shortDate(next.from)}`,
  ]);
  return parts.length > 0 && parts.join(', ');
}
