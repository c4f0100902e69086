import type { ReactElement } from 'react';

import { callText, namesText } from '../../components/doses/groupWords';
import { openTodaysDoses } from '../../components/doses/openTodaysDoses';
import { Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { dosesOfTheDay } from '../../domain/medications/doseDay';
import { comingDoses, offeredDoses } from '../../domain/medications/offeredDoses';
import { weekdayDate } from '../../domain/time/dateText';
import { dateAt } from '../../domain/time/days';
import { useDiary } from '../../store/useDiary';
import { TakenRow } from './TakenRow';

/** Two lines, however many doses there are. Due ones are answered in the bar at the foot. */
export function NextDoses(): ReactElement | null {
  const doses = useDiary((state) => state.dosesAroundNow);
  const now = useDiary((state) => state.now);
  const today = useDiary((state) => state.today);
  const datedToday = dosesOfTheDay(doses, now).filter((dose) => dose.date === dateAt(now));
  const offered = offeredDoses(doses, now);
  const next = offered.length
    ? offered.filter((dose) => dose.dueAt === offered.at(-1)?.dueAt)
    : comingDoses(doses, now);
  const [first] = next;
  // Doses follow the calendar, which is a day ahead of Today until the user's day starts.
  const otherDate = dateAt(now) === today ? undefined : `For ${weekdayDate(dateAt(now))}`;
  if (!first && !datedToday.length) return null;
  return (
    <Section title="Doses">
      <Rows>
        {first && (
          <Row
            title={callText(first, now)}
            detail={namesText(next)}
            mark="chevron-right"
            onPress={openTodaysDoses}
          />
        )}
        {datedToday.length > 0 && (
          <TakenRow doses={datedToday} detail={otherDate} onPress={openTodaysDoses} />
        )}
      </Rows>
    </Section>
  );
}
