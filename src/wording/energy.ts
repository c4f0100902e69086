import { type TypicalBudget, typicalBudget, whatEnergyBuys } from '../domain/insights/energy';
import type { Period } from '../domain/insights/period';
import { spoonsText } from './units';
import { listText } from './words';

export const budgetSpread = ({ lowest, highest }: TypicalBudget): string | null =>
  lowest === highest ? null : `from ${lowest} to ${highest}`;

export function energySentence(period: Period): string {
  const budget = typicalBudget(period);
  const spread = budgetSpread(budget);
  const spoons = spoonsText(budget.typical);
  const amount = spread ? `typically ${spoons} (${spread})` : spoons;
  const costs = whatEnergyBuys(period).map(({ name, typicalCost }, index) =>
    index === 0 ? `“${name}” took ${typicalCost}` : `“${name}” ${typicalCost}`,
  );
  return costs.length
    ? `A day's budget was ${amount}; each time, ${listText(costs)}.`
    : `A day's budget was ${amount}, for everything in it.`;
}
