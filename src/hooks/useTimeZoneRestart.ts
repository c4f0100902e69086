import { reloadAppAsync } from 'expo';
import { useCallback, useEffect, useRef } from 'react';

import { region } from '../device/region';
import { navigationRef } from '../routes/routes';
import { inTurn } from '../store/diaryStore';
import { isPressUnsaved } from '../store/reminderPresses';
import { useForeground } from './useForeground';

/** The press that brought the app to the front may be reported a moment after it gets there. */
const WAIT_FOR_PRESS = 2000;

/** Restarts the app in a new time zone, at a moment when that loses nothing. */
export function useTimeZoneRestart(isBusy: () => boolean): void {
  const restartIfStale = useCallback(() => {
    if (!region.timeZoneIsStale()) return;
    // In turn, so that no save is cut short. The phone forgets a press when the app restarts.
    void inTurn(async () => {
      if (!isBusy() && !isPressUnsaved()) await reloadAppAsync('The time zone changed');
    });
  }, [isBusy]);

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const restartSoonIfStale = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(restartIfStale, WAIT_FOR_PRESS);
  }, [restartIfStale]);

  useForeground(restartSoonIfStale);
  useEffect(() => () => clearTimeout(timer.current), []);
  useEffect(() => navigationRef.addListener('state', restartIfStale), [restartIfStale]);
}
