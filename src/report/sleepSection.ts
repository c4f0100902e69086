import { averageOf, type Day, type Period } from '../domain/insights/period';
import { sum } from '../domain/lists';
import { sleepSpanText } from '../domain/records/sleep';
import { durationText } from '../domain/time/dateText';
import { NOT_LOGGED } from '../wording/coverage';
import { daysText, outOfTen } from '../wording/units';
import { paragraph } from '../wording/words';
import { dayRows } from './dayRows';
import type { Markup } from './markup';
import type { Report } from './request';
import { section, tables } from './table';

const COLUMNS = [
  { title: 'Wake date', width: 25 },
  { title: 'Bed to wake (longest)', width: 26 },
  { title: 'Duration', width: 24 },
  { title: 'Refreshed', width: 13 },
  { title: 'Wake-ups', width: 12 },
];

export function sleepSummary({ days }: Period): string {
  const minutes = averageOf(days, 'sleepMinutes');
  const refreshment = averageOf(days, 'refreshment');
  if (!minutes || !refreshment) return 'Sleep was not logged.';
  return paragraph(
    `Averaged ${durationText(minutes.value)} from bed to waking,`,
    `on the ${daysText(minutes.days)} logged.`,
    `Refreshment averaged ${outOfTen(refreshment)}, where 10 is the best.`,
  );
}

export function sleepSection({ period, timeText }: Report): Markup {
  const cellsOf = ({ sleeps, mainSleep, sleepMinutes }: Day): string[] => {
    if (!mainSleep) return [NOT_LOGGED, '', '', ''];
    const duration = durationText(sleepMinutes ?? 0);
    return [
      sleepSpanText(mainSleep, timeText),
      sleeps.length > 1 ? `${duration} in ${sleeps.length} sleeps` : duration,
      `${mainSleep.refreshment}`,
      `${sum(sleeps.map((sleep) => sleep.wakeUps))}`,
    ];
  };
  const logged = period.days.some((day) => day.mainSleep);
  const rows = logged ? dayRows(period.days, cellsOf, (day) => !day.mainSleep) : [];
  return section('Sleep', sleepSummary(period), tables(COLUMNS, rows));
}
