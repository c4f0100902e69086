import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { ButtonRow, Card } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { weekdayDate } from '../../domain/time/dateText';
import { dateAt, type DateKey } from '../../domain/time/days';
import type { Tense } from '../../domain/time/tense';
import { open } from '../../routes/routes';
import { useSetting } from '../../store/settings';
import { useDiary } from '../../store/useDiary';
import { ROUGH_TOTAL_NAME } from '../../wording/dayTotals';
import { editBudget } from './editBudget';
import { editRoughTotal } from './editRoughTotal';
import { FavouriteButtons } from './FavouriteButtons';
import { Meter } from './Meter';

const LABELS: Record<Tense, { add: string; budget: string }> = {
  past: { add: 'Add activities', budget: "Edit this day's budget" },
  present: { add: 'Add activity', budget: "Edit today's budget" },
  future: { add: 'Plan an activity', budget: "Edit this day's budget" },
};

/** In the small hours, or after travel west, says which day the meter is counting. */
function LateNightHint(): ReactElement | null {
  const day = useDiary(({ now, today }) => today !== dateAt(now) && today);
  const startsAt = useSetting('dayStartsAt');
  const isAhead = useDiary(({ now, today }) => today > dateAt(now));
  if (!day) return null;
  const why = isAhead ? 'which you have already begun' : `until ${timeText(startsAt)}`;
  return <Hint>{`Counting ${weekdayDate(day)}, ${why}.`}</Hint>;
}

export function SpoonCard({ date, tense }: { date: DateKey; tense: Tense }): ReactElement {
  const labels = LABELS[tense];
  const isToday = tense === 'present';
  // Without a date, the picker follows the day's turn.
  const pick = (): void => open('ActivityPicker', isToday ? {} : { date });
  return (
    <Card>
      <Meter date={date} tense={tense} />
      {isToday && <FavouriteButtons />}
      <ButtonRow across={3}>
        <Button look="main" label={labels.add} onPress={pick} />
        {tense === 'past' && (
          <Button label={ROUGH_TOTAL_NAME} onPress={() => editRoughTotal(date)} />
        )}
        <Button look="link" label={labels.budget} onPress={() => editBudget(date)} />
      </ButtonRow>
      {isToday && <LateNightHint />}
    </Card>
  );
}
