import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Series } from '../../charts/lineChart';
import { crashSeries, SMALL_LINE, smallLine, trendSeries } from '../../charts/trendChart';
import { Chart } from '../../components/ui/Chart';
import { Icon } from '../../components/ui/Icon';
import { Card, Spread } from '../../components/ui/layout';
import { Tappable } from '../../components/ui/Tappable';
import { Heading, Hint, Text } from '../../components/ui/Text';
import { crashFigures } from '../../domain/insights/crashPattern';
import type { Period } from '../../domain/insights/period';
import { crashWeeks, ratedSubjects, type Trend, trendsOf } from '../../domain/insights/trends';
import { open } from '../../routes/routes';
import { growingWithText, space } from '../../theme/tokens';
import {
  CRASHES_PER_WEEK,
  crashesStartedText,
  crashWeeksAlternative,
  earlierCrashesText,
  subjectName,
  trendAlternative,
  trendCaution,
  trendFigure,
} from '../../wording/trends';

interface LineProps {
  name: string;
  caution?: string;
  figure: string;
  series: Series;
  description: string;
  onPress: () => void;
}

function Line({ name, caution, figure, series, description, onPress }: LineProps): ReactElement {
  const spoken = `${[name, caution, figure].filter(Boolean).join(' ')}, open chart`;
  return (
    <Tappable aria-label={spoken} onPress={onPress}>
      <View style={styles.line}>
        <View style={styles.name}>
          <Text>{name}</Text>
          {caution ? (
            <Text size="caption" tone="muted">
              {caution}
            </Text>
          ) : null}
        </View>
        <View style={styles.figures}>
          <View style={styles.drawing}>
            <Chart drawing={smallLine(series)} description={description} />
          </View>
          <Text size="strong" style={styles.figure}>
            {figure}
          </Text>
          <Icon name="chevron-right" size={18} />
        </View>
      </View>
    </Tappable>
  );
}

function TrendLine({ trend }: { trend: Trend }): ReactElement {
  const { subject } = trend;
  const of = subject.kind === 'symptom' ? { symptomId: subject.type.id } : 'sleep';
  return (
    <Line
      name={subjectName(subject)}
      caution={trendCaution(trend)}
      figure={trendFigure(trend)}
      series={trendSeries(trend)}
      description={trendAlternative(trend)}
      onPress={() => open('Trend', { days: trend.daysInRange, of })}
    />
  );
}

/** A line for every symptom that was rated, for sleep and for crashes. Each opens its chart. */
export function TrendCards({ period }: { period: Period }): ReactElement {
  const trends = trendsOf(period, [
    ...ratedSubjects(period),
    { kind: 'sleepMinutes' },
    { kind: 'refreshment' },
  ]);
  const weeks = crashWeeks(period);
  return (
    <Card>
      <Spread>
        <Heading>Trends</Heading>
        {trends.length > 0 && <Hint>Average</Hint>}
      </Spread>
      <View>
        {trends.map((trend) => (
          <TrendLine key={JSON.stringify(trend.subject)} trend={trend} />
        ))}
        <Line
          name={CRASHES_PER_WEEK}
          caution={earlierCrashesText(crashFigures(period))}
          figure={crashesStartedText(weeks)}
          series={crashSeries(weeks)}
          description={crashWeeksAlternative(weeks)}
          onPress={() => open('Trend', { days: period.days.length, of: 'crashes' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.xs,
  },
  name: { flexGrow: 100, flexBasis: growingWithText(104), maxWidth: '100%' },
  figures: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, maxWidth: '100%' },
  drawing: { width: SMALL_LINE.width, flexShrink: 1 },
  figure: { flexGrow: 1, minWidth: growingWithText(72), textAlign: 'right', marginRight: space.xs },
});
