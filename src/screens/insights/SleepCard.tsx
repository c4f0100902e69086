import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Fold } from '../../components/ui/Fold';
import { Card, Spread } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { Average } from '../../domain/insights/period';
import type { SleepAndNextDay } from '../../domain/insights/sleepAndNextDay';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { SLEEP_METHOD, sleepFinding } from '../../wording/sleepAndNextDay';
import { spoonsBeside } from '../../wording/weeks';
import { counted, oneDecimal } from '../../wording/words';

interface AfterProps {
  kind: string;
  fatigue: Average | null;
  used: Average | null;
}

function After({ kind, fatigue, used }: AfterProps): ReactElement {
  const styles = useStyles();
  if (!fatigue) return <Hint>{`No ${kind} nights to show.`}</Hint>;
  return (
    <View style={styles.after}>
      <Spread>
        <Text>{counted(fatigue.days, `${kind} night`)}</Text>
        <Text size="strong">{oneDecimal(fatigue.value)}</Text>
      </Spread>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${fatigue.value * 10}%` }]} />
      </View>
      <Hint>{spoonsBeside(used)}</Hint>
    </View>
  );
}

export function SleepCard({ sleep }: { sleep: SleepAndNextDay }): ReactElement {
  return (
    <Card title="Sleep and the next day’s fatigue">
      <After kind="refreshing" fatigue={sleep.afterRefreshing} used={sleep.usedAfterRefreshing} />
      <After kind="other" fatigue={sleep.afterOther} used={sleep.usedAfterOther} />
      <Text size="small">{sleepFinding(sleep)}</Text>
      <Fold about="sleep and the next day">
        <Hint>{SLEEP_METHOD}</Hint>
      </Fold>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  after: { gap: space.xs },
  track: { height: 8, borderRadius: 4, backgroundColor: palette.raised },
  bar: { height: 8, borderRadius: 4, backgroundColor: palette.accent },
}));
