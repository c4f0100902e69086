import {
  type DayFact,
  type DayGlance,
  factsAbout,
  overPlanned,
  overspent,
} from '../domain/spoons/dayGlance';
import type { DayBudget } from '../domain/spoons/lighterDays';
import type { SpoonBalance, SpoonsUsed } from '../domain/spoons/spoons';

export const ROUGH_TOTAL_NAME = 'Rough total';
export const TOO_UNWELL = 'Too unwell to log';

/** `9`, or `about 9` for a rough total. */
export const usedFigure = ({ used, isRough }: SpoonsUsed): string =>
  isRough ? `about ${used}` : `${used}`;

export const usedOfBudget = (balance: SpoonBalance): string =>
  `${usedFigure(balance)} of ${balance.budget} used`;

export const budgetText = ({ budget, usual }: DayBudget): string =>
  budget === usual ? `Budget ${budget}` : `Budget ${budget}, usually ${usual}`;

const overText = (spoons: number): string => (spoons ? `, ${spoons} over` : '');

const FACT_WORDS: Record<DayFact, (day: DayGlance) => { short: string; full: string }> = {
  crash: () => ({ short: 'crash', full: 'in a crash' }),
  used: (day) => ({
    short: day.isRough ? usedFigure(day) : `${day.used} used`,
    full: usedOfBudget(day) + overText(overspent(day)),
  }),
  tooUnwell: () => ({ short: 'unwell', full: TOO_UNWELL.toLowerCase() }),
  planned: (day) => ({
    short: `plan ${day.planned}`,
    full: `${day.planned} planned${overText(overPlanned(day))}`,
  }),
  lighter: (day) => ({ short: 'lighter', full: `a lighter budget of ${day.budget}` }),
};

/** A word or two for the strip, and everything for a screen reader. */
export function glanceWords(day: DayGlance): { short: string; full: string[] } {
  const words = factsAbout(day).map((fact) => FACT_WORDS[fact](day));
  return { short: words[0]?.short ?? '–', full: words.map(({ full }) => full) };
}
