import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Diary } from '../domain/records/records';
import type { DateRange } from '../domain/time/days';
import { type DocumentName, documentsFor } from '../storage/documents';
import { type DiaryState, diaryStore, isLoaded, load } from '../store/diaryStore';
import { showError } from '../store/toast';
import type { DiaryWith, MonthlyCollection } from '../store/useDiary';

/** A load matters only if it found that records were lost. */
const isSameDiary = (a: DiaryState, b: DiaryState): boolean =>
  a.revision === b.revision && a.openings === b.openings && a.diary.gaps === b.diary.gaps;

/** Gives the same diary until the next save, so that loading other months recomputes nothing. */
function snapshotsOf(names: readonly DocumentName[]): (state: DiaryState) => Diary | null {
  let taken: DiaryState | undefined;
  return (state) => {
    if (!isLoaded(names)) return null;
    if (!taken || !isSameDiary(taken, state)) taken = state;
    return taken.diary;
  };
}

/**
 * The only way to monthly records. Loads the months that the range touches, and gives null until
 * they are there. Today's are always loaded, so they come with the first render.
 *
 * `collections` should be a constant. Its lists may also hold records from outside the range.
 * The component redraws only when what `select` returns has changed, compared shallowly.
 */
export function useMonths<C extends MonthlyCollection, Selected>(
  collections: readonly C[],
  { from, to }: DateRange,
  select: (diary: DiaryWith<C>) => Selected,
): Selected | null {
  const names = useMemo(() => documentsFor(collections, { from, to }), [collections, from, to]);
  const snapshotIn = useMemo(() => snapshotsOf(names), [names]);
  const areLoaded = diaryStore(() => isLoaded(names));
  useEffect(() => {
    if (!areLoaded) load(names).catch(showError);
  }, [areLoaded, names]);
  return diaryStore(
    useShallow((state) => {
      const diary = snapshotIn(state);
      return diary && select(diary);
    }),
  );
}

/** For rules that take a whole diary. Of its monthly records, only these are sure to be loaded. */
export function useDiaryOver(
  collections: readonly MonthlyCollection[],
  range: DateRange,
): Diary | null {
  return useMonths(collections, range, (diary) => diary);
}
