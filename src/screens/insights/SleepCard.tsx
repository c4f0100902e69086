import type { ReactElement } from 'react';

import { Card, Spread } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { Average, Period } from '../../domain/insights/period';
import { NIGHTS_NEEDED, REFRESHING, sleepAndNextDay } from '../../domain/insights/sleepAndNextDay';
import { counted, oneDecimal } from '../../wording/words';

const CONCLUSIONS = {
  'too-few': `Comparing them needs ${NIGHTS_NEEDED} nights of each kind, with fatigue rated the next day.`,
  lower:
    'Fatigue tended to be lower after refreshing nights. Unrefreshing sleep is itself a symptom, not a choice.',
  similar: 'Fatigue was about the same after both kinds of night.',
  higher: 'Fatigue tended to be higher after refreshing nights.',
};

function After({ kind, fatigue }: { kind: string; fatigue: Average | null }): ReactElement {
  return (
    <Spread>
      <Text>{`After ${counted(fatigue?.days ?? 0, `${kind} night`)}`}</Text>
      <Text size="strong">{fatigue ? oneDecimal(fatigue.value) : '–'}</Text>
    </Spread>
  );
}

export function SleepCard({ period }: { period: Period }): ReactElement {
  const { afterRefreshing, afterOther, conclusion } = sleepAndNextDay(period);
  return (
    <Card title="Sleep and the next day">
      <After kind="refreshing" fatigue={afterRefreshing} />
      <After kind="other" fatigue={afterOther} />
      <Hint>Average fatigue, out of 10. A refreshing night was rated {REFRESHING} or more.</Hint>
      <Text>{CONCLUSIONS[conclusion]}</Text>
    </Card>
  );
}
