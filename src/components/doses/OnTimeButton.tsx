import type { ReactElement } from 'react';

import { timeText } from '../../device/clockFormat';
import { type Dose, shownTime } from '../../domain/medications/doses';
import { mayHaveBeenOnTime } from '../../domain/medications/intakes';
import { markTakenOnTime } from '../../store/medications';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { Button } from '../ui/Button';

export const sayOnTime = (doses: readonly Dose[]): Promise<boolean> =>
  attempt(markTakenOnTime(doses.map((dose) => dose.key)), 'Saved as taken on time');

/** For those of these doses that were marked taken late. Nothing, if there are none. */
export function OnTimeButton({ doses }: { doses: readonly Dose[] }): ReactElement | null {
  const now = useDiary((state) => state.now);
  const late = doses.filter((dose) => dose.status === 'taken' && mayHaveBeenOnTime(dose, now));
  if (!late[0]) return null;
  return (
    <Button
      look="link"
      label="Set to on time"
      about={timeText(shownTime(late[0]))}
      onPress={() => sayOnTime(late)}
    />
  );
}
