import { shallow } from 'zustand/shallow';

import { scheduler } from '../notifications/scheduler';
import type { Rearm } from '../notifications/types';
import { diaryStore } from './diaryStore';
import { tellOfPresses } from './pressOutcomes';
import { applyPress } from './reminderPresses';
import { isDiaryUsable, reminderInputs, syncReminders } from './reminders';

async function startVisit(rearm: Rearm): Promise<void> {
  await applyPress(scheduler.lastPress());
  await tellOfPresses();
  await syncReminders(rearm);
}

/** Android can list reminders that have no alarm. A launch sets all again, and a return the next. */
export const resumeReminders = (): Promise<void> => startVisit('soon');

/** Follows the diary and the notifications' buttons until the returned function is called. */
export function keepRemindersInStep(): () => void {
  let inputs = reminderInputs();
  let usable = isDiaryUsable();
  if (usable) void startVisit('all');
  const stopPresses = scheduler.onPress((press) => void applyPress(press));
  const stopDiary = diaryStore.subscribe(() => {
    const before = inputs;
    const wasUsable = usable;
    inputs = reminderInputs();
    usable = isDiaryUsable();
    if (!usable || shallow(before, inputs)) return;
    void (wasUsable ? syncReminders() : startVisit('all'));
  });
  return () => {
    stopPresses();
    stopDiary();
  };
}
