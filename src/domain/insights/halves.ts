// Spoons used and symptoms side by side. Someone who paces well holds symptoms level by doing less,
// so the halves of a period are compared only where spoons used can be.
import type { SymptomType } from '../records/records';
import type { DateKey, DateRange } from '../time/days';
import { coversHalf } from './comparison';
import { type Average, averageOf, type Day, type Period } from './period';
import { symptomFigures, worstFirst } from './symptoms';

const SHORTEST_HALF = 3;

export interface Stretch {
  range: DateRange;
  spoons: Average | null;
  /** Some of its spoons are rough totals. */
  isRough: boolean;
  /** By the symptom's id. A half holds only those rated often enough to compare. */
  symptoms: Map<string, Average>;
}

export interface Halves {
  /** The two halves, or else the whole period. */
  stretches: Stretch[];
  /** The 0–10 scales that were rated: fatigue, then the worst first. */
  types: SymptomType[];
}

/** `unfinishedDay` has not yet used all its spoons, so they are left out. */
export function halvesOf(period: Period, unfinishedDay: DateKey, mayCompare: boolean): Halves {
  const { diary, days, range } = period;
  const finished = (part: readonly Day[]): Day[] => part.filter(({ date }) => date < unfinishedDay);
  const stretchOf = (part: readonly Day[]): Stretch => ({
    range: { from: part[0]?.date ?? range.from, to: part.at(-1)?.date ?? range.to },
    spoons: averageOf(finished(part), 'used'),
    isRough: finished(part).some((day) => day.isRough),
    symptoms: new Map(
      worstFirst(symptomFigures(diary, part))
        .filter(({ daysRated }) => part === days || coversHalf(daysRated, part.length))
        .map(({ type, average, daysRated }) => [type.id, { value: average, days: daysRated }]),
    ),
  });
  const isComparable = (half: readonly Day[]): boolean =>
    half.length >= SHORTEST_HALF &&
    coversHalf(averageOf(finished(half), 'used')?.days ?? 0, finished(half).length);

  const middle = Math.floor(days.length / 2);
  const halves = [days.slice(0, middle), days.slice(middle)];
  const parts = mayCompare && halves.every(isComparable) ? halves : [days];
  const types = worstFirst(symptomFigures(diary, days))
    .map(({ type }) => type)
    .sort((a, b) => Number(b.key === 'fatigue') - Number(a.key === 'fatigue'));
  return { stretches: parts.map(stretchOf), types };
}
