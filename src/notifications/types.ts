import type { ButtonAction } from '../domain/reminders/presses';
import type { Reminder } from '../domain/reminders/reminder';
import type { PlanAroundLateAlarms } from '../domain/reminders/reminderLateness';
import type { ReminderTarget } from '../domain/reminders/reminderTarget';

/** `in-app` means that this platform has no notifications. */
export type Permission = 'granted' | 'askable' | 'refused' | 'in-app';

export interface ReminderStyle {
  sound: boolean;
  snoozeMinutes: number;
}

/** Which of the reminders that seem to be in place are set again. */
export type Rearm = 'none' | 'soon' | 'all';

export interface Delivery {
  target: ReminderTarget;
  deliveredAt: number;
  /** The medications that it names, if that is known. */
  names: string;
}

export interface Press extends Delivery {
  /** The same however often the phone reports this press. */
  id: string;
  action: ButtonAction | 'open';
}

export interface Scheduler {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** The name of the Android channel for this style, if the user has switched it off. */
  switchedOffChannel(style: ReminderStyle): Promise<string | null>;
  /** The pending reminders in this style. Empty where alarms are always on time. */
  pendingThatCanBeLate(style: ReminderStyle): Promise<Reminder[]>;
  /** How many reminders the phone will hold. */
  room: number;
  /** Makes the plan's reminders the pending ones. */
  apply(plan: PlanAroundLateAlarms, style: ReminderStyle, rearm: Rearm): Promise<void>;
  /** Takes delivered reminders off the screen. */
  dismissWhere(settled: (delivery: Delivery) => boolean): Promise<void>;
  sendTest(style: ReminderStyle): Promise<void>;
  /** The latest press not yet forgotten, which may be the one that launched the app. */
  lastPress(): Press | null;
  forgetPress(id: string): void;
  onPress(listener: (press: Press) => void): () => void;
  /** The phone keeps the process for `handle`, if it can. `onPress` may report the same press. */
  onBackgroundPress(handle: (press: Press) => Promise<void>): void;
  isAppInFront(): boolean;
  clearAll(): Promise<void>;
}
