import { type ReactElement, useMemo } from 'react';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Gauge } from '../../components/ui/Gauge';
import { Row } from '../../components/ui/Row';
import { timeText } from '../../device/clockFormat';
import { latestNight } from '../../domain/records/lastNight';
import type { SleepEntry } from '../../domain/records/records';
import { isNap, isSleepless, sleepMinutes, sleepSpanText } from '../../domain/records/sleep';
import { durationText, weekdayDate } from '../../domain/time/dateText';
import { dateIn, newestFirst } from '../../domain/time/days';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { SLEEP_KIND_NAMES } from '../../wording/sleepKinds';
import { counted } from '../../wording/words';

const SOURCES = ['sleepEntries'] as const;

function detailText(sleep: SleepEntry): string {
  if (isSleepless(sleep)) return SLEEP_KIND_NAMES.sleepless;
  const span = sleepSpanText(sleep, timeText);
  const when = isNap(sleep) ? `${SLEEP_KIND_NAMES.nap} · ${span}` : span;
  const quality = `Refreshed ${sleep.refreshment} of 10 · ${counted(sleep.wakeUps, 'wake-up')}`;
  return `${when}\n${quality}`;
}

function renderRow(sleep: SleepEntry): ReactElement {
  const refreshment = isSleepless(sleep) ? null : sleep.refreshment;
  return (
    <Row
      lead={<Gauge value={refreshment} outOf={10} tone="accent" />}
      title={`${weekdayDate(dateIn(sleep.wake))} · ${durationText(sleepMinutes(sleep))}`}
      detail={detailText(sleep)}
      onPress={() => open('SleepForm', { sleep })}
    />
  );
}

export function SleepScreen(): ReactElement {
  const { records, ...paging } = useNewestMonths(SOURCES);
  const sleeps = useMemo(() => newestFirst(records, ({ wake }) => wake), [records]);
  const footer = (
    <Button
      look="main"
      label="Log sleep"
      onPress={() => open('SleepForm', { last: latestNight(sleeps) })}
    />
  );
  return (
    <Screen title="Sleep" isList footer={footer}>
      <LongList
        {...paging}
        sources={SOURCES}
        items={sleeps}
        keyOf={(sleep) => sleep.id}
        empty="No sleep logged yet. Nights and naps both go here."
        renderRow={renderRow}
      />
    </Screen>
  );
}
