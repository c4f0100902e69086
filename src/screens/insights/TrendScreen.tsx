import type { ReactElement } from 'react';

import { GapNotice } from '../../components/diary/GapNotice';
import { Screen } from '../../components/diary/Screen';
import { Fold } from '../../components/ui/Fold';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { sinceDiaryStart } from '../../domain/insights/diaryStart';
import { riseOf } from '../../domain/insights/heartRate';
import { doseChanges } from '../../domain/insights/medicationChanges';
import { ratedSubjects, type Subject, trendsOf } from '../../domain/insights/trends';
import { nameFinder } from '../../domain/records/libraries';
import { isNap, sleepMinutes } from '../../domain/records/sleep';
import { durationText, rangeText, shortDate } from '../../domain/time/dateText';
import { dateIn } from '../../domain/time/days';
import type { ScreenProps } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { doseChangeText } from '../../wording/timeline';
import { CRASHES_PER_WEEK, DOSE_MARKS, riseBasis, riseFigure } from '../../wording/trends';
import { counted } from '../../wording/words';
import { CrashWeeksChart, type Shown, TrendChart } from './TrendChart';
import { type Overview, useOverview } from './useOverview';

function Charts({ subjects, ...shown }: Shown & { subjects: Subject[] }): ReactElement {
  const trends = trendsOf(shown.period, subjects);
  if (!trends.length) return <Hint>Nothing was logged for this in these days.</Hint>;
  return (
    <>
      {trends.map((trend) => (
        <TrendChart key={JSON.stringify(trend.subject)} trend={trend} {...shown} />
      ))}
    </>
  );
}

function SymptomCharts({ period, changes, id }: Shown & { id: string }): ReactElement {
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
      <Charts
        period={period}
        changes={changes}
        subjects={isFatigue ? [...subjects, { kind: 'used' }] : subjects}
      />
    </>
  );
}

function SleepCharts({ period, changes }: Shown): ReactElement {
  const naps = period.days.flatMap((day) => day.sleeps.filter(isNap)).reverse();
  return (
    <>
      <Charts
        period={period}
        changes={changes}
        subjects={[{ kind: 'sleepMinutes' }, { kind: 'refreshment' }]}
      />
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

type Topic = ScreenProps<'Trend'>['route']['params']['of'];

function ChartsOf({ overview, of }: { overview: Overview; of: Topic }): ReactElement {
  const { diaryStart } = overview;
  const period = sinceDiaryStart(overview.period, diaryStart);
  const changes = doseChanges(period.diary, period.range, diaryStart);
  const shown = { period, changes };
  return (
    <>
      <Hint>{rangeText(period.range)}</Hint>
      <GapNotice range={overview.period.range} />
      {of === 'crashes' && <CrashWeeksChart {...shown} />}
      {of === 'sleep' && <SleepCharts {...shown} />}
      {typeof of === 'object' && <SymptomCharts {...shown} id={of.symptomId} />}
      {changes.length > 0 && (
        <Card title="Dose changes">
          {changes.map((change, index) => (
            <Text key={index} size="small">
              {doseChangeText(change, timeText)}
            </Text>
          ))}
          <Hint>{DOSE_MARKS}</Hint>
        </Card>
      )}
    </>
  );
}

const TITLES = { sleep: 'Sleep', crashes: CRASHES_PER_WEEK };

/** The full charts behind one of the lines on Insights. */
export function TrendScreen({ route }: ScreenProps<'Trend'>): ReactElement {
  const { days, of } = route.params;
  const symptomTypes = useDiary((state) => state.diary.symptomTypes);
  const overview = useOverview(days);
  return (
    <Screen title={typeof of === 'string' ? TITLES[of] : nameFinder(symptomTypes)(of.symptomId)}>
      {overview ? <ChartsOf overview={overview} of={of} /> : <Hint>Reading the diary…</Hint>}
    </Screen>
  );
}
