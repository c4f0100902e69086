// A day's symptom ratings: which one stands for the day, and what a new one changes.
import { InputError } from '../inputError';
import {
  type DateKey,
  type DateRange,
  datesOf,
  newestFirst,
  rangeAround,
  stampAt,
  stampForDay,
} from '../time/days';
import { recordsOn } from './byDate';
import { freshId } from './edits';
import type { SymptomEntry } from './records';

export type Rating = Pick<SymptomEntry, 'value' | 'posture' | 'note'>;

export interface DayRating extends Rating {
  typeId: string;
  date: DateKey;
  /** The id of an entry that this one puts right. */
  corrects?: string;
}

const PREVIOUS_RATING_DAYS = 7;

/** Latest first. One with no time was given after the day had ended, so it leads. */
export function ratingsOn(
  entries: readonly SymptomEntry[],
  typeId: string,
  date: DateKey,
): SymptomEntry[] {
  const ratings = recordsOn(entries, date).filter((entry) => entry.typeId === typeId);
  const sorted = newestFirst(ratings, (entry) => entry.at);
  return [...sorted.filter((entry) => entry.untimed), ...sorted.filter((entry) => !entry.untimed)];
}

/** The days in which a rating counts as the previous one. */
export const previousRatingRange = (date: DateKey): DateRange =>
  rangeAround(date, PREVIOUS_RATING_DAYS, 0);

/** The latest rating on this date or in the days before it. */
export function previousRating(
  entries: readonly SymptomEntry[],
  typeId: string,
  day: DateKey,
): SymptomEntry | undefined {
  const latestEachDay = datesOf(previousRatingRange(day)).map(
    (date) => ratingsOn(entries, typeId, date)[0],
  );
  return latestEachDay.reverse().find((rating) => rating !== undefined);
}

/**
 * Today's ratings are timed, and each is an entry of its own. A past day holds one untimed entry
 * for each symptom and posture, so rating it again corrects that entry.
 */
export function placeRating(
  entries: readonly SymptomEntry[],
  { typeId, date, corrects, value, posture, note }: DayRating,
  { now, today }: { now: number; today: DateKey },
): { entry: SymptomEntry; superseded: SymptomEntry[] } {
  if (date > today) throw new InputError({ value: 'That day is still in the future.' });
  const ratings = ratingsOn(entries, typeId, date);
  const isPast = date < today;
  const twins = isPast ? ratings.filter((other) => other.untimed && other.posture === posture) : [];
  const corrected = ratings.find(({ id }) => id === corrects) ?? twins[0];
  const when = isPast ? { at: stampForDay(date), untimed: true } : { at: stampAt(now) };
  const before = corrected ?? { id: freshId(), typeId, date, ...when };
  return {
    entry: { ...before, value, posture, note: note ?? corrected?.note },
    superseded: twins.filter((twin) => twin !== corrected && corrects !== undefined),
  };
}
