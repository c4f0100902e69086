import type { MedicationChange } from '../domain/insights/medicationChanges';
import type { Schedule } from '../domain/medications/doses';
import type { Clock } from '../domain/time/days';
import { scheduleText } from './schedules';

type TimeText = (clock: Clock) => string;

const factsOf = (schedule: Schedule, timeText: TimeText): string[] => [
  schedule.name,
  schedule.dose || 'no dose given',
  scheduleText(schedule, timeText),
];

function differences(before: Schedule, after: Schedule, timeText: TimeText): string[] {
  const newFacts = factsOf(after, timeText);
  return factsOf(before, timeText).flatMap((oldFact, index) =>
    oldFact === newFacts[index] ? [] : [`${oldFact} → ${newFacts[index]}`],
  );
}

export function changeText(change: MedicationChange, timeText: TimeText): string {
  switch (change.kind) {
    case 'added':
      return 'Added to the diary';
    case 'paused':
      return 'Paused';
    case 'stopped':
      return 'Stopped';
    case 'edited':
      return differences(change.before, change.after, timeText).join('; ');
    case 'resumed':
      return ['Resumed', ...differences(change.before, change.after, timeText)].join('; ');
  }
}
