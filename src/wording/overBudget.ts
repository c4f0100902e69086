// What followed days over budget.
import { type AfterOverBudget, NEEDS, unmetNeed } from '../domain/insights/afterOverBudget';
import { FINDING_DAYS } from '../domain/insights/comparison';
import { rangeText } from '../domain/time/dateText';
import { daysText } from './units';
import { oneDecimal, paragraph } from './words';

const LOST = 'Some records could not be read.';

const WAITING_FOR = {
  span: `entries spread over ${NEEDS.span} days in a year`,
  days: `${NEEDS.days} days with spoons, fatigue and a rating soon after`,
  eachSide: `${NEEDS.eachSide} comparable days on each side of the budget`,
};

export function overBudgetFinding(result: AfterOverBudget): string {
  switch (result.state) {
    case 'higher':
      return paragraph(
        `Fatigue was about ${oneDecimal(result.gap ?? 0)} points higher`,
        'in the three days after going over budget.',
        "This is a pattern, not proof, and not anyone's fault.",
      );
    case 'unclear':
      return 'No clear pattern after going over budget. A diary can easily miss a real effect.';
    case 'too-few-days': {
      const need = unmetNeed(result) ?? 'days';
      return paragraph(
        `This needs ${WAITING_FOR[need]}.`,
        need === 'eachSide' && 'There is no need to go over to find out.',
      );
    }
  }
}

/** A warning to show beside the finding, never folded. */
export const overBudgetCaveat = ({ hasLostRecords }: AfterOverBudget): string | null =>
  hasLostRecords ? LOST : null;

/** It names its dates, which are not those of the range on show. */
export function overBudgetBasis({ over, within, range }: AfterOverBudget): string {
  const compared = over + within;
  if (!compared) return 'No day has enough logged around it to compare.';
  return (
    `Based on ${daysText(compared)} in ${rangeText(range)}: ` +
    `${over} over budget and ${within} within it.`
  );
}

export const overBudgetMethod = (result: AfterOverBudget): string =>
  paragraph(
    overBudgetBasis(result),
    `It looks at the whole diary, up to ${FINDING_DAYS} days, whatever range is chosen.`,
    'Days over budget are set against days within it that were alike in fatigue, budget, weekday',
    'and the days before.',
    'A pattern is named only when chance is unlikely, so a real one can be missed.',
  );
