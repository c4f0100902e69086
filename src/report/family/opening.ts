// What a day holds now, how that changed, and the days in a crash.
import { headlineBudget } from '../../domain/insights/headlineBudget';
import type { Period } from '../../domain/insights/period';
import { fallWithin } from '../../domain/insights/recentChange';
import { withoutBlanks } from '../../domain/lists';
import { defaultBudgetOn } from '../../domain/spoons/spoons';
import { currentDay } from '../../domain/time/currentDay';
import { shiftDate } from '../../domain/time/days';
import { sparseCaveat } from '../../wording/coverage';
import {
  budgetStatement,
  crashLengthSentences,
  crashStatement,
  fatigueStatement,
  heldLessSentence,
  loweredSentence,
  SPOON_MEANS,
} from '../../wording/forFamily';
import { paragraph } from '../../wording/words';
import { stacked } from '../blocks';
import { html } from '../markup';
import { heightOf } from '../measure';
import { TITLE } from '../pageFrame';
import type { Report } from '../request';
import { eased, type Part, prose } from './blocks';

export const OPENING = { indent: 13, above: 8, below: 5 };

export function opening(report: Report, shown: Period, explainsSpoons: boolean): Part | null {
  const { period, diaryStart, shows, now } = report;
  const { diary, range, today } = period;
  const budget = headlineBudget(period, diaryStart);
  const isCurrent =
    range.to >= shiftDate(today, -1) && defaultBudgetOn(diary, today) === budget.usual;
  const statements = withoutBlanks([
    shows('budget') && budgetStatement(budget, range, isCurrent),
    crashStatement(shown, shown.range.from > range.from) ?? fatigueStatement(shown),
  ]);
  // A fall in what a day holds is told here when the budget does not show it.
  const fall = budget.usual >= budget.earlier && fallWithin(shown, currentDay(diary, now));
  const notes = paragraph(
    shows('budget') && explainsSpoons && SPOON_MEANS,
    shows('budget') && loweredSentence(budget),
    fall && heldLessSentence(fall),
    shows('crashes') && crashLengthSentences(shown),
    shows('crashes') && shown.crashes.length > 0 && sparseCaveat(shown),
  );
  if (!statements.length && !notes) return null;

  const text = statements.map((statement) => statement.join('')).join(' ');
  const sentences = statements.map(
    ([before, figure, after]) => html`${before}<strong>${figure}</strong>${after} `,
  );
  return (fit) => {
    const size = eased(fit, 12, 15);
    const { indent, above, below } = OPENING;
    return stacked([
      statements.length > 0 && {
        markup: html`<p class="opening" style="font-size: ${size}pt">${sentences}</p>`,
        // The space above takes in the header's own.
        height: above - TITLE.gapBelow + heightOf(text, fit.width - indent, size) + below,
      },
      prose(notes, fit.width),
    ]);
  };
}
