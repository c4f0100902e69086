import { compareText, groupBy } from '../lists';
import { nameFinder } from '../records/libraries';
import type { ActivityEntry, Diary } from '../records/records';
import type { Period } from './period';

const ACTIVITIES_NAMED = 4;

/** A median that is always one of the values, never halfway between two. */
const lowerMiddle = (sorted: readonly number[]): number =>
  sorted[Math.floor((sorted.length - 1) / 2)] ?? 0;

export interface TypicalBudget {
  typical: number;
  lowest: number;
  highest: number;
}

/** Days before the first one logged are left out: the diary had no budget then. */
export function typicalBudget({ days }: Period): TypicalBudget {
  const firstLogged = days.findIndex((day) => day.logged);
  const budgets = days.slice(Math.max(0, firstLogged)).map((day) => day.budget);
  return {
    typical: lowerMiddle([...budgets].sort((a, b) => a - b)),
    lowest: Math.min(...budgets),
    highest: Math.max(...budgets),
  };
}

export interface ActivityTally {
  name: string;
  times: number;
  /** A cost that it really had: the middle one, or the lower of the middle two. */
  typicalCost: number;
  lowestCost: number;
  highestCost: number;
}

/** Most often logged first. */
export function topActivities(diary: Diary, entries: readonly ActivityEntry[]): ActivityTally[] {
  const nameOf = nameFinder(diary.activityTypes);
  return [...groupBy(entries, (entry) => entry.typeId)]
    .map(([typeId, logs]) => {
      const costs = logs.map((entry) => entry.cost).sort((a, b) => a - b);
      return {
        name: nameOf(typeId),
        times: logs.length,
        typicalCost: lowerMiddle(costs),
        lowestCost: costs[0] ?? 0,
        highestCost: costs.at(-1) ?? 0,
      };
    })
    .sort((a, b) => b.times - a.times || compareText(a.name, b.name));
}

export const whatEnergyBuys = ({ diary, days }: Period): ActivityTally[] =>
  topActivities(
    diary,
    days.flatMap((day) => day.activities),
  )
    .filter((activity) => activity.highestCost > 0)
    .slice(0, ACTIVITIES_NAMED);
