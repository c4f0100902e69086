import { headlineBudget } from '../../domain/insights/headlineBudget';
import type { Period } from '../../domain/insights/period';
import { withoutBlanks } from '../../domain/lists';
import {
  budgetFigure,
  CRASH_MEANS,
  crashCaveats,
  crashFigure,
  heartRateSentences,
  highFatigueFigure,
  sleepFigure,
  SPOONS_MEAN,
} from '../../wording/clinician';
import { unratedCaveat } from '../../wording/fatigue';
import { budgetStepsSentence } from '../../wording/plainWords';
import { paragraph } from '../../wording/words';
import { type Block, stacked } from '../blocks';
import { html } from '../markup';
import { heightOf } from '../measure';
import type { Report } from '../request';
import type { Layout } from './layouts';
import { heading, widthOfEach, words } from './parts';

export const TILE = { above: 7, gap: 6, down: 3, across: 6, border: 0.75, figure: 19 };

/** `kept` is the period since the diary began. */
export function headlines(
  report: Report,
  kept: Period,
  { definitions }: Layout,
  width: number,
): Block | null {
  const { period, diaryStart, shows } = report;
  const budget = headlineBudget(period, diaryStart);
  const figures = withoutBlanks([
    shows('budget') && budgetFigure(budget),
    shows('crashes') && crashFigure(kept),
    shows('symptoms') && highFatigueFigure(kept),
    shows('sleep') && sleepFigure(kept),
  ]);
  if (!figures.length) return null;
  const inside = widthOfEach(figures.length, width, TILE.gap) - 2 * (TILE.across + TILE.border);
  const tallest = Math.max(...figures.map(({ meaning }) => heightOf(meaning, inside)));
  const tiles = figures.map(
    ({ figure, meaning }) => html`<div><p class="number">${figure}</p><p>${meaning}</p></div>`,
  );
  const notes = paragraph(
    definitions && shows('budget') && SPOONS_MEAN,
    definitions && shows('crashes') && kept.crashes.length > 0 && CRASH_MEANS,
    shows('budget') && budgetStepsSentence(budget),
    shows('crashes') && crashCaveats(kept),
    shows('symptoms') && shows('crashes') && unratedCaveat(kept),
  );
  return stacked([
    {
      markup: html`<div class="tiles">${tiles}</div>`,
      height: TILE.above + 2 * (TILE.down + TILE.border) + TILE.figure + tallest,
    },
    words(notes, width, 'muted'),
  ]);
}

export function heartRate({ period, shows }: Report, width: number): Block | null {
  const type = period.diary.symptomTypes.find(({ key }) => key === 'heartRate');
  if (!type || !shows('symptoms')) return null;
  const sentences = words(heartRateSentences(period.days, type.id), width);
  return sentences && stacked([heading('Heart rate'), sentences]);
}
