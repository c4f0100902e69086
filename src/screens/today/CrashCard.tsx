import type { ReactElement } from 'react';

import { markCrashEnded } from '../../components/diary/markCrashEnded';
import { whenText } from '../../components/doses/doseWords';
import { Button } from '../../components/ui/Button';
import { ButtonRow, Card } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import { dateAt } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { editTodaysBudget } from './editBudget';

const BUDGET_OFFER = "Today's budget can be lower, if that would help.";

export function CrashCard(): ReactElement {
  const crash = useDiary((state) => state.diary.crashes.find(({ end }) => !end));
  const date = useDiary((state) => dateAt(state.now));
  if (!crash)
    return <Button look="outline" label="Log a crash" onPress={() => open('CrashForm', {})} />;
  return (
    <Card title="A crash is ongoing">
      <Hint>{`Since ${whenText(crash.start, date)}. ${BUDGET_OFFER}`}</Hint>
      <ButtonRow across={3}>
        <Button label="Lower today's budget" onPress={editTodaysBudget} />
        <Button label="Mark ended" onPress={() => markCrashEnded(crash)} />
      </ButtonRow>
    </Card>
  );
}
