import { memo, type ReactElement, useDeferredValue } from 'react';

import { ActivityRow } from '../../components/diary/ActivityRow';
import { ListGap } from '../../components/diary/GapNotice';
import { ask } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { Card, Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { nameFinder } from '../../domain/records/libraries';
import type { ActivityEntry, Plan } from '../../domain/records/records';
import { type DateKey, newestFirst } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { open } from '../../routes/routes';
import { removePlan } from '../../store/spoons';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { spoonsText } from '../../wording/units';
import { logActivity } from './logActivity';

const SOURCES = ['activityEntries', 'plans'] as const;

function PlanRow({ plan, name }: { plan: Plan; name: string }): ReactElement {
  const drop = async (): Promise<void> => {
    const question = {
      title: name,
      message: 'Take this off the plan? Its spoons have not been used.',
      yes: 'Remove',
    };
    if (await ask(question)) await attempt(removePlan(plan));
  };
  const finish = (): Promise<boolean> => logActivity(name, plan.typeId, plan.cost, plan);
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

interface EntriesProps {
  entries: ActivityEntry[];
  plans: Plan[];
}

const Entries = memo(function Entries({ entries, plans }: EntriesProps): ReactElement {
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  const today = useDiary((state) => state.today);
  const isEmpty = !entries.length && !plans.length;
  return (
    <>
      <ListGap sources={SOURCES} range={{ from: today, to: today }}>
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

export function DayActivities({ date: today }: { date: DateKey }): ReactElement {
  const range = { from: today, to: today };
  const isToday = ({ date }: ActivityEntry | Plan): boolean => date === today;
  const entries = useMonths(SOURCES, range, (diary) => diary.activityEntries.filter(isToday));
  const plans = useMonths(SOURCES, range, (diary) => diary.plans.filter(isToday));
  // The meter is drawn first, and this list a moment later.
  const shownEntries = useDeferredValue(entries);
  const shownPlans = useDeferredValue(plans);
  return (
    <Section title="Today's activities">
      {shownEntries && shownPlans && <Entries entries={shownEntries} plans={shownPlans} />}
      <Button
        look="link"
        icon="star"
        label="Choose favourites"
        onPress={() => open('Favourites', {})}
      />
    </Section>
  );
}
