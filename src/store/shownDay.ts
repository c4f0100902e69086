// Which day the home screen shows.
import { create } from 'zustand';

import type { DateKey } from '../domain/time/days';
import { diaryStore } from './diaryStore';

/** Null stands for today, so that the screen follows the day's turn. */
const useChosenDay = create<{ date: DateKey | null }>(() => ({ date: null }));

export const showToday = (): void => useChosenDay.setState({ date: null });

export const showDay = (date: DateKey): void =>
  useChosenDay.setState({ date: date === diaryStore.getState().today ? null : date });

export function useShownDay(): DateKey {
  const today = diaryStore((state) => state.today);
  return useChosenDay((chosen) => chosen.date) ?? today;
}

diaryStore.subscribe((state, before) => {
  const isAnotherDiary = state.openings !== before.openings;
  if (isAnotherDiary || state.today === useChosenDay.getState().date) showToday();
});
