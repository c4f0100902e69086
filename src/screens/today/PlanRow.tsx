import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { withoutBlanks } from '../../domain/lists';
import type { DayPlan } from '../../domain/spoons/plans';
import type { Tense } from '../../domain/time/tense';
import { repeatText } from '../../wording/plans';
import { spoonsText } from '../../wording/units';
import { logPlan } from './logActivity';
import { openPlanSheet } from './PlanSheet';

interface Props {
  plan: DayPlan;
  name: string;
  tense: Tense;
}

export function PlanRow({ plan, name, tense }: Props): ReactElement {
  const cost = spoonsText(plan.cost);
  const about = withoutBlanks([plan.repeat && repeatText(plan.repeat.weekdays), plan.note]);
  const row = { title: name, detailLines: 4, onPress: () => openPlanSheet(plan, name) };
  if (tense === 'future') return <Row {...row} detail={about.join(' · ')} value={cost} />;

  const isLapsed = tense === 'past';
  return (
    <Row
      {...row}
      detail={[isLapsed ? 'Planned, not logged' : 'Planned', cost, ...about].join(' · ')}
      action={
        <Button
          look={isLapsed ? 'plain' : 'main'}
          label="Done"
          about={name}
          onPress={() => logPlan(name, plan)}
        />
      }
    />
  );
}
