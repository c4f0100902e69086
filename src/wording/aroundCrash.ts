import type { Day } from '../domain/insights/period';
import { groupBy, withoutBlanks } from '../domain/lists';
import { durationText } from '../domain/time/dateText';
import { NOT_LOGGED } from './coverage';
import { TOO_UNWELL, usedFigure } from './dayTotals';
import { SLEEP_KIND_NAMES } from './sleepKinds';
import { oneDecimal } from './words';

export const NO_CAUSE = 'These days do not show what caused the crash.';

function spoonsFact({ used, isRough, budget }: Day): string {
  if (used === null) return `Spoons ${NOT_LOGGED}`;
  const over = used > budget ? `, ${used - budget} over` : '';
  return `${usedFigure({ used, isRough })} of ${budget} spoons used${over}`;
}

function sleepFact({ sleepMinutes }: Day): string | null {
  if (sleepMinutes === null) return null;
  return sleepMinutes ? `Slept ${durationText(sleepMinutes)}` : SLEEP_KIND_NAMES.sleepless;
}

/** For a day outside the crash that is being looked at. */
export const dayFigures = (day: Day): string =>
  withoutBlanks([
    day.inCrash && 'In another crash',
    day.tooUnwell && TOO_UNWELL,
    spoonsFact(day),
    day.fatigue !== null && `Fatigue ${oneDecimal(day.fatigue)}`,
    sleepFact(day),
  ]).join(' · ');

export const dayActivities = ({ activities }: Day, nameOf: (id: string) => string): string =>
  [...groupBy(activities, (entry) => nameOf(entry.typeId))]
    .map(([name, entries]) => (entries.length > 1 ? `${name} ×${entries.length}` : name))
    .join(', ');
