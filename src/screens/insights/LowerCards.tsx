import { memo, type ReactElement } from 'react';

import { AfterFirstFrame } from '../../components/ui/AfterFirstFrame';
import { Fold } from '../../components/ui/Fold';
import { Card } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import type { Period } from '../../domain/insights/period';
import { sleepAndNextDay } from '../../domain/insights/sleepAndNextDay';
import { goodAndBadWeeks } from '../../domain/insights/weeks';
import { withoutBlanks } from '../../domain/lists';
import type { DateKey } from '../../domain/time/days';
import { overBudgetCaveat, overBudgetFinding } from '../../wording/overBudget';
import { WEEKS_NEED } from '../../wording/weeks';
import { paragraph } from '../../wording/words';
import { CrashPatternCard } from './CrashPatternCard';
import { OverBudgetCard } from './OverBudgetCard';
import { SleepCard } from './SleepCard';
import { TrendCards } from './TrendCards';
import { useOverBudgetFinding } from './useOverBudgetFinding';
import { WeeksCard } from './WeeksCard';

/** A card that cannot speak yet. */
interface Waiting {
  name: string;
  why: string;
}

const SLEEP = {
  name: 'Sleep and the next day',
  why: 'This needs a night’s sleep, with fatigue rated that day.',
};
const CRASHES = { name: 'Crash pattern', why: 'No crash was logged in these days.' };
const WEEKS = { name: 'Good and bad weeks', why: WEEKS_NEED };

function WaitingLine({ cards }: { cards: Waiting[] }): ReactElement | null {
  if (!cards.length) return null;
  return (
    <Card>
      <Hint>{`Nothing to show for: ${cards.map(({ name }) => name.toLowerCase()).join('; ')}.`}</Hint>
      <Fold label="Why" about="nothing to show">
        {cards.map(({ name, why }) => (
          <Hint key={name}>{`${name}: ${why}`}</Hint>
        ))}
      </Fold>
    </Card>
  );
}

/** These wait for a year of records, which the cards above them do not. */
function LastCards({ lastDay, waiting }: { lastDay: DateKey; waiting: Waiting[] }): ReactElement {
  const result = useOverBudgetFinding(lastDay);
  if (result?.state === 'too-few-days') {
    const why = paragraph(overBudgetFinding(result), overBudgetCaveat(result));
    return <WaitingLine cards={[...waiting, { name: 'After days over budget', why }]} />;
  }
  return (
    <>
      {result && <OverBudgetCard result={result} />}
      <WaitingLine cards={waiting} />
    </>
  );
}

export const LowerCards = memo(function LowerCards({ period }: { period: Period }): ReactElement {
  const sleep = sleepAndNextDay(period);
  const weeks = goodAndBadWeeks(period);
  const hasSleep = Boolean(sleep.afterRefreshing ?? sleep.afterOther);
  const hasCrashes = period.crashes.length > 0;
  const waiting = withoutBlanks([
    !hasSleep && SLEEP,
    !hasCrashes && CRASHES,
    weeks.state === 'too-few' && WEEKS,
  ]);
  return (
    <>
      <TrendCards period={period} />
      {hasSleep && <SleepCard sleep={sleep} lastDay={period.range.to} />}
      {hasCrashes && <CrashPatternCard period={period} />}
      {weeks.state !== 'too-few' && <WeeksCard weeks={weeks} />}
      <AfterFirstFrame>
        <LastCards lastDay={period.range.to} waiting={waiting} />
      </AfterFirstFrame>
    </>
  );
});
