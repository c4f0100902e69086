import { overspendQuestion } from '../../components/overlays/ask';
import type { DayPlan } from '../../domain/spoons/plans';
import { activityNow, activityOn, spendSpoons } from '../../store/spoons';
import { attempt } from '../../store/toast';

/** One tap, with the warning before and Undo after. */
export const logActivity = (name: string, typeId: string, cost: number): Promise<boolean> =>
  attempt(spendSpoons(activityNow(typeId, cost), overspendQuestion(name, cost)), `Logged ${name}`);

/** Logs a plan on its own day, even if that has passed. */
export function logPlan(name: string, plan: DayPlan): Promise<boolean> {
  const entry = activityOn(plan.date, plan.typeId, plan.cost);
  return attempt(spendSpoons(entry, overspendQuestion(name, plan.cost), plan), `Logged ${name}`);
}
