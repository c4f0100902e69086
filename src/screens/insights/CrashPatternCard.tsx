import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import {
  crashFigures,
  crashPattern,
  daysBeforeCrash,
  type Tally,
} from '../../domain/insights/crashPattern';
import type { Period } from '../../domain/insights/period';
import type { Crash } from '../../domain/records/records';
import { shortDate } from '../../domain/time/dateText';
import { dateIn } from '../../domain/time/days';
import { loggedText } from '../../wording/coverage';
import { NOT_ENDED } from '../../wording/crashes';
import { crashesText, daysText } from '../../wording/units';
import { activitiesText, spoonsUsedText } from './dayFacts';

const NOT_PROOF =
  'What came before a crash is not proof of its cause: crashes also happen despite careful pacing.';

function LeadUp({ period, crash }: { period: Period; crash: Crash }): ReactElement {
  return (
    <View>
      <Text size="strong">{`Before the crash of ${shortDate(dateIn(crash.start))}`}</Text>
      {daysBeforeCrash(period, crash).map((day) => (
        <Text key={day.date} size="small">
          {shortDate(day.date)}: {spoonsUsedText(day)}. {activitiesText(period.diary, day)}
        </Text>
      ))}
    </View>
  );
}

export function CrashPatternCard({ period }: { period: Period }): ReactElement {
  const [showsLeadUp, setShowsLeadUp] = useState(false);
  const { count, daysInCrash, hasOpen } = crashFigures(period);
  if (!count) {
    return (
      <Card title="Crash pattern">
        <Hint>{`This needs a logged crash in these ${period.days.length} days.`}</Hint>
      </Card>
    );
  }
  const { triggers, symptoms, typicalDays, ended } = crashPattern(period);
  const talliesText = (tallies: Tally[]): string =>
    tallies.map((tally) => `${tally.name} (${tally.count} of ${count})`).join(', ') || 'none noted';
  const startedHere = period.crashes
    .filter((crash) => dateIn(crash.start) >= period.range.from)
    .reverse();
  const length =
    typicalDays === null
      ? 'not known until one has ended'
      : `${daysText(typicalDays)}, from ${crashesText(ended)} that ended`;
  const triggerWords = triggers.length > 1 ? 'triggers, tied' : 'trigger';
  const stillOpen = hasOpen ? `, one ${NOT_ENDED}` : '';
  const basis = `From ${crashesText(count)} covering ${daysText(daysInCrash)}${stillOpen}.`;
  return (
    <Card title="Crash pattern">
      <Text>{`Most often suspected ${triggerWords}: ${talliesText(triggers)}.`}</Text>
      <Text>{`Most common symptoms: ${talliesText(symptoms)}.`}</Text>
      <Text>{`Typical length: ${length}.`}</Text>
      {startedHere.length > 0 && (
        <Button
          label={`${showsLeadUp ? 'Hide' : 'Show'} the three days before each`}
          onPress={() => setShowsLeadUp(!showsLeadUp)}
        />
      )}
      {showsLeadUp &&
        startedHere.map((crash) => <LeadUp key={crash.id} period={period} crash={crash} />)}
      <Hint>{`${basis} The diary was ${loggedText(period)}. ${NOT_PROOF}`}</Hint>
    </Card>
  );
}
