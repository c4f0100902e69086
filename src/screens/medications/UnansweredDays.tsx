import type { ReactElement } from 'react';

import { useDosesIn } from '../../components/doses/useDosesIn';
import { Button } from '../../components/ui/Button';
import { dateAt, rangeEnding, shiftDate } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';

/** Older doses are hard to remember, so the line does not ask about them. */
const DAYS_BACK = 7;

/** One quiet line, with no count. */
export function UnansweredDays(): ReactElement | null {
  const yesterday = useDiary((state) => shiftDate(dateAt(state.now), -1));
  const doses = useDosesIn(rangeEnding(yesterday, DAYS_BACK));
  if (!doses.some((dose) => dose.status === 'missed')) return null;
  return (
    <Button
      look="link"
      label="Fill in earlier days"
      onPress={() => open('DoseHistory', { unanswered: true })}
    />
  );
}
