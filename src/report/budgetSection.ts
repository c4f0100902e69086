import { averageOf, type Day, isOverBudget } from '../domain/insights/period';
import { NOT_LOGGED } from '../wording/coverage';
import { usedFigure } from '../wording/dayTotals';
import { daysText } from '../wording/units';
import { oneDecimal, paragraph } from '../wording/words';
import { dayRows } from './dayRows';
import type { Markup } from './markup';
import type { Report } from './request';
import { section, tables } from './table';

export function budgetSection({ period: { days }, shows }: Report): Markup {
  const title = 'Daily budget and spoons used';
  const used = averageOf(days, 'used');
  if (!used) return section(title, 'Activities were not logged.');
  const columns = [
    { title: 'Date', width: 28 },
    { title: 'Budget', width: 14 },
    { title: 'Used', width: 18 },
    { title: 'Over budget by', width: 22 },
    { title: shows('crashes') ? 'Crash' : '', width: 18 },
  ];
  const cellsOf = (day: Day): string[] => [
    `${day.budget}`,
    day.used === null ? NOT_LOGGED : usedFigure({ ...day, used: day.used }),
    isOverBudget(day) ? usedFigure({ ...day, used: (day.used ?? 0) - day.budget }) : '',
    shows('crashes') && day.inCrash ? 'in a crash' : '',
  ];
  const rows = dayRows(days, cellsOf, (day) => day.used === null);
  const intro = paragraph(
    `Spoons used averaged ${oneDecimal(used.value)}`,
    `on the ${daysText(used.days)} with activities logged.`,
    days.some((day) => day.isRough) && '“About” marks a rough total, given for a whole day.',
    'The budget is a limit, not a target.',
  );
  return section(title, intro, tables(columns, rows));
}
