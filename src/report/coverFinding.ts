import { afterOverBudget } from '../domain/insights/afterOverBudget';
import { overBudgetBasis, overBudgetCaveat, overBudgetFinding } from '../wording/overBudget';
import { paragraph } from '../wording/words';
import { html, type Markup } from './markup';
import { type Report, showsOverBudget } from './request';

export function overBudget({ period, request }: Report): Markup | null {
  if (!showsOverBudget(request.sections)) return null;
  const result = afterOverBudget(period.diary, period.range.to);
  if (result.state === 'too-few-days') return null;
  const text = paragraph(
    overBudgetFinding(result),
    overBudgetBasis(result),
    overBudgetCaveat(result),
  );
  return html`<p>${text}</p>`;
}
