import type { ReactElement } from 'react';

import { isDone, periodKeyOf, progressIn } from '../../domain/records/goals';
import type { Goal } from '../../domain/records/records';
import { useGoalProgress } from '../../hooks/useGoalProgress';
import { open } from '../../routes/routes';
import { addToGoal, takeFromGoal } from '../../store/goals';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { goalCountText } from '../../wording/goals';
import { Button } from '../ui/Button';
import { ButtonRow, Card } from '../ui/layout';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';

export function GoalCard({ goal }: { goal: Goal }): ReactElement | null {
  const today = useDiary((state) => state.today);
  const progress = useGoalProgress(today);
  if (!progress) return null;
  const count = progressIn(progress, goal.id, periodKeyOf(goal.period, today));
  const done = isDone(goal, count);
  return (
    <Card>
      <CardHeading name={goal.title}>
        <Text tone="muted" aria-live="polite">
          {goalCountText(goal, count, done)}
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
        {count > 0 && (
          <Button
            look="link"
            label="Take one off"
            about={goal.title}
            onPress={() => attempt(takeFromGoal(goal), `Took one off ${goal.title}`)}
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
