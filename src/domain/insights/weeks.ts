import { groupBy, sum } from '../lists';
import type { Diary } from '../records/records';
import { dateIn, type DateRange, dayNumber, weekdayOf } from '../time/days';
import { inTenths } from './comparison';
import { type ActivityTally, topActivities } from './energy';
import { type Average, averageOf, type Day, type Period } from './period';

export const WEEK_NEEDS_DAYS = 3;
/** In points of fatigue, between the best week and the worst. */
const LEAST_GAP = 1;
const FULL_WEEK_DAYS = 5;
const ACTIVITIES_NAMED = 2;

/** An ISO week, with its first and last dates within the range. */
export interface Week extends DateRange {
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
  used: Average | null;
  daysTooUnwell: number;
  /** Fatigue was rated on too few days to stand for a whole week. */
  isThin: boolean;
  activities: ActivityTally[];
}

export interface ComparedWeeks {
  /** Unless ranked, `best` and `worst` are only the least and the most fatigue. */
  state: 'ranked' | 'similar' | 'no-best';
  weeks: number;
  best: RankedWeek;
  worst: RankedWeek;
  /** The week with most days in a crash, if that is more than either of these had. */
  moreCrashDays: Week | null;
}

export type WeekComparison = { state: 'too-few'; weeks: number } | ComparedWeeks;

type RatedWeek = Week & { fatigue: Average };

/** Judged as they are shown, so that the words never disagree with the figures. */
const areApart = (lower: RatedWeek, higher: RatedWeek): boolean =>
  inTenths(higher.fatigue.value) - inTenths(lower.fatigue.value) >= inTenths(LEAST_GAP);

const daysTooUnwellIn = ({ days }: Week): number =>
  days.filter((day) => day.tooUnwell && !day.inCrash).length;

/** Fatigue can be low in a crash because nothing could be done. */
const canBeBest = (week: Week): boolean => !week.daysInCrash && !daysTooUnwellIn(week);

const isThin = ({ fatigue }: RatedWeek): boolean => fatigue.days < FULL_WEEK_DAYS;

const described = (diary: Diary, week: RatedWeek): RankedWeek => ({
  ...week,
  used: averageOf(week.days, 'used'),
  daysTooUnwell: daysTooUnwellIn(week),
  isThin: isThin(week),
  activities: topActivities(
    diary,
    week.days.flatMap((day) => day.activities),
  ).slice(0, ACTIVITIES_NAMED),
});

export function goodAndBadWeeks(period: Period): WeekComparison {
  const all = weeksOf(period);
  const rated = all
    .flatMap((week) => {
      const fatigue = averageOf(week.days, 'fatigue');
      return fatigue && fatigue.days >= WEEK_NEEDS_DAYS ? [{ ...week, fatigue }] : [];
    })
    .sort((a, b) => a.fatigue.value - b.fatigue.value);
  const least = rated[0];
  const most = rated.at(-1);
  const weeks = rated.length;
  if (!least || !most || weeks < 2) return { state: 'too-few', weeks };

  const better = rated.filter((week) => canBeBest(week) && areApart(week, most));
  const best = better.find((week) => !isThin(week)) ?? better[0];
  const unranked = areApart(least, most) ? 'no-best' : 'similar';
  const first = best ?? least;
  const mostInCrash = all.reduce((a, b) => (b.daysInCrash >= a.daysInCrash ? b : a));
  const crashDaysShown = Math.max(first.daysInCrash, most.daysInCrash);
  return {
    state: best ? 'ranked' : unranked,
    weeks,
    best: described(period.diary, first),
    worst: described(period.diary, most),
    moreCrashDays: mostInCrash.daysInCrash > crashDaysShown ? mostInCrash : null,
  };
}
