// What screens may read of the store. Monthly records are left out, since their months may not be
// loaded and would look "not logged". `useMonths` gives those.
import type { Collection, Diary } from '../domain/records/records';
import { type DiaryState, diaryStore } from './diaryStore';

export { rightNow, type Undo } from './diaryStore';

/** Stored whole, and so always in memory. */
export const SMALL_COLLECTIONS = [
  'settings',
  'pastDefaultBudgets',
  'activityTypes',
  'repeatingPlans',
  'symptomTypes',
  'crashes',
  'medications',
  'pastSchedules',
  'reminderPresses',
  'journalDrafts',
  'goals',
  'gaps',
] as const satisfies Collection[];

type SmallCollection = (typeof SMALL_COLLECTIONS)[number];
export type MonthlyCollection = Exclude<Collection, SmallCollection>;

/** The small collections, and these monthly ones. */
export type DiaryWith<C extends MonthlyCollection> = Pick<Diary, SmallCollection | C>;

export type VisibleState = Omit<DiaryState, 'diary'> & { diary: DiaryWith<never> };

interface ReadOnlyStore<State> {
  <Selected>(select: (state: State) => Selected): Selected;
  getState(): State;
  subscribe(listener: (state: State, before: State) => void): () => void;
}

export const useDiary: ReadOnlyStore<VisibleState> = diaryStore;
