import { type ReactElement, useMemo } from 'react';

import { timelineChart } from '../../charts/timeline';
import { GapNotice } from '../../components/diary/GapNotice';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Hint } from '../../components/ui/Text';
import type { AroundCrash } from '../../domain/insights/aroundCrash';
import { type Day, periodOf } from '../../domain/insights/period';
import { nameFinder } from '../../domain/records/libraries';
import { shortRange, weekdayDate } from '../../domain/time/dateText';
import type { DateRange } from '../../domain/time/days';
import { useDiaryOver } from '../../hooks/useMonths';
import { openDay } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { dayActivities, dayFigures } from '../../wording/aroundCrash';

const SOURCES = [
  'activityEntries',
  'dayBudgets',
  'dayNotes',
  'sleepEntries',
  'symptomEntries',
] as const;
const CHART = { spoons: true, fatigue: true, crashes: true, panelHeight: 56 };

function useDays({ from, to }: DateRange): Day[] | null {
  const today = useDiary((state) => state.latestDate);
  const diary = useDiaryOver(SOURCES, { from, to });
  return useMemo(
    () => diary && periodOf(diary, { from, to }, today).days,
    [diary, from, to, today],
  );
}

export function CrashPicture({ drawn, isDrawnWhole }: AroundCrash): ReactElement | null {
  const canvas = useCardCanvas();
  const days = useDays(drawn);
  if (!days) return null;
  const hasFigures = days.some((day) => day.used !== null || day.fatigue !== null);
  return (
    <>
      {hasFigures && (
        <Chart
          drawing={timelineChart(days, canvas, CHART)}
          description={`Spoons used and fatigue, ${shortRange(drawn)}, with the crash shaded.`}
        />
      )}
      {hasFigures && !isDrawnWhole && <Hint>{`Only ${shortRange(drawn)} is drawn.`}</Hint>}
      <GapNotice range={drawn} sources={SOURCES} />
    </>
  );
}

interface Props {
  title: string;
  range: DateRange;
  withActivities?: boolean;
}

/** Each row opens its day. */
export function DayRows({ title, range, withActivities }: Props): ReactElement | null {
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  const days = useDays(range);
  if (!days) return null;
  const detailOf = (day: Day): string =>
    withActivities && day.activities.length
      ? `${dayFigures(day)}\n${dayActivities(day, nameOf)}`
      : dayFigures(day);
  return (
    <Section title={title}>
      <GapNotice range={range} sources={SOURCES} />
      <Rows>
        {days.map((day) => (
          <Row
            key={day.date}
            title={weekdayDate(day.date)}
            detail={detailOf(day)}
            onPress={() => openDay(day.date)}
          />
        ))}
      </Rows>
    </Section>
  );
}
