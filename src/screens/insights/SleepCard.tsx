import type { ReactElement } from 'react';

import { Card, Spread } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { Average, Period } from '../../domain/insights/period';
import { REFRESHING, sleepAndNextDay } from '../../domain/insights/sleepAndNextDay';
import { sleepFinding } from '../../wording/sleepAndNextDay';
import { counted, oneDecimal } from '../../wording/words';

function After({ kind, fatigue }: { kind: string; fatigue: Average | null }): ReactElement {
  return (
    <Spread>
      <Text>{`After ${counted(fatigue?.days ?? 0, `${kind} night`)}`}</Text>
      <Text size="strong">{fatigue ? oneDecimal(fatigue.value) : '–'}</Text>
    </Spread>
  );
}

export function SleepCard({ period }: { period: Period }): ReactElement {
  const result = sleepAndNextDay(period);
  const { afterRefreshing, afterOther } = result;
  return (
    <Card title="Sleep and the next day">
      <After kind="refreshing" fatigue={afterRefreshing} />
      <After kind="other" fatigue={afterOther} />
      <Hint>Average fatigue, out of 10. A refreshing night was rated {REFRESHING} or more.</Hint>
      <Text>{sleepFinding(result)}</Text>
    </Card>
  );
}
