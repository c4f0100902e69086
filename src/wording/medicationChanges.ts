import type { MedicationChange } from '../domain/insights/medicationChanges';
import type { Schedule } from '../domain/medications/doses';
import { shortDate } from '../domain/time/dateText';
import type { Clock } from '../domain/time/days';
import { scheduleText } from './schedules';

type TimeText = (clock: Clock) => string;

export interface ChangeStyle {
  /** As for `scheduleText`. */
  mostTimes?: number;
  /** Applied to each name and dose. */
  typed?: (text: string) => string;
}

function differences(
  { before, after }: { before: Schedule; after: Schedule },
  timeText: TimeText,
  { mostTimes, typed = (text) => text }: ChangeStyle,
): { was: string; is: string }[] {
  const factsOf = (schedule: Schedule): string[] => [
    typed(schedule.name),
    schedule.dose ? typed(schedule.dose) : 'no dose given',
    scheduleText(schedule, timeText, mostTimes),
  ];
  const newFacts = factsOf(after);
  return factsOf(before)
    .map((was, index) => ({ was, is: newFacts[index] ?? '' }))
    .filter(({ was, is }) => was !== is);
}

export function changeText(
  change: MedicationChange,
  timeText: TimeText,
  style: ChangeStyle = {},
): string {
  const steps =
    'before' in change
      ? differences(change, timeText, style).map(({ was, is }) => `${was} → ${is}`)
      : [];
  switch (change.kind) {
    case 'added':
      return 'Added to the diary';
    case 'paused':
      return 'Paused';
    case 'stopped':
      return 'Stopped';
    case 'edited':
      return steps.join('; ');
    case 'resumed':
      return ['Resumed', ...steps].join('; ');
  }
}

/** `stopped 3 Jan` */
export const datedChangeText = ({ kind, date }: MedicationChange): string =>
  `${kind === 'edited' ? 'changed' : kind} ${shortDate(date)}`;

/** To stand beside the schedule as it is now: `was 2.5 mg until 17 Dec`. */
export function earlierText(
  change: MedicationChange,
  timeText: TimeText,
  style: ChangeStyle,
): string {
  const earlier = change.kind === 'edited' ? differences(change, timeText, style) : [];
  if (!earlier.length) return datedChangeText(change);
  return `was ${earlier.map(({ was }) => was).join(', ')} until ${shortDate(change.date)}`;
}
