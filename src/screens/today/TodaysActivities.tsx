import { memo, type ReactElement, useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ActivityRow } from '../../components/diary/ActivityRow';
import { ListGap } from '../../components/diary/GapNotice';
import { ask } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { Card, Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { shieldLastTap } from '../../components/ui/TapShield';
import { Text } from '../../components/ui/Text';
import { remove } from '../../domain/records/edits';
import { nameFinder } from '../../domain/records/libraries';
import type { ActivityEntry, Plan } from '../../domain/records/records';
import { newestFirst } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { save, useDiary } from '../../store/diaryStore';
import { attempt } from '../../store/toast';
import { spoonsText } from '../../wording/units';
import { logActivity } from './logActivity';

function PlanRow({ plan, name }: { plan: Plan; name: string }): ReactElement {
  const drop = async (): Promise<void> => {
    const question = {
      title: name,
      message: 'Take this off the plan? Its spoons have not been used.',
      yes: 'Remove',
    };
    if (await ask(question)) await attempt(save(remove('plans', plan)));
  };
  const finish = (): void => {
    shieldLastTap();
    void logActivity(name, plan.typeId, plan.cost, plan);
  };
  const action = <Button look="main" label="Done" about={name} onPress={finish} />;
  return (
    <Row
      title={name}
      detail={`Planned · ${spoonsText(plan.cost)}`}
      onPress={drop}
      action={action}
    />
  );
}

const Entries = memo(function Entries({
  entries,
  plans,
}: {
  entries: ActivityEntry[];
  plans: Plan[];
}): ReactElement {
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  const today = useDiary((state) => state.today);
  const isEmpty = !entries.length && !plans.length;
  return (
    <>
      <ListGap sources={['activityEntries', 'plans']} range={{ from: today, to: today }}>
        {isEmpty && (
          <Card>
            <Text tone="muted">No activities yet — rest counts too</Text>
          </Card>
        )}
      </ListGap>
      {!isEmpty && (
        <Rows>
          {plans.map((plan) => (
            <PlanRow key={plan.id} plan={plan} name={nameOf(plan.typeId)} />
          ))}
          {newestFirst(entries, (entry) => entry.time).map((entry) => (
            <ActivityRow key={entry.id} entry={entry} name={nameOf(entry.typeId)} />
          ))}
        </Rows>
      )}
    </>
  );
});

export function TodaysActivities(): ReactElement {
  const entries = useDiary(
    useShallow(({ diary, today }) => diary.activityEntries.filter(({ date }) => date === today)),
  );
  const plans = useDiary(
    useShallow(({ diary, today }) => diary.plans.filter(({ date }) => date === today)),
  );
  // The meter is drawn first, and this list a moment later.
  const shownEntries = useDeferredValue(entries);
  const shownPlans = useDeferredValue(plans);
  return (
    <Section title="Today's activities">
      <Entries entries={shownEntries} plans={shownPlans} />
      <Button
        look="link"
        icon="star"
        label="Choose favourites"
        onPress={() => open('Favourites', {})}
      />
    </Section>
  );
}
