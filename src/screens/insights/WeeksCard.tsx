import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import type { Period } from '../../domain/insights/period';
import { goodAndBadWeeks, type RankedWeek, WEEK_NEEDS_DAYS } from '../../domain/insights/weeks';
import { shortRange } from '../../domain/time/dateText';
import { daysText, outOfTen } from '../../wording/units';
import { counted } from '../../wording/words';

interface WeekFactsProps {
  title: string;
  /** Introduces the week's activities. */
  lead: string;
  week: RankedWeek;
}

function WeekFacts({ title, lead, week }: WeekFactsProps): ReactElement {
  const activities = week.activities.map(({ name, times }) => `${name} ×${times}`).join(', ');
  const crash = week.daysInCrash
    ? ` In a crash on ${week.daysInCrash} of ${daysText(week.days.length)}.`
    : '';
  return (
    <View>
      <Text size="strong">{`${title}: ${shortRange(week)}`}</Text>
      <Text>
        Fatigue {outOfTen(week.fatigue)}, rated on {daysText(week.fatigue.days)}.{crash}
      </Text>
      <Text>{activities ? `${lead}: ${activities}.` : 'No activities were logged.'}</Text>
    </View>
  );
}

export function WeeksCard({ period }: { period: Period }): ReactElement {
  const result = goodAndBadWeeks(period);
  return (
    <Card title="Good and bad weeks">
      {result.state === 'ranked' ? (
        <>
          <WeekFacts title="Best week" lead="What there was room for" week={result.best} />
          <WeekFacts title="Worst week" lead="Logged most often" week={result.worst} />
          <Text>
            People do more when they feel better. These lists do not show what made a week better or
            worse.
          </Text>
        </>
      ) : (
        <Text>
          {result.state === 'similar'
            ? 'These weeks were similar: their average fatigue was less than a point apart.'
            : 'Too few weeks to compare. This needs two.'}
        </Text>
      )}
      <Hint>
        This range has {counted(result.weeks, 'week')} with fatigue rated on {WEEK_NEEDS_DAYS} days
        or more.
      </Hint>
    </Card>
  );
}
