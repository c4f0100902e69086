// The finding about days over budget, short enough for a card. Its fold has the whole of it.
import type { AfterOverBudget } from '../domain/insights/afterOverBudget';
import { oneDecimal } from './words';

export const overBudgetFigure = ({ state, gap }: AfterOverBudget): string =>
  state === 'higher' ? `+${oneDecimal(gap ?? 0)} fatigue` : 'No clear pattern';

export const overBudgetGloss = ({ state }: AfterOverBudget): string =>
  state === 'higher'
    ? 'Over three days. A long-term pattern, not proof or blame.'
    : 'A diary can easily miss a real effect.';
