import { reloadAppAsync } from 'expo';
import { useCallback, useEffect } from 'react';

import { region } from '../device/region';
import { files } from '../files/files';
import { navigationRef } from '../routes/routes';
import { inTurn } from '../store/diaryStore';
import { keepRemindersInStep, resumeReminders } from '../store/reminderUpkeep';
import { openDiary } from '../store/wholeDiary';
import { useDiaryClock } from './useDiaryClock';
import { useForeground } from './useForeground';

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

  const followTimeZone = useCallback(() => {
    // In turn, so that no save is cut short.
    if (region.timeZoneIsStale())
      void inTurn(async () => isBusy() || reloadAppAsync('The time zone changed'));
  }, [isBusy]);
  useForeground(followTimeZone);
  useEffect(() => navigationRef.addListener('state', followTimeZone), [followTimeZone]);
}
