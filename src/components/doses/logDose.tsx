// Doses outside any schedule: taken as needed, or as an extra.
import type { CloseIntake } from '../../domain/medications/intakes';
import type { Medication } from '../../domain/records/records';
import { dateAt } from '../../domain/time/days';
import { type AskAboutIntake, logIntake } from '../../store/medications';
import { attempt } from '../../store/toast';
import { closeIntakeText } from '../../wording/intakes';
import { ask } from '../overlays/ask';
import { openSheet } from '../overlays/sheets';
import { whenText } from './doseWords';
import { TimeTakenSheet } from './TimeTakenSheet';

const questionFor =
  ({ name }: Medication): AskAboutIntake =>
  (close: CloseIntake) =>
    ask({
      title: `Log another dose of ${name}?`,
      message: closeIntakeText(close, whenText(close.at, dateAt(Date.now()))),
      yes: 'Log another',
    });

export const logDoseNow = (medication: Medication): Promise<boolean> =>
  attempt(logIntake(medication, questionFor(medication)), `${medication.name}: taken`);

/** Asks for the time, which starts at now. */
export function openLogDose(medication: Medication): void {
  const isExtra = medication.times.length > 0;
  openSheet(`${medication.name}: ${isExtra ? 'extra' : 'earlier'} dose`, (sheet) => (
    <TimeTakenSheet
      sheet={sheet}
      hint={isExtra ? 'Scheduled doses and adherence stay as they are.' : undefined}
      label="Log dose"
      done={`${medication.name}: taken`}
      save={(at) => logIntake(medication, questionFor(medication), at)}
    />
  ));
}
