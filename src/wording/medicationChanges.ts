import type { MedicationChange } from '../domain/insights/medicationChanges';
import type { Schedule } from '../domain/medications/doses';
import { shortDate } from '../domain/time/dateText';
import type { Clock } from '../domain/time/days';
import { datesText, doseOrNone, scheduleText } from './schedules';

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
    doseOrNone(schedule.dose && typed(schedule.dose)),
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
  if ('before' in change && datesText(change.before) !== datesText(change.after))
    steps.push(`Dates: ${datesText(change.after) || 'none set'}`);
  switch (change.kind) {
    case 'added':
      return 'Added to the diary';
    case 'started':
      return 'Started';
    case 'ended':
      return 'Course ended';
    case 'paused':
      return 'Paused';
    case 'stopped':
      return 'Stopped';
    case 'edited':
    case 'stepped':
      return (
        steps.join('; ') ||
        (change.before.doseChanges || change.after.doseChanges ? 'Planned doses changed' : '')
      );
    case 'resumed':
      return ['Resumed', ...steps].join('; ');
  }
}

const isAlteration = (change: MedicationChange): boolean =>
  change.kind === 'edited' || change.kind === 'stepped';

/** `stopped 3 Jan` */
export const datedChangeText = (change: MedicationChange): string =>
  `${isAlteration(change) ? 'changed' : change.kind} ${shortDate(change.date)}`;

/** To stand beside the schedule as it is now: `was 2.5 mg before 17 Dec`. */
export function earlierText(
  change: MedicationChange,
  timeText: TimeText,
  style: ChangeStyle,
): string {
  const earlier =
    'before' in change && isAlteration(change) ? differences(change, timeText, style) : [];
  if (!earlier.length) return datedChangeText(change);
  return `was ${earlier.map(({ was }) => was).join(', ')} before ${shortDate(change.date)}`;
}
