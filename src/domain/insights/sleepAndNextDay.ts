import { type Direction, directionOf } from './comparison';
import { type Average, averageOf, type Period } from './period';

export const REFRESHING = 6;
export const NIGHTS_NEEDED = 5;

export interface SleepAndNextDay {
  afterRefreshing: Average | null;
  afterOther: Average | null;
  /** Fatigue after refreshing nights, against the others. */
  conclusion: 'too-few' | Direction;
}

const hasEnoughNights = (fatigue: Average | null): fatigue is Average =>
  fatigue !== null && fatigue.days >= NIGHTS_NEEDED;

export function sleepAndNextDay({ days }: Period): SleepAndNextDay {
  const fatigueAfter = (matches: (refreshment: number) => boolean): Average | null =>
    averageOf(
      days.filter(({ refreshment }) => refreshment !== null && matches(refreshment)),
      'fatigue',
    );
  const afterRefreshing = fatigueAfter((refreshment) => refreshment >= REFRESHING);
  const afterOther = fatigueAfter((refreshment) => refreshment < REFRESHING);
  const conclusion =
    hasEnoughNights(afterRefreshing) && hasEnoughNights(afterOther)
      ? directionOf(afterRefreshing.value, afterOther.value)
      : 'too-few';
  return { afterRefreshing, afterOther, conclusion };
}
