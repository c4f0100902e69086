// A day's symptom ratings: which one stands for the day, and what a new one changes.
import { InputError } from '../inputError';
import { type DateKey, newestFirst, stampAt, stampForDay } from '../time/days';
import { freshId } from './edits';
import type { SymptomEntry } from './records';

export type Rating = Pick<SymptomEntry, 'value' | 'posture' | 'note'>;

export interface DayRating extends Rating {
  typeId: string;
  date: DateKey;
  /** The id of an entry that this one puts right. */
  corrects?: string;
}

/** How far back a rating still counts as the previous one. */
export const PREVIOUS_RATING_DAYS = 7;

/** Latest first. One with no time was given after the day had ended, so it leads. */
export function ratingsOn(
  entries: readonly SymptomEntry[],
  typeId: string,
  date: DateKey,
): SymptomEntry[] {
  const ratings = entries.filter((entry) => entry.date === date && entry.typeId === typeId);
  const sorted = newestFirst(ratings, (entry) => entry.at);
  return [...sorted.filter((entry) => entry.untimed), ...sorted.filter((entry) => !entry.untimed)];
}

/** The latest rating from `from` up to and including `to`. */
export function latestRating(
  entries: readonly SymptomEntry[],
  typeId: string,
  from: DateKey,
  to: DateKey,
): SymptomEntry | undefined {
  const ratings = entries.filter(
    (entry) => entry.typeId === typeId && entry.date >= from && entry.date <= to,
  );
  const lastDate = ratings.reduce((last, { date }) => (date > last ? date : last), from);
  return ratingsOn(ratings, typeId, lastDate)[0];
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
