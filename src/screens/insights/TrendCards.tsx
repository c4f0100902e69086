import type { ReactElement } from 'react';

import { lineChart } from '../../charts/lineChart';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Card, Spread } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { averageOf, type DayMeasure, type Period } from '../../domain/insights/period';
import { weeksOf } from '../../domain/insights/weeks';
import { withoutBlanks } from '../../domain/lists';
import { durationText, shortRange } from '../../domain/time/dateText';
import { loggedText } from '../../wording/coverage';
import { OPEN_CRASH } from '../../wording/crashes';
import { daysText } from '../../wording/units';
import { counted, oneDecimal } from '../../wording/words';

interface Trend {
  measure: DayMeasure;
  title: string;
  scale: string;
  needs: string;
}

const TRENDS: Trend[] = [
  {
    measure: 'fatigue',
    title: 'Daily fatigue',
    scale: '0 to 10. Lower is better.',
    needs: 'a fatigue rating',
  },
  {
    measure: 'mood',
    title: 'Daily mood',
    scale: '0 to 10. Higher is better.',
    needs: 'a mood rating',
  },
  {
    measure: 'sleepMinutes',
    title: 'Sleep duration',
    scale: 'Hours. More is not always better.',
    needs: 'a logged sleep',
  },
  {
    measure: 'refreshment',
    title: 'Refreshment after sleep',
    scale: '0 to 10. Higher is better.',
    needs: 'a logged sleep',
  },
];

function TrendCard({ period, trend }: { period: Period; trend: Trend }): ReactElement {
  const { days } = period;
  const { measure, title, scale, needs } = trend;
  const canvas = useCardCanvas();
  const average = averageOf(days, measure);
  if (!average) {
    return (
      <Card title={title}>
        <Hint>{`This needs ${needs} in these ${days.length} days.`}</Hint>
      </Card>
    );
  }
  const isDuration = measure === 'sleepMinutes';
  const unit = isDuration ? 60 : 1;
  const valueText = isDuration ? durationText : oneDecimal;
  const logged = withoutBlanks(days.map((day) => day[measure]));
  const values = days.map(({ [measure]: value }) => (value === null ? null : value / unit));
  const extremes = `from ${valueText(Math.min(...logged))} to ${valueText(Math.max(...logged))}`;
  const description = [
    `${title} over ${days.length} days: ${counted(logged.length, 'point')}, ${extremes}.`,
    `The latest is ${valueText(logged.at(-1) ?? 0)}.`,
  ].join(' ');
  return (
    <Card title={title}>
      <Hint>{scale}</Hint>
      <Chart
        drawing={lineChart({ dates: days.map((day) => day.date), values, max: 10 }, canvas)}
        description={description}
      />
      <Hint>
        Average {valueText(average.value)}, on {average.days} of {days.length} days.
      </Hint>
    </Card>
  );
}

function CrashesPerWeek({ period }: { period: Period }): ReactElement {
  const canvas = useCardCanvas();
  const weeks = weeksOf(period);
  const series = {
    dates: weeks.map((week) => week.from),
    values: weeks.map((week) =>
      week.days.some((day) => day.logged || day.inCrash) ? week.crashesStarted : null,
    ),
    bars: weeks.map((week) => week.daysInCrash),
    max: 7,
  };
  const withCrash = weeks.filter((week) => week.daysInCrash);
  const share = `${withCrash.length} of ${counted(weeks.length, 'week')}`;
  const footnote = withoutBlanks([
    'Weeks run from Monday, so the first and last may be short.',
    `The diary was ${loggedText(period)}.`,
    period.crashes.some((crash) => !crash.end) && OPEN_CRASH,
  ]).join(' ');
  return (
    <Card title="Crashes per week">
      <Hint>Dots are crashes that started, and bars are days in a crash. Lower is better.</Hint>
      <Chart
        drawing={lineChart(series, canvas)}
        description={`Crashes per week: ${share} had days in a crash.`}
      />
      {withCrash.map((week) => (
        <Spread key={week.key}>
          <Text size="small">{shortRange(week)}</Text>
          <Text size="small">
            {week.crashesStarted} started · {week.daysInCrash} of {daysText(week.days.length)} in a
            crash
          </Text>
        </Spread>
      ))}
      <Hint>{footnote}</Hint>
    </Card>
  );
}

export function TrendCards({ period }: { period: Period }): ReactElement {
  return (
    <>
      {TRENDS.map((trend) => (
        <TrendCard key={trend.measure} period={period} trend={trend} />
      ))}
      <CrashesPerWeek period={period} />
    </>
  );
}
