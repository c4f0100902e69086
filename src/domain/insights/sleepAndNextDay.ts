import { type Average, averageOf, type Period } from './period';

export const REFRESHING = 6;
export const NIGHTS_NEEDED = 5;

export interface SleepAndNextDay {
  afterRefreshing: Average | null;
  afterOther: Average | null;
  /** Fatigue after refreshing nights, against the others. Under half a point is `similar`. */
  conclusion: 'too-few' | 'lower' | 'similar' | 'higher';
}

export function sleepAndNextDay({ days }: Period): SleepAndNextDay {
  const after = (refreshing: boolean): Average | null =>
    averageOf(
      days.filter(
        (day) => day.refreshment !== null && day.refreshment >= REFRESHING === refreshing,
      ),
      'fatigue',
    );
  const afterRefreshing = after(true);
  const afterOther = after(false);
  if (
    !afterRefreshing ||
    !afterOther ||
    Math.min(afterRefreshing.days, afterOther.days) < NIGHTS_NEEDED
  ) {
    return { afterRefreshing, afterOther, conclusion: 'too-few' };
  }
  const gap = afterRefreshing.value - afterOther.value;
  const conclusion = Math.abs(gap) < 0.5 ? 'similar' : gap < 0 ? 'lower' : 'higher';
  return { afterRefreshing, afterOther, conclusion };
}
