import { compareText, groupBy } from '../lists';
import { nameFinder } from '../records/libraries';
import type { ActivityEntry, Diary } from '../records/records';

export interface ActivityTally {
  name: string;
  times: number;
}

/** Most often logged first. */
export function topActivities(diary: Diary, entries: readonly ActivityEntry[]): ActivityTally[] {
  const nameOf = nameFinder(diary.activityTypes);
  return [...groupBy(entries, (entry) => entry.typeId)]
    .map(([typeId, logs]) => ({ name: nameOf(typeId), times: logs.length }))
    .sort((a, b) => b.times - a.times || compareText(a.name, b.name));
}
