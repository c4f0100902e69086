// Heart rate is kept apart by posture: an average of lying and standing describes neither.
import { mean, median, withoutBlanks } from '../lists';
import { type Diary, type Posture, POSTURES, type SymptomEntry } from '../records/records';
import { MINUTE } from '../time/days';
import type { Average, Day } from './period';
import { readingsOn } from './readings';

/** A standing reading pairs with a lying one up to this long before it. */
export const PAIR_MINUTES = 15;

export interface PostureFigures {
  /** Null for readings that were given none. */
  posture: Posture | null;
  daysRated: number;
  min: number;
  max: number;
  /** Taken per day first. Null with no posture, where only the range means anything. */
  average: Average | null;
}

const postureOf = (entry: SymptomEntry): Posture | null => entry.posture ?? null;

export const pulsesOn = (day: Day, typeId: string, posture: Posture | null): number[] =>
  readingsOn(day, typeId)
    .filter((entry) => postureOf(entry) === posture)
    .map((entry) => entry.value);

/** Each posture that has a reading of this bpm symptom. */
export function posturesIn(days: readonly Day[], typeId: string): (Posture | null)[] {
  const given = new Set(days.flatMap((day) => readingsOn(day, typeId)).map(postureOf));
  return [...POSTURES, null].filter((posture) => given.has(posture));
}

export function byPosture(days: readonly Day[], typeId: string): PostureFigures[] {
  return posturesIn(days, typeId).flatMap((posture) => {
    const daily = days.map((day) => pulsesOn(day, typeId, posture));
    const dailyMeans = withoutBlanks(daily.map(mean));
    const value = mean(dailyMeans);
    if (value === null) return [];
    const all = daily.flat();
    return {
      posture,
      daysRated: dailyMeans.length,
      min: all.reduce((a, b) => Math.min(a, b)),
      max: all.reduce((a, b) => Math.max(a, b)),
      average: posture && { value, days: dailyMeans.length },
    };
  });
}

export interface Pair {
  lying: SymptomEntry;
  standing: SymptomEntry;
  rise: number;
}

/**
 * Each standing reading, with the latest lying one shortly before it. A reading filled in
 * afterwards has no real time, so it is in no pair.
 */
export function pairsOf(days: readonly Day[], typeId: string): Pair[] {
  const timed = days.flatMap((day) => readingsOn(day, typeId)).filter((entry) => !entry.untimed);
  const isStanding = (entry: SymptomEntry): number => Number(entry.posture === 'standing');
  const inOrder = timed
    .map((entry) => ({ entry, moment: Date.parse(entry.at) }))
    .sort((a, b) => a.moment - b.moment || isStanding(a.entry) - isStanding(b.entry));
  const pairs: Pair[] = [];
  let lying: (typeof inOrder)[number] | undefined;
  for (const reading of inOrder) {
    const { entry, moment } = reading;
    if (entry.posture === 'lying') lying = reading;
    if (entry.posture === 'standing' && lying && moment - lying.moment <= PAIR_MINUTES * MINUTE) {
      pairs.push({ lying: lying.entry, standing: entry, rise: entry.value - lying.entry.value });
    }
  }
  return pairs;
}

export interface Rise {
  pairs: number;
  /** The median, in beats a minute. */
  typical: number;
}

export function riseOf(days: readonly Day[], typeId: string): Rise | null {
  const rises = pairsOf(days, typeId).map((pair) => pair.rise);
  const typical = median(rises);
  return typical === null ? null : { pairs: rises.length, typical };
}

/** The rise on standing in the built-in heart rate. */
export function heartRateRise(diary: Diary, days: readonly Day[]): Rise | null {
  const type = diary.symptomTypes.find(({ key }) => key === 'heartRate');
  return type ? riseOf(days, type.id) : null;
}
