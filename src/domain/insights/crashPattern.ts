import { compareText, distinct, groupBy, median, withoutBlanks } from '../lists';
import { crashDays, triggerOf } from '../records/crashes';
import { nameFinder } from '../records/libraries';
import { dateIn, isWithin } from '../time/days';
import { foldName } from '../time/typed';
import { coversHalf } from './comparison';
import { type Period } from './period';

export interface CrashFigures {
  /** All that touch the range. */
  count: number;
  started: number;
  daysInCrash: number;
  /** Its whole length, including days outside the range. */
  longest: number;
  hasOpen: boolean;
}

export function crashFigures({ crashes, days, range, today }: Period): CrashFigures {
  return {
    count: crashes.length,
    started: crashes.filter((crash) => isWithin(dateIn(crash.start), range)).length,
    daysInCrash: days.filter((day) => day.inCrash).length,
    longest: Math.max(0, ...crashes.map((crash) => crashDays(crash, today))),
    hasOpen: crashes.some((crash) => !crash.end),
  };
}

/** Too few days were logged to trust that the others were free of crashes. */
export const mayHideCrashes = ({ days }: Period): boolean =>
  !coversHalf(days.filter((day) => day.logged || day.inCrash).length, days.length);

export interface Tally {
  name: string;
  count: number;
}

/** The most common names, with all that tie for the last place. */
function mostCommon(names: string[], places: number): Tally[] {
  const ranked = [...groupBy(names, foldName).values()]
    .map((same) => ({ name: same[0] ?? '', count: same.length }))
    .sort((a, b) => b.count - a.count || compareText(a.name, b.name));
  const lowest = ranked[places - 1]?.count ?? 0;
  return ranked.filter(({ count }) => count >= lowest);
}

export interface CrashPattern {
  triggers: Tally[];
  symptoms: Tally[];
  /** Of the crashes that have ended. */
  typicalDays: number | null;
  ended: number;
  /** The whole length of each that has ended, shortest first. */
  lengths: number[];
}

export function crashPattern({ diary, crashes, today }: Period): CrashPattern {
  const activityName = nameFinder(diary.activityTypes);
  const symptomName = nameFinder(diary.symptomTypes);
  const ended = crashes.filter((crash) => crash.end);
  const lengths = ended.map((crash) => crashDays(crash, today)).sort((a, b) => a - b);
  return {
    triggers: mostCommon(withoutBlanks(crashes.map((crash) => triggerOf(crash, activityName))), 1),
    symptoms: mostCommon(
      crashes.flatMap((crash) => distinct(crash.symptomIds).map(symptomName)),
      3,
    ),
    typicalDays: median(lengths),
    lengths,
    ended: ended.length,
  };
}
