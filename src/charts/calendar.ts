// Kinds of day on a calendar. Each kind has a mark as well as a colour.
import { type DayKind, kindOf } from '../domain/insights/dayKinds';
import type { Day } from '../domain/insights/period';
import { groupBy } from '../domain/lists';
import { weekdayName } from '../domain/time/dateText';
import { EVERY_WEEKDAY, weekdayOf } from '../domain/time/days';
import { box, type Canvas, dot, type Drawing, type Ink, label, round, type Shape } from './drawing';

export interface Cell {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface CalendarLayout {
  rowHeight: number;
  /** Heads the columns with weekdays, and numbers the days. */
  isLabelled: boolean;
}

export interface DayCell extends Cell {
  day: Day;
}

interface Look {
  /** With none, the day is an outline. */
  ground?: Ink;
  dots?: number;
  sign?: 'bar' | 'cross';
}

const LOOKS: Record<DayKind, Look> = {
  lighter: { ground: 'lighter', dots: 1 },
  hard: { ground: 'hard', dots: 2 },
  'very-hard': { ground: 'veryHard', dots: 3 },
  crash: { ground: 'crash', sign: 'bar' },
  'too-unwell': { ground: 'veryHard', sign: 'cross' },
  'not-logged': {},
};

const inkOn = (kind: DayKind): Ink => (kind === 'crash' ? 'onCrash' : 'line');

/** The cell, less the gap to its neighbours, with round corners. */
function tile({ x, y, width, height }: Cell): string {
  const gap = Math.min(1.5, width * 0.05);
  const corner = round(Math.min(6, width * 0.15));
  const across = round(width - 2 * gap - 2 * corner);
  const down = round(height - 2 * gap - 2 * corner);
  const turn = (right: number, below: number): string =>
    `a${corner} ${corner} 0 0 1 ${right * corner} ${below * corner}`;
  return (
    `M${round(x + gap + corner)} ${round(y + gap)}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}` +
    `h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`
  );
}

/** `level` is how far down the cell the mark sits, from 0 to 1. */
function mark({ dots = 0, sign }: Look, cell: Cell, level: number): string {
  const x = cell.x + cell.width / 2;
  const y = cell.y + cell.height * level;
  const size = round(Math.min(2.2, cell.width * 0.09, cell.height * 0.14));
  if (sign === 'bar') {
    const length = Math.min(size * 8, cell.width * 0.5);
    return box(x - length / 2, y - size * 0.8, length, size * 1.6);
  }
  if (sign === 'cross') {
    const arm = round(size * 4);
    return `M${round(x - arm / 2)} ${round(y - arm / 2)}l${arm} ${arm}m0 ${-arm}l${-arm} ${arm}`;
  }
  const centres = Array.from({ length: dots }, (_, index) => index - (dots - 1) / 2);
  return centres.map((offset) => dot(x + offset * size * 3, y, size)).join('');
}

/** Two paths for all the cells of one kind, so that a year stays quick to draw. */
function kindShapes(kind: DayKind, cells: readonly Cell[], markLevel: number): Shape[] {
  const look = LOOKS[kind];
  const tiles = cells.map(tile).join('');
  if (!look.ground) return [{ kind: 'stroke', ink: 'guide', width: 0.6, dash: '2 2', d: tiles }];
  const marks = cells.map((cell) => mark(look, cell, markLevel)).join('');
  return [
    { kind: 'fill', ink: look.ground, d: tiles },
    look.sign === 'cross'
      ? { kind: 'stroke', ink: inkOn(kind), width: 1.3, d: marks }
      : { kind: 'fill', ink: inkOn(kind), d: marks },
  ];
}

const blanksBefore = ([first]: readonly Day[]): number => (first ? weekdayOf(first.date) - 1 : 0);

const topOfPlace = (place: number, { fontSize }: Canvas, layout: CalendarLayout): number =>
  (layout.isLabelled ? fontSize + 6 : 0) + Math.floor(place / 7) * layout.rowHeight;

export function calendarHeight(
  days: readonly Day[],
  canvas: Canvas,
  layout: CalendarLayout,
): number {
  const lastPlace = blanksBefore(days) + days.length - 1;
  return (days.length ? topOfPlace(lastPlace, canvas, layout) : 0) + layout.rowHeight;
}

/** Where each of these consecutive days goes, in rows of seven from Monday. */
export function calendarCells(
  days: readonly Day[],
  canvas: Canvas,
  layout: CalendarLayout,
): DayCell[] {
  const width = canvas.width / 7;
  const blanks = blanksBefore(days);
  return days.map((day, index) => ({
    day,
    x: ((blanks + index) % 7) * width,
    y: topOfPlace(blanks + index, canvas, layout),
    width,
    height: layout.rowHeight,
  }));
}

function calendarLabels(cells: readonly DayCell[], { width, fontSize }: Canvas): Shape[] {
  const weekdays = EVERY_WEEKDAY.map((weekday) =>
    label(((weekday - 0.5) * width) / 7, fontSize, weekdayName(weekday).charAt(0), 'middle'),
  );
  const numbers = cells.map(({ day, x, y, width: cellWidth, height }) => ({
    ...label(x + cellWidth / 2, y + height * 0.5, `${Number(day.date.slice(8))}`, 'middle'),
    ink: inkOn(kindOf(day)),
  }));
  return [...weekdays, ...numbers];
}

/** Up to a month or so. A longer period is drawn as one of these for each month. */
export function calendarChart(
  days: readonly Day[],
  canvas: Canvas,
  layout: CalendarLayout,
): Drawing {
  const cells = calendarCells(days, canvas, layout);
  const markLevel = layout.isLabelled ? 0.72 : 0.5;
  const byKind = [...groupBy(cells, ({ day }) => kindOf(day))];
  return {
    ...canvas,
    height: calendarHeight(days, canvas, layout),
    shapes: [
      ...byKind.flatMap(([kind, ofKind]) => kindShapes(kind, ofKind, markLevel)),
      ...(layout.isLabelled ? calendarLabels(cells, canvas) : []),
    ],
  };
}

/** One day of a kind, for a legend. */
export function kindSwatch(kind: DayKind, width: number, height: number): Drawing {
  const shapes = kindShapes(kind, [{ x: 0, y: 0, width, height }], 0.5);
  return { width, height, fontSize: height, shapes };
}
