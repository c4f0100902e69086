import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { DoseCard, TakeAllButton } from '../../components/DoseCard';
import { GoalCard } from '../../components/GoalCard';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { SymptomButtons } from '../../components/SymptomButtons';
import { Hint } from '../../components/Text';
import { timeText } from '../../device/clockFormat';
import { nextDoses } from '../../domain/doseDay';
import { doseTitle, isOpen, shownTime } from '../../domain/doses';
import { isDone, progressIn } from '../../domain/goals';
import { listText } from '../../domain/words';
import { useDiary } from '../../store/diaryStore';
import { CrashCard } from './CrashCard';
import { FavouriteButtons } from './FavouriteButtons';
import { SpoonCard } from './SpoonCard';
import { TodaysActivities } from './TodaysActivities';

function NextDoses(): ReactElement | null {
  const [doses, now] = [useDiary((state) => state.doses), useDiary((state) => state.now)];
  const shown = nextDoses(doses, now);
  const later = doses.filter((dose) => isOpen(dose) && dose.dueAt > now);
  const first = shown.some(isOpen) ? undefined : later[0];
  if (!shown.length && !first) return null;
  const names = listText(later.filter((dose) => dose.dueAt === first?.dueAt).map(doseTitle));
  return (
    <Section title="Next doses">
      {shown.map((dose) => (
        <DoseCard key={dose.key} dose={dose} />
      ))}
      <TakeAllButton doses={shown} />
      {first && <Hint>{`Tomorrow at ${timeText(shownTime(first))}: ${names}`}</Hint>}
    </Section>
  );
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
      <NextDoses />
      <TodaysActivities />
      <ActiveGoals />
    </Screen>
  );
}
