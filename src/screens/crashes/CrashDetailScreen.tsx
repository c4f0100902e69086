import type { ReactElement } from 'react';
import { View } from 'react-native';

import { markCrashEnded } from '../../components/diary/markCrashEnded';
import { Screen, useGoBack } from '../../components/diary/Screen';
import { askToDelete } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { ButtonRow, Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { stampText } from '../../device/clockFormat';
import { aroundCrash } from '../../domain/insights/aroundCrash';
import { triggerOf } from '../../domain/records/crashes';
import { overlapping } from '../../domain/records/crashOverlaps';
import { nameFinder } from '../../domain/records/libraries';
import { open, type ScreenProps } from '../../routes/routes';
import { deleteCrash, joinCrashes } from '../../store/entries';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { NO_CAUSE } from '../../wording/aroundCrash';
import { crashLengthText, JOINING_KEEPS, overlapText } from './crashText';
import { CrashPicture, DayRows } from './DaysAround';

export function CrashDetailScreen({ route }: ScreenProps<'CrashDetail'>): ReactElement {
  const goBack = useGoBack();
  const diary = useDiary((state) => state.diary);
  const today = useDiary((state) => state.today);
  const crash = diary.crashes.find(({ id }) => id === route.params.id);
  if (!crash) return <Screen title="Crash">{null}</Screen>;

  const around = aroundCrash(crash, today);
  const others = overlapping(crash, diary.crashes);
  const facts = Object.entries({
    Started: stampText(crash.start),
    Ended: crash.end && stampText(crash.end),
    Severity: `${crash.severity} of 5`,
    'Suspected trigger': triggerOf(crash, nameFinder(diary.activityTypes)),
    Symptoms: crash.symptomIds.map(nameFinder(diary.symptomTypes)).join(', '),
    Notes: crash.notes,
  }).filter(([, value]) => value);
  const onDelete = async (): Promise<void> => {
    if (!(await askToDelete('crash'))) return;
    if (await attempt(deleteCrash(crash))) goBack();
  };
  return (
    <Screen title="Crash">
      <Card title={crashLengthText(crash, today)}>
        <CrashPicture {...around} />
        {facts.map(([label, value]) => (
          <View key={label}>
            <Hint>{label}</Hint>
            <Text>{value}</Text>
          </View>
        ))}
      </Card>
      <ButtonRow>
        {!crash.end && <Button look="main" label="Mark ended" onPress={markCrashEnded} />}
        <Button label="Edit" onPress={() => open('CrashForm', { crash })} />
      </ButtonRow>
      {others.length > 0 && (
        <Card>
          <Text>{overlapText(others)}</Text>
          <Hint>{JOINING_KEEPS}</Hint>
          <Button
            label="Join into one crash"
            onPress={() => attempt(joinCrashes(crash), 'Crashes joined')}
          />
        </Card>
      )}
      <DayRows title="The three days before" range={around.before} withActivities />
      <Hint>{NO_CAUSE}</Hint>
      {around.after && <DayRows title="The days after" range={around.after} />}
      <Button look="link" icon="trash-2" label="Delete crash" onPress={onDelete} />
    </Screen>
  );
}
