// Words for doses that fall due together.
import { timeText } from '../../device/clockFormat';
import { distinct, withoutBlanks } from '../../domain/lists';
import { isWaiting } from '../../domain/medications/doseDay';
import { type Dose, doseTitle, isSnoozing, shownTime } from '../../domain/medications/doses';
import { callsAt } from '../../domain/medications/offeredDoses';
import { dayText } from '../../domain/time/dateText';
import { clockAt, dateAt, type DateKey } from '../../domain/time/days';
import { counted } from '../../wording/words';

/** `20:00`, or `Yesterday, 20:00` for a dose that is not on `date`. */
export function dueTimeText(dose: Dose, now: number, date: DateKey = dateAt(now)): string {
  const day = dose.date !== date && dayText(dose.date, dateAt(now));
  return withoutBlanks([day, timeText(shownTime(dose))]).join(', ');
}

export const namesText = (doses: readonly Dose[]): string =>
  doses.map((dose) => (doses.length === 1 ? doseTitle(dose) : dose.name)).join(', ');

const snoozeText = (dose: Dose): string => `until ${timeText(clockAt(callsAt(dose)))}`;

/** `Due at 13:00`, `Due yesterday at 20:00`, `Next at 08:00` or `Snoozed until 13:10` */
export function callText(dose: Dose, now: number): string {
  if (isSnoozing(dose, now)) return `Snoozed ${snoozeText(dose)}`;
  const today = dateAt(now);
  const day = dose.date !== today && dayText(dose.date, today).toLowerCase();
  const state = dose.dueAt <= now ? 'Due' : 'Next';
  return withoutBlanks([state, day, 'at', timeText(shownTime(dose))]).join(' ');
}

function stateText(dose: Dose, offered: readonly Dose[], now: number): string {
  if (dose.status === 'taken' || dose.status === 'skipped') return dose.status;
  if (dose.status === 'unknown') return 'unknown';
  if (isSnoozing(dose, now)) return `snoozed ${snoozeText(dose)}`;
  if (dose.dueAt > now) return 'to come';
  return isWaiting(dose, now) && offered.includes(dose) ? 'due' : 'with no answer';
}

/** `all 4 taken`, `3 doses` or `2 taken, 1 skipped` */
export function groupSummary(
  doses: readonly Dose[],
  offered: readonly Dose[],
  now: number,
): string {
  const states = doses.map((dose) => stateText(dose, offered, now));
  const kinds = distinct(states);
  if (kinds.length > 1) {
    const countOf = (kind: string): number => states.filter((state) => state === kind).length;
    return kinds.map((kind) => `${countOf(kind)} ${kind}`).join(', ');
  }
  const [state] = kinds;
  if (doses.length === 1)
    return state === 'to come' ? namesText(doses) : `${doses[0]?.name} ${state}`;
  if (state === 'to come') return counted(doses.length, 'dose');
  return state === 'taken' ? `all ${doses.length} taken` : `${doses.length} ${state}`;
}
