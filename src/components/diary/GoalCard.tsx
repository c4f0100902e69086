import type { ReactElement } from 'react';

import { isDone, periodKeyOf, progressIn } from '../../domain/records/goals';
import type { Goal } from '../../domain/records/records';
import { useGoalProgress } from '../../hooks/useGoalProgress';
import { open } from '../../routes/routes';
import { addToGoal } from '../../store/goals';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { Button } from '../ui/Button';
import { ButtonRow, Card } from '../ui/layout';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';

const PERIOD_WORDS = { daily: ' today', weekly: ' this week', monthly: ' this month', once: '' };

export function GoalCard({ goal }: { goal: Goal }): ReactElement | null {
  const today = useDiary((state) => state.today);
  const progress = useGoalProgress(today);
  if (!progress) return null;
  const count = progressIn(progress, goal.id, periodKeyOf(goal.period, today));
  const done = isDone(goal, count);
  const ending = done ? ' · Done' : PERIOD_WORDS[goal.period];
  return (
    <Card>
      <CardHeading name={goal.title}>
        <Text tone="muted" aria-live="polite">
          {`${count} of ${goal.target}${ending}`}
        </Text>
      </CardHeading>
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
