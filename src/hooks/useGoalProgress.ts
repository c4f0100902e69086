import type { Diary } from '../domain/records/records';
import { type DateKey, rangeEnding } from '../domain/time/days';
import { useMonths } from './useMonths';

const SOURCES = ['goalProgress'] as const;

/** The counts for the day, week and month of this date, and for one-off goals. */
export const useGoalProgress = (date: DateKey): Diary['goalProgress'] | null =>
  useMonths(SOURCES, rangeEnding(date, 7), (diary) => diary.goalProgress);
