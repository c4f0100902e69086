import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { Field } from '../../components/forms/Field';
import { NumberField } from '../../components/forms/Stepper';
import { Button } from '../../components/ui/Button';
import { Spread } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { Hint, Text } from '../../components/ui/Text';
import { stampText } from '../../device/clockFormat';
import { type Pattern, PATTERNS } from '../../domain/records/breathing';
import type { BreathSession } from '../../domain/records/records';
import { newestFirst } from '../../domain/time/days';
import { readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { startBreathing } from '../../store/breathing';
import { space } from '../../theme/tokens';

const SOURCES = ['breathSessions'] as const;
const OPTIONS = (['box', '478', '46'] as const).map(
  (pattern) => [pattern, PATTERNS[pattern].name] as const,
);

function renderRow(session: BreathSession): ReactElement {
  const outcome = session.completed ? 'Completed' : 'Stopped';
  return (
    <Spread style={styles.session}>
      <Text>{`${PATTERNS[session.pattern].name} · ${session.minutes} min · ${outcome}`}</Text>
      <Hint>{stampText(session.at)}</Hint>
    </Spread>
  );
}

export function BreatheScreen(): ReactElement {
  const form = useForm(() => ({ pattern: '46' as Pattern, minutes: '3' }));
  const { records: sessions, ...paging } = useNewestMonths(SOURCES);
  const { pattern, minutes } = form.draft;
  const start = (): Promise<boolean> =>
    form.submit(async () => {
      const session = await startBreathing(pattern, readWhole(minutes));
      open('Breathing', { session });
    });

  const header = (
    <>
      <Field label="Pattern">
        <Segmented name="Pattern" options={OPTIONS} {...form.field('pattern')} />
        <Hint>
          {PATTERNS[pattern].phases
            .map(({ label, seconds }) => `${label} ${seconds} s`)
            .join(' · ')}
        </Hint>
      </Field>
      <NumberField label="Minutes" min={1} max={10} {...form.field('minutes')} />
      <Text>Sit or lie down, and stop if you feel dizzy.</Text>
    </>
  );
  return (
    <Screen title="Breathe" isList footer={<Button look="main" label="Start" onPress={start} />}>
      <LongList
        {...paging}
        sources={SOURCES}
        header={header}
        items={sessions.length ? ['Past sessions', ...newestFirst(sessions, ({ at }) => at)] : []}
        keyOf={(session) => session.id}
        empty=""
        renderRow={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ session: { padding: space.lg } });
