// Was fatigue different after refreshing nights? docs/findings.md gives the method.
import { weekdayOf } from '../time/days';
import { LEAST_DIFFERENCE, ROUNDING_MARGIN } from './comparison';
import { adjustedGap, type Observation } from './leastSquares';
import { type Average, averageOf, type Day, type Period } from './period';
import { windowMeans } from './windowMeans';

export const REFRESHING = 6;
export const NIGHTS_NEEDED = 5;
const DAYS_AROUND = 4;
const SATURDAY = 6;
/** Standard errors. */
const STRENGTH_NEEDED = 2.8;

export interface SleepAndNextDay {
  /** Fatigue on the wake date. Its `days` is the number of nights. */
  afterRefreshing: Average | null;
  afterOther: Average | null;
  /** Spoons used on those same days, where they were logged. */
  usedAfterRefreshing: Average | null;
  usedAfterOther: Average | null;
  /** Fatigue after refreshing nights, against the others. */
  conclusion: 'lower' | 'higher' | 'unclear' | 'too-few-days';
}

const wasRefreshing = ({ refreshment }: Day): boolean | null =>
  refreshment === null ? null : refreshment >= REFRESHING;

/** Sleep and fatigue both worsen in a bad spell, so each night is set against those around it. */
function comparableNights(days: readonly Day[]): Observation[] {
  const fatigueIn = windowMeans(days.map((day) => day.fatigue));
  const refreshmentIn = windowMeans(days.map((day) => day.refreshment));
  const usualFatigue = fatigueIn(0, days.length) ?? 0;
  const usualRefreshment = refreshmentIn(0, days.length) ?? 0;
  return days.flatMap((day, index) => {
    const isFlagged = wasRefreshing(day);
    if (isFlagged === null || day.fatigue === null) return [];
    const fatigueBefore = fatigueIn(index - DAYS_AROUND, index - 1);
    const fatigueAfter = fatigueIn(index + 1, index + DAYS_AROUND);
    const refreshmentBefore = refreshmentIn(index - DAYS_AROUND, index - 1);
    const refreshmentAfter = refreshmentIn(index + 1, index + DAYS_AROUND);
    const before = fatigueBefore ?? fatigueAfter ?? usualFatigue;
    const after = fatigueAfter ?? before;
    const controls = [
      days[index - 1]?.fatigue ?? before,
      days[index + 1]?.fatigue ?? after,
      before + after,
      (refreshmentBefore ?? refreshmentAfter ?? usualRefreshment) +
        (refreshmentAfter ?? refreshmentBefore ?? usualRefreshment),
      Number(weekdayOf(day.date) >= SATURDAY),
    ];
    return [{ isFlagged, outcome: day.fatigue, controls }];
  });
}

function conclusionFrom(
  days: readonly Day[],
  afterRefreshing: Average | null,
  afterOther: Average | null,
): SleepAndNextDay['conclusion'] {
  if (!afterRefreshing || !afterOther) return 'too-few-days';
  if (Math.min(afterRefreshing.days, afterOther.days) < NIGHTS_NEEDED) return 'too-few-days';
  // A conclusion never contradicts the two averages that are shown with it.
  const shownGap = afterRefreshing.value - afterOther.value;
  if (Math.abs(shownGap) < LEAST_DIFFERENCE - ROUNDING_MARGIN) return 'unclear';
  const strength = adjustedGap(comparableNights(days))?.strength ?? 0;
  if (strength * Math.sign(shownGap) < STRENGTH_NEEDED) return 'unclear';
  return shownGap < 0 ? 'lower' : 'higher';
}

export function sleepAndNextDay({ days }: Pick<Period, 'days'>): SleepAndNextDay {
  const rated = days.filter((day) => day.fatigue !== null);
  const refreshing = rated.filter((day) => wasRefreshing(day) === true);
  const other = rated.filter((day) => wasRefreshing(day) === false);
  const afterRefreshing = averageOf(refreshing, 'fatigue');
  const afterOther = averageOf(other, 'fatigue');
  return {
    afterRefreshing,
    afterOther,
    usedAfterRefreshing: averageOf(refreshing, 'used'),
    usedAfterOther: averageOf(other, 'used'),
    conclusion: conclusionFrom(days, afterRefreshing, afterOther),
  };
}
