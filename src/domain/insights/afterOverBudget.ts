// Was fatigue higher in the three days after going over budget? docs/numbers.md gives the method.
import { mean, withoutBlanks } from '../lists';
import { EVERY_WEEKDAY, weekdayOf } from '../time/days';
import { LEAST_DIFFERENCE, ROUNDING_MARGIN } from './comparison';
import { type Column, dot, isZero, orthogonalBasis, remainder } from './leastSquares';
import { type Day, isOverBudget } from './period';

export const NEEDS = { span: 60, days: 26, eachSide: 5 };
const DAYS_AFTER = 3;
const RATED_AFTER_NEEDED = 2;
const DAYS_BEFORE = 7;
const LEAST_SHIFT = 4;
const SIGNIFICANCE = 0.05;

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

interface UsableDay {
  overBudget: boolean;
  fatigueAfter: number;
  /** What else could explain the fatigue that followed. */
  controls: number[];
}

function usableDays(days: readonly Day[]): UsableDay[] {
  const fatigueIn = (from: number, to: number): number[] =>
    withoutBlanks(days.slice(Math.max(0, from), to).map((day) => day.fatigue));
  return days.slice(0, -DAYS_AFTER).flatMap((day, index) => {
    const after = fatigueIn(index + 1, index + 1 + DAYS_AFTER);
    if (day.used === null || day.fatigue === null || after.length < RATED_AFTER_NEEDED) return [];
    const weekday = weekdayOf(day.date);
    const controls = [
      1,
      day.fatigue,
      mean(fatigueIn(index - DAYS_BEFORE, index)) ?? day.fatigue,
      day.budget,
      ...EVERY_WEEKDAY.map((other) => Number(other === weekday)),
    ];
    return [{ overBudget: isOverBudget(day), fatigueAfter: mean(after) ?? 0, controls }];
  });
}

function controlColumns(usable: readonly UsableDay[]): Column[] {
  const firstRow = usable[0]?.controls ?? [];
  return firstRow.map((_, column) => usable.map(({ controls }) => controls[column] ?? 0));
}

/** The share of rotations of `flag`, the true one included, that fit at least as well. */
function chanceOfFit(outcome: Column, flag: Column): number {
  // Rotating keeps both lengths, so dot products rank as the correlations do.
  const observed = dot(outcome, flag);
  let alignments = 1;
  let asStrong = 1;
  for (let shift = LEAST_SHIFT; shift <= flag.length - LEAST_SHIFT; shift += 1) {
    alignments += 1;
    if (dot(outcome, flag, shift) >= observed - ROUNDING_MARGIN) asStrong += 1;
  }
  return asStrong / alignments;
}

export function afterOverBudget(days: readonly Day[]): AfterOverBudget {
  const usable = usableDays(days);
  const firstLogged = days.findIndex((day) => day.logged);
  const span = firstLogged < 0 ? 0 : days.length - firstLogged;
  const over = usable.filter((day) => day.overBudget).length;
  const counts = { span, over, within: usable.length - over };
  if (unmetNeed(counts)) return { state: 'too-few-days', ...counts, gap: null };

  const basis = orthogonalBasis(controlColumns(usable));
  const unexplained = (valueOf: (day: UsableDay) => number): Column =>
    remainder(usable.map(valueOf), basis);
  const outcome = unexplained((day) => day.fatigueAfter);
  const flag = unexplained((day) => Number(day.overBudget));
  if (isZero(outcome) || isZero(flag)) return { state: 'unclear', ...counts, gap: null };

  const gap = dot(outcome, flag) / dot(flag, flag);
  const found =
    gap >= LEAST_DIFFERENCE - ROUNDING_MARGIN && chanceOfFit(outcome, flag) <= SIGNIFICANCE;
  return { state: found ? 'higher' : 'unclear', ...counts, gap };
}
