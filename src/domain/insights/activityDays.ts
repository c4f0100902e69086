// What the person could do, as far as the diary shows it.
import { compareText, distinct, groupBy } from '../lists';
import { nameFinder } from '../records/libraries';
import type { Day, Period } from './period';

export interface DayCounts {
  inCrash: number;
  outside: number;
}

export interface ActivityDays {
  /** The logged days, which each activity's counts are out of. */
  outOf: DayCounts;
  /** On most days first. What never cost a spoon is rest, and is left out. */
  activities: (DayCounts & { name: string })[];
}

export const allDaysIn = ({ inCrash, outside }: DayCounts): number => inCrash + outside;

function countsOf(days: readonly Day[]): DayCounts {
  const inCrash = days.filter((day) => day.inCrash).length;
  return { inCrash, outside: days.length - inCrash };
}

export function activityDays({ diary, days }: Period): ActivityDays {
  const nameOf = nameFinder(diary.activityTypes);
  const logs = days.flatMap((day) => day.activities.map((entry) => ({ entry, day })));
  const activities = [...groupBy(logs, ({ entry }) => entry.typeId)]
    .filter(([, itsLogs]) => itsLogs.some(({ entry }) => entry.cost > 0))
    .map(([typeId, itsLogs]) => ({
      name: nameOf(typeId),
      ...countsOf(distinct(itsLogs.map(({ day }) => day))),
    }))
    .sort((a, b) => allDaysIn(b) - allDaysIn(a) || compareText(a.name, b.name));
  return { outOf: countsOf(days.filter((day) => day.logged)), activities };
}
