// Was fatigue different after refreshing nights? docs/findings.md gives the method.
import { mean, withoutBlanks } from '../lists';
import { weekdayOf } from '../time/days';
import { LEAST_DIFFERENCE, ROUNDING_MARGIN } from './comparison';
import { adjustedGap, type Observation } from './leastSquares';
import { type Average, averageOf, type Day, type Period } from './period';
import { windowMeans } from './windowMeans';

export const REFRESHING = 6;
export const NIGHTS_NEEDED = 5;
const DAYS_AROUND = 4;
const SATURDAY = 6;
/** In standard errors. */
const STRENGTH_NEEDED = { usual: 2.6, doubtful: 3.2 };
/** Fewer nights are more often chance, and a diary with more has been looked at many times. */
const USUAL_NIGHTS = { fewest: 40, most: 110 };

/** Fatigue after refreshing nights, against the others. */
export type SleepPattern = 'lower' | 'higher';
export type SleepConclusion = SleepPattern | 'unclear' | 'too-few-days';

export const isPattern = (conclusion: SleepConclusion): conclusion is SleepPattern =>
  conclusion === 'lower' || conclusion === 'higher';

export interface SleepAndNextDay {
  /** Fatigue on the wake date. Its `days` is the number of nights. */
  afterRefreshing: Average | null;
  afterOther: Average | null;
  /** Spoons used on those same days, where they were logged. */
  usedAfterRefreshing: Average | null;
  usedAfterOther: Average | null;
  /** What these days alone suggest. A pattern must pass `sleepConclusion` before it is shown. */
  suggestion: SleepConclusion;
}

/** 1 after a refreshing night, 0 after any other, and null with no night logged. */
const refreshingMark = ({ refreshment }: Day): number | null =>
  refreshment === null ? null : Number(refreshment >= REFRESHING);

/** Sleep and fatigue both worsen in a bad spell, so each night is set against those around it. */
function comparableNights(days: readonly Day[]): Observation[] {
  const fatigueIn = windowMeans(days.map((day) => day.fatigue));
  const usualFatigue = fatigueIn(0, days.length) ?? 0;
  const marks = days.map(refreshingMark);
  const usualMark = mean(withoutBlanks(marks)) ?? 0;
  return days.flatMap(({ date, fatigue }, index) => {
    if (marks[index] === null || fatigue === null) return [];
    const fatigueAfter = fatigueIn(index + 1, index + DAYS_AROUND);
    const before = fatigueIn(index - DAYS_AROUND, index - 1) ?? fatigueAfter ?? usualFatigue;
    const after = fatigueAfter ?? before;
    const controls = [
      days[index - 1]?.fatigue ?? before,
      days[index + 1]?.fatigue ?? after,
      before + after,
      (marks[index - 1] ?? usualMark) + (marks[index + 1] ?? usualMark),
      Number(weekdayOf(date) >= SATURDAY),
    ];
    return [{ isFlagged: marks[index] === 1, outcome: fatigue, controls }];
  });
}

function isBeyondChance(pattern: SleepPattern, days: readonly Day[]): boolean {
  const nights = comparableNights(days);
  const strength = adjustedGap(nights)?.strength ?? 0;
  // Worse fatigue after better sleep is the less likely of the two.
  if (pattern === 'higher') return strength >= STRENGTH_NEEDED.doubtful;
  const isUsual = nights.length >= USUAL_NIGHTS.fewest && nights.length <= USUAL_NIGHTS.most;
  return -strength >= (isUsual ? STRENGTH_NEEDED.usual : STRENGTH_NEEDED.doubtful);
}

function suggestionFrom(
  days: readonly Day[],
  afterRefreshing: Average | null,
  afterOther: Average | null,
): SleepConclusion {
  if (!afterRefreshing || !afterOther) return 'too-few-days';
  if (Math.min(afterRefreshing.days, afterOther.days) < NIGHTS_NEEDED) return 'too-few-days';
  // A conclusion never contradicts the two averages that are shown with it.
  const shownGap = afterRefreshing.value - afterOther.value;
  if (Math.abs(shownGap) < LEAST_DIFFERENCE - ROUNDING_MARGIN) return 'unclear';
  const pattern = shownGap < 0 ? 'lower' : 'higher';
  return isBeyondChance(pattern, days) ? pattern : 'unclear';
}

export function sleepAndNextDay({ days }: Pick<Period, 'days'>): SleepAndNextDay {
  const rated = days.filter((day) => day.fatigue !== null);
  const refreshing = rated.filter((day) => refreshingMark(day) === 1);
  const other = rated.filter((day) => refreshingMark(day) === 0);
  const afterRefreshing = averageOf(refreshing, 'fatigue');
  const afterOther = averageOf(other, 'fatigue');
  return {
    afterRefreshing,
    afterOther,
    usedAfterRefreshing: averageOf(refreshing, 'used'),
    usedAfterOther: averageOf(other, 'used'),
    suggestion: suggestionFrom(days, afterRefreshing, afterOther),
  };
}

/** Some stretch of a long diary will show a pattern by chance, so the year must bear it out. */
export function sleepConclusion(
  suggestion: SleepConclusion,
  year: Pick<Period, 'days'>,
): SleepConclusion {
  if (!isPattern(suggestion)) return suggestion;
  return isBeyondChance(suggestion, year.days) ? suggestion : 'unclear';
}
