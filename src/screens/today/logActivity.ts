import { overspendQuestion } from '../../components/overlays/ask';
import type { Plan } from '../../domain/records/records';
import { activityNow, spendSpoons } from '../../store/spoons';
import { attempt } from '../../store/toast';

/** One tap, with the warning before and Undo after. */
export const logActivity = (
  name: string,
  typeId: string,
  cost: number,
  plan?: Plan,
): Promise<boolean> =>
  attempt(
    spendSpoons(activityNow(typeId, cost), overspendQuestion(name, cost), plan),
    `Logged ${name}`,
  );
