import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { markCrashEnded } from '../../components/diary/markCrashEnded';
import { TooUnwellButton } from '../../components/diary/TooUnwellButton';
import { whenText } from '../../components/doses/doseWords';
import { Button } from '../../components/ui/Button';
import { ButtonRow, Card, Wrap } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import { openCrashes } from '../../domain/records/crashOverlaps';
import { dateAt, type DateKey } from '../../domain/time/days';
import { useCrashOn } from '../../hooks/useDayGlance';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { editBudget } from './editBudget';

const BUDGET_OFFER = "Today's budget can be lower, if that would help.";

export function CrashCard({ today }: { today: DateKey }): ReactElement {
  const crash = useDiary((state) => openCrashes(state.diary.crashes)[0]);
  const date = useDiary((state) => dateAt(state.now));
  return (
    <>
      <Wrap style={styles.links}>
        {!crash && (
          <Button
            look="link"
            icon="cloud"
            label="Log a crash"
            onPress={() => open('CrashForm', {})}
          />
        )}
        <TooUnwellButton date={today} />
      </Wrap>
      {crash && (
        <Card title="A crash is ongoing">
          <Hint>{`Since ${whenText(crash.start, date)}. ${BUDGET_OFFER}`}</Hint>
          <ButtonRow across={3}>
            <Button label="Lower today's budget" onPress={() => editBudget(today)} />
            <Button label="Mark ended" onPress={markCrashEnded} />
          </ButtonRow>
        </Card>
      )}
    </>
  );
}

export function PastCrash({ date }: { date: DateKey }): ReactElement {
  const id = useCrashOn(date)?.id;
  return (
    <Wrap style={styles.links}>
      {id ? (
        <Button
          look="link"
          icon="cloud"
          label="See the crash"
          onPress={() => open('CrashDetail', { id })}
        />
      ) : (
        <Button
          look="link"
          icon="cloud"
          label="Log a crash"
          onPress={() => open('CrashForm', { date })}
        />
      )}
      <TooUnwellButton date={date} />
    </Wrap>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-evenly', columnGap: 0 } });
