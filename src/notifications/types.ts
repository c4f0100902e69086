import type { PlanAroundLateAlarms } from '../domain/reminders/reminderLateness';
import type { Reminder } from '../domain/reminders/reminderPlan';
import type { ReminderTarget } from '../domain/reminders/reminderTarget';

/** `in-app` means that this platform has no notifications. */
export type Permission = 'granted' | 'askable' | 'refused' | 'in-app';

export interface ReminderStyle {
  sound: boolean;
  snoozeMinutes: number;
}

export interface Delivery {
  target: ReminderTarget;
  deliveredAt: number;
}

export interface Press extends Delivery {
  /** The same however often the phone reports this press. */
  id: string;
  action: 'taken' | 'skipped' | 'snooze' | 'open';
}

export interface Scheduler {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** The name of the Android channel for this style, if the user has switched it off. */
  switchedOffChannel(style: ReminderStyle): Promise<string | null>;
  /** The pending reminders in this style. Empty where alarms are always on time. */
  pendingThatCanBeLate(style: ReminderStyle): Promise<Reminder[]>;
  /** Makes the plan's reminders the pending ones. `rearm` also resets those that seem to be in place. */
  apply(plan: PlanAroundLateAlarms, style: ReminderStyle, rearm: boolean): Promise<void>;
  /** Takes delivered reminders off the screen. */
  dismissWhere(settled: (delivery: Delivery) => boolean): Promise<void>;
  sendTest(style: ReminderStyle): Promise<void>;
  /** The latest press not yet forgotten, which may be the one that launched the app. */
  lastPress(): Press | null;
  forgetPress(id: string): void;
  onPress(listener: (press: Press) => void): () => void;
  clearAll(): Promise<void>;
}
