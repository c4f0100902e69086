import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Fold } from '../../components/ui/Fold';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { crashPattern } from '../../domain/insights/crashPattern';
import type { Period } from '../../domain/insights/period';
import { sparseCaveat } from '../../wording/coverage';
import {
  crashesHeadline,
  crashPatternMethod,
  symptomsTitle,
  talliesText,
  triggersTitle,
} from '../../wording/crashPattern';

export function CrashPatternCard({ period }: { period: Period }): ReactElement {
  const count = period.crashes.length;
  const pattern = crashPattern(period);
  const caveat = sparseCaveat(period);
  return (
    <Card title="Crash pattern">
      <Text size="title">{crashesHeadline(count, pattern)}</Text>
      <View>
        <Hint>{triggersTitle(pattern)}</Hint>
        <Text>{talliesText(pattern.triggers, count)}</Text>
      </View>
      <View>
        <Hint>{symptomsTitle(pattern)}</Hint>
        <Text>{talliesText(pattern.symptoms, count)}</Text>
      </View>
      {caveat && <Hint>{caveat}</Hint>}
      <Fold about="crash pattern">
        <Hint>{crashPatternMethod(pattern)}</Hint>
      </Fold>
    </Card>
  );
}
