// When a reminder that has arrived should leave the screen.
import { type Dose, isAnswered, isSnoozing } from '../medications/doses';
import type { Settings } from '../records/settings';
import { DAY } from '../time/days';
import { namesOf } from './reminder';

/** After this a missed dose's reminder could be taken for the next dose's. */
const SHOWN_FOR = DAY;

/** `doses` are those that it stands for and that still exist, and `names` is what it says. */
export function isOutdated(
  names: string,
  doses: readonly Dose[],
  settings: Pick<Settings, 'namesInReminders'>,
  now: number,
): boolean {
  const waiting = doses.filter(
    (dose) => !isAnswered(dose) && !isSnoozing(dose, now) && now < dose.dueAt + SHOWN_FOR,
  );
  // Naming a dose that was taken, withdrawn or changed could prompt a wrong one.
  return !waiting.length || (names !== '' && names !== namesOf(waiting, settings));
}
