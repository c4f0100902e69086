import { type ReactElement, useMemo } from 'react';

import { GapNotice } from '../../components/diary/GapNotice';
import { Screen } from '../../components/diary/Screen';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { riseOf } from '../../domain/insights/heartRate';
import { type Period, periodOf } from '../../domain/insights/period';
import { ratedSubjects, type Subject, trendsOf } from '../../domain/insights/trends';
import { nameFinder } from '../../domain/records/libraries';
import { blankDiary } from '../../domain/records/records';
import { isNap, sleepMinutes } from '../../domain/records/sleep';
import { durationText, rangeText, shortDate } from '../../domain/time/dateText';
import { dateIn } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import type { ScreenProps } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { CRASHES_PER_WEEK, riseBasis, riseFigure } from '../../wording/trends';
import { counted } from '../../wording/words';
import { Fold } from './Fold';
import { CrashWeeksChart, TrendChart } from './TrendChart';

const SOURCES = [
  'activityEntries',
  'dayBudgets',
  'dayNotes',
  'sleepEntries',
  'symptomEntries',
] as const;

function Charts({ period, subjects }: { period: Period; subjects: Subject[] }): ReactElement {
  const trends = trendsOf(period, subjects);
  if (!trends.length) return <Hint>Nothing was logged for this in these days.</Hint>;
  return (
    <>
      {trends.map((trend) => (
        <TrendChart key={JSON.stringify(trend.subject)} trend={trend} />
      ))}
    </>
  );
}

function SymptomCharts({ period, id }: { period: Period; id: string }): ReactElement {
  const subjects = ratedSubjects(period).filter(({ type }) => type.id === id);
  const isFatigue = subjects.some(({ type }) => type.key === 'fatigue');
  const rise = riseOf(period.days, id);
  return (
    <>
      {rise && (
        <Card title="From lying to standing">
          <Text size="figure">{riseFigure(rise)}</Text>
          <Hint>{riseBasis(rise)}</Hint>
        </Card>
      )}
      <Charts period={period} subjects={isFatigue ? [...subjects, { kind: 'used' }] : subjects} />
    </>
  );
}

function SleepCharts({ period }: { period: Period }): ReactElement {
  const naps = period.days.flatMap((day) => day.sleeps.filter(isNap)).reverse();
  return (
    <>
      <Charts period={period} subjects={[{ kind: 'sleepMinutes' }, { kind: 'refreshment' }]} />
      {naps.length > 0 && (
        <Card title={counted(naps.length, 'nap')}>
          <Hint>A nap is not counted as a night.</Hint>
          <Fold label="List" about="naps">
            {naps.map((nap) => (
              <Text key={nap.id} size="small">
                {`${shortDate(dateIn(nap.wake))}: ${durationText(sleepMinutes(nap))}`}
              </Text>
            ))}
          </Fold>
        </Card>
      )}
    </>
  );
}

type Shown = ScreenProps<'Trend'>['route']['params']['of'];

function ChartsOf({ period, of }: { period: Period; of: Shown }): ReactElement {
  if (of === 'crashes') return <CrashWeeksChart period={period} />;
  if (of === 'sleep') return <SleepCharts period={period} />;
  return <SymptomCharts period={period} id={of.symptomId} />;
}

const TITLES = { sleep: 'Sleep', crashes: CRASHES_PER_WEEK };

/** The full charts behind one of the lines on Insights. */
export function TrendScreen({ route }: ScreenProps<'Trend'>): ReactElement {
  const { range, of } = route.params;
  const today = useDiary((state) => state.latestDate);
  const symptomTypes = useDiary((state) => state.diary.symptomTypes);
  const diary = useMonths(SOURCES, range, (loaded) => loaded);
  const period = useMemo(
    () => diary && periodOf({ ...blankDiary(diary.settings), ...diary }, range, today),
    [diary, range, today],
  );
  return (
    <Screen title={typeof of === 'string' ? TITLES[of] : nameFinder(symptomTypes)(of.symptomId)}>
      <Hint>{rangeText(range)}</Hint>
      <GapNotice range={range} />
      {period ? <ChartsOf period={period} of={of} /> : <Hint>Reading the diary…</Hint>}
    </Screen>
  );
}
