// The calendar's legend, on screen and on paper.
import { type DayKind, daysByKind, KIND_STARTS_AT } from '../domain/insights/dayKinds';
import type { Day } from '../domain/insights/period';

const NAMES: Record<DayKind, string> = {
  lighter: 'Lighter',
  hard: 'Hard',
  'very-hard': 'Very hard',
  crash: 'Crash',
  'too-unwell': 'Too unwell to log',
  'not-logged': 'Not logged',
};

export const KIND_MEANINGS: Record<DayKind, string> = {
  lighter: `fatigue under ${KIND_STARTS_AT.hard} out of 10`,
  hard: `fatigue from ${KIND_STARTS_AT.hard} to under ${KIND_STARTS_AT.veryHard}`,
  'very-hard': `fatigue of ${KIND_STARTS_AT.veryHard} or more`,
  crash: 'in a crash for any part of the day',
  'too-unwell': 'marked so, with no fatigue rating',
  'not-logged': 'no fatigue rating',
};

/** The name for these days of one kind. Those that hold other entries were logged, but not rated. */
export function kindName(kind: DayKind, days: readonly Day[]): string {
  const hasOtherEntries = days.some((day) => day.logged || day.sleeps.length > 0);
  return kind === 'not-logged' && hasOtherEntries ? 'Not rated' : NAMES[kind];
}

export const kindCountText = (kind: DayKind, days: readonly Day[]): string =>
  `${kindName(kind, days)} ${days.length}`;

/** A calendar for someone who cannot see it. */
export const calendarAlternative = (days: readonly Day[]): string =>
  daysByKind(days)
    .map(([kind, ofKind]) => kindCountText(kind, ofKind))
    .join(', ');
