// What followed refreshing nights.
import {
  NIGHTS_NEEDED,
  REFRESHING,
  type SleepConclusion,
} from '../domain/insights/sleepAndNextDay';
import { paragraph } from './words';

const A_SYMPTOM = 'Poor sleep is a symptom, not a choice.';

const FINDINGS: Record<SleepConclusion, string> = {
  lower: `Fatigue tended to be lower after refreshing nights. ${A_SYMPTOM}`,
  higher: 'Fatigue tended to be higher after refreshing nights. This is a pattern, not proof.',
  unclear: 'No clear pattern. A gap this size can be chance, or a bad spell.',
  'too-few-days': 'Too few nights to compare.',
};

export const sleepFinding = (conclusion: SleepConclusion): string => FINDINGS[conclusion];

export const SLEEP_METHOD = paragraph(
  `These are averages of fatigue on the day of waking. A refreshing night was rated ${REFRESHING}`,
  'or more, and naps are left out.',
  `Comparing them needs ${NIGHTS_NEEDED} nights of each kind, with fatigue rated that day.`,
  'Each night is set against the days around it, since a bad spell worsens both sleep and fatigue.',
  'A pattern is named only when chance is unlikely, both in these days and over the last year,',
  'so a real one can be missed.',
);
