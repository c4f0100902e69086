// One measure through a period: a point for each day, or for each week of a long range.
import { mean, withoutBlanks } from '../lists';
import type { Posture, SymptomType } from '../records/records';
import type { DateRange } from '../time/days';
import { posturesIn, pulsesOn } from './heartRate';
import type { Average, Day, DayMeasure, Period } from './period';
import { readingsOn } from './readings';
import { isDrawnByWeeks, weeksOf } from './weeks';

const ENOUGH_DAYS = 5;

export type Subject =
  | { kind: 'symptom'; type: SymptomType; posture: Posture | null }
  | { kind: Extract<DayMeasure, 'sleepMinutes' | 'refreshment' | 'used'> };

export interface Point extends DateRange {
  /** Null where nothing was logged. With no average to give, the highest reading. */
  value: number | null;
  /** The lowest reading, where there is no average. */
  low: number | null;
}

export interface Trend {
  subject: Subject;
  byWeeks: boolean;
  daysInRange: number;
  points: Point[];
  daysLogged: number;
  /** Too few days stand behind its figure for it to be shown without their number. */
  isThin: boolean;
  /** Null for heart rate with no posture, which has only a range. */
  average: Average | null;
  /** Of single readings. */
  min: number;
  max: number;
}

interface Stretch extends DateRange {
  days: Day[];
}

const stretchesOf = (period: Period): Stretch[] =>
  isDrawnByWeeks(period)
    ? weeksOf(period)
    : period.days.map((day) => ({ from: day.date, to: day.date, days: [day] }));

function readingsOf(subject: Subject, day: Day): number[] {
  if (subject.kind !== 'symptom') return withoutBlanks([day[subject.kind]]);
  const { type, posture } = subject;
  if (type.kind === 'bpm') return pulsesOn(day, type.id, posture);
  return readingsOn(day, type.id).map((entry) => entry.value);
}

export const isPulse = (subject: Subject): boolean =>
  subject.kind === 'symptom' && subject.type.kind === 'bpm';

const lowest = (values: number[]): number => values.reduce((a, b) => Math.min(a, b));
const highest = (values: number[]): number => values.reduce((a, b) => Math.max(a, b));
const dailyMeans = (daily: number[][]): number[] => withoutBlanks(daily.map(mean));

function trendOf(period: Period, stretches: Stretch[], subject: Subject): Trend | null {
  const isRangeOnly = subject.kind === 'symptom' && isPulse(subject) && !subject.posture;
  const everyDay: number[][] = [];
  const points = stretches.map(({ from, to, days }): Point => {
    const daily = days.map((day) => readingsOf(subject, day)).filter((values) => values.length);
    everyDay.push(...daily);
    return isRangeOnly && daily.length
      ? { from, to, value: highest(daily.flat()), low: lowest(daily.flat()) }
      : { from, to, value: mean(dailyMeans(daily)), low: null };
  });
  const value = mean(dailyMeans(everyDay));
  if (value === null) return null;
  const readings = everyDay.flat();
  return {
    subject,
    byWeeks: isDrawnByWeeks(period),
    daysInRange: period.days.length,
    points,
    daysLogged: everyDay.length,
    isThin: everyDay.length < ENOUGH_DAYS,
    average: isRangeOnly ? null : { value, days: everyDay.length },
    min: lowest(readings),
    max: highest(readings),
  };
}

/** Those of the subjects that were logged in the period. */
export function trendsOf(period: Period, subjects: readonly Subject[]): Trend[] {
  const stretches = stretchesOf(period);
  return withoutBlanks(subjects.map((subject) => trendOf(period, stretches, subject)));
}

/** Each symptom that was rated, in the library's order, and heart rate once for each posture. */
export function ratedSubjects({ diary, days }: Period): Extract<Subject, { kind: 'symptom' }>[] {
  return diary.symptomTypes
    .filter((type) => days.some((day) => readingsOn(day, type.id).length))
    .flatMap((type) => {
      const postures = type.kind === 'bpm' ? posturesIn(days, type.id) : [null];
      return postures.map((posture) => ({ kind: 'symptom' as const, type, posture }));
    });
}

export interface CrashWeek extends DateRange {
  /** Null for a week with nothing logged, which may still have held a crash. */
  started: number | null;
  daysInCrash: number;
}

const isKnown = (day: Day): boolean => day.logged || day.inCrash || day.sleeps.length > 0;

export const crashWeeks = (period: Period): CrashWeek[] =>
  weeksOf(period).map(({ from, to, days, crashesStarted, daysInCrash }) => ({
    from,
    to,
    started: days.some(isKnown) ? crashesStarted : null,
    daysInCrash,
  }));
