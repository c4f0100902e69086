import type { ReactElement } from 'react';

import { GoalCard } from '../../components/diary/GoalCard';
import { Section } from '../../components/ui/layout';
import { isDone, progressIn } from '../../domain/records/goals';
import { useGoalProgress } from '../../hooks/useGoalProgress';
import { useDiary } from '../../store/useDiary';

export function ActiveGoals(): ReactElement | null {
  const allGoals = useDiary((state) => state.diary.goals);
  const progress = useGoalProgress(useDiary((state) => state.today));
  if (!progress) return null;
  const goals = allGoals.filter(
    (goal) => !goal.archived && !isDone(goal, progressIn(progress, goal.id, 'once')),
  );
  if (!goals.length) return null;
  return (
    <Section title="Goals">
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </Section>
  );
}
