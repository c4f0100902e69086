// Was fatigue higher in the three days after going over budget? docs/numbers.md gives the method.
import { mean, withoutBlanks } from '../lists';
import { EVERY_WEEKDAY, weekdayOf } from '../time/days';
import { type Day, isOverBudget } from './period';

export const NEEDS = { span: 60, days: 26, eachSide: 5 };
const LEAST_SHIFT = 4;
const LEAST_GAP = 0.5;
const SIGNIFICANCE = 0.05;
const EPSILON = 1e-9;

export interface AfterOverBudget {
  state: 'higher' | 'unclear' | 'too-few-days';
  /** Days from the first logged one to the end of the range. */
  span: number;
  over: number;
  within: number;
  /** Points of fatigue, when it could be worked out. */
  gap: number | null;
}

type DayCounts = Pick<AfterOverBudget, 'span' | 'over' | 'within'>;

/** The first of the `NEEDS` that these days fall short of. */
export function unmetNeed({ span, over, within }: DayCounts): keyof typeof NEEDS | null {
  if (span < NEEDS.span) return 'span';
  if (over + within < NEEDS.days) return 'days';
  return Math.min(over, within) < NEEDS.eachSide ? 'eachSide' : null;
}

function dot(a: readonly number[], b: readonly number[], shift = 0): number {
  let total = 0;
  for (let i = 0; i < a.length; i += 1) total += (a[i] ?? 0) * (b[(i + shift) % b.length] ?? 0);
  return total;
}

/** What is left of a column after removing what the orthogonal columns explain. */
const remainder = (column: number[], basis: number[][]): number[] =>
  basis.reduce((rest, axis) => {
    const weight = dot(rest, axis) / dot(axis, axis);
    return rest.map((value, i) => value - weight * (axis[i] ?? 0));
  }, column);

const isZero = (column: number[]): boolean => dot(column, column) < EPSILON;

export function afterOverBudget(days: readonly Day[]): AfterOverBudget {
  const fatigueIn = (from: number, to: number): number[] =>
    withoutBlanks(days.slice(Math.max(0, from), to).map((day) => day.fatigue));
  const rows = days.slice(0, -3).flatMap((day, index) => {
    const after = fatigueIn(index + 1, index + 4);
    if (day.used === null || day.fatigue === null || after.length < 2) return [];
    const weekday = weekdayOf(day.date);
    const known = [
      1,
      day.fatigue,
      mean(fatigueIn(index - 7, index)) ?? day.fatigue,
      day.budget,
      ...EVERY_WEEKDAY.map((other) => Number(other === weekday)),
    ];
    return [{ outcome: mean(after) ?? 0, over: Number(isOverBudget(day)), known }];
  });

  const first = days.findIndex((day) => day.logged);
  const over = rows.filter((row) => row.over).length;
  const counts = { span: first < 0 ? 0 : days.length - first, over, within: rows.length - over };
  if (unmetNeed(counts)) return { state: 'too-few-days', ...counts, gap: null };

  const basis: number[][] = [];
  rows[0]?.known.forEach((_, column) => {
    const axis = remainder(
      rows.map((row) => row.known[column] ?? 0),
      basis,
    );
    if (!isZero(axis)) basis.push(axis);
  });
  const outcome = remainder(
    rows.map((row) => row.outcome),
    basis,
  );
  const flag = remainder(
    rows.map((row) => row.over),
    basis,
  );
  if (isZero(outcome) || isZero(flag)) return { state: 'unclear', ...counts, gap: null };

  // Rotating keeps both lengths, so dot products rank as the correlations do.
  const observed = dot(outcome, flag);
  let alignments = 1;
  let asStrong = 1;
  for (let shift = LEAST_SHIFT; shift <= rows.length - LEAST_SHIFT; shift += 1) {
    alignments += 1;
    if (dot(outcome, flag, shift) >= observed - EPSILON) asStrong += 1;
  }
  const gap = observed / dot(flag, flag);
  const found = gap >= LEAST_GAP - EPSILON && asStrong / alignments <= SIGNIFICANCE;
  return { state: found ? 'higher' : 'unclear', ...counts, gap };
}
