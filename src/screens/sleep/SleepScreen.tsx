import { type ReactElement, useMemo } from 'react';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { timeText } from '../../device/clockFormat';
import type { SleepEntry } from '../../domain/records/records';
import { sleepMinutes, sleepSpanText } from '../../domain/records/sleep';
import { durationText, weekdayDate } from '../../domain/time/dateText';
import { dateIn, newestFirst } from '../../domain/time/days';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { counted } from '../../wording/words';

const SOURCES = ['sleepEntries'] as const;

function detailText(sleep: SleepEntry): string {
  const quality = `Refreshed ${sleep.refreshment} of 10 · ${counted(sleep.wakeUps, 'wake-up')}`;
  return `${sleepSpanText(sleep, timeText)}\n${quality}`;
}

export function SleepScreen(): ReactElement {
  const { records, ...paging } = useNewestMonths(SOURCES);
  const sleeps = useMemo(() => newestFirst(records, ({ wake }) => wake), [records]);
  const footer = (
    <Button look="main" label="Log sleep" onPress={() => open('SleepForm', { last: sleeps[0] })} />
  );
  return (
    <Screen title="Sleep" isList footer={footer}>
      <LongList
        {...paging}
        sources={SOURCES}
        items={sleeps}
        keyOf={(sleep) => sleep.id}
        empty="No sleep logged yet. Nights and naps both go here."
        renderRow={(sleep) => (
          <Row
            title={weekdayDate(dateIn(sleep.wake))}
            detail={detailText(sleep)}
            value={durationText(sleepMinutes(sleep))}
            onPress={() => open('SleepForm', { sleep })}
          />
        )}
      />
    </Screen>
  );
}
