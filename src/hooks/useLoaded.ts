import { useEffect, useMemo } from 'react';

import type { DateRange } from '../domain/days';
import type { Collection } from '../domain/records';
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
