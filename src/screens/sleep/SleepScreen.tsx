import { type ReactElement, useMemo } from 'react';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { timeText } from '../../device/clockFormat';
import { sleepMinutes, sleepSpanText } from '../../domain/records/sleep';
import { durationText, weekdayDate } from '../../domain/time/dateText';
import { dateIn, newestFirst } from '../../domain/time/days';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/diaryStore';
import { counted } from '../../wording/words';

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
