// Just enough linear algebra to allow for what other columns of figures explain.
import { ROUNDING_MARGIN } from './comparison';

type Column = Float64Array;

/** The dot product, with `b` read from `lag` places further on. */
function dot(a: Column, b: Column, lag = 0): number {
  const length = a.length - lag;
  let total = 0;
  for (let i = 0; i < length; i += 1) total += (a[i] ?? 0) * (b[i + lag] ?? 0);
  return total;
}

/** A column that has nothing in common with the other axes. */
interface Axis {
  values: Column;
  squares: number;
}

/** What is left of a column after removing what the axes explain. Null if nothing is. */
function remainder(column: readonly number[], axes: readonly Axis[]): Axis | null {
  const rest = new Float64Array(column);
  const { length } = rest;
  for (const { values, squares } of axes) {
    const weight = dot(rest, values) / squares;
    for (let i = 0; i < length; i += 1) rest[i] = (rest[i] ?? 0) - weight * (values[i] ?? 0);
  }
  const squares = dot(rest, rest);
  return squares < ROUNDING_MARGIN ? null : { values: rest, squares };
}

/** One day of a comparison between two kinds of day. */
export interface Observation {
  isFlagged: boolean;
  outcome: number;
  /** What else could explain the outcome. */
  controls: number[];
}

function axesOf(observations: readonly Observation[]): Axis[] {
  const constant = new Float64Array(observations.length).fill(1);
  const axes: Axis[] = [{ values: constant, squares: constant.length }];
  observations[0]?.controls.forEach((_, index) => {
    const column = observations.map(({ controls }) => controls[index] ?? 0);
    const axis = remainder(column, axes);
    if (axis) axes.push(axis);
  });
  return axes;
}

const LAGS = 7;

/**
 * How much further a gap strays by chance because neighbouring days are alike, as a factor on its
 * variance (Bartlett's formula). It never counts in a finding's favour.
 */
function allowanceForRuns(flag: Axis, outcome: Axis): number {
  const likeness = ({ values, squares }: Axis, lag: number): number =>
    dot(values, values, lag) / squares;
  let factor = 1;
  for (let lag = 1; lag <= LAGS; lag += 1) {
    factor += 2 * likeness(flag, lag) * likeness(outcome, lag);
  }
  return Math.max(1, factor);
}

export interface AdjustedGap {
  /** The outcome on flagged days, less that on similar other days. */
  gap: number;
  /** The gap in standard errors: how far it is beyond what chance gives. It has the gap's sign. */
  strength: number;
}

/** Takes days in order. Null when the controls explain all of the flag, or all of the outcome. */
export function adjustedGap(observations: readonly Observation[]): AdjustedGap | null {
  const axes = axesOf(observations);
  const unexplained = (valueOf: (day: Observation) => number): Axis | null =>
    remainder(observations.map(valueOf), axes);
  const flag = unexplained((day) => Number(day.isFlagged));
  const outcome = unexplained((day) => day.outcome);
  if (!flag || !outcome) return null;

  const shared = dot(flag.values, outcome.values);
  const correlation = shared / Math.sqrt(flag.squares * outcome.squares);
  const independentDays = (observations.length - axes.length) / allowanceForRuns(flag, outcome);
  return { gap: shared / flag.squares, strength: correlation * Math.sqrt(independentDays) };
}
