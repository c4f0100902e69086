// Keeps the phone's pending reminders in step with the diary.
import pLimit from 'p-limit';
import { create } from 'zustand';

import { isAnswered, isSnoozing } from '../domain/doses';
import type { Diary } from '../domain/records';
import { planReminders } from '../domain/reminderPlan';
import { doseKeysFor } from '../domain/reminderTarget';
import { scheduler } from '../notifications/scheduler';
import type { Permission, ReminderStyle } from '../notifications/types';
import { useDiary } from './diaryStore';
import { dosesWithKeys } from './medications';

interface ReminderState {
  /** Null until the phone has been asked. */
  permission: Permission | null;
  coveredUntil: number | null;
  /** The phone refused the last attempt to set them. */
  failed: boolean;
}

export const useReminders = create<ReminderState>(() => ({
  permission: null,
  coveredUntil: null,
  failed: false,
}));

const oneAtATime = pLimit(1);

const styleOf = ({ settings }: Diary): ReminderStyle => ({
  sound: settings.reminderSound,
  snoozeMinutes: settings.snoozeMinutes,
});

/** A diary that has not loaded whole must not cancel the reminders that are in place. */
export function isDiaryUsable(): boolean {
  const { status, trouble } = useDiary.getState();
  return status === 'open' && !trouble;
}

/** Everything that the plan depends on, to compare by identity. */
export function reminderInputs(): unknown[] {
  const { settings, medications, doseEvents } = useDiary.getState().diary;
  const { remindersOn, namesInReminders, reminderSound, snoozeMinutes } = settings;
  return [
    isDiaryUsable(),
    medications,
    doseEvents,
    remindersOn,
    namesInReminders,
    reminderSound,
    snoozeMinutes,
  ];
}

export const syncReminders = (rearm = false): Promise<void> =>
  oneAtATime(async () => {
    // A later call is waiting, and will see a newer diary.
    if (!rearm && oneAtATime.pendingCount) return;
    try {
      const permission = await scheduler.permission();
      useReminders.setState({ permission });
      if (permission === 'in-app' || !isDiaryUsable()) return;
      const [{ diary }, now] = [useDiary.getState(), Date.now()];
      const plan =
        permission === 'granted'
          ? planReminders(diary, now)
          : { reminders: [], coveredUntil: null };
      await scheduler.apply(plan.reminders, styleOf(diary), rearm);
      await scheduler.dismissWhere(({ target, deliveredAt }) =>
        dosesWithKeys(diary, doseKeysFor(target, deliveredAt), now).every(
          (dose) => isAnswered(dose) || isSnoozing(dose, now),
        ),
      );
      useReminders.setState({ coveredUntil: plan.coveredUntil, failed: false });
    } catch {
      useReminders.setState({ failed: true });
    }
  });

export async function askForPermission(): Promise<void> {
  await scheduler.askPermission();
  await syncReminders(true);
}

export const sendTestReminder = (): Promise<void> =>
  oneAtATime(() => scheduler.sendTest(styleOf(useDiary.getState().diary)));
