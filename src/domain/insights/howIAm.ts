// What can truthfully be said of the present moment.
import { crashDays } from '../records/crashes';
import { openCrashes } from '../records/crashOverlaps';
import { gapsIn } from '../records/gaps';
import { previousRating } from '../records/ratings';
import type { Collection, Diary, SymptomEntry } from '../records/records';
import { balanceOn, type SpoonBalance } from '../spoons/spoons';
import { dateAt, type DateKey, HOUR, shiftDate } from '../time/days';

/** An older rating is told with its time. */
const CURRENT_FOR = HOUR;
const SPOON_RECORDS: Collection[] = [
  'activityEntries',
  'dayBudgets',
  'dayNotes',
  'pastDefaultBudgets',
  'settings',
];

export interface HowIAm {
  /** Which day of an open crash this is. */
  crashDay: number | null;
  /** Null if records behind it were lost. */
  balance: SpoonBalance | null;
  tooUnwell: boolean;
  /** The latest from today or yesterday. */
  fatigue: SymptomEntry | null;
  isFatigueCurrent: boolean;
  areRatingsLost: boolean;
}

type Sources = Parameters<typeof balanceOn>[0] &
  Pick<Diary, 'crashes' | 'gaps' | 'symptomEntries' | 'symptomTypes'>;

export function howIAm(diary: Sources, today: DateKey, now: number): HowIAm {
  const isLost = (sources: Collection[]): boolean =>
    gapsIn(diary.gaps, sources, { from: today, to: today }).length > 0;
  const [crash] = openCrashes(diary.crashes);
  const type = diary.symptomTypes.find(({ key }) => key === 'fatigue');
  const latest = type && previousRating(diary.symptomEntries, type.id, today);
  const fatigue = latest && latest.date >= shiftDate(today, -1) ? latest : null;
  const age = fatigue && !fatigue.untimed ? now - Date.parse(fatigue.at) : Infinity;
  return {
    crashDay: crash ? crashDays(crash, dateAt(now)) : null,
    balance: isLost(SPOON_RECORDS) ? null : balanceOn(diary, today),
    tooUnwell: diary.dayNotes.some((note) => note.date === today && note.tooUnwell),
    fatigue,
    isFatigueCurrent: age < CURRENT_FOR,
    areRatingsLost: isLost(['symptomEntries']),
  };
}
