import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { withoutBlanks } from '../../domain/lists';
import { daysEitherSide } from '../../domain/spoons/lighterDays';
import type { DateKey } from '../../domain/time/days';
import { useBalance } from '../../hooks/useBalance';
import { useDayBudget } from '../../hooks/useDayGlance';
import { openDay } from '../../routes/routes';
import { dayName } from '../../wording/dayTitles';
import { budgetText } from '../../wording/dayTotals';
import { offerLighterDays } from './offerLighterDays';

interface Props {
  date: DateKey;
  today: DateKey;
}

function NearbyDay({ date, today }: Props): ReactElement {
  const budget = useDayBudget(date);
  const planned = useBalance(date)?.planned ?? 0;
  const details = [budget && budgetText(budget), planned > 0 && `${planned} planned`];
  return (
    <Row
      title={dayName(date, today)}
      detail={withoutBlanks(details).join(' · ')}
      mark="chevron-right"
      onPress={() => openDay(date)}
    />
  );
}

export function DaysEitherSide({ date, today }: Props): ReactElement {
  return (
    <Section title="The days either side">
      <Rows>
        {daysEitherSide(date, today).map((day) => (
          <NearbyDay key={day} date={day} today={today} />
        ))}
      </Rows>
      <Button
        look="outline"
        label="Keep these days lighter"
        onPress={() => offerLighterDays(date)}
      />
    </Section>
  );
}
