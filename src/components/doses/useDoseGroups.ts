import { useMemo, useState } from 'react';

import { dosesOfTheDay } from '../../domain/medications/doseDay';
import { type Dose, isAnswered } from '../../domain/medications/doses';
import { callsAt, doseGroups, offeredDoses } from '../../domain/medications/offeredDoses';
import { useDiary } from '../../store/useDiary';

export interface DoseGroup {
  key: string;
  doses: Dose[];
  isUnfolded: boolean;
  toggle: () => void;
}

export interface GroupedDoses {
  groups: DoseGroup[];
  offered: Dose[];
}

/**
 * Today's doses by time. What was on offer at `arrivedAt` starts unfolded. A dose that falls due
 * later stays a line, so that nothing moves under the user's finger.
 */
export function useDoseGroups(arrivedAt: number): GroupedDoses & { hadOffer: boolean } {
  const now = useDiary((state) => state.now);
  const around = useDiary((state) => state.dosesAroundNow);
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({});
  const offered = useMemo(() => offeredDoses(around, now), [around, now]);
  const onArrival = useMemo(() => offeredDoses(around, arrivedAt), [around, arrivedAt]);
  const groups = doseGroups(dosesOfTheDay(around, now), onArrival).map((doses) => {
    const key = String(doses[0]?.dueAt);
    // A choice to fold or unfold lasts until the visit ends, or the group is answered or snoozed.
    const choice = [arrivedAt, key, doses.every(isAnswered), ...doses.map(callsAt)].join();
    const isUnfolded = choices[choice] ?? doses.some((dose) => onArrival.includes(dose));
    const toggle = (): void => setChoices({ ...choices, [choice]: !isUnfolded });
    return { key, doses, isUnfolded, toggle };
  });
  return { groups, offered, hadOffer: onArrival.length > 0 };
}
