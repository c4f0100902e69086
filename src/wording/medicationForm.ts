import { type Dose, shownTime } from '../domain/medications/doses';
import type { FormOutlook } from '../domain/medications/formOutlook';
import { dayText, weekdayDate } from '../domain/time/dateText';
import { type Clock, dateAt } from '../domain/time/days';
import { counted, listText } from './words';

type TimeText = (clock: Clock) => string;

/** `Tomorrow at 08:00 · 5 mg` */
export function nextDoseText(dose: Dose, now: number, timeText: TimeText): string {
  const when = `${dayText(dose.date, dateAt(now))} at ${timeText(shownTime(dose))}`;
  return [when, dose.dose, dose.dueAt <= now && 'due now'].filter(Boolean).join(' · ');
}

export function courseEndText({ lastDate, dosesLeft }: FormOutlook): string | null {
  if (!lastDate) return null;
  const ends = `The last day is ${weekdayDate(lastDate)}`;
  return dosesLeft ? `${ends}: ${counted(dosesLeft, 'dose')} from now.` : `${ends}.`;
}

export function tookEarlierText(doses: readonly Dose[], timeText: TimeText): string {
  const times = listText(doses.map((dose) => timeText(shownTime(dose))));
  return `I took today's ${times} ${doses.length === 1 ? 'dose' : 'doses'}`;
}
