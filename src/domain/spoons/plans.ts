// A plan sets spoons aside on one day. A repeat is a rule, and its days are worked out from it.
import type { Diary, Plan, RepeatingPlan } from '../records/records';
import { type DateKey, shiftDate, weekdayOf } from '../time/days';

/** The monthly collections that say what is planned. */
export const PLAN_SOURCES = ['plans', 'clearedRepeats'] as const;
export type PlanRecords = Pick<Diary, (typeof PLAN_SOURCES)[number] | 'repeatingPlans'>;

/** A single plan, or one day of a repeat. */
export type DayPlan = Plan & { repeat?: RepeatingPlan };

const fallsOn = ({ from, until, weekdays }: RepeatingPlan, date: DateKey): boolean =>
  date >= from && date <= (until ?? date) && weekdays.includes(weekdayOf(date));

function occurrenceOf(repeat: RepeatingPlan, date: DateKey): DayPlan {
  const { seriesId, typeId, cost, note } = repeat;
  return { id: `${seriesId}/${date}`, typeId, date, cost, note, repeat };
}

/** What is still planned for a day: single plans, and then repeats. */
export function plansOn(diary: PlanRecords, date: DateKey): DayPlan[] {
  const isCleared = ({ seriesId }: RepeatingPlan): boolean =>
    diary.clearedRepeats.some((cleared) => cleared.date === date && cleared.seriesId === seriesId);
  const repeats = diary.repeatingPlans.filter(
    (repeat) => fallsOn(repeat, date) && !isCleared(repeat),
  );
  return [
    ...diary.plans.filter((plan) => plan.date === date),
    ...repeats.map((repeat) => occurrenceOf(repeat, date)),
  ];
}

/** The plan that logging this would complete. Of several, one with the same cost comes first. */
export function planCompletedBy(
  plans: readonly DayPlan[],
  { typeId, cost }: { typeId: string; cost: number },
): DayPlan | undefined {
  const candidates = plans.filter((plan) => plan.typeId === typeId);
  return candidates.find((plan) => plan.cost === cost) ?? candidates[0];
}

/** The first day, from `today` on, on which an activity is still planned. */
export function nextPlannedDate(
  diary: PlanRecords,
  typeId: string,
  today: DateKey,
): DateKey | undefined {
  const nextOf = (repeat: RepeatingPlan): DateKey[] => {
    let date = repeat.from > today ? repeat.from : today;
    while (date <= (repeat.until ?? date)) {
      if (plansOn(diary, date).some((plan) => plan.repeat === repeat)) return [date];
      date = shiftDate(date, 1);
    }
    return [];
  };
  const singles = diary.plans.filter((plan) => plan.typeId === typeId && plan.date >= today);
  const repeats = diary.repeatingPlans.filter((repeat) => repeat.typeId === typeId);
  return [...singles.map(({ date }) => date), ...repeats.flatMap(nextOf)].sort()[0];
}
