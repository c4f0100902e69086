import { type ReactElement, useMemo } from 'react';

import { Button } from '../../components/Button';
import { LongList } from '../../components/LongList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { timeText } from '../../device/clockFormat';
import { dateIn, newestFirst } from '../../domain/days';
import { sleepMinutes, sleepSpanText } from '../../domain/sleep';
import { counted, durationText, weekdayDate } from '../../domain/words';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/diaryStore';

const SOURCES = ['sleepEntries'] as const;

export function SleepScreen(): ReactElement {
  const { since, ...paging } = useNewestMonths(SOURCES);
  const entries = useDiary((state) => state.diary.sleepEntries);
  const sleeps = useMemo(
    () =>
      newestFirst(
        entries.filter(({ wake }) => wake >= since),
        ({ wake }) => wake,
      ),
    [entries, since],
  );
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
            detail={`${sleepSpanText(sleep, timeText)}\nRefreshed ${sleep.refreshment} of 10 · ${counted(sleep.wakeUps, 'wake-up')}`}
            value={durationText(sleepMinutes(sleep))}
            onPress={() => open('SleepForm', { sleep })}
          />
        )}
      />
    </Screen>
  );
}
