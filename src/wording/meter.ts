import { overPlanned } from '../domain/spoons/dayGlance';
import type { SpoonBalance } from '../domain/spoons/spoons';
import type { Tense } from '../domain/time/tense';
import { ROUGH_TOTAL_NAME, usedFigure } from './dayTotals';
import { signed } from './words';

export interface MeterWords {
  figure: string;
  /** Follows the figure, in smaller type. */
  ofBudget: string;
  aside?: string;
  warning?: string;
}

function planWarning(balance: SpoonBalance, limit: string): string | undefined {
  const excess = overPlanned(balance);
  return excess ? `The plan is ${excess} more than ${limit}.` : undefined;
}

function pastWords(balance: SpoonBalance): MeterWords {
  const { budget, isLogged, isRough } = balance;
  if (!isLogged) return { figure: '', ofBudget: 'No spoons logged', aside: `Budget ${budget}` };
  return {
    figure: usedFigure(balance),
    ofBudget: ` of ${budget} used`,
    aside: isRough ? ROUGH_TOTAL_NAME : undefined,
  };
}

function todaysWords(balance: SpoonBalance): MeterWords {
  const used = `Used ${usedFigure(balance)}`;
  return {
    figure: signed(balance.remaining),
    ofBudget: ` of ${balance.budget} remaining`,
    aside: balance.planned ? `${used} · ${balance.planned} planned` : used,
    warning: planWarning(balance, 'today has left'),
  };
}

function futureWords(balance: SpoonBalance): MeterWords {
  return {
    figure: `${balance.planned}`,
    ofBudget: ` of ${balance.budget} planned`,
    // Travel can leave entries on a day that is ahead again.
    aside: balance.isLogged ? `Used ${usedFigure(balance)}` : undefined,
    warning: planWarning(balance, balance.used ? 'this day has left' : "this day's budget"),
  };
}

const WORDS_FOR = { past: pastWords, present: todaysWords, future: futureWords };

export const meterWords = (balance: SpoonBalance, tense: Tense): MeterWords =>
  WORDS_FOR[tense](balance);
