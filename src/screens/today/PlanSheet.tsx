import type { ReactElement } from 'react';

import { MonthCalendar } from '../../components/forms/MonthCalendar';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Text';
import { withoutBlanks } from '../../domain/lists';
import type { DayPlan } from '../../domain/spoons/plans';
import { dayText } from '../../domain/time/dateText';
import type { DateKey } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { movePlan, removePlan, stopRepeating } from '../../store/plans';
import { attempt } from '../../store/toast';
import { type Undo, useDiary } from '../../store/useDiary';
import { repeatText } from '../../wording/plans';
import { spoonsText } from '../../wording/units';

interface Props {
  plan: DayPlan;
  name: string;
  sheet: Sheet;
}

function PlanChoices({ plan, name, sheet }: Props): ReactElement {
  const today = useDiary((state) => state.today);
  const { repeat } = plan;
  const isLapsed = plan.date < today;

  const finish = async (action: Promise<Undo>, done: string): Promise<void> => {
    if (await attempt(action, done)) sheet.close();
  };
  const chooseDay = (): void => {
    openSheet(`Move ${name}`, (calendar) => {
      const move = (date: DateKey): Promise<void> => {
        calendar.close();
        return finish(movePlan(plan, date), `Moved ${name} (${dayText(date, today)})`);
      };
      return (
        <>
          {repeat && <Hint>Only this one moves. The repeat carries on.</Hint>}
          <MonthCalendar
            value={isLapsed ? today : plan.date}
            today={today}
            earliest={today}
            onPick={move}
          />
          <Button look="link" label="Cancel" onPress={calendar.close} />
        </>
      );
    });
  };
  const edit = (): void => {
    sheet.close();
    open('PlanForm', { plan });
  };

  const facts = withoutBlanks([
    dayText(plan.date, today),
    spoonsText(plan.cost),
    repeat && repeatText(repeat.weekdays),
  ]);
  return (
    <>
      <Hint>{facts.join(' · ')}</Hint>
      {plan.note && <Hint>{plan.note}</Hint>}
      <Button icon="calendar" label="Move to another day" onPress={chooseDay} />
      {!isLapsed && (
        <Button icon="repeat" label={repeat ? 'Change' : 'Repeat or change'} onPress={edit} />
      )}
      <Button
        icon="x"
        label={repeat ? 'Remove from this day' : 'Remove'}
        onPress={() => finish(removePlan(plan), `Took ${name} off the plan`)}
      />
      {repeat && !isLapsed && (
        <Button
          icon="slash"
          label="Stop from this day on"
          onPress={() => finish(stopRepeating(plan), `Stopped repeating ${name}`)}
        />
      )}
      <Button look="link" label="Cancel" onPress={sheet.close} />
    </>
  );
}

export function openPlanSheet(plan: DayPlan, name: string): void {
  openSheet(name, (sheet) => <PlanChoices plan={plan} name={name} sheet={sheet} />);
}
