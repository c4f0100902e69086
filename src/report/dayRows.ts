import type { Day } from '../domain/insights/period';
import { fullDate, shortDate, weekdayDate } from '../domain/time/dateText';

const SHORTEST_RUN = 4;

/** One row for each day. A long run of identical days with nothing logged shares a row. */
export function dayRows(
  days: readonly Day[],
  cellsOf: (day: Day) => string[],
  isBlank: (day: Day) => boolean,
): string[][] {
  const runs: { days: Day[]; cells: string[]; blank: boolean }[] = [];
  for (const day of days) {
    const cells = cellsOf(day);
    const blank = isBlank(day);
    const last = runs.at(-1);
    if (blank && last?.blank && last.cells.join() === cells.join()) last.days.push(day);
    else runs.push({ days: [day], cells, blank });
  }
  return runs.flatMap((run) => {
    const first = run.days[0];
    const last = run.days.at(-1);
    return first && last && run.days.length >= SHORTEST_RUN
      ? [[`${shortDate(first.date)} to ${fullDate(last.date)}`, ...run.cells]]
      : run.days.map((day) => [weekdayDate(day.date), ...run.cells]);
  });
}
