import { compareText, groupBy, median } from '../lists';
import { nameFinder } from '../records/libraries';
import type { ActivityEntry, Diary } from '../records/records';
import type { Period } from './period';

const ACTIVITIES_NAMED = 4;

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
    typical: median(budgets) ?? 0,
    lowest: Math.min(...budgets),
    highest: Math.max(...budgets),
  };
}

export interface ActivityTally {
  name: string;
  times: number;
  typicalCost: number;
}

/** Most often logged first. */
export function topActivities(diary: Diary, entries: readonly ActivityEntry[]): ActivityTally[] {
  const nameOf = nameFinder(diary.activityTypes);
  return [...groupBy(entries, (entry) => entry.typeId)]
    .map(([typeId, logs]) => ({
      name: nameOf(typeId),
      times: logs.length,
      typicalCost: median(logs.map((entry) => entry.cost)) ?? 0,
    }))
    .sort((a, b) => b.times - a.times || compareText(a.name, b.name));
}

export const whatEnergyBuys = ({ diary, days }: Period): ActivityTally[] =>
  topActivities(
    diary,
    days.flatMap((day) => day.activities),
  )
    .filter((activity) => activity.typicalCost > 0)
    .slice(0, ACTIVITIES_NAMED);
