// Trends as series, and a series as the small line that stands beside its average.
import { type CrashWeek, isPulse, type Trend } from '../domain/insights/trends';
import { type Drawing, round } from './drawing';
import { type Columns, dottedLine, panelFor } from './frame';
import { scaleTop, type Series, spans } from './lineChart';

export const SMALL_LINE = { width: 104, height: 36 };
const INSET = 3;
const PULSE_SCALE = 160;
const DAYS_IN_WEEK = 7;

export function trendSeries({ subject, points }: Trend): Series {
  const unit = subject.kind === 'sleepMinutes' ? 60 : 1;
  return {
    values: points.map(({ value }) => (value === null ? null : value / unit)),
    lows: points.map((point) => point.low),
    max: isPulse(subject) ? PULSE_SCALE : 10,
  };
}

export const crashSeries = (weeks: readonly CrashWeek[]): Series => ({
  values: weeks.map((week) => week.started),
  bars: weeks.map((week) => week.daysInCrash),
  max: DAYS_IN_WEEK,
});

/** On the whole scale, so that a small change looks small. */
export function smallLine(series: Series): Drawing {
  const { width, height } = SMALL_LINE;
  const count = series.values.length;
  const step = (width - 2 * INSET) / count;
  const centre = (index: number): number => INSET + (index + 0.5) * step;
  // Dots are sized by the step, and here must stay small however few there are.
  const columns: Columns = { width, fontSize: 0, left: 0, step: Math.min(step, 7), count, centre };
  const panel = panelFor(INSET, height - 2 * INSET, scaleTop(series));
  return {
    width,
    height,
    fontSize: 0,
    shapes: [
      { kind: 'stroke', ink: 'shade', width: 1, d: `M0 ${round(panel.bottom)}H${width}` },
      ...[...spans(columns, panel, series), ...dottedLine(columns, panel, series.values)].map(
        (shape) => ({ ...shape, ink: 'bar' as const }),
      ),
    ],
  };
}
