// "Effort, and the days after": spoons against budget, fatigue beneath and crashes shaded.
import { averageOf, type Day } from '../domain/insights/period';
import type { Week } from '../domain/insights/weeks';
import { mean } from '../domain/lists';
import { type DateKey, weekdayOf } from '../domain/time/days';
import {
  box,
  type Canvas,
  dot,
  type Drawing,
  label,
  round,
  type Shape,
  textWidth,
} from './drawing';
import {
  type Columns,
  columnsFor,
  dateAxis,
  dateAxisHeight,
  dottedLine,
  type Panel,
  panelFor,
  valueAxis,
} from './frame';

export interface TimelineOptions {
  spoons: boolean;
  fatigue: boolean;
  crashes: boolean;
  panelHeight: number;
  /** Draws a column for each of these weeks, in place of each day. */
  weeks?: readonly Week[];
  /** Dates to mark on the time axis. */
  doseChanges?: readonly DateKey[];
  /** The changes are named beneath the chart, so each gets a line through the panels and no key. */
  namesDoseChanges?: boolean;
  /** The index of a column to mark. */
  chosen?: number;
}

type Column = Pick<Day, 'date' | 'budget' | 'used' | 'isRough' | 'fatigue'>;

/** A week as its average day. Its budget is that of the days whose spoons were logged. */
function averageDay({ from, days }: Week): Column {
  const withSpoons = days.filter((day) => day.used !== null);
  return {
    date: from,
    budget: mean((withSpoons.length ? withSpoons : days).map((day) => day.budget)) ?? 0,
    used: averageOf(days, 'used')?.value ?? null,
    isRough: withSpoons.some((day) => day.isRough),
    fatigue: averageOf(days, 'fatigue')?.value ?? null,
  };
}

/** The days' places within columns of weeks, so that a short crash is not drawn a week long. */
function daysWithin(weekColumns: Columns, days: readonly Day[]): Columns {
  const step = weekColumns.step / 7;
  const left = weekColumns.left + (days[0] ? weekdayOf(days[0].date) - 1 : 0) * step;
  const centre = (index: number): number => left + (index + 0.5) * step;
  return { ...weekColumns, left, step, count: days.length, centre };
}

const DOSE_ROW = 10;
const DOSE_KEY = 'dose change';

const triangle = (x: number, top: number): string => `M${round(x)} ${round(top)}l4 7h-8z`;

function doseKey({ width, fontSize }: Canvas, baseline: number): Shape[] {
  const d = triangle(width - textWidth(DOSE_KEY, fontSize) - 4, baseline - 8);
  return [{ kind: 'fill', ink: 'line', d }, label(width, baseline, DOSE_KEY, 'end')];
}

function spoonBars(days: readonly Column[], columns: Columns, panel: Panel): Shape[] {
  const width = Math.min(columns.step * 0.68, 28);
  let within = '';
  let over = '';
  let rough = '';
  let unlogged = '';
  let budgetLine = '';
  days.forEach(({ used, isRough, budget }, index) => {
    const centre = columns.centre(index);
    if (budget !== days[index - 1]?.budget) {
      const edge = round(centre - columns.step / 2);
      budgetLine += `${index ? `H${edge}V` : `M${edge} `}${round(panel.y(budget))}`;
    }
    if (used === null) {
      unlogged += dot(centre, panel.bottom - 4, columns.step > 6 ? 1.3 : 0.7);
      return;
    }
    // A logged 0 gets a sliver, so that it differs from a day not logged.
    const height = Math.max(2, panel.bottom - panel.y(Math.min(used, budget)));
    const bar = box(centre - width / 2, panel.bottom - height, width, height);
    if (isRough) rough += bar;
    else within += bar;
    if (used > budget)
      over += box(centre - width / 2, panel.y(used), width, panel.y(budget) - panel.y(used));
  });
  return [
    { kind: 'fill', ink: 'bar', d: within },
    { kind: 'fill', ink: 'over', d: over },
    { kind: 'fill', ink: 'label', d: unlogged },
    { kind: 'stroke', ink: 'label', width: 1, dash: '3 3', d: `${budgetLine}H${columns.width}` },
    ...(rough ? [{ kind: 'stroke', ink: 'bar', width: 1, d: rough } as const] : []),
  ];
}

/** The budget and the top of the scale, or only one of them where their labels would touch. */
function spoonMarks(budget: number, max: number, leastApart: number): number[] {
  const headroom = max - budget;
  if (Math.min(budget, headroom) > leastApart) return [0, budget, max];
  return [0, headroom < budget ? budget : max];
}

function budgetKey({ width, fontSize }: Canvas, baseline: number): Shape[] {
  const left = width - textWidth('budget', fontSize) - 22;
  const d = `M${round(left)} ${round(baseline - fontSize * 0.3)}h21`;
  return [
    { kind: 'stroke', ink: 'label', width: 1, dash: '3 3', d },
    label(width, baseline, 'budget', 'end'),
  ];
}

/** Each run of crash days is shaded and capped with a line, and named where the word fits. */
function crashBands(days: readonly Day[], columns: Columns, top: number, bottom: number): Shape[] {
  const { left, step, fontSize, width } = columns;
  const room = textWidth('crash', fontSize);
  const labels: Shape[] = [];
  let bands = '';
  let caps = '';
  let start = 0;
  let clearFrom = 0;
  days.forEach(({ inCrash }, index) => {
    if (!inCrash) start = index + 1;
    if (!inCrash || days[index + 1]?.inCrash) return;
    const x = left + start * step;
    const span = (index + 1 - start) * step;
    bands += box(x, top, span, bottom - top);
    caps += box(x, top, span, 2);
    const centre = Math.min(width - room / 2, x + span / 2);
    if (centre - room / 2 < clearFrom) return;
    labels.push(label(centre, top - 4, 'crash', 'middle'));
    clearFrom = centre + room / 2 + 4;
  });
  return [
    { kind: 'fill', ink: 'shade', d: bands },
    { kind: 'fill', ink: 'guide', d: caps },
    ...labels,
  ];
}

export function timelineChart(
  days: readonly Day[],
  canvas: Canvas,
  options: TimelineOptions,
): Drawing {
  const { fontSize } = canvas;
  const drawn: readonly Column[] = options.weeks?.map(averageDay) ?? days;
  const columns = columnsFor(drawn.length, canvas);
  const dayColumns = options.weeks ? daysWithin(columns, days) : columns;
  const shaded = options.crashes && days.some((day) => day.inCrash);
  const top = shaded ? fontSize + 4 : 0;
  const shapes: Shape[] = [];
  const panels: Panel[] = [];
  let bottom = top;
  const addPanel = (title: string, max: number): Panel => {
    shapes.push(label(0, bottom + fontSize + 6, title));
    const panel = panelFor(bottom + fontSize * 2 + 6, options.panelHeight, max);
    panels.push(panel);
    bottom = panel.bottom;
    return panel;
  };

  if (options.spoons) {
    const max = Math.ceil(Math.max(...drawn.map((day) => Math.max(day.budget, day.used ?? 0))));
    shapes.push(...budgetKey(canvas, bottom + fontSize + 6));
    const panel = addPanel(options.weeks ? 'Spoons a day' : 'Spoons used', max);
    const budget = Math.round(drawn[0]?.budget ?? 0);
    const leastApart = (fontSize * max) / options.panelHeight;
    shapes.push(...valueAxis(columns, panel, spoonMarks(budget, max, leastApart)));
    shapes.push(...spoonBars(drawn, columns, panel));
  }
  if (options.fatigue) {
    const panel = addPanel('Fatigue (lower is better)', 10);
    shapes.push(...valueAxis(columns, panel, [0, 5, 10]));
    shapes.push(
      ...dottedLine(
        columns,
        panel,
        drawn.map((day) => day.fatigue),
      ),
    );
  }
  if (options.chosen !== undefined) {
    const width = Math.max(4, columns.step);
    shapes.push({
      kind: 'stroke',
      ink: 'line',
      width: 1,
      d: box(columns.centre(options.chosen) - width / 2, top + 1, width, bottom - top - 1),
    });
  }
  const dosePlaces = days.flatMap(({ date }, index) =>
    options.doseChanges?.includes(date) ? dayColumns.centre(index) : [],
  );
  const doseMarks = dosePlaces.map((x) => triangle(x, bottom + 3));
  const axisTop = bottom + (doseMarks.length ? DOSE_ROW : 0);
  let height = axisTop + dateAxisHeight(canvas);
  if (doseMarks.length) shapes.push({ kind: 'fill', ink: 'line', d: doseMarks.join('') });
  if (options.namesDoseChanges) {
    const lines = panels.flatMap((panel) =>
      dosePlaces.map((x) => `M${round(x)} ${round(panel.top)}V${round(panel.bottom)}`),
    );
    shapes.push({ kind: 'stroke', ink: 'line', width: 1, dash: '1 2', d: lines.join('') });
  } else if (doseMarks.length) {
    shapes.push(...doseKey(canvas, height + fontSize));
    height += fontSize + 4;
  }
  return {
    ...canvas,
    height,
    shapes: [
      ...(shaded ? crashBands(days, dayColumns, top, bottom) : []),
      ...shapes,
      ...dateAxis(
        columns,
        drawn.map((day) => day.date),
        axisTop,
      ),
    ],
  };
}
