import { useKeepAwake } from 'expo-keep-awake';
import { lazy, type ReactElement, Suspense, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, useGoBack } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { PATTERNS, phaseAt } from '../../domain/records/breathing';
import type { BreathSession } from '../../domain/records/records';
import { MINUTE } from '../../domain/time/days';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../routes/routes';
import { completeBreathing } from '../../store/breathing';
import { attempt } from '../../store/toast';
import { space } from '../../theme/tokens';
import { useSessionClock } from './useSessionClock';

// The animation library is large, and the browser preview needs it nowhere else.
const BreathingCircle = lazy(() => import('./BreathingCircle'));

function timeLeftText(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} left`;
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Finished({ session }: { session: BreathSession }): ReactElement {
  const goBack = useGoBack();
  const [failed, setFailed] = useState(false);
  const record = (): Promise<void> =>
    attempt(completeBreathing(session)).then((saved) => setFailed(!saved));
  const recordOnce = useEffectEvent(record);
  useEffect(() => void recordOnce(), []);
  const footer = failed ? (
    <Button look="main" label="Save again" onPress={record} />
  ) : (
    <Button look="main" label="Close" onPress={goBack} />
  );
  return (
    <Screen title={PATTERNS[session.pattern].name} footer={footer}>
      <Text size="title" role="alert" style={styles.centred}>
        The session has ended.
      </Text>
    </Screen>
  );
}

export function BreathingScreen({ route }: ScreenProps<'Breathing'>): ReactElement {
  const { session } = route.params;
  const goBack = useGoBack();
  const total = session.minutes * MINUTE;
  const { elapsed, paused, toggle } = useSessionClock(total);
  const phase = phaseAt(session.pattern, elapsed);
  const label = paused ? 'Paused' : phase.label;
  useAnnouncement(elapsed < total ? label : 'The session has ended.');
  if (elapsed >= total) return <Finished session={session} />;

  const footer = (
    <ButtonRow>
      <Button look="outline" label="Stop" onPress={goBack} />
      <Button look="main" label={paused ? 'Resume' : 'Pause'} onPress={toggle} />
    </ButtonRow>
  );
  return (
    <Screen title={PATTERNS[session.pattern].name} footer={footer}>
      {!paused && <KeepAwake />}
      <View style={styles.stage}>
        <Suspense>
          <BreathingCircle phase={phase} elapsed={elapsed} paused={paused} />
        </Suspense>
      </View>
      <Text size="figure" aria-live="polite" style={styles.centred}>
        {label}
      </Text>
      <Hint style={styles.centred}>{timeLeftText(total - elapsed)}</Hint>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { height: 240, alignItems: 'center', marginVertical: space.xl },
  centred: { textAlign: 'center' },
});
