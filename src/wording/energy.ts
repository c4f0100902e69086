import type { ActivityTally, TypicalBudget } from '../domain/insights/energy';

export const budgetSpread = ({ lowest, highest }: TypicalBudget): string | null =>
  lowest === highest ? null : `from ${lowest} to ${highest}`;

/** True of every time that it was logged. */
export const costText = ({ lowestCost, highestCost }: ActivityTally): string =>
  lowestCost === highestCost ? `${lowestCost}` : `${lowestCost} to ${highestCost}`;
