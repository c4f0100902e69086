import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fold } from '../../components/ui/Fold';
import { Card, Wrap } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { ComparedWeeks, RankedWeek } from '../../domain/insights/weeks';
import { growingWithText, space } from '../../theme/tokens';
import { datesText } from '../../wording/trends';
import {
  spoonsBeside,
  weekCautions,
  weeksMethod,
  weeksNote,
  weekTitles,
} from '../../wording/weeks';
import { oneDecimal } from '../../wording/words';

function WeekFacts({ title, week }: { title: string; week: RankedWeek }): ReactElement {
  return (
    <View style={styles.week}>
      <Text size="small">{title}</Text>
      <Hint>{datesText(week)}</Hint>
      <Text size="small">
        <Text size="title">{oneDecimal(week.fatigue.value)}</Text> fatigue
      </Text>
      <Text size="small">{spoonsBeside(week.used)}</Text>
      {weekCautions(week).map((caution) => (
        <Text key={caution} size="small" tone="warm">
          {caution}
        </Text>
      ))}
      {week.activities.length > 0 && (
        <Hint style={styles.activities}>{week.activities.map(({ name }) => name).join(', ')}</Hint>
      )}
    </View>
  );
}

export function WeeksCard({ weeks }: { weeks: ComparedWeeks }): ReactElement {
  const [bestTitle, worstTitle] = weekTitles(weeks);
  const note = weeksNote(weeks);
  return (
    <Card title="Good and bad weeks">
      <Wrap style={styles.both}>
        <WeekFacts title={bestTitle} week={weeks.best} />
        <WeekFacts title={worstTitle} week={weeks.worst} />
      </Wrap>
      {note ? <Text size="small">{note}</Text> : null}
      <Fold about="good and bad weeks">
        <Hint>{weeksMethod(weeks)}</Hint>
      </Fold>
    </Card>
  );
}

const styles = StyleSheet.create({
  both: { gap: space.lg },
  week: { flexGrow: 1, flexBasis: growingWithText(116), maxWidth: '100%' },
  activities: { marginTop: space.xs },
});
