import type { ReactElement } from 'react';

import { isDone, periodKeyOf, progressIn } from '../../domain/records/goals';
import type { Goal } from '../../domain/records/records';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/diaryStore';
import { addToGoal } from '../../store/entries';
import { attempt } from '../../store/toast';
import { Button } from '../ui/Button';
import { ButtonRow, Card, Spread } from '../ui/layout';
import { Text } from '../ui/Text';

const PERIOD_WORDS = { daily: ' today', weekly: ' this week', monthly: ' this month', once: '' };

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const count = useDiary(({ diary, today }) =>
    progressIn(diary.goalProgress, goal.id, periodKeyOf(goal.period, today)),
  );
  const done = isDone(goal, count);
  return (
    <Card>
      <Spread>
        <Text size="strong">{goal.title}</Text>
        <Text
          tone="muted"
          aria-live="polite"
        >{`${count} of ${goal.target}${done ? ' · Done' : PERIOD_WORDS[goal.period]}`}</Text>
      </Spread>
      <ButtonRow>
        {!done && (
          <Button
            label="Add one"
            about={goal.title}
            onPress={() => attempt(addToGoal(goal), `Added one to ${goal.title}`)}
          />
        )}
        <Button
          look="link"
          label="Edit"
          about={goal.title}
          onPress={() => open('GoalForm', { goal })}
        />
      </ButtonRow>
    </Card>
  );
}
