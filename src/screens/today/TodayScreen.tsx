import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { GapNotice } from '../../components/GapNotice';
import { GoalCard } from '../../components/GoalCard';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { SymptomButtons } from '../../components/SymptomButtons';
import { isDone, progressIn } from '../../domain/goals';
import { useDiary } from '../../store/diaryStore';
import { CrashCard } from './CrashCard';
import { FavouriteButtons } from './FavouriteButtons';
import { NextDoses } from './NextDoses';
import { SpoonCard } from './SpoonCard';
import { TodaysActivities } from './TodaysActivities';

const SOURCES = ['activityEntries', 'dayBudgets', 'doseEvents'] as const;

function TodaysGaps(): ReactElement {
  const today = useDiary((state) => state.today);
  return <GapNotice range={{ from: today, to: today }} sources={SOURCES} />;
}

function ActiveGoals(): ReactElement | null {
  const goals = useDiary(
    useShallow(({ diary }) =>
      diary.goals.filter(
        (goal) => !goal.archived && !isDone(goal, progressIn(diary.goalProgress, goal.id, 'once')),
      ),
    ),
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
  return (
    <Screen title="Today">
      <SpoonCard />
      <FavouriteButtons />
      <Section title="How is it now?">
        <SymptomButtons />
      </Section>
      <CrashCard />
      <AfterFirstFrame>
        <TodaysGaps />
        <NextDoses />
        <TodaysActivities />
        <ActiveGoals />
      </AfterFirstFrame>
    </Screen>
  );
}
