import { Fragment, type ReactElement } from 'react';

import { timeText } from '../../device/clockFormat';
import { groupBy, withoutBlanks } from '../../domain/lists';
import { isWaiting } from '../../domain/medications/doseDay';
import {
  type Dose,
  doseTitle,
  dueUnanswered,
  isAnswered,
  isOpen,
  shownTime,
} from '../../domain/medications/doses';
import { SNOOZE_MINUTES } from '../../domain/records/settings';
import { dayText } from '../../domain/time/dateText';
import { clockAt, dateAt } from '../../domain/time/days';
import { useDiary } from '../../store/useDiary';
import { CardHeading } from '../diary/CardHeading';
import { openSheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { ButtonRow, Card } from '../ui/layout';
import { Hint, Text } from '../ui/Text';
import { doseStatusText } from './doseWords';
import { giveAnswer } from './giveAnswer';
import { useLastTaken } from './useLastTaken';

function offerSnooze(dose: Dose): void {
  openSheet(`Snooze ${doseTitle(dose)}`, (sheet) => (
    <>
      <ButtonRow>
        {SNOOZE_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={`${minutes} minutes`}
            onPress={async () => {
              if (await giveAnswer([dose], { status: 'snoozed', minutes })) sheet.close();
            }}
          />
        ))}
      </ButtonRow>
      <Button look="link" label="Cancel" onPress={sheet.close} />
    </>
  ));
}

/** Its buttons keep their places after an answer, so that a double tap changes nothing. */
function DoseCard({ dose }: { dose: Dose }): ReactElement {
  const now = useDiary((state) => state.now);
  const lastTaken = useLastTaken(dose.medicationId);
  const today = dateAt(now);
  const day = dose.date === today ? null : dayText(dose.date, today);
  const time = withoutBlanks([day, timeText(shownTime(dose))]).join(', ');
  const about = `${doseTitle(dose)}, ${time}`;
  const status = withoutBlanks([doseStatusText(dose, now), dose.status !== 'taken' && lastTaken]);
  const lookOf = (given: 'taken' | 'skipped'): 'outline' | 'main' | 'plain' => {
    if (dose.status === given) return 'outline';
    return given === 'taken' && isWaiting(dose, now) ? 'main' : 'plain';
  };
  const answerButton = (label: string, given: 'taken' | 'skipped'): ReactElement => (
    <Button
      label={label}
      about={about}
      icon={dose.status === given ? 'check' : undefined}
      look={lookOf(given)}
      onPress={() => giveAnswer([dose], { status: given })}
    />
  );
  return (
    <Card>
      <CardHeading name={doseTitle(dose)}>
        <Text tone="muted">{time}</Text>
      </CardHeading>
      <Hint aria-live="polite">{status.join(' · ')}</Hint>
      <ButtonRow>
        {answerButton('Taken', 'taken')}
        {isOpen(dose) && <Button label="Snooze" about={about} onPress={() => offerSnooze(dose)} />}
        {isAnswered(dose) && (
          <Button
            label="Clear"
            about={about}
            onPress={() => giveAnswer([dose], { status: 'pending' })}
          />
        )}
        {answerButton('Skipped', 'skipped')}
      </ButtonRow>
    </Card>
  );
}

interface TakeAllProps {
  doses: readonly Dose[];
  /** Tells this button from others like it. */
  which: string;
}

/** For when several doses are due and unanswered. */
export function TakeAllButton({ doses, which }: TakeAllProps): ReactElement | null {
  const now = useDiary((state) => state.now);
  const due = dueUnanswered(doses, now);
  if (due.length < 2) return null;
  return (
    <Button
      look="outline"
      label={`Mark ${due.length} doses as taken (${which})`}
      onPress={() => giveAnswer(due, { status: 'taken' })}
    />
  );
}

/** Doses that fall due together can be marked in one tap, above their cards. */
export function DoseList({ doses }: { doses: readonly Dose[] }): ReactElement[] {
  return [...groupBy(doses, (dose) => dose.dueAt)].map(([dueAt, together]) => (
    <Fragment key={dueAt}>
      <TakeAllButton doses={together} which={timeText(clockAt(dueAt))} />
      {together.map((dose) => (
        <DoseCard key={dose.key} dose={dose} />
      ))}
    </Fragment>
  ));
}
