// A first budget, added up from what an ordinary day holds.
import { builtInCost } from '../records/builtIns';
import { BUDGET } from '../records/settings';
import { totalCost } from './spoons';

export interface DayPart {
  name: string;
  /** How often it happens in a day. */
  times: number;
  /** For all of those times. */
  cost: number;
}

const part = (name: string, times = 1): DayPart => ({
  name,
  times,
  cost: builtInCost(name) * times,
});

export const ORDINARY_DAY: readonly DayPart[] = [
  part('Sit up'),
  part('Brush teeth'),
  part('Eat a meal', 3),
  part('Wash at the sink or in bed'),
  part('Get dressed'),
  part('Make a meal'),
  part('Stairs'),
  part('Messages'),
  part('Short chat'),
  part('Reading'),
  part('TV or screen'),
  part('Housework'),
  part('Short walk'),
  part('Work or study'),
  part('Caring for someone'),
];

export const startingBudget = (parts: readonly DayPart[]): number =>
  Math.min(BUDGET.max, Math.max(BUDGET.min, totalCost(parts)));
