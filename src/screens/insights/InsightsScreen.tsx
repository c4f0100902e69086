import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { GapNotice } from '../../components/diary/GapNotice';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { Hint, Text } from '../../components/ui/Text';
import { sinceDiaryStart } from '../../domain/insights/diaryStart';
import { hasEntries } from '../../domain/insights/period';
import { type DrawerRoutes, open, openDay } from '../../routes/routes';
import type { InsightsView } from '../../store/shownDay';
import { gapNotice } from '../../wording/losses';
import { CalendarCard } from './CalendarCard';
import { Headlines } from './Headlines';
import { LowerCards } from './LowerCards';
import { TimelineCard } from './TimelineCard';
import { type Overview, useOverview } from './useOverview';

const RANGES = [
  [7, '7 days'],
  [30, '30 days'],
  [90, '90 days'],
  [365, 'Year'],
] as const satisfies [number, string][];

interface CardsProps {
  overview: Overview;
  view: InsightsView;
  onChangeView: (view: InsightsView) => void;
}

function Cards({ overview, view, onChangeView }: CardsProps): ReactElement | null {
  const { period, diaryStart, change } = overview;
  // What is below the calendar is drawn once the top is on screen.
  const settled = useDeferredValue<Overview | null>(overview, null);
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
      <Headlines period={period} diaryStart={diaryStart} change={change} />
      <CalendarCard
        period={sinceDiaryStart(period, diaryStart)}
        month={view.month}
        onChooseMonth={(month) => onChangeView({ ...view, month })}
        onOpenDay={(date) => openDay(date, view)}
      />
      {settled && (
        <>
          <TimelineCard overview={settled} />
          <LowerCards period={settled.period} />
        </>
      )}
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const { params } = useRoute<RouteProp<DrawerRoutes, 'Insights'>>();
  const [view, setView] = useState<InsightsView>(params ?? { days: 7 });
  const overview = useOverview(view.days);
  return (
    <Screen
      title="Insights"
      action={<Button look="link" label="For family" onPress={() => open('ForFamily', {})} />}
    >
      <Segmented<number>
        name="Range"
        options={RANGES}
        value={view.days}
        onChange={(days) => setView({ days })}
      />
      {overview ? (
        <>
          <GapNotice range={overview.rangeRead} />
          <Cards key={view.days} overview={overview} view={view} onChangeView={setView} />
        </>
      ) : (
        <Hint>Reading the diary…</Hint>
      )}
    </Screen>
  );
}
