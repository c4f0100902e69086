// Was fatigue higher in the three days after going over budget? docs/findings.md gives the method.
import { gapsIn, touches } from '../records/gaps';
import type { Diary, Gap } from '../records/records';
import { type DateKey, type DateRange, EVERY_WEEKDAY, weekdayOf } from '../time/days';
import { findingRange, LEAST_DIFFERENCE, ROUNDING_MARGIN } from './comparison';
import { adjustedGap, type Observation } from './leastSquares';
import { type Day, isOverBudget, periodOf } from './period';
import { windowMeans } from './windowMeans';

export const NEEDS = { span: 60, days: 26, eachSide: 5 };
const DAYS_AFTER = 3;
const DAYS_BEFORE = 7;
/** In standard errors. A young diary needs more, since each new day can still swing its answer. */
const STRENGTH_NEEDED = { young: 2.9, settled: 2.45 };
const SETTLED_SPAN = 120;

const SPOON_SOURCES = ['activityEntries', 'dayBudgets', 'dayNotes'] as const;
/** The monthly records that must be loaded for `findingRange`. */
export const OVER_BUDGET_SOURCES = [...SPOON_SOURCES, 'symptomEntries'] as const;

export interface OverBudgetComparison {
  state: 'higher' | 'unclear' | 'too-few-days';
  /** Days from the first logged one to the last, both included. */
  span: number;
  /** The days compared, on each side of the budget. */
  over: number;
  within: number;
  /** Points of fatigue, when it could be worked out. */
  gap: number | null;
}

export interface AfterOverBudget extends OverBudgetComparison {
  /** From the first logged day that was looked at, to the last day asked for. */
  range: DateRange;
  /** Some of the records that it would have used were lost. */
  hasLostRecords: boolean;
}

type DayCounts = Pick<AfterOverBudget, 'span' | 'over' | 'within'>;

/** The first of the `NEEDS` that these days fall short of. */
export function unmetNeed({ span, over, within }: DayCounts): keyof typeof NEEDS | null {
  if (span < NEEDS.span) return 'span';
  if (over + within < NEEDS.days) return 'days';
  return Math.min(over, within) < NEEDS.eachSide ? 'eachSide' : null;
}

/** For each weekday, six marks of which at most one is set. Monday needs none. */
const WEEKDAY_MARKS = EVERY_WEEKDAY.map((weekday) =>
  EVERY_WEEKDAY.slice(1).map((other) => Number(other === weekday)),
);

function comparableDays(days: readonly Day[]): Observation[] {
  const fatigueIn = windowMeans(days.map((day) => day.fatigue));
  const wentOver = days.map(isOverBudget);
  const firstWeekday = days[0] ? weekdayOf(days[0].date) : 0;
  const observations: Observation[] = [];
  days.slice(0, -DAYS_AFTER).forEach((day, index) => {
    const after = fatigueIn(index + 1, index + DAYS_AFTER);
    if (day.used === null || day.fatigue === null || after === null) return;
    const controls = [
      day.fatigue,
      fatigueIn(index - DAYS_BEFORE, index - 1) ?? day.fatigue,
      day.budget,
      Number(wentOver[index - 1] ?? false),
      Number(wentOver[index - 2] ?? false),
      ...(WEEKDAY_MARKS[(firstWeekday - 1 + index) % WEEKDAY_MARKS.length] ?? []),
    ];
    observations.push({ isFlagged: isOverBudget(day), outcome: after, controls });
  });
  return observations;
}

function loggedSpan(days: readonly Day[]): number {
  const logged = days.map((day) => day.logged);
  return logged.includes(true) ? logged.lastIndexOf(true) - logged.indexOf(true) + 1 : 0;
}

/** The rule itself, on consecutive days. */
export function compareOverBudget(days: readonly Day[]): OverBudgetComparison {
  const observations = comparableDays(days);
  const over = observations.filter((day) => day.isFlagged).length;
  const within = observations.length - over;
  const counts = { span: loggedSpan(days), over, within };
  if (unmetNeed(counts)) return { state: 'too-few-days', ...counts, gap: null };

  const adjusted = adjustedGap(observations);
  if (!adjusted) return { state: 'unclear', ...counts, gap: null };
  const { gap, strength } = adjusted;
  const needed = counts.span < SETTLED_SPAN ? STRENGTH_NEEDED.young : STRENGTH_NEEDED.settled;
  const isFound = gap >= LEAST_DIFFERENCE - ROUNDING_MARGIN && strength >= needed;
  return { state: isFound ? 'higher' : 'unclear', ...counts, gap };
}

/** In a month that lost entries or budgets, a day could seem to be on the wrong side of its budget. */
function withoutDoubtfulSpoons(days: readonly Day[], gaps: readonly Gap[]): Day[] {
  const lostMonths = gapsIn(gaps, SPOON_SOURCES);
  return days.map((day) => {
    const isDoubtful = lostMonths.some((gap) => touches(gap, { from: day.date, to: day.date }));
    return isDoubtful ? { ...day, used: null } : day;
  });
}

/** As it stood on `lastDay`, from the whole diary up to then, or its last year. */
export function afterOverBudget(diary: Diary, lastDay: DateKey): AfterOverBudget {
  const lookedAt = findingRange(lastDay);
  const { days } = periodOf({ ...diary, sleepEntries: [], crashes: [] }, lookedAt, lastDay);
  const lost = gapsIn(diary.gaps, [...OVER_BUDGET_SOURCES, 'pastDefaultBudgets'], lookedAt);
  return {
    ...compareOverBudget(withoutDoubtfulSpoons(days, diary.gaps)),
    range: { from: days.find((day) => day.logged)?.date ?? lastDay, to: lastDay },
    hasLostRecords: lost.length > 0,
  };
}
