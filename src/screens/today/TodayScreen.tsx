import type { ReactElement } from 'react';

import { DaySymptoms } from '../../components/diary/DaySymptoms';
import { GapNotice, ListGap } from '../../components/diary/GapNotice';
import { GoalCard } from '../../components/diary/GoalCard';
import { Screen } from '../../components/diary/Screen';
import { TooUnwellButton } from '../../components/diary/TooUnwellButton';
import { AfterFirstFrame } from '../../components/ui/AfterFirstFrame';
import { Section } from '../../components/ui/layout';
import { isDone, progressIn } from '../../domain/records/goals';
import { REMAINDER_SOURCES } from '../../hooks/useBalance';
import { useGoalProgress } from '../../hooks/useGoalProgress';
import { useDiary } from '../../store/useDiary';
import { CrashCard } from './CrashCard';
import { DayActivities } from './DayActivities';
import { FavouriteButtons } from './FavouriteButtons';
import { NextDoses } from './NextDoses';
import { SpoonCard } from './SpoonCard';

/** These sections are left out when they are empty, so their losses are told here. */
const SECTION_SOURCES = ['crashes', 'medications', 'doseEvents', 'goals', 'goalProgress'] as const;

function TodaysGaps(): ReactElement {
  const today = useDiary((state) => state.today);
  const range = { from: today, to: today };
  return (
    <>
      <GapNotice range={range} sources={REMAINDER_SOURCES} />
      <ListGap range={range} sources={SECTION_SOURCES} />
    </>
  );
}

function ActiveGoals(): ReactElement | null {
  const allGoals = useDiary((state) => state.diary.goals);
  const progress = useGoalProgress(useDiary((state) => state.today));
  if (!progress) return null;
  const goals = allGoals.filter(
    (goal) => !goal.archived && !isDone(goal, progressIn(progress, goal.id, 'once')),
  );
  if (!goals.length) return null;
  return (
    <Section title="Goals">
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </Section>
  );
}

export function TodayScreen(): ReactElement {
  const today = useDiary((state) => state.today);
  return (
    <Screen title="Today">
      <SpoonCard />
      <TodaysGaps />
      <FavouriteButtons />
      <DaySymptoms date={today} />
      <TooUnwellButton date={today} />
      <CrashCard />
      <AfterFirstFrame>
        <NextDoses />
        <DayActivities date={today} />
        <ActiveGoals />
      </AfterFirstFrame>
    </Screen>
  );
}
