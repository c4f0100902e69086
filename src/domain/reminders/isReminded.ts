import type { Medication } from '../records/records';
import type { Settings } from '../records/settings';

/** Whether reminders are on, and not off for this medication. */
export const isReminded = (
  medication: Pick<Medication, 'remindersOff'>,
  settings: Pick<Settings, 'remindersOn'>,
): boolean => settings.remindersOn && !medication.remindersOff;
