import { groupBy, mean } from '../lists';
import { higherIsBetter } from '../records/libraries';
import type { Diary, SymptomType } from '../records/records';
import { type Average, averageOf, type Day } from './period';

export interface SymptomFigures {
  type: SymptomType;
  /** Taken per day first, then across days. */
  average: number;
  min: number;
  max: number;
  daysRated: number;
}

/** Each symptom rated on these days, in the library's order. */
export function symptomFigures(diary: Diary, days: readonly Day[]): SymptomFigures[] {
  const daily = days.map((day) => groupBy(day.symptoms, (entry) => entry.typeId));
  return diary.symptomTypes.flatMap((type) => {
    const ratings = daily.flatMap((byType) => {
      const entries = byType.get(type.id);
      return entries ? [entries.map((entry) => entry.value)] : [];
    });
    const average = mean(ratings.map((values) => mean(values) ?? 0));
    if (average === null) return [];
    const all = ratings.flat();
    const min = all.reduce((a, b) => Math.min(a, b));
    const max = all.reduce((a, b) => Math.max(a, b));
    return [{ type, average, min, max, daysRated: ratings.length }];
  });
}

/** The 0–10 scales, furthest from their good end first. */
export function worstFirst(figures: readonly SymptomFigures[]): SymptomFigures[] {
  const burden = ({ type, average }: SymptomFigures): number =>
    higherIsBetter(type) ? 10 - average : average;
  return figures.filter(({ type }) => type.kind === 'scale').sort((a, b) => burden(b) - burden(a));
}

/** Two stretches are compared only when each was rated on half its days. */
export const isComparable = (daysRated: number, days: number): boolean =>
  days > 0 && daysRated * 2 >= days;

export function fatigueChange(
  before: readonly Day[],
  after: readonly Day[],
): { before: Average; after: Average } | null {
  const a = averageOf(before, 'fatigue');
  const b = averageOf(after, 'fatigue');
  if (!a || !b || !isComparable(a.days, before.length) || !isComparable(b.days, after.length))
    return null;
  return { before: a, after: b };
}
