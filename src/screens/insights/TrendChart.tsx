import type { ReactElement } from 'react';
import { View } from 'react-native';

import { lineChart, type Series } from '../../charts/lineChart';
import { timelineChart } from '../../charts/timeline';
import { crashSeries, trendSeries } from '../../charts/trendChart';
import { CardHeading } from '../../components/diary/CardHeading';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Fold } from '../../components/ui/Fold';
import { Card, Spread } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { crashFigures } from '../../domain/insights/crashPattern';
import type { DoseChange } from '../../domain/insights/medicationChanges';
import type { Period } from '../../domain/insights/period';
import { crashWeeks, type Trend } from '../../domain/insights/trends';
import { weeksOf } from '../../domain/insights/weeks';
import { sparseCaveat } from '../../wording/coverage';
import { OPEN_CRASH } from '../../wording/crashes';
import {
  crashesStartedText,
  crashWeeksAlternative,
  crashWeekText,
  datesText,
  pointText,
  scaleText,
  subjectName,
  trendAlternative,
  trendBasis,
  trendFigure,
  trendMethod,
} from '../../wording/trends';
import { paragraph } from '../../wording/words';

export interface Shown {
  period: Period;
  changes: DoseChange[];
}

interface DatedChartProps extends Shown {
  series: Series;
  byWeeks: boolean;
  description: string;
}

/** A line over the timeline's own date axis, which marks dose changes. */
function DatedChart({
  period,
  changes,
  series,
  byWeeks,
  description,
}: DatedChartProps): ReactElement {
  const canvas = useCardCanvas();
  const axis = timelineChart(period.days, canvas, {
    spoons: false,
    fatigue: false,
    crashes: false,
    panelHeight: 0,
    weeks: byWeeks ? weeksOf(period) : undefined,
    doseChanges: changes.map(({ change }) => change.date),
  });
  return (
    <View>
      <Chart drawing={lineChart(series, canvas)} description={description} />
      <Chart drawing={axis} />
    </View>
  );
}

function Listed({ name, figure }: { name: string; figure: string }): ReactElement {
  return (
    <Spread>
      <Hint>{name}</Hint>
      <Text size="small">{figure}</Text>
    </Spread>
  );
}

export function TrendChart({ trend, ...shown }: Shown & { trend: Trend }): ReactElement {
  const { subject, points, byWeeks } = trend;
  const name = subjectName(subject);
  const newestFirst = points.filter((point) => point.value !== null).reverse();
  return (
    <Card>
      <CardHeading name={name}>
        <Text size="title">{trendFigure(trend)}</Text>
      </CardHeading>
      <Hint>{scaleText(subject)}</Hint>
      <DatedChart
        {...shown}
        series={trendSeries(trend)}
        byWeeks={byWeeks}
        description={trendAlternative(trend)}
      />
      <Text size="small">{trendBasis(trend)}</Text>
      <Fold label={byWeeks ? 'Week by week' : 'Day by day'} about={name}>
        {newestFirst.map((point) => (
          <Listed key={point.from} name={datesText(point)} figure={pointText(subject, point)} />
        ))}
      </Fold>
      <Fold about={name}>
        <Hint>{trendMethod(trend)}</Hint>
      </Fold>
    </Card>
  );
}

export function CrashWeeksChart({ period, changes }: Shown): ReactElement {
  const weeks = crashWeeks(period);
  const caveats = paragraph(crashFigures(period).hasOpen && OPEN_CRASH, sparseCaveat(period));
  const newestFirst = weeks.filter((week) => week.daysInCrash).reverse();
  return (
    <Card>
      <CardHeading name="Crashes">
        <Text size="title">{crashesStartedText(weeks)}</Text>
      </CardHeading>
      <Hint>Dots are crashes that began. Bars are days in a crash.</Hint>
      <DatedChart
        period={period}
        changes={changes}
        series={crashSeries(weeks)}
        byWeeks
        description={crashWeeksAlternative(weeks)}
      />
      {caveats ? <Text size="small">{caveats}</Text> : null}
      {newestFirst.map((week) => (
        <Listed key={week.from} name={datesText(week)} figure={crashWeekText(week)} />
      ))}
      <Fold about="crashes per week">
        <Hint>
          Weeks run from Monday, so the first and last may be short. A week with nothing logged has
          no dot.
        </Hint>
      </Fold>
    </Card>
  );
}
