import type { DateKey } from '../domain/time/days';
import { box, type Canvas, type Drawing, type Shape } from './drawing';
import { columnsFor, dateAxis, dateAxisHeight, dottedLine, panelFor, valueAxis } from './frame';

export interface Series {
  dates: DateKey[];
  values: (number | null)[];
  /** The scale's top, raised if a value passes it. */
  max: number;
  /** A second figure on the same scale, drawn as bars behind the line. */
  bars?: number[];
}

export function lineChart({ dates, values, max, bars = [] }: Series, canvas: Canvas): Drawing {
  const top = Math.max(
    max,
    ...values.map((value) => (value && value > max ? 2 * Math.ceil(value / 2) : 0)),
  );
  const columns = columnsFor(dates.length, canvas);
  const panel = panelFor(canvas.fontSize * 0.8, 96, top);
  const barWidth = Math.min(columns.step * 0.7, 40);
  const behind = bars
    .map((value, index) =>
      value
        ? box(
            columns.centre(index) - barWidth / 2,
            panel.y(value),
            barWidth,
            panel.bottom - panel.y(value),
          )
        : '',
    )
    .join('');
  const shapes: Shape[] = [
    { kind: 'fill', ink: 'shade', d: behind },
    { kind: 'stroke', ink: 'guide', width: 1, d: behind },
    ...valueAxis(columns, panel, top % 2 ? [0, top] : [0, top / 2, top]),
    ...dateAxis(columns, dates, panel.bottom),
    ...dottedLine(columns, panel, values),
  ];
  return { ...canvas, height: panel.bottom + dateAxisHeight(canvas), shapes };
}
