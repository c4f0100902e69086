import { timeText } from '../../device/clockFormat';
import { isWaiting, LAST_TAKEN_DAYS, lastTaken, takenAt } from '../../domain/medications/doseDay';
import { type Dose, snoozedUntil } from '../../domain/medications/doses';
import { gapsIn } from '../../domain/records/gaps';
import { dayText, shortDate } from '../../domain/time/dateText';
import {
  clockAt,
  clockIn,
  dateAt,
  dateIn,
  type DateKey,
  shiftDate,
  type Stamp,
} from '../../domain/time/days';
import { useDiary } from '../../store/diaryStore';

export function whenText(stamp: Stamp, today: DateKey): string {
  const day = dayText(dateIn(stamp), today).replace(/^(Today|Yesterday)$/, (word) =>
    word.toLowerCase(),
  );
  return `${day} at ${timeText(clockIn(stamp))}`;
}

export function doseStatusText(dose: Dose, now: number): string {
  const until = snoozedUntil(dose);
  if (dose.status === 'taken' && dose.event) {
    const at = takenAt(dose.event);
    if (!at) return 'Marked taken later';
    const day = dateIn(at) === dose.date ? '' : ` on ${shortDate(dateIn(at))}`;
    return `Marked taken at ${timeText(clockIn(at))}${day}`;
  }
  if (dose.status === 'skipped') return 'Skipped';
  if (until && until > now) return `Snoozed until ${timeText(clockAt(until))}`;
  if (dose.status === 'missed') return 'Missed: no answer recorded';
  if (dose.status === 'unknown') return 'Unknown: records from this month could not be read';
  return isWaiting(dose, now) ? 'Due' : 'Not due yet';
}

export function useLastTaken(medicationId: string): string {
  const events = useDiary((state) => state.diary.doseEvents);
  const gaps = useDiary((state) => state.diary.gaps);
  const now = useDiary((state) => state.now);
  const today = dateAt(now);
  const last = lastTaken(events, medicationId, now);
  const from = last ? dateIn(last) : shiftDate(today, -LAST_TAKEN_DAYS);
  // A later dose may have been among the lost records.
  if (gapsIn(gaps, ['doseEvents'], { from, to: today }).length) {
    return last ? `Last readable record: taken ${whenText(last, today)}` : 'Last taken: unknown';
  }
  return last
    ? `Last marked taken ${whenText(last, today)}`
    : `None marked taken in the last ${LAST_TAKEN_DAYS} days`;
}
