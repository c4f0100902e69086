import type { ReactElement } from 'react';

import { whenText } from '../../components/doses/doseWords';
import { Button } from '../../components/ui/Button';
import { ButtonRow, Card } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import { dateAt } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { endCrash } from '../../store/entries';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { editTodaysBudget } from './editBudget';

export function CrashCard(): ReactElement {
  const crash = useDiary((state) => state.diary.crashes.find((own) => !own.end));
  const date = useDiary((state) => dateAt(state.now));
  if (!crash)
    return <Button look="outline" label="Log a crash" onPress={() => open('CrashForm', {})} />;
  return (
    <Card title="A crash is ongoing">
      <Hint>{`Since ${whenText(crash.start, date)}. Today's budget can be lower, if that would help.`}</Hint>
      <ButtonRow across={3}>
        <Button label="Lower today's budget" onPress={editTodaysBudget} />
        <Button label="Mark ended" onPress={() => attempt(endCrash(crash), 'Crash marked ended')} />
      </ButtonRow>
    </Card>
  );
}
