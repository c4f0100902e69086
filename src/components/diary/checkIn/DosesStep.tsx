import { type ReactElement, useState } from 'react';

import type { Dose } from '../../../domain/medications/doses';
import { offeredDoses } from '../../../domain/medications/offeredDoses';
import { type DateKey, rangeAround } from '../../../domain/time/days';
import { useDiary } from '../../../store/useDiary';
import { DoseChecklist } from '../../doses/DoseChecklist';
import { useDosesIn } from '../../doses/useDosesIn';
import type { Sheet } from '../../overlays/sheets';
import { Hint } from '../../ui/Text';

/** A dose that is not due yet, but is nearer than the one that is, is asked about first. */
function keysToAsk(doses: readonly Dose[], date: DateKey): string[] {
  const { dosesAroundNow, now, today } = useDiary.getState();
  const offered = date === today ? offeredDoses(dosesAroundNow, now) : [];
  return [...offered.filter((dose) => dose.dueAt > now), ...doses].map(({ key }) => key);
}

interface Props {
  doses: readonly Dose[];
  date: DateKey;
  sheet: Sheet;
}

/** Always the last step. It records what happened, and gives no advice on a dose not taken. */
export function DosesStep({ doses, date, sheet }: Props): ReactElement {
  const [keys] = useState(() => keysToAsk(doses, date));
  const nearby = useDosesIn(rangeAround(date, 1, 1));
  const asked = keys.flatMap((key) => nearby.filter((dose) => dose.key === key));
  return (
    <>
      <Hint>Any that you leave stay unanswered.</Hint>
      <DoseChecklist doses={asked} date={date} onDone={sheet.close} />
    </>
  );
}
