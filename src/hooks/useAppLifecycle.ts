import { useEffect } from 'react';

import { files } from '../files/files';
import { keepRemindersInStep, resumeReminders } from '../store/reminderUpkeep';
import { openDiary } from '../store/wholeDiary';
import { useDiaryClock } from './useDiaryClock';
import { useForeground } from './useForeground';
import { useTimeZoneRestart } from './useTimeZoneRestart';

/** Runs the diary for as long as the app is open. `isBusy` says whether a restart would lose input. */
export function useAppLifecycle(isBusy: () => boolean): void {
  useDiaryClock();
  useForeground(resumeReminders);
  useEffect(() => {
    const stop = keepRemindersInStep();
    openDiary()
      .then(files.sweep)
      .catch(() => undefined);
    return stop;
  }, []);
  useTimeZoneRestart(isBusy);
}
