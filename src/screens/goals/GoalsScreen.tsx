import type { ReactElement } from 'react';

import { ListGap } from '../../components/diary/GapNotice';
import { GoalCard } from '../../components/diary/GoalCard';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { rangeEnding } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';

export function GoalsScreen(): ReactElement {
  const goals = useDiary((state) => state.diary.goals);
  const today = useDiary((state) => state.today);
  const active = goals.filter((goal) => !goal.archived);
  const archived = goals.filter((goal) => goal.archived);
  return (
    <Screen
      title="Goals"
      footer={<Button look="main" label="New goal" onPress={() => open('GoalForm', {})} />}
    >
      <ListGap sources={['goals', 'goalProgress']} range={rangeEnding(today, 7)}>
        {!active.length && (
          <Text tone="muted">No goals here, and none are needed. Add one if it would help.</Text>
        )}
      </ListGap>
      {active.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {archived.length > 0 && (
        <Section title="Archived">
          <Rows>
            {archived.map((goal) => (
              <Row key={goal.id} title={goal.title} onPress={() => open('GoalForm', { goal })} />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
