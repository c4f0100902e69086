import { dateIn, type DateRange } from './days';
import type { Diary } from './records';

export interface Extent {
  entries: number;
  /** Null for a diary with no entries. */
  range: DateRange | null;
}

/** How much the user has put in a diary, and over which dates. */
export function extentOf(diary: Diary): Extent {
  const dates = [
    ...[...diary.activityEntries, ...diary.symptomEntries].map((entry) => entry.date),
    ...[...diary.journalEntries, ...diary.breathSessions].map((entry) => entry.at),
    ...diary.crashes.map((crash) => crash.start),
    ...diary.sleepEntries.map((sleep) => sleep.wake),
    ...diary.doseEvents.map((event) => event.scheduledAt),
    ...diary.medications.map((medication) => medication.since),
    ...diary.goals.map((goal) => goal.createdAt),
  ];
  if (!dates.length) return { entries: 0, range: null };
  const from = dateIn(dates.reduce((a, b) => (a < b ? a : b)));
  return {
    entries: dates.length,
    range: { from, to: dateIn(dates.reduce((a, b) => (a > b ? a : b))) },
  };
}
