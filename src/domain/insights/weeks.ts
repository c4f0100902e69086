import { groupBy, sum } from '../lists';
import { dateIn, type DateRange, dayNumber, weekdayOf, weekKeyOf } from '../time/days';
import { ROUNDING_MARGIN } from './comparison';
import { type ActivityTally, topActivities } from './energy';
import { type Average, averageOf, type Day, type Period } from './period';

export const WEEK_NEEDS_DAYS = 3;
/** In points of fatigue, between the best week and the worst. */
const LEAST_GAP = 1;
const ACTIVITIES_NAMED = 3;

/** An ISO week, with its first and last dates within the range. */
export interface Week extends DateRange {
  key: string;
  days: Day[];
  crashesStarted: number;
  daysInCrash: number;
}

/** The period's days by ISO week, oldest first. The first and last weeks may be short. */
export function weeksOf({ days, crashes }: Period): Week[] {
  const startedOn = groupBy(crashes, (crash) => dateIn(crash.start));
  const byMonday = groupBy(days, ({ date }) => dayNumber(date) - weekdayOf(date));
  return [...byMonday.values()].flatMap((inWeek) => {
    const first = inWeek[0];
    const last = inWeek.at(-1);
    if (!first || !last) return [];
    return {
      key: weekKeyOf(first.date),
      from: first.date,
      to: last.date,
      days: inWeek,
      crashesStarted: sum(inWeek.map(({ date }) => startedOn.get(date)?.length ?? 0)),
      daysInCrash: inWeek.filter((day) => day.inCrash).length,
    };
  });
}

/** A range longer than this is drawn by weeks. */
const MOST_DAYS_DRAWN = 120;

export const isDrawnByWeeks = ({ days }: Period): boolean => days.length > MOST_DAYS_DRAWN;

export interface RankedWeek extends Week {
  fatigue: Average;
  activities: ActivityTally[];
}

export type WeekComparison =
  | { state: 'too-few' | 'similar'; weeks: number }
  | { state: 'ranked'; weeks: number; best: RankedWeek; worst: RankedWeek };

export function goodAndBadWeeks(period: Period): WeekComparison {
  const rated = weeksOf(period)
    .flatMap((week) => {
      const fatigue = averageOf(week.days, 'fatigue');
      return fatigue && fatigue.days >= WEEK_NEEDS_DAYS ? [{ ...week, fatigue }] : [];
    })
    .sort((a, b) => a.fatigue.value - b.fatigue.value);
  const best = rated[0];
  const worst = rated.at(-1);
  const weeks = rated.length;
  if (!best || !worst || weeks < 2) return { state: 'too-few', weeks };
  const gap = worst.fatigue.value - best.fatigue.value;
  if (gap < LEAST_GAP - ROUNDING_MARGIN) return { state: 'similar', weeks };
  const ranked = (week: typeof best): RankedWeek => ({
    ...week,
    activities: topActivities(
      period.diary,
      week.days.flatMap((day) => day.activities),
    ).slice(0, ACTIVITIES_NAMED),
  });
  return { state: 'ranked', weeks, best: ranked(best), worst: ranked(worst) };
}
