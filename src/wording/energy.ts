import type { TypicalBudget } from '../domain/insights/energy';

export const budgetSpread = ({ lowest, highest }: TypicalBudget): string | null =>
  lowest === highest ? null : `from ${lowest} to ${highest}`;
