import { useEffect, useMemo, useState } from 'react';

import type { Collection, Diary } from '../domain/records/records';
import type { DateRange } from '../domain/time/days';
import { type DocumentName, documentsFor } from '../storage/documents';
import { isLoaded, load, useDiary } from '../store/diaryStore';
import { showError } from '../store/toast';

/** `names` must keep its identity between renders. */
export function useLoadedDocuments(names: readonly DocumentName[]): boolean {
  const loaded = useDiary(() => isLoaded(names));
  useEffect(() => {
    if (!loaded) load(names).catch(showError);
  }, [loaded, names]);
  return loaded;
}

/** Loads the months that a range touches. True once they are in the store. */
export function useLoaded(collections: readonly Collection[], { from, to }: DateRange): boolean {
  return useLoadedDocuments(
    useMemo(() => documentsFor(collections, { from, to }), [collections, from, to]),
  );
}

/**
 * The diary once these documents are in it. It changes with a save, but not when other months load,
 * so that figures are not worked out again for nothing.
 */
export function useSnapshot(names: readonly DocumentName[]): Diary | null {
  const loaded = useLoadedDocuments(names);
  const revision = useDiary((state) => state.revision);
  const [taken, setTaken] = useState<{ names: unknown; revision: number; diary: Diary } | null>(
    null,
  );
  const isCurrent = taken?.names === names && taken.revision === revision;
  if (loaded && !isCurrent) setTaken({ names, revision, diary: useDiary.getState().diary });
  return isCurrent ? taken.diary : null;
}
