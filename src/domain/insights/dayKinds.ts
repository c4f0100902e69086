// What kind of day it was, for the calendars on Insights and in the PDF.
import { groupBy } from '../lists';
import { ROUNDING_MARGIN } from './comparison';
import type { Day } from './period';

const DAY_KINDS = ['lighter', 'hard', 'very-hard', 'crash', 'too-unwell', 'not-logged'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

/** The mean fatigue at which each kind starts. */
export const KIND_STARTS_AT = { hard: 3.5, veryHard: 6.5 };

export function kindOf(day: Pick<Day, 'inCrash' | 'fatigue' | 'tooUnwell'>): DayKind {
  if (day.inCrash) return 'crash';
  if (day.fatigue === null) return day.tooUnwell ? 'too-unwell' : 'not-logged';
  const fatigue = day.fatigue + ROUNDING_MARGIN;
  if (fatigue < KIND_STARTS_AT.hard) return 'lighter';
  return fatigue < KIND_STARTS_AT.veryHard ? 'hard' : 'very-hard';
}

/** The kinds that occur, in the order of `DAY_KINDS`, each with its days. */
export function daysByKind(days: readonly Day[]): [DayKind, Day[]][] {
  const groups = groupBy(days, kindOf);
  return DAY_KINDS.flatMap((kind): [DayKind, Day[]][] => {
    const ofKind = groups.get(kind);
    return ofKind ? [[kind, ofKind]] : [];
  });
}

/** Bad days with no rating, which an average of fatigue therefore leaves out. */
export const unratedBadDays = (days: readonly Day[]): number =>
  days.filter((day) => day.fatigue === null && (day.inCrash || day.tooUnwell)).length;
