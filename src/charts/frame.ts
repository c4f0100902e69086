// The axes and marks that every chart shares.
import { shortDate } from '../domain/time/dateText';
import type { DateKey } from '../domain/time/days';
import { type Canvas, dot, label, round, type Shape, textWidth } from './drawing';

/** One column for each date, across the canvas. */
export interface Columns extends Canvas {
  left: number;
  step: number;
  count: number;
  centre(index: number): number;
}

export function columnsFor(count: number, canvas: Canvas): Columns {
  const left = canvas.fontSize * 2.3;
  const step = (canvas.width - left - 1) / count;
  return { ...canvas, left, step, count, centre: (index) => left + (index + 0.5) * step };
}

export const columnAt = ({ left, step, count }: Columns, x: number): number =>
  Math.max(0, Math.min(count - 1, Math.floor((x - left) / step)));

/** A band of the canvas with its own scale, from 0 at the bottom. */
export interface Panel {
  top: number;
  bottom: number;
  y(value: number): number;
}

export const panelFor = (top: number, height: number, max: number): Panel => ({
  top,
  bottom: top + height,
  y: (value) => top + height * (1 - value / max),
});

export function valueAxis(columns: Columns, panel: Panel, marks: number[]): Shape[] {
  const { left, width, fontSize } = columns;
  return [
    {
      kind: 'stroke',
      ink: 'guide',
      width: 1,
      d: `M${round(left)} ${round(panel.bottom)}H${width}`,
    },
    ...marks.map((mark) => label(left - 6, panel.y(mark) + fontSize * 0.35, `${mark}`, 'end')),
  ];
}

/** As many dates as fit without touching, each kept inside the canvas. */
export function dateAxis(columns: Columns, dates: readonly DateKey[], top: number): Shape[] {
  const { step, width, fontSize } = columns;
  const room = textWidth('28 Dec', fontSize);
  const every = [1, 2, 3, 4, 7, 14, 21, 28, 42, 56, 91].find((n) => n * step >= room * 1.55) ?? 182;
  const ticks = dates.flatMap((date, index) =>
    (dates.length - 1 - index) % every ? [] : [{ date, x: columns.centre(index) }],
  );
  return [
    {
      kind: 'stroke',
      ink: 'guide',
      width: 1,
      d: ticks.map(({ x }) => `M${round(x)} ${round(top)}v4`).join(''),
    },
    ...ticks.map(({ date, x }) =>
      label(
        Math.max(room / 2, Math.min(width - room / 2, x)),
        top + fontSize + 6,
        shortDate(date),
        'middle',
      ),
    ),
  ];
}

export const dateAxisHeight = ({ fontSize }: Canvas): number => fontSize + 11;

function dotRadius({ step }: Columns): number {
  if (step > 20) return 3.5;
  return step > 6 ? 2.5 : 1.5;
}

/** A dot for each value, joined only across neighbouring days: a day not logged is a gap. */
export function dottedLine(
  columns: Columns,
  panel: Panel,
  values: readonly (number | null)[],
): Shape[] {
  const radius = dotRadius(columns);
  let line = '';
  let dots = '';
  values.forEach((value, index) => {
    if (value === null) return;
    const x = columns.centre(index);
    const y = panel.y(value);
    line += `${(values[index - 1] ?? null) === null ? 'M' : 'L'}${round(x)} ${round(y)}`;
    dots += dot(x, y, radius);
  });
  return [
    { kind: 'stroke', ink: 'line', width: columns.step > 6 ? 1.5 : 1, d: line },
    { kind: 'fill', ink: 'line', d: dots },
  ];
}
