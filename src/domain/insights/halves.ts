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

function stretchOf({ diary, range }: Period, days: readonly Day[], spoonDays = days): Stretch {
  return {
    range: { from: days[0]?.date ?? range.from, to: days.at(-1)?.date ?? range.to },
    spoons: averageOf(spoonDays, 'used'),
    isRough: spoonDays.some((day) => day.isRough),
    symptoms: new Map(
      worstFirst(symptomFigures(diary, days)).map(({ type, average, daysRated }) => [
        type.id,
        { value: average, days: daysRated },
      ]),
    ),
  };
}

/** Null if its spoons were logged on too few days to compare. */
function halfOf(period: Period, days: readonly Day[], unfinishedDay: DateKey): Stretch | null {
  const finished = days.filter(({ date }) => date < unfinishedDay);
  const half = stretchOf(period, days, finished);
  if (days.length < SHORTEST_HALF || !coversHalf(half.spoons?.days ?? 0, finished.length)) {
    return null;
  }
  const ratedEnough = [...half.symptoms].filter(([, rated]) => coversHalf(rated.days, days.length));
  return { ...half, symptoms: new Map(ratedEnough) };
}

/** `unfinishedDay` has not yet used all its spoons, so a half leaves them out. */
export function halvesOf(period: Period, unfinishedDay: DateKey, showsSpoons: boolean): Halves {
  const { diary, days } = period;
  const middle = Math.floor(days.length / 2);
  const first = showsSpoons && halfOf(period, days.slice(0, middle), unfinishedDay);
  const second = first && halfOf(period, days.slice(middle), unfinishedDay);
  const types = worstFirst(symptomFigures(diary, days))
    .map(({ type }) => type)
    .sort((a, b) => Number(b.key === 'fatigue') - Number(a.key === 'fatigue'));
  return { stretches: first && second ? [first, second] : [stretchOf(period, days)], types };
}
