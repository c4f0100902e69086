// What an activity would do to a day, worked out before it is picked.
import { type ActivityType, COST } from '../records/records';
import type { DateKey } from '../time/days';
import { type DayPlan, planCompletedBy } from './plans';
import { type SpoonBalance, totalCost } from './spoons';

export interface DayOutlook extends Pick<SpoonBalance, 'budget' | 'used' | 'isRough' | 'isLogged'> {
  date: DateKey;
  /** What the entries add up to, which a rough total may exceed. */
  logged: number;
  plans: readonly DayPlan[];
}

/** `logging` is for today. On a past day, plans have lapsed and hold no spoons. */
export type Purpose = 'logging' | 'catching-up' | 'planning';

export interface Effect {
  left: number;
  /** The spoons that other plans would then be short of, because of this activity. */
  takenFromPlans: number;
  completesPlan: boolean;
}

export function effectOf(
  activity: { typeId: string; cost: number },
  { budget, used, logged, plans }: DayOutlook,
  purpose: Purpose,
): Effect {
  const leftAfter = (cost: number): number => budget - Math.max(used, logged + cost);
  if (purpose === 'planning') {
    const left = leftAfter(totalCost(plans) + activity.cost);
    return { left, takenFromPlans: 0, completesPlan: false };
  }
  const completed = planCompletedBy(plans, activity);
  const setAside = completed?.cost ?? 0;
  const otherPlans = purpose === 'logging' ? totalCost(plans) - setAside : 0;
  const coveredAfter = (cost: number): number => Math.min(otherPlans, Math.max(0, leftAfter(cost)));
  return {
    left: leftAfter(activity.cost),
    takenFromPlans: Math.max(0, coveredAfter(setAside) - coveredAfter(activity.cost)),
    completesPlan: completed !== undefined,
  };
}

/** An activity that is planned is logged at its plan's cost. */
export function costToOffer(
  { id, cost }: ActivityType,
  plans: readonly DayPlan[],
  purpose: Purpose,
): number {
  if (purpose === 'planning') return cost;
  return planCompletedBy(plans, { typeId: id, cost })?.cost ?? cost;
}

/** Half as much, and half as much again. Both round up, so that effort is never made free. */
export const costsByLength = (usual: number): Record<'short' | 'usual' | 'long', number> => ({
  short: Math.ceil(usual / 2),
  usual,
  long: Math.min(COST.max, Math.ceil(usual * 1.5)),
});
