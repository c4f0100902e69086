import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { columnAt, columnsFor } from '../../charts/frame';
import { timelineChart } from '../../charts/timeline';
import { IconButton } from '../../components/ui/Button';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { Period } from '../../domain/insights/period';
import { withoutBlanks } from '../../domain/lists';
import { weekdayDate } from '../../domain/time/dateText';
import { loggedText, NOT_LOGGED } from '../../wording/coverage';
import { OPEN_CRASH } from '../../wording/crashes';
import { roughBarsKey, timelineAlternative } from '../../wording/timeline';
import { oneDecimal } from '../../wording/words';
import { activitiesText, spoonsUsedText } from './dayFacts';

export function TimelineCard({ period }: { period: Period }): ReactElement {
  const { days, diary, crashes } = period;
  const canvas = useCardCanvas();
  const [chosen, setChosen] = useState<number>();
  const day = chosen === undefined ? undefined : days[chosen];
  const last = days.length - 1;
  const step = (by: number): void =>
    setChosen(chosen === undefined ? last : Math.max(0, Math.min(last, chosen + by)));
  const drawing = timelineChart(days, canvas, {
    spoons: true,
    fatigue: true,
    crashes: true,
    panelHeight: 72,
    chosen,
  });

  return (
    <Card title="Effort, and the days after">
      <View
        testID="timeline"
        style={styles.chart}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          setChosen(columnAt(columnsFor(days.length, canvas), nativeEvent.locationX))
        }
      >
        <Chart drawing={drawing} description={timelineAlternative(days)} />
      </View>
      <View style={styles.chooser}>
        <IconButton
          outlined
          repeats
          icon="chevron-left"
          name="Day before"
          onPress={() => step(-1)}
        />
        <Text size="strong" style={styles.date}>
          {day ? weekdayDate(day.date) : 'Tap a day to see it'}
        </Text>
        <IconButton
          outlined
          repeats
          icon="chevron-right"
          name="Day after"
          onPress={() => step(1)}
        />
      </View>
      <View collapsable={false} aria-live="polite">
        {day && (
          <>
            <Text>
              {withoutBlanks([
                spoonsUsedText(day),
                `Fatigue ${day.fatigue === null ? NOT_LOGGED : oneDecimal(day.fatigue)}`,
                day.inCrash && 'In a crash',
              ]).join(' · ')}
            </Text>
            <Hint>{activitiesText(diary, day)}</Hint>
          </>
        )}
      </View>
      <Hint>
        {withoutBlanks([
          'Effort often shows one to three days later. A dot in place of a bar is a day with no activity logged.',
          roughBarsKey(days),
          crashes.length > 0 && 'Shading is a crash.',
          crashes.some((crash) => !crash.end) && OPEN_CRASH,
          `The diary was ${loggedText(period)}.`,
        ]).join(' ')}
      </Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'box-only' },
  chooser: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1, textAlign: 'center' },
});
