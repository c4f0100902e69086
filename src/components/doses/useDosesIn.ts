import { useMemo } from 'react';

import { type Dose, dosesIn } from '../../domain/medications/doses';
import type { DateRange } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { useDiary } from '../../store/useDiary';

const SOURCES = ['doseEvents'] as const;

/** Empty until their months have loaded. A save of anything else recomputes nothing. */
export function useDosesIn({ from, to }: DateRange): Dose[] {
  const now = useDiary((state) => state.now);
  const diary = useMonths(
    SOURCES,
    { from, to },
    ({ medications, pastSchedules, doseEvents, gaps }) => ({
      medications,
      pastSchedules,
      doseEvents,
      gaps,
    }),
  );
  return useMemo(() => (diary ? dosesIn(diary, { from, to }, now) : []), [diary, from, to, now]);
}
