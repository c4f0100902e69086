import { withoutBlanks } from '../domain/lists';
import type { DayOutlook, Effect } from '../domain/spoons/outlook';
import { totalCost } from '../domain/spoons/spoons';
import { dayText, weekdayName } from '../domain/time/dateText';
import { type DateKey, EVERY_WEEKDAY } from '../domain/time/days';
import { counted, listText, signed } from './words';

export function repeatText(weekdays: readonly number[]): string {
  const chosen = EVERY_WEEKDAY.filter((weekday) => weekdays.includes(weekday));
  if (chosen.length === EVERY_WEEKDAY.length) return 'Every day';
  return `Every ${listText(chosen.map(weekdayName))}`;
}

export const effectText = ({ left, takenFromPlans, completesPlan }: Effect): string =>
  withoutBlanks([
    `Leaves ${signed(left)}`,
    completesPlan && 'completes your plan',
    takenFromPlans > 0 && `uses ${counted(takenFromPlans, 'planned spoon')}`,
  ]).join(' · ');

/** Where a day stands, above the picker's rows. */
export function outlookText(day: DayOutlook, today: DateKey): string {
  const { date, budget, used, isRough } = day;
  const planned = totalCost(day.plans);
  if (date > today) return `${dayText(date, today)} · ${planned} of ${budget} planned`;
  if (date < today && !day.isLogged) return `${dayText(date, today)} · budget ${budget}`;
  const rough = isRough && 'by your rough total';
  const parts =
    date < today
      ? [dayText(date, today), `${used} of ${budget} used`, rough]
      : [
          `${signed(budget - used)} of ${budget} remaining`,
          rough,
          planned > 0 && `${planned} planned`,
        ];
  return withoutBlanks(parts).join(' · ');
}
