import type { ReactElement } from 'react';

import { lineChart } from '../../charts/lineChart';
import { crashSeries, trendSeries } from '../../charts/trendChart';
import { CardHeading } from '../../components/diary/CardHeading';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Card, Spread } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { crashFigures } from '../../domain/insights/crashPattern';
import type { Period } from '../../domain/insights/period';
import { crashWeeks, type Trend } from '../../domain/insights/trends';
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
import { Fold } from './Fold';

function Listed({ name, figure }: { name: string; figure: string }): ReactElement {
  return (
    <Spread>
      <Hint>{name}</Hint>
      <Text size="small">{figure}</Text>
    </Spread>
  );
}

export function TrendChart({ trend }: { trend: Trend }): ReactElement {
  const canvas = useCardCanvas();
  const { subject, points, byWeeks } = trend;
  const name = subjectName(subject);
  const newestFirst = points.filter((point) => point.value !== null).reverse();
  return (
    <Card>
      <CardHeading name={name}>
        <Text size="title">{trendFigure(trend)}</Text>
      </CardHeading>
      <Hint>{scaleText(subject)}</Hint>
      <Chart
        drawing={lineChart(trendSeries(trend), canvas)}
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

export function CrashWeeksChart({ period }: { period: Period }): ReactElement {
  const canvas = useCardCanvas();
  const weeks = crashWeeks(period);
  const caveats = paragraph(crashFigures(period).hasOpen && OPEN_CRASH, sparseCaveat(period));
  const newestFirst = weeks.filter((week) => week.daysInCrash).reverse();
  return (
    <Card>
      <CardHeading name="Crashes">
        <Text size="title">{crashesStartedText(weeks)}</Text>
      </CardHeading>
      <Hint>Dots are crashes that began. Bars are days in a crash.</Hint>
      <Chart
        drawing={lineChart(crashSeries(weeks), canvas)}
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
