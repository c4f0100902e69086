import { timeText } from '../../../device/clockFormat';
import { latestRating, PREVIOUS_RATING_DAYS } from '../../../domain/records/ratings';
import type { SymptomEntry, SymptomType } from '../../../domain/records/records';
import { shortDate } from '../../../domain/time/dateText';
import { clockIn, type DateKey, rangeAround, shiftDate } from '../../../domain/time/days';
import { useMonths } from '../../../hooks/useMonths';
import { rightNow } from '../../../store/useDiary';

const SOURCES = ['symptomEntries'] as const;

export interface PreviousRating extends SymptomEntry {
  /** When it was given, in a word or two. */
  caption: string;
}

function captionOf(entry: SymptomEntry, date: DateKey): string {
  if (entry.date === date) return entry.untimed ? 'saved' : timeText(clockIn(entry.at));
  const isYesterday = entry.date === shiftDate(rightNow().today, -1);
  return isYesterday ? 'yesterday' : shortDate(entry.date);
}

/** The latest rating on this date or in the days before it. */
export function usePreviousRating(type: SymptomType, date: DateKey): PreviousRating | undefined {
  const range = rangeAround(date, PREVIOUS_RATING_DAYS, 0);
  const entry = useMonths(SOURCES, range, ({ symptomEntries }) =>
    latestRating(symptomEntries, type.id, range.from, range.to),
  );
  return entry ? { ...entry, caption: captionOf(entry, date) } : undefined;
}
