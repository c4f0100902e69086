import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { columnAt, columnsFor } from '../../charts/frame';
import { timelineChart } from '../../charts/timeline';
import { IconButton } from '../../components/ui/Button';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Fold } from '../../components/ui/Fold';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { sinceDiaryStart } from '../../domain/insights/diaryStart';
import { type DoseChange, doseChanges } from '../../domain/insights/medicationChanges';
import { isDrawnByWeeks, weeksOf } from '../../domain/insights/weeks';
import { shortRange, weekdayDate } from '../../domain/time/dateText';
import { type DateRange, isWithin } from '../../domain/time/days';
import { changeBasis } from '../../wording/fatigue';
import {
  dayFigures,
  doseChangeText,
  roughBarsKey,
  timelineAlternative,
  timelineMethod,
  weekFigures,
} from '../../wording/timeline';
import { activitiesText } from './dayFacts';
import type { Overview } from './useOverview';

function DoseChangeLines({
  changes,
  range,
}: {
  changes: DoseChange[];
  range: DateRange;
}): ReactElement[] {
  return changes
    .filter(({ change }) => isWithin(change.date, range))
    .map((change, index) => <Hint key={index}>{doseChangeText(change, timeText)}</Hint>);
}

export const TimelineCard = memo(function TimelineCard({
  overview,
}: {
  overview: Overview;
}): ReactElement {
  const { diaryStart, change } = overview;
  const period = sinceDiaryStart(overview.period, diaryStart);
  const { days, diary, range } = period;
  const canvas = useCardCanvas();
  const [chosen, setChosen] = useState<number>();
  const weeks = isDrawnByWeeks(period) ? weeksOf(period) : undefined;
  const changes = doseChanges(diary, range, diaryStart);
  const count = (weeks ?? days).length;
  const unit = weeks ? 'Week' : 'Day';
  const week = chosen === undefined ? undefined : weeks?.[chosen];
  const day = chosen === undefined || weeks ? undefined : days[chosen];
  const step = (by: number): void =>
    setChosen(chosen === undefined ? count - 1 : Math.max(0, Math.min(count - 1, chosen + by)));
  const drawing = timelineChart(days, canvas, {
    spoons: true,
    fatigue: true,
    crashes: true,
    panelHeight: 64,
    weeks,
    doseChanges: changes.map((doseChange) => doseChange.change.date),
    chosen,
  });
  const chosenName = week ? shortRange(week) : day && weekdayDate(day.date);
  const roughKey = roughBarsKey(days, Boolean(weeks));

  return (
    <Card title={weeks ? 'Effort, week by week' : 'Effort, and the days after'}>
      <View
        testID="timeline"
        style={styles.chart}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          setChosen(columnAt(columnsFor(count, canvas), nativeEvent.locationX))
        }
      >
        <Chart drawing={drawing} description={timelineAlternative(days)} />
      </View>
      {roughKey && <Hint>{roughKey}</Hint>}
      <View style={styles.chooser}>
        <IconButton
          outlined
          repeats
          icon="chevron-left"
          name={`${unit} before`}
          onPress={() => step(-1)}
        />
        <Text size="strong" style={styles.date}>
          {chosenName ?? `Tap a ${unit.toLowerCase()}`}
        </Text>
        <IconButton
          outlined
          repeats
          icon="chevron-right"
          name={`${unit} after`}
          onPress={() => step(1)}
        />
      </View>
      <View collapsable={false} aria-live="polite">
        {day && (
          <>
            <Text>{dayFigures(day)}</Text>
            <Hint>{activitiesText(diary, day)}</Hint>
            <DoseChangeLines changes={changes} range={{ from: day.date, to: day.date }} />
          </>
        )}
        {week && (
          <>
            <Text>{weekFigures(week)}</Text>
            <DoseChangeLines changes={changes} range={week} />
          </>
        )}
      </View>
      <Fold about="the figures, calendar and timeline">
        {timelineMethod(Boolean(weeks)).map((line) => (
          <Hint key={line}>{line}</Hint>
        ))}
        {change && <Hint>{changeBasis(change)}</Hint>}
        <DoseChangeLines changes={changes} range={range} />
      </Fold>
    </Card>
  );
});

const styles = StyleSheet.create({
  chart: { pointerEvents: 'box-only' },
  chooser: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1, textAlign: 'center' },
});
