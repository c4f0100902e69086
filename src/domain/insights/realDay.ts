// One real day, to show where energy goes. Nothing in it is composed.
import { groupBy, sum } from '../lists';
import { nameFinder } from '../records/libraries';
import type { ActivityEntry } from '../records/records';
import { totalCost } from '../spoons/spoons';
import { type Clock, clockIn, dateIn, type DateKey } from '../time/days';
import type { Day, Period } from './period';

/** From this time on, little of a day is still to come. */
const EVENING = '18:00';

export interface Step {
  /** Null for several activities together. */
  name: string | null;
  cost: number;
  /** How much of the cost came after the budget was gone. */
  beyond: number;
  entries: number;
  /** Only a single entry with a time has one. */
  clock: Clock | null;
}

export interface RealDay {
  date: DateKey;
  budget: number;
  used: number;
  isRough: boolean;
  inCrash: boolean;
  isUnfinished: boolean;
  /** No day of the period used more, and there were others. */
  isFullest: boolean;
  steps: Step[];
  /** What a rough total holds beyond the entries. */
  unlisted: number;
  /** When the budget was used up, if the entries' times show it. */
  ranOut: { clock: Clock; isBeforeEvening: boolean } | null;
}

const usedOn = (day: Day): number => day.used ?? 0;

/** The first of these groups that has any days. */
const firstFilled = (...groups: Day[][]): Day[] => groups.find((days) => days.length) ?? [];

function chosenDay(days: readonly Day[], unfinishedDay: DateKey): Day | undefined {
  const itemised = days.filter((day) => totalCost(day.activities) > 0);
  const candidates = firstFilled(
    itemised.filter((day) => !day.inCrash),
    itemised,
  );
  const usedUp = candidates.filter((day) => usedOn(day) >= day.budget);
  const finished = firstFilled(
    candidates.filter(({ date }) => date < unfinishedDay),
    candidates,
  );
  const most = Math.max(...finished.map(usedOn));
  return firstFilled(
    usedUp,
    finished.filter((day) => usedOn(day) === most),
  ).at(-1);
}

type Spending = ActivityEntry & Pick<Step, 'beyond'>;

/** The entries that cost anything, by time. Untimed ones come last. */
function spendingOn({ activities, budget }: Day): Spending[] {
  let spent = 0;
  return activities
    .filter(({ cost }) => cost > 0)
    .sort(
      (a, b) =>
        Number(Boolean(a.untimed)) - Number(Boolean(b.untimed)) ||
        Date.parse(a.time) - Date.parse(b.time),
    )
    .map((entry) => {
      spent += entry.cost;
      return { ...entry, beyond: Math.max(0, Math.min(entry.cost, spent - budget)) };
    });
}

function ranOutOn(day: Day, entries: readonly ActivityEntry[]): RealDay['ranOut'] {
  // Spoons with no time may have gone at any hour, but those with one were gone by then.
  let spent = 0;
  for (const { time, cost, untimed } of entries) {
    if (untimed) return null;
    spent += cost;
    if (spent < day.budget) continue;
    const clock = clockIn(time);
    return { clock, isBeforeEvening: dateIn(time) === day.date && clock < EVENING };
  }
  return null;
}

/** An entry each. With too many, an activity each; with still too many, the cheapest share one. */
function stepsOf(entries: Spending[], nameOf: (id: string) => string, most: number): Step[] {
  const groups =
    entries.length > most
      ? [...groupBy(entries, ({ typeId }) => typeId).values()]
      : entries.map((entry) => [entry]);
  const steps = groups.map((group): Step => {
    const [first] = group;
    const isTimed = first && group.length === 1 && !first.untimed;
    return {
      name: nameOf(first?.typeId ?? ''),
      cost: totalCost(group),
      beyond: sum(group.map(({ beyond }) => beyond)),
      entries: group.length,
      clock: isTimed ? clockIn(first.time) : null,
    };
  });
  if (steps.length <= most) return steps;
  const cheapest = [...steps].sort((a, b) => b.cost - a.cost).slice(most - 1);
  const together = {
    name: null,
    cost: totalCost(cheapest),
    beyond: sum(cheapest.map(({ beyond }) => beyond)),
    entries: sum(cheapest.map((step) => step.entries)),
    clock: null,
  };
  return [...steps.filter((step) => !cheapest.includes(step)), together];
}

/**
 * The latest day outside a crash whose budget was used up, or else the fullest. A day in a crash
 * serves only when no other has an entry that cost anything.
 */
export function realDay(period: Period, unfinishedDay: DateKey, mostSteps: number): RealDay | null {
  const day = chosenDay(period.days, unfinishedDay);
  if (!day) return null;
  const entries = spendingOn(day);
  const used = usedOn(day);
  const unlisted = used - totalCost(entries);
  const others = period.days.filter((other) => other !== day && other.used !== null);
  const nameOf = nameFinder(period.diary.activityTypes);
  return {
    date: day.date,
    budget: day.budget,
    used,
    isRough: day.isRough,
    inCrash: day.inCrash,
    isUnfinished: day.date >= unfinishedDay,
    isFullest: others.length > 0 && others.every((other) => usedOn(other) <= used),
    steps: stepsOf(entries, nameOf, unlisted ? mostSteps - 1 : mostSteps),
    unlisted,
    ranOut: ranOutOn(day, entries),
  };
}
