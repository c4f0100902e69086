import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { GapNotice } from '../../components/diary/GapNotice';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Segmented } from '../../components/ui/choices';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { hasEntries, type Period, periodOf } from '../../domain/insights/period';
import { rangeEnding, shiftDate } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { loggedText } from '../../wording/coverage';
import { gapNotice } from '../../wording/losses';
import { plainWords } from '../../wording/plainWords';
import { LowerCards } from './LowerCards';
import { TimelineCard } from './TimelineCard';
import { useInsightsDiary } from './useInsightsDiary';

const RANGES = [7, 30, 90].map((days) => [days, `${days} days`] as const);

function Cards({ period, before }: { period: Period; before: Period }): ReactElement | null {
  // The cards below the fold are drawn after the first two are on screen.
  const settled = useDeferredValue<Period | null>(period, null);
  if (!hasEntries(period)) {
    // After a loss it may be untrue that nothing was logged.
    if (gapNotice(period.diary.gaps, period.range)) return null;
    return (
      <Card>
        <Text tone="muted">Log for a few days to see trends</Text>
      </Card>
    );
  }
  return (
    <>
      <Card title="In plain words">
        {plainWords(before, period).map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
        <Hint>{`The diary was ${loggedText(period)}.`}</Hint>
      </Card>
      <TimelineCard key={period.days.length} period={period} />
      {settled?.days.length === period.days.length && <LowerCards period={settled} />}
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const [days, setDays] = useState(7);
  const today = useDiary((state) => state.latestDate);
  const diary = useInsightsDiary(today, days);
  const periods = useMemo(() => {
    if (!diary) return null;
    return {
      period: periodOf(diary, rangeEnding(today, days), today),
      before: periodOf(diary, rangeEnding(shiftDate(today, -days), days), today),
    };
  }, [days, diary, today]);
  return (
    <Screen title="Insights">
      <Segmented name="Range" options={RANGES} value={days} onChange={setDays} />
      <Button
        look="link"
        icon="book-open"
        label="For family: how to read this"
        onPress={() => open('ForFamily', {})}
      />
      {periods && <GapNotice range={{ from: periods.before.range.from, to: today }} />}
      {periods ? <Cards {...periods} /> : <Hint>Reading the diary…</Hint>}
    </Screen>
  );
}
