import type { Collection, Diary } from '../domain/records/records';
import { diaryStore, publish, storage } from './diaryStore';

/** The diary with every month of these collections loaded. Only for a caller whose turn it is. */
export async function withEveryMonthOf(collections: readonly Collection[]): Promise<Diary> {
  const stored = storage().documents();
  await storage().load(stored.filter(({ collection }) => collections.includes(collection)));
  publish();
  return diaryStore.getState().diary;
}
