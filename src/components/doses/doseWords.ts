import { timeText } from '../../device/clockFormat';
import { isWaiting } from '../../domain/medications/doseDay';
import { type Dose, snoozedUntil } from '../../domain/medications/doses';
import { takenAt } from '../../domain/medications/intakes';
import { dayText, shortDate } from '../../domain/time/dateText';
import { clockAt, clockIn, dateIn, type DateKey, type Stamp } from '../../domain/time/days';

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
    return `${dose.event.takenAt ? 'Taken' : 'Marked taken'} at ${timeText(clockIn(at))}${day}`;
  }
  if (dose.status === 'skipped') return 'Skipped';
  if (until && until > now) return `Snoozed until ${timeText(clockAt(until))}`;
  if (dose.status === 'missed') return 'Missed: no answer recorded';
  if (dose.status === 'unknown') return 'Unknown: records from this month could not be read';
  return isWaiting(dose, now) ? 'Due' : 'Not due yet';
}
