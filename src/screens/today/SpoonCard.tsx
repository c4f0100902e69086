import type { ReactElement } from 'react';

import { spoonMeter } from '../../charts/spoons';
import { Button } from '../../components/ui/Button';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { ButtonRow, Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { withoutBlanks } from '../../domain/lists';
import { isLow, type SpoonBalance } from '../../domain/spoons/spoons';
import { weekdayDate } from '../../domain/time/dateText';
import { dateAt } from '../../domain/time/days';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBalance } from '../../hooks/useBalance';
import { open } from '../../routes/routes';
import { useSetting } from '../../store/settings';
import { useDiary } from '../../store/useDiary';
import { signed } from '../../wording/words';
import { editTodaysBudget } from './editBudget';

function Meter({ balance }: { balance: SpoonBalance }): ReactElement {
  const { width } = useCardCanvas();
  const { budget, used, planned, remaining } = balance;
  const low = isLow(balance);
  const ofBudget = ` of ${budget} remaining`;
  const overPlanned = planned - Math.max(0, remaining);
  useAnnouncement(signed(remaining) + ofBudget, false);
  return (
    <>
      <Text role="status" aria-live="polite" size="figure" tone={low ? 'warm' : 'text'}>
        {signed(remaining)}
        <Text size="title" tone="muted">
          {ofBudget}
        </Text>
      </Text>
      <Chart drawing={spoonMeter(balance, width, low)} />
      <Hint>
        {withoutBlanks([
          `Budget ${budget}`,
          `Used ${used}`,
          planned > 0 && `${planned} more planned`,
        ]).join(' · ')}
      </Hint>
      {overPlanned > 0 && (
        <Text size="small" tone="warm">
          {`The plan is ${overPlanned} more than today has left.`}
        </Text>
      )}
    </>
  );
}

function TodaysMeter(): ReactElement | null {
  const balance = useBalance(useDiary((state) => state.today));
  return balance && <Meter balance={balance} />;
}

/** In the small hours, says which day the meter is counting. */
function LateNightHint(): ReactElement | null {
  const day = useDiary(({ now, today }) => today !== dateAt(now) && today);
  const startsAt = useSetting('dayStartsAt');
  return day ? <Hint>{`Counting ${weekdayDate(day)}, until ${timeText(startsAt)}.`}</Hint> : null;
}

export function SpoonCard(): ReactElement {
  return (
    <Card>
      <TodaysMeter />
      <ButtonRow across={3}>
        <Button look="main" label="Add activity" onPress={() => open('ActivityPicker', {})} />
        <Button look="link" label="Edit today's budget" onPress={editTodaysBudget} />
      </ButtonRow>
      <LateNightHint />
    </Card>
  );
}
