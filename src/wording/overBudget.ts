// What followed days over budget.
import { type AfterOverBudget, NEEDS, unmetNeed } from '../domain/insights/afterOverBudget';
import { daysText } from './units';
import { oneDecimal, paragraph } from './words';

export const LATE_COST = paragraph(
  'Effort often shows one to three days later, so someone can seem fine at the time.',
  'Crashes also happen despite careful pacing.',
  'A blank day may mean too unwell to log.',
);

function whatIsNeeded(result: AfterOverBudget): string {
  const need = unmetNeed(result);
  if (need === 'span') {
    const soFar = `${result.span === 1 ? 'is' : 'are'} ${result.span}`;
    return `This needs ${NEEDS.span} days since the first entry, and so far there ${soFar}.`;
  }
  if (need === 'days') {
    return (
      `This needs ${NEEDS.days} days with both spoons and fatigue logged, ` +
      'and fatigue rated on the days after.'
    );
  }
  return paragraph(
    `This needs ${NEEDS.eachSide} days on each side of the budget to compare.`,
    'There is no need to go over to find out.',
  );
}

export function overBudgetFinding(result: AfterOverBudget): string {
  switch (result.state) {
    case 'higher':
      return paragraph(
        'In the three days after going over budget, fatigue was about',
        `${oneDecimal(result.gap ?? 0)} points higher than after similar days within it.`,
        "This is a pattern, not proof, and not anyone's fault.",
      );
    case 'unclear':
      return paragraph(
        'These days show no clear pattern after going over budget.',
        'That does not mean going over has no cost: a diary can easily miss a real effect.',
      );
    case 'too-few-days':
      return `Too few days to say. ${whatIsNeeded(result)}`;
  }
}

export function overBudgetBasis({ over, within }: AfterOverBudget): string {
  const compared = over + within;
  if (!compared) return 'No day has enough logged around it to compare yet.';
  return (
    `Based on the ${daysText(compared)} with enough logged to compare: ` +
    `${over} over budget and ${within} within it.`
  );
}
