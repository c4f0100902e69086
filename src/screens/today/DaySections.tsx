import { memo, type ReactElement } from 'react';

import { DaySymptoms } from '../../components/diary/DaySymptoms';
import { AsNeededList } from '../../components/doses/AsNeededList';
import { AfterFirstFrame } from '../../components/ui/AfterFirstFrame';
import { Button } from '../../components/ui/Button';
import type { DateKey } from '../../domain/time/days';
import { useDiary } from '../../store/useDiary';
import { ActiveGoals } from './ActiveGoals';
import { CrashCard, PastCrash } from './CrashCard';
import { DayActivities } from './DayActivities';
import { DaysEitherSide } from './DaysEitherSide';
import { NextDoses } from './NextDoses';
import { offerLighterDays } from './offerLighterDays';
import { PastDoses } from './PastDoses';

/** Everything below the spoon card. */
export const DaySections = memo(function DaySections({ date }: { date: DateKey }): ReactElement {
  const today = useDiary((state) => state.today);
  const isToday = date === today;
  const isPast = date < today;
  const isFuture = date > today;
  return (
    <>
      {!isFuture && <DaySymptoms date={date} />}
      {isToday && <CrashCard today={today} />}
      {isPast && <PastCrash date={date} />}
      <AfterFirstFrame>
        {isToday && <NextDoses />}
        {isToday && <AsNeededList />}
        <DayActivities date={date} />
        {isPast && <PastDoses date={date} />}
        {isFuture && <DaysEitherSide date={date} today={today} />}
        {isToday && <ActiveGoals />}
        {isToday && (
          <Button
            look="link"
            icon="feather"
            label="Keep the next days lighter"
            onPress={() => offerLighterDays(today)}
          />
        )}
      </AfterFirstFrame>
    </>
  );
});
