import { shallow } from 'zustand/shallow';

import { scheduler } from '../notifications/scheduler';
import { diaryStore } from './diaryStore';
import { applyPress } from './reminderPresses';
import { isDiaryUsable, reminderInputs, syncReminders } from './reminders';

/** Android can list reminders that have no alarm, so every launch and return sets them all again. */
export async function resumeReminders(): Promise<void> {
  await applyPress(scheduler.lastPress());
  await syncReminders(true);
}

/** Follows the diary and the notifications' buttons until the returned function is called. */
export function keepRemindersInStep(): () => void {
  let inputs = reminderInputs();
  let usable = isDiaryUsable();
  if (usable) void resumeReminders();
  const stopPresses = scheduler.onPress((press) => void applyPress(press));
  const stopDiary = diaryStore.subscribe(() => {
    const before = inputs;
    const wasUsable = usable;
    inputs = reminderInputs();
    usable = isDiaryUsable();
    if (!usable || shallow(before, inputs)) return;
    void (wasUsable ? syncReminders() : resumeReminders());
  });
  return () => {
    stopPresses();
    stopDiary();
  };
}
