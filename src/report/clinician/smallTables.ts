// The two tables that stand side by side: how the period went, and what the person could do.
import { activityDays, allDaysIn, type DayCounts } from '../../domain/insights/activityDays';
import { halvesOf, type Stretch } from '../../domain/insights/halves';
import type { Average, Period } from '../../domain/insights/period';
import { sum } from '../../domain/lists';
import { higherIsBetter } from '../../domain/records/libraries';
import type { SymptomType } from '../../domain/records/records';
import { currentDay } from '../../domain/time/currentDay';
import { shortDate } from '../../domain/time/dateText';
import { monthIn } from '../../domain/time/days';
import { NOT_LOGGED_MEANS } from '../../wording/clinician';
import { oneDecimal, paragraph } from '../../wording/words';
import { type Block, stacked } from '../blocks';
import { isolated } from '../markup';
import { widthOf } from '../measure';
import type { Report } from '../request';
import { BOLD_SIZE, CELL, heading, sideBySide, table, widthOfEach, words } from './parts';

/** Of a table's width, at least. */
const FIGURES_SHARE = 0.5;

export interface SmallTable {
  title: string;
  /** Of the columns after the names. */
  headers: string[];
  /** The most telling first. */
  rows: string[][];
  note: string;
}

const averageCell = (average: Average | null | undefined): string =>
  average ? `${oneDecimal(average.value)} (${average.days})` : 'too few days';

const spoonsCell = ({ spoons, isRough }: Stretch): string =>
  `${isRough ? 'about ' : ''}${averageCell(spoons)}`;

const symptomName = (type: SymptomType): string =>
  `${isolated(type.name)}${higherIsBetter(type) ? ' (10 is best)' : ''}`;

/** `8–22 Dec`, or `23 Dec–6 Jan`. */
function datesHeader({ range: { from, to } }: Stretch): string {
  const start = monthIn(from) === monthIn(to) ? Number(from.slice(8)) : shortDate(from);
  return `${start}–${shortDate(to)}`;
}

export function averagesTable({ shows, now }: Report, kept: Period): SmallTable | null {
  const { stretches, types } = halvesOf(kept, currentDay(kept.diary, now), shows('budget'));
  const symptomRows = (shows('symptoms') ? types : [])
    .filter(({ id }) => stretches.some(({ symptoms }) => symptoms.has(id)))
    .map((type) => [
      symptomName(type),
      ...stretches.map(({ symptoms }) => averageCell(symptoms.get(type.id))),
    ]);
  const hasSpoons = shows('budget') && stretches.some(({ spoons }) => spoons);
  const rows = hasSpoons
    ? [['Spoons used', ...stretches.map(spoonsCell)], ...symptomRows]
    : symptomRows;
  if (!rows.length) return null;
  const isHalved = stretches.length > 1;
  return {
    title: isHalved ? 'First half, second half' : 'Daily averages',
    headers: isHalved ? stretches.map(datesHeader) : ['Whole period'],
    rows,
    note: paragraph('Average (days logged).', symptomRows.length > 0 && '10 is the worst rating.'),
  };
}

const ALL_DAYS = [{ header: 'Days', count: allDaysIn }];
const BY_CRASH = [
  { header: 'Outside a crash', count: ({ outside }: DayCounts) => outside },
  { header: 'In a crash', count: ({ inCrash }: DayCounts) => inCrash },
];

export function activitiesTable({ shows }: Report, kept: Period): SmallTable | null {
  const { outOf, activities } = activityDays(kept);
  if (!shows('budget') || !activities.length) return null;
  const isSplit = shows('crashes') && outOf.inCrash > 0;
  const columns = (isSplit ? BY_CRASH : ALL_DAYS).filter(({ count }) => count(outOf) > 0);
  return {
    title: 'Logged days with each activity',
    headers: columns.map(({ header }) => header),
    rows: activities.map((activity) => [
      isolated(activity.name),
      ...columns.map(({ count }) => `${count(activity)} of ${count(outOf)}`),
    ]),
    note: NOT_LOGGED_MEANS,
  };
}

function drawn({ title, headers, rows, note }: SmallTable, mostRows: number, width: number): Block {
  // The figures take what they need to stay on one line, and the names have the rest.
  const figures = headers.map((header, index) => {
    const cells = rows.map((row) => widthOf(row[index + 1] ?? ''));
    const needed = Math.max(widthOf(header, BOLD_SIZE), ...cells) + CELL.across + 1;
    return { title: header, width: Math.max(needed, (width * FIGURES_SHARE) / headers.length) };
  });
  const columns = [
    { title: '', width: width - sum(figures.map((column) => column.width)) },
    ...figures,
  ];
  return stacked([
    heading(title),
    table(columns, rows.slice(0, mostRows)),
    words(note, width, 'muted'),
  ]);
}

export const smallTables = (tables: readonly SmallTable[], rows: number, width: number): Block =>
  sideBySide(tables.map((small) => drawn(small, rows, widthOfEach(tables.length, width))));
