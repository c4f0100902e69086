import type { Day } from '../domain/insights/period';
import { weekdayName } from '../domain/time/dateText';
import { monthIn, weekdayOf } from '../domain/time/days';

const SHORTEST_RUN = 3;

export interface DayRow {
  month: string;
  /** The first is the day, or the run of days, within the month. */
  cells: string[];
}

const dayOfMonth = ({ date }: Day): number => Number(date.slice(8));

/** One row for each day. A run of identical days with nothing logged shares a row. */
export function dayRows(
  days: readonly Day[],
  cellsOf: (day: Day) => string[],
  isBlank: (day: Day) => boolean,
): DayRow[] {
  const runs: (DayRow & { days: Day[]; blank: boolean })[] = [];
  for (const day of days) {
    const month = monthIn(day.date);
    const cells = cellsOf(day);
    const blank = isBlank(day);
    const last = runs.at(-1);
    const continues = blank && last?.blank && last.month === month;
    if (continues && last.cells.join() === cells.join()) last.days.push(day);
    else runs.push({ days: [day], month, cells, blank });
  }
  return runs.flatMap(({ days: run, month, cells }) => {
    const numbers = run.map(dayOfMonth);
    const labels =
      run.length >= SHORTEST_RUN
        ? [`${numbers[0]}–${numbers.at(-1)}`]
        : run.map((day) => `${weekdayName(weekdayOf(day.date))} ${dayOfMonth(day)}`);
    return labels.map((label) => ({ month, cells: [label, ...cells] }));
  });
}
