import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Collection } from '../domain/records/records';
import { isLoaded, monthsWith, useDiary } from '../store/diaryStore';
import { useLoadedDocuments } from './useLoaded';

export interface NewestMonths {
  /** Records dated from this month on are all loaded. */
  since: string;
  loading: boolean;
  /** Absent once there is nothing earlier. */
  showEarlier?: () => void;
}

/** Loads a history one month at a time, from the newest back. */
export function useNewestMonths(collections: readonly Collection[]): NewestMonths {
  const [depth, setDepth] = useState(1);
  const months = useDiary(useShallow(() => monthsWith(collections)));
  const names = useMemo(
    () =>
      months
        .slice(0, depth)
        .flatMap((shard) => collections.map((collection) => ({ collection, shard }))),
    [collections, depth, months],
  );
  const loading = !useLoadedDocuments(names);
  const missing = names.find((name) => !isLoaded([name]));
  const shown = missing ? months.indexOf(missing.shard) : Math.min(depth, months.length);
  return {
    since: months[shown - 1] ?? '9999',
    loading,
    showEarlier: depth < months.length && !loading ? () => setDepth(depth + 1) : undefined,
  };
}
