import { timeText } from '../../../device/clockFormat';
import type { SymptomEntry } from '../../../domain/records/records';
import { shortDate } from '../../../domain/time/dateText';
import { clockIn, type DateKey, shiftDate } from '../../../domain/time/days';
import { rightNow } from '../../../store/useDiary';

/** When an earlier rating was given, in a word or two, for someone who is rating `date`. */
export function whenRated(entry: SymptomEntry, date: DateKey): string {
  if (entry.date === date) return entry.untimed ? 'saved' : timeText(clockIn(entry.at));
  const isYesterday = entry.date === shiftDate(rightNow().today, -1);
  return isYesterday ? 'yesterday' : shortDate(entry.date);
}
