import { averageOf, type Day } from '../domain/insights/period';
import { NOT_LOGGED } from '../wording/coverage';
import { usedFigure } from '../wording/dayTotals';
import { daysText } from '../wording/units';
import { oneDecimal, paragraph } from '../wording/words';
import { dailyTable } from './dailyTable';
import { dayRows } from './dayRows';
import type { Section } from './pagination';
import { periodKept, type Report } from './request';

const STRIPS = 3;

function usedCell(day: Day): string {
  if (day.used === null) return day.tooUnwell ? 'too unwell' : NOT_LOGGED;
  return `${usedFigure({ ...day, used: day.used })}${day.tooUnwell ? '*' : ''}`;
}

export function budgetSection(report: Report): Section | null {
  const { days } = periodKept(report);
  const used = averageOf(days, 'used');
  if (!used && !days.some((day) => day.tooUnwell)) return null;
  const marksCrashes = report.shows('crashes') && days.some((day) => day.inCrash);
  const columns = [
    { title: 'Day', width: 24 },
    { title: 'Budget', width: 25 },
    { title: 'Used', width: 32 },
    ...(marksCrashes ? [{ title: 'Crash', width: 19 }] : []),
  ];
  const cellsOf = (day: Day): string[] => [
    `${day.budget}`,
    usedCell(day),
    ...(marksCrashes ? [day.inCrash ? 'crash' : ''] : []),
  ];
  const rows = dayRows(days, cellsOf, (day) => day.used === null);
  return {
    title: 'Daily budget and spoons used',
    intro: paragraph(
      used &&
        `Spoons used averaged ${oneDecimal(used.value)} on the ${daysText(used.days)} with activities logged.`,
      'The budget is a limit, not a target.',
    ),
    key: paragraph(
      days.some((day) => day.isRough) && '“About” marks a rough total, given for a whole day.',
      days.some((day) => day.tooUnwell && day.used !== null) &&
        '* Too unwell to log, so some effort may be missing.',
    ),
    blocks: [dailyTable(columns, rows, STRIPS)],
  };
}
