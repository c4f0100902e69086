import { box, type Canvas, type Drawing, round, type Shape } from './drawing';
import { type Columns, columnsFor, dottedLine, type Panel, panelFor, valueAxis } from './frame';

export interface Series {
  values: (number | null)[];
  /** The scale's top, raised if a value passes it. */
  max: number;
  /** A second figure on the same scale, drawn as bars behind the line. */
  bars?: number[];
  /** Where a value is the top of a range, its bottom. */
  lows?: (number | null)[];
}

export const scaleTop = ({ values, max }: Series): number =>
  Math.max(max, ...values.map((value) => (value && value > max ? 2 * Math.ceil(value / 2) : 0)));

/** An upright line for each value that is a range. */
export function spans(columns: Columns, panel: Panel, { values, lows = [] }: Series): Shape[] {
  const lines = lows.map((low, index) => {
    const high = values[index] ?? null;
    if (low === null || high === null) return '';
    return `M${round(columns.centre(index))} ${round(panel.y(low))}V${round(panel.y(high))}`;
  });
  const d = lines.join('');
  return d ? [{ kind: 'stroke', ink: 'line', width: 2, d }] : [];
}

/** Its dates are drawn beneath it, by the timeline's axis. */
export function lineChart(series: Series, canvas: Canvas): Drawing {
  const { values, bars = [] } = series;
  const top = scaleTop(series);
  const columns = columnsFor(values.length, canvas);
  const panel = panelFor(canvas.fontSize * 0.8, 140, top);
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
    ...spans(columns, panel, series),
    ...dottedLine(columns, panel, values),
  ];
  return { ...canvas, height: panel.bottom + Math.ceil(canvas.fontSize * 0.4), shapes };
}
