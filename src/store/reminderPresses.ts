// Applies a button pressed on a notification, exactly once.
import { pressEdits } from '../domain/reminders/presses';
import { doseKeysFor } from '../domain/reminders/reminderTarget';
import { scheduler } from '../notifications/scheduler';
import type { Press } from '../notifications/types';
import { change, diaryStore } from './diaryStore';
import { documentsForDoses, dosesWithKeys } from './medications';
import { tellOfPresses } from './pressOutcomes';
import { keepSecondCopy } from './recovery';
import { isDiaryUsable, syncReminders } from './reminders';
import { showError } from './toast';
import { openInBackground } from './wholeDiary';

export const isPressUnsaved = (): boolean => scheduler.lastPress() !== null;

/** True once it is saved. Until then it stays with the phone, and the next visit tries again. */
export async function applyPress(press: Press | null, isLive = false): Promise<boolean> {
  if (!press || !isDiaryUsable()) return false;
  const { id, action } = press;
  if (action === 'open' || !diaryStore.getState().diary.settings.onboarded) {
    scheduler.forgetPress(id);
    return false;
  }
  const keys = doseKeysFor(press.target, press.deliveredAt);
  try {
    await change(
      (diary, { now }) =>
        pressEdits(diary, { id, action, isLive }, dosesWithKeys(diary, keys, now), now),
      documentsForDoses(keys),
    );
  } catch (error) {
    showError(error);
    return false;
  }
  scheduler.forgetPress(id);
  if (scheduler.isAppInFront()) await tellOfPresses();
  return true;
}

/** The process may end at any step, so the notification goes only after the save and the plan. */
async function applyInBackground(press: Press): Promise<void> {
  await openInBackground();
  if (!(await applyPress(press, true))) return;
  await syncReminders();
  await keepSecondCopy();
}

/** Call as the bundle loads: the phone may start it for a press alone, with no screen. */
export const answerPressesInBackground = (): void => scheduler.onBackgroundPress(applyInBackground);
