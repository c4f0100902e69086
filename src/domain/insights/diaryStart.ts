import { datesWith } from '../records/byDate';
import { dateIn, type DateKey, monthIn } from '../time/days';
import type { Period } from './period';

/** The monthly collections whose first record begins a diary. */
export const ENTRY_SOURCES = [
  'activityEntries',
  'dayNotes',
  'sleepEntries',
  'symptomEntries',
] as const;

/**
 * The date of the diary's first entry, or null if it came before the period or there is none.
 * `storedMonths` tells of entries in months that are not loaded.
 */
export function diaryStartIn(
  { diary, range }: Period,
  storedMonths: readonly string[] = [],
): DateKey | null {
  if (storedMonths.some((month) => month < monthIn(range.from))) return null;
  const dates = [
    ...datesWith(diary.activityEntries),
    ...datesWith(diary.symptomEntries),
    ...diary.dayNotes.filter(isEntry).map((note) => note.date),
    ...diary.sleepEntries.map((sleep) => dateIn(sleep.wake)),
    ...diary.crashes.map((crash) => dateIn(crash.start)),
  ];
  if (!dates.length) return null;
  const first = dates.reduce((a, b) => (a < b ? a : b));
  return first >= range.from && first <= range.to ? first : null;
}

const isEntry = (note: Period['diary']['dayNotes'][number]): boolean =>
  Boolean(note.tooUnwell) || note.roughTotal !== undefined;

/** The period without the days before the diary began, which were not missed. */
export function sinceDiaryStart(period: Period, diaryStart: DateKey | null): Period {
  if (!diaryStart) return period;
  const days = period.days.filter(({ date }) => date >= diaryStart);
  return { ...period, range: { ...period.range, from: diaryStart }, days };
}
