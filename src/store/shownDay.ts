// Which day the home screen shows.
import { create } from 'zustand';

import type { DateKey } from '../domain/time/days';
import { diaryStore } from './diaryStore';

/** What Insights is showing: its range, and any month of the calendar that is open. */
export interface InsightsView {
  days: number;
  month?: string;
}

interface ChosenDay {
  /** Null stands for today, so that the screen follows the day's turn. */
  date: DateKey | null;
  /** Set from opening a day in Insights until going home. */
  origin: InsightsView | null;
}

const useChosenDay = create<ChosenDay>(() => ({ date: null, origin: null }));

export const showToday = (): void => useChosenDay.setState({ date: null, origin: null });

export function showDay(date: DateKey, origin?: InsightsView): void {
  if (date === diaryStore.getState().today) showToday();
  else useChosenDay.setState({ date });
  if (origin) useChosenDay.setState({ origin });
}

export const insightsLeft = (): InsightsView | null => useChosenDay.getState().origin;

export const useIsFromInsights = (): boolean => useChosenDay(({ origin }) => origin !== null);

export function useShownDay(): DateKey {
  const today = diaryStore((state) => state.today);
  return useChosenDay((chosen) => chosen.date) ?? today;
}

diaryStore.subscribe((state, before) => {
  const isAnotherDiary = state.openings !== before.openings;
  if (isAnotherDiary || state.today === useChosenDay.getState().date) showToday();
});
