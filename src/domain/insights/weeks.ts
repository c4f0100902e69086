import { dateIn, type DateKey, weekdayOf, weekKeyOf } from '../time/days';
import { ROUNDING_MARGIN } from './comparison';
import { type ActivityTally, topActivities } from './energy';
import { type Average, averageOf, type Day, type Period } from './period';

export const WEEK_NEEDS_DAYS = 3;
/** In points of fatigue, between the best week and the worst. */
const LEAST_GAP = 1;
const ACTIVITIES_NAMED = 3;

export interface Week {
  key: string;
  /** Its first and last dates within the range. */
  from: DateKey;
  to: DateKey;
  days: Day[];
  crashesStarted: number;
  daysInCrash: number;
}

export function weeksOf({ days, crashes }: Period): Week[] {
  const weeks: Week[] = [];
  for (const day of days) {
    const { date } = day;
    let week = weeks.at(-1);
    if (!week || weekdayOf(date) === 1) {
      week = {
        key: weekKeyOf(date),
        from: date,
        to: date,
        days: [],
        crashesStarted: 0,
        daysInCrash: 0,
      };
      weeks.push(week);
    }
    week.to = date;
    week.days.push(day);
    week.crashesStarted += crashes.filter((crash) => dateIn(crash.start) === date).length;
    week.daysInCrash += day.inCrash ? 1 : 0;
  }
  return weeks;
}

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
