import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Fold } from '../../components/ui/Fold';
import { Card, Spread } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { Average } from '../../domain/insights/period';
import { isPattern, type SleepAndNextDay } from '../../domain/insights/sleepAndNextDay';
import type { DateKey } from '../../domain/time/days';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { SLEEP_METHOD, sleepFinding } from '../../wording/sleepAndNextDay';
import { spoonsBeside } from '../../wording/weeks';
import { counted, oneDecimal } from '../../wording/words';
import { SleepPatternText } from './SleepPatternText';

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

interface Props {
  sleep: SleepAndNextDay;
  lastDay: DateKey;
}

export function SleepCard({ sleep, lastDay }: Props): ReactElement {
  return (
    <Card title="Sleep and the next day’s fatigue">
      <After kind="refreshing" fatigue={sleep.afterRefreshing} used={sleep.usedAfterRefreshing} />
      <After kind="other" fatigue={sleep.afterOther} used={sleep.usedAfterOther} />
      {isPattern(sleep.suggestion) ? (
        <SleepPatternText pattern={sleep.suggestion} lastDay={lastDay} />
      ) : (
        <Text size="small">{sleepFinding(sleep.suggestion)}</Text>
      )}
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
