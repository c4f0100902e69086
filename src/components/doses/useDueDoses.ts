import { useMemo } from 'react';

import type { Dose } from '../../domain/medications/doses';
import { offeredDoses } from '../../domain/medications/offeredDoses';
import { isReminded } from '../../domain/reminders/isReminded';
import { useDiary } from '../../store/useDiary';

/** Which due doses a screen's bar calls for. `unnamed` is `reminded`, on a screen that others see. */
export type DueScope = 'reminded' | 'unnamed' | 'all' | 'none';

export function useDueDoses(scope: DueScope): Dose[] {
  const doses = useDiary((state) => state.dosesAroundNow);
  const now = useDiary((state) => state.now);
  const medications = useDiary((state) => state.diary.medications);
  const settings = useDiary((state) => state.diary.settings);
  return useMemo(() => {
    if (scope === 'none') return [];
    const ids = medications
      .filter((medication) => scope === 'all' || isReminded(medication, settings))
      .map(({ id }) => id);
    return offeredDoses(doses, now).filter((dose) => ids.includes(dose.medicationId));
  }, [scope, doses, now, medications, settings]);
}
