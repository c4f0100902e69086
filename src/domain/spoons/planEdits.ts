// The edits that clear, move and change plans.
import { type Edit, freshId, put, remove } from '../records/edits';
import type { ActivityEntry, Diary, Plan, RepeatingPlan } from '../records/records';
import { type DateKey, shiftDate, weekdayOf } from '../time/days';
import { type DayPlan, planCompletedBy, type PlanRecords, plansOn } from './plans';

/** Takes a plan off its day. A repeat carries on. */
export function clearingEdit(plan: DayPlan): Edit {
  const { repeat, typeId, date } = plan;
  return repeat
    ? put('clearedRepeats', { seriesId: repeat.seriesId, typeId, date })
    : remove('plans', plan);
}

/** Changes a single plan. One day of a repeat leaves its series, and becomes a single plan. */
export function oneDayEdits(
  plan: DayPlan,
  changes: Partial<Pick<Plan, 'date' | 'cost' | 'note'>>,
): Edit[] {
  const { repeat, ...single } = { ...plan, ...changes };
  if (!repeat) return [put('plans', single)];
  return [clearingEdit(plan), put('plans', { ...single, id: freshId() })];
}

const seriesOf = (diary: PlanRecords, { seriesId }: RepeatingPlan): RepeatingPlan[] =>
  diary.repeatingPlans.filter((repeat) => repeat.seriesId === seriesId);

/** Takes a plan off its day, and a repeat off every later day too. Earlier days keep it. */
export function endingEdits(diary: PlanRecords, plan: DayPlan): Edit[] {
  if (!plan.repeat) return [clearingEdit(plan)];
  const until = shiftDate(plan.date, -1);
  return seriesOf(diary, plan.repeat)
    .filter((repeat) => repeat.until === undefined || repeat.until > until)
    .map((repeat) =>
      repeat.from > until
        ? remove('repeatingPlans', repeat)
        : put('repeatingPlans', { ...repeat, until }),
    );
}

/** Undefined while the series has no end. */
function lastDayOf(series: readonly RepeatingPlan[]): DateKey | undefined {
  const ends = series.map(({ until }) => until);
  return ends.includes(undefined) ? undefined : ends.sort().at(-1);
}

export type PlanDetails = Pick<RepeatingPlan, 'cost' | 'note' | 'weekdays'>;

/** New details from the plan's day on. With no weekdays, it is planned for that day alone. */
export function onwardEdits(diary: PlanRecords, plan: DayPlan, details: PlanDetails): Edit[] {
  const { typeId, date, repeat } = plan;
  const { cost, note, weekdays } = details;
  if (!repeat && !weekdays.length) return oneDayEdits(plan, { cost, note });

  const edits = endingEdits(diary, plan);
  // A day that the user picked keeps its plan, even if the new repeat passes it by.
  const staysSingle = repeat ? !weekdays.length : !weekdays.includes(weekdayOf(date));
  if (staysSingle) edits.push(put('plans', { id: freshId(), typeId, date, cost, note }));
  if (weekdays.length) {
    const id = freshId();
    const seriesId = repeat?.seriesId ?? id;
    const until = repeat && lastDayOf(seriesOf(diary, repeat));
    edits.push(put('repeatingPlans', { id, seriesId, typeId, ...details, from: date, until }));
  }
  return edits;
}

/**
 * Saves an entry. One that is new to its day completes a plan there, and keeps that plan's note.
 * `chosen` says which plan, when the user has.
 */
export function loggingEdits(
  diary: PlanRecords & Pick<Diary, 'activityEntries'>,
  entry: ActivityEntry,
  chosen?: DayPlan,
): Edit[] {
  const isNewToDay = !diary.activityEntries.some(
    ({ id, date }) => id === entry.id && date === entry.date,
  );
  const plan = isNewToDay && (chosen ?? planCompletedBy(plansOn(diary, entry.date), entry));
  if (!plan) return [put('activityEntries', entry)];
  return [put('activityEntries', { ...entry, note: entry.note ?? plan.note }), clearingEdit(plan)];
}

/** Removes every trace of an activity's plans. */
export function forgettingEdits(diary: PlanRecords, typeId: string): Edit[] {
  return (['plans', 'repeatingPlans', 'clearedRepeats'] as const).flatMap((collection) =>
    diary[collection]
      .filter((record) => record.typeId === typeId)
      .map((record) => remove(collection, record)),
  );
}
