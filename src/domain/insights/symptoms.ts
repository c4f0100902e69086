import { mean } from '../lists';
import { higherIsBetter } from '../records/libraries';
import type { Diary, SymptomType } from '../records/records';
import { KIND_STARTS_AT, kindOf } from './dayKinds';
import { posturesIn } from './heartRate';
import type { Day } from './period';
import { readingsOn } from './readings';

export interface SymptomFigures {
  type: SymptomType;
  /** Taken per day first, then across days. Null for heart rate in more than one posture. */
  average: number | null;
  min: number;
  max: number;
  daysRated: number;
}

export type ScaleFigures = SymptomFigures & { average: number };

const isScale = (figures: SymptomFigures): figures is ScaleFigures => figures.type.kind === 'scale';

/** Each symptom rated on these days, in the library's order. */
export function symptomFigures(diary: Diary, days: readonly Day[]): SymptomFigures[] {
  return diary.symptomTypes.flatMap((type) => {
    const ratings = days
      .map((day) => readingsOn(day, type.id))
      .filter((entries) => entries.length)
      .map((entries) => entries.map((entry) => entry.value));
    const average = mean(ratings.map((values) => mean(values) ?? 0));
    if (average === null) return [];
    const all = ratings.flat();
    const min = all.reduce((a, b) => Math.min(a, b));
    const max = all.reduce((a, b) => Math.max(a, b));
    const mixesPostures = type.kind === 'bpm' && posturesIn(days, type.id).length > 1;
    return [{ type, average: mixesPostures ? null : average, min, max, daysRated: ratings.length }];
  });
}

/** The 0–10 scales, furthest from their good end first. */
export function worstFirst(figures: readonly SymptomFigures[]): ScaleFigures[] {
  const burden = ({ type, average }: ScaleFigures): number =>
    higherIsBetter(type) ? 10 - average : average;
  return figures.filter(isScale).sort((a, b) => burden(b) - burden(a));
}

export const HIGH_FATIGUE = Math.ceil(KIND_STARTS_AT.veryHard);

/** By each day's mean to the nearest whole number, as on the calendar, but in a crash or not. */
export const highFatigueDays = (days: readonly Day[]): number =>
  days.filter((day) => kindOf({ ...day, inCrash: false }) === 'very-hard').length;
