// Keeps the phone's pending reminders in step with the diary.
import pLimit from 'p-limit';
import { create } from 'zustand';

import type { Diary } from '../domain/records/records';
import { isOutdated } from '../domain/reminders/deliveredReminders';
import {
  type PlanAroundLateAlarms,
  planAroundLateAlarms,
} from '../domain/reminders/reminderLateness';
import { doseKeysFor } from '../domain/reminders/reminderTarget';
import { scheduler } from '../notifications/scheduler';
import type { Permission, Rearm, ReminderStyle } from '../notifications/types';
import { diaryStore, isUsable } from './diaryStore';
import { dosesWithKeys } from './medications';

interface ReminderState {
  /** Null until the phone has been asked. */
  permission: Permission | null;
  /** The name of the channel in use, while it is off in the phone's settings. */
  switchedOffChannel: string | null;
  coveredUntil: number | null;
  /** The phone refused the last attempt to set them. */
  failed: boolean;
}

export const useReminders = create<ReminderState>(() => ({
  permission: null,
  switchedOffChannel: null,
  coveredUntil: null,
  failed: false,
}));

const oneAtATime = pLimit(1);

const NO_REMINDERS: PlanAroundLateAlarms = {
  reminders: [],
  coveredUntil: null,
  leaveAlone: [],
  setAgain: [],
};

const styleOf = ({ settings }: Diary): ReminderStyle => ({
  sound: settings.reminderSound,
  snoozeMinutes: settings.snoozeMinutes,
});

/** A diary that has not loaded whole must not cancel the reminders that are in place. */
export const isDiaryUsable = (): boolean => isUsable(diaryStore.getState());

/** Everything that the plan depends on, to compare by identity. */
export function reminderInputs(): unknown[] {
  const { settings, medications, doseEvents } = diaryStore.getState().diary;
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

async function setReminders(rearm: Rearm): Promise<void> {
  const permission = await scheduler.permission();
  useReminders.setState({ permission });
  if (permission === 'in-app' || !isDiaryUsable()) return;
  const { diary } = diaryStore.getState();
  const style = styleOf(diary);
  useReminders.setState({ switchedOffChannel: await scheduler.switchedOffChannel(style) });
  const pending = await scheduler.pendingThatCanBeLate(style);
  const now = Date.now();
  const plan =
    permission === 'granted'
      ? planAroundLateAlarms(diary, now, pending, scheduler.room)
      : NO_REMINDERS;
  await scheduler.apply(plan, style, rearm);
  await scheduler.dismissWhere(({ target, deliveredAt, names }) => {
    const doses = dosesWithKeys(diary, doseKeysFor(target, deliveredAt), now);
    return isOutdated(names, doses, diary.settings, now);
  });
  useReminders.setState({ coveredUntil: plan.coveredUntil, failed: false });
}

/** The run that has not begun. It will see the newest diary, so later callers share it. */
let nextRun: Promise<void> | null = null;
let nextRearm: Rearm = 'none';

/** Resolves once the diary as it stands now has been planned for, or that has failed. */
export function syncReminders(rearm: Rearm = 'none'): Promise<void> {
  if (rearm === 'all' || nextRearm === 'none') nextRearm = rearm;
  nextRun ??= oneAtATime(async () => {
    const wanted = nextRearm;
    nextRun = null;
    nextRearm = 'none';
    await setReminders(wanted).catch(() => useReminders.setState({ failed: true }));
  });
  return nextRun;
}

export async function askForPermission(): Promise<void> {
  await scheduler.askPermission();
  await syncReminders('all');
}

export const sendTestReminder = (): Promise<void> =>
  oneAtATime(() => scheduler.sendTest(styleOf(diaryStore.getState().diary)));
