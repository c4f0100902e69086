import { Fragment, type ReactElement } from 'react';

import { timeText } from '../../device/clockFormat';
import { groupBy } from '../../domain/lists';
import type { Answer } from '../../domain/medications/doseAnswers';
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
import { useDiary } from '../../store/diaryStore';
import { answerDoses } from '../../store/medications';
import { attempt } from '../../store/toast';
import { openSheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { ButtonRow, Card, Spread } from '../ui/layout';
import { Hint, Text } from '../ui/Text';
import { doseStatusText, useLastTaken } from './doseWords';

export const answer = (doses: readonly Dose[], given: Answer): Promise<boolean> =>
  attempt(
    answerDoses(
      doses.map((dose) => dose.key),
      given,
    ),
    `${doses.length === 1 && doses[0] ? doseTitle(doses[0]) : `${doses.length} doses`}: ${given.status === 'pending' ? 'answer removed' : given.status}`,
  );

function offerSnooze(dose: Dose): void {
  openSheet(`Snooze ${doseTitle(dose)}`, (sheet) => (
    <>
      <ButtonRow>
        {SNOOZE_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={`${minutes} minutes`}
            onPress={async () =>
              (await answer([dose], { status: 'snoozed', minutes })) && sheet.close()
            }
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
  const last = useLastTaken(dose.medicationId);
  const today = dateAt(now);
  const time = `${dose.date === today ? '' : `${dayText(dose.date, today)}, `}${timeText(shownTime(dose))}`;
  const about = `${doseTitle(dose)}, ${time}`;
  const status = doseStatusText(dose, now);
  const choice = (label: string, given: 'taken' | 'skipped'): ReactElement => (
    <Button
      label={label}
      about={about}
      icon={dose.status === given ? 'check' : undefined}
      look={
        dose.status === given
          ? 'outline'
          : given === 'taken' && isWaiting(dose, now)
            ? 'main'
            : 'plain'
      }
      onPress={() => answer([dose], { status: given })}
    />
  );
  return (
    <Card>
      <Spread>
        <Text size="strong">{doseTitle(dose)}</Text>
        <Text tone="muted">{time}</Text>
      </Spread>
      <Hint aria-live="polite">{dose.status === 'taken' ? status : `${status} · ${last}`}</Hint>
      <ButtonRow>
        {choice('Taken', 'taken')}
        {isOpen(dose) && <Button label="Snooze" about={about} onPress={() => offerSnooze(dose)} />}
        {isAnswered(dose) && (
          <Button
            label="Clear"
            about={about}
            onPress={() => answer([dose], { status: 'pending' })}
          />
        )}
        {choice('Skipped', 'skipped')}
      </ButtonRow>
    </Card>
  );
}

/** For when several doses are due and unanswered. */
export function TakeAllButton({
  doses,
  which,
}: {
  doses: readonly Dose[];
  which: string;
}): ReactElement | null {
  const now = useDiary((state) => state.now);
  const due = dueUnanswered(doses, now);
  if (due.length < 2) return null;
  return (
    <Button
      look="outline"
      label={`Mark ${due.length} doses as taken (${which})`}
      onPress={() => answer(due, { status: 'taken' })}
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
