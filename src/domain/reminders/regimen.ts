// Step 1: the medications that are reminded of, and their doses.
import { type Dose, dosesIn } from '../medications/doses';
import { datedDosesOf } from '../medications/schedule';
import type { Medication } from '../records/records';
import type { Settings } from '../records/settings';
import { dateAt, type DateKey, momentOf, rangeAround, shiftDate } from '../time/days';
import { isReminded } from './isReminded';
import type { ReminderDiary } from './reminder';

const DAYS_BACK = 2;
const DAYS_AHEAD = { steady: 7, dated: 62 };

export interface Regimen {
  /** The same every week from now on, so that a repeating reminder stays right. */
  steady: Medication[];
  /** Cycles, courses, and others that depend on the date. */
  dated: Medication[];
  /** Those that wait for their time. */
  upcoming: Dose[];
  snoozed: Dose[];
  /** The keys of the doses that are answered, snoozed, due or upcoming. */
  known: Set<string>;
  /** Where `upcoming` ends, if a dated schedule goes on past that. */
  horizon: number | null;
}

export function isSteady(
  medication: Medication,
  today: DateKey,
  { namesInReminders }: Pick<Settings, 'namesInReminders'>,
): boolean {
  const { firstDate = today, lastDate, cycle } = medication;
  const textWillChange = datedDosesOf(medication).some(({ from }) => from > today);
  return firstDate <= today && !lastDate && !cycle?.off && !(namesInReminders && textWillChange);
}

export function regimenOf(diary: ReminderDiary, now: number): Regimen {
  const today = dateAt(now);
  const reminded = diary.medications.filter((medication) => isReminded(medication, diary.settings));
  const scheduled = reminded.filter(({ active, times }) => active && times.length);
  const steady = scheduled.filter((medication) => isSteady(medication, today, diary.settings));
  const dated = scheduled.filter((medication) => !steady.includes(medication));

  function dosesOf(medications: Medication[], daysAhead: number): Dose[] {
    if (!medications.length) return [];
    const ids = new Set(medications.map(({ id }) => id));
    const doseEvents = diary.doseEvents.filter(({ medicationId }) => ids.has(medicationId));
    const range = rangeAround(today, DAYS_BACK, daysAhead);
    return dosesIn({ ...diary, medications, doseEvents }, range, now);
  }
  const doses = [...dosesOf(steady, DAYS_AHEAD.steady), ...dosesOf(dated, DAYS_AHEAD.dated)];

  const dayAfter = shiftDate(today, DAYS_AHEAD.dated + 1);
  const goesOn = dated.some(({ lastDate }) => !lastDate || lastDate >= dayAfter);
  return {
    steady,
    dated,
    upcoming: doses.filter(({ status, dueAt }) => status === 'pending' && dueAt > now),
    snoozed: doses.filter(({ status }) => status === 'snoozed'),
    known: new Set(doses.map(({ key }) => key)),
    horizon: goesOn ? momentOf(dayAfter, '00:00') : null,
  };
}
