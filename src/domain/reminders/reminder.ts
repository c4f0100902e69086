// One request to the phone.
import * as z from 'zod/mini';

import { distinct } from '../lists';
import { type Dose, doseTitle } from '../medications/doses';
import { clock } from '../records/fields';
import type { Diary } from '../records/records';
import type { Settings } from '../records/settings';
import { reminderTargetSchema } from './reminderTarget';

export const reminderSchema = z.object({
  /** Stable, so that scheduling it again replaces it. */
  id: z.string(),
  trigger: z.union([
    z.object({ kind: z.literal('daily'), time: clock }),
    z.object({ kind: z.literal('weekly'), time: clock, weekday: z.number() }),
    z.object({ kind: z.literal('once'), at: z.number() }),
  ]),
  target: reminderTargetSchema,
  /** Empty unless the user wants names shown. */
  names: z.string(),
  /** It rings too near its doses' lapse to offer Snooze. */
  isLastCall: z.optional(z.boolean()),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderTrigger = Reminder['trigger'];

export type ReminderDiary = Pick<
  Diary,
  'settings' | 'medications' | 'pastSchedules' | 'doseEvents'
>;

/** A reminder, and the moment from which a dose would go unreminded without it. */
export interface Candidate {
  reminder: Reminder;
  neededAt: number;
}

export const namesOf = (
  doses: readonly Pick<Dose, 'name' | 'dose'>[],
  { namesInReminders }: Pick<Settings, 'namesInReminders'>,
): string => (namesInReminders ? distinct(doses.map(doseTitle)).sort().join(', ') : '');

export const oneOff = (kind: string, at: number, keys: string[], names: string): Reminder => ({
  id: `${kind}-${at}`,
  trigger: { kind: 'once', at },
  target: { doses: keys },
  names,
});

export const keysOf = (doses: readonly Dose[]): string[] => doses.map(({ key }) => key);
