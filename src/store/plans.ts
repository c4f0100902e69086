import { Failure } from '../domain/failures';
import { type Edit, freshId, put } from '../domain/records/edits';
import type { Diary } from '../domain/records/records';
import {
  clearingEdit,
  endingEdits,
  oneDayEdits,
  onwardEdits,
  type PlanDetails,
} from '../domain/spoons/planEdits';
import { type DayPlan, PLAN_SOURCES, plansOn } from '../domain/spoons/plans';
import type { DateKey } from '../domain/time/days';
import { documentsFor } from '../storage/documents';
import { change, type Undo } from './diaryStore';

function requireNotPast(date: DateKey, today: DateKey): void {
  if (date < today) throw new Failure('That day has passed. Plans are for today or later.');
}

/** For today, unless a date is given. */
export const planActivity = (typeId: string, cost: number, date?: DateKey): Promise<Undo> =>
  change((_, { today }) => {
    requireNotPast(date ?? today, today);
    return [put('plans', { id: freshId(), typeId, date: date ?? today, cost })];
  });

/** Edits a plan as it stands in its turn. One that has left its day by then is left alone. */
const changePlan = (
  { id, date }: DayPlan,
  edit: (plan: DayPlan, diary: Diary, today: DateKey) => Edit[],
): Promise<Undo> =>
  change(
    (diary, { today }) => {
      const plan = plansOn(diary, date).find((other) => other.id === id);
      return plan ? edit(plan, diary, today) : [];
    },
    documentsFor(PLAN_SOURCES, { from: date, to: date }),
  );

export const removePlan = (plan: DayPlan): Promise<Undo> =>
  changePlan(plan, (current) => [clearingEdit(current)]);

export const movePlan = (plan: DayPlan, date: DateKey): Promise<Undo> =>
  changePlan(plan, (current, _, today) => {
    requireNotPast(date, today);
    return date === current.date ? [] : oneDayEdits(current, { date });
  });

export const changePlanForDay = (plan: DayPlan, { cost, note }: PlanDetails): Promise<Undo> =>
  changePlan(plan, (current) => oneDayEdits(current, { cost, note }));

export const changePlanOnward = (plan: DayPlan, details: PlanDetails): Promise<Undo> =>
  changePlan(plan, (current, diary, today) => {
    requireNotPast(current.date, today);
    return onwardEdits(diary, current, details);
  });

export const stopRepeating = (plan: DayPlan): Promise<Undo> =>
  changePlan(plan, (current, diary, today) => {
    requireNotPast(current.date, today);
    return endingEdits(diary, current);
  });
