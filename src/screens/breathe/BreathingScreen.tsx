import { useKeepAwake } from 'expo-keep-awake';
import {
  lazy,
  type ReactElement,
  type ReactNode,
  Suspense,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentStyle } from '../../components/diary/Page';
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

interface StageProps {
  circle: (size: number) => ReactElement;
  children: ReactNode;
}

/** Nothing scrolls: the circle takes whatever room the words below it leave. */
function Stage({ circle, children }: StageProps): ReactElement {
  const contentStyle = useContentStyle();
  const [size, setSize] = useState(0);
  return (
    <View style={[contentStyle, styles.stage]}>
      <View style={styles.room} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}>
        <View style={styles.circle}>
          <Suspense>{circle(size)}</Suspense>
        </View>
      </View>
      {children}
    </View>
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
    <Screen title={PATTERNS[session.pattern].name} isList footer={footer}>
      {!paused && <KeepAwake />}
      <Stage
        circle={(size) => (
          <BreathingCircle phase={phase} elapsed={elapsed} paused={paused} size={size} />
        )}
      >
        <Text size="large" aria-live="polite" style={styles.centred}>
          {label}
        </Text>
        <Hint style={styles.centred}>{timeLeftText(total - elapsed)}</Hint>
      </Stage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', gap: space.sm },
  room: { flex: 1, minHeight: 64, maxHeight: 240 },
  circle: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  centred: { textAlign: 'center' },
});
