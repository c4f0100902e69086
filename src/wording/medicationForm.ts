import { type Dose, shownTime } from '../domain/medications/doses';
import type { CourseRecount, FormOutlook } from '../domain/medications/formOutlook';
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

export const recountText = ({ before, after }: CourseRecount): string =>
  `The course has ${counted(before, 'dose')} left. At the new time it would have ${after}, ` +
  'because its last date stays the same. You can change that date too.';

export function tookEarlierText(doses: readonly Dose[], timeText: TimeText): string {
  const times = listText(doses.map((dose) => timeText(shownTime(dose))));
  return `I took today's ${times} ${doses.length === 1 ? 'dose' : 'doses'}`;
}
