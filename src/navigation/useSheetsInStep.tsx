import { useEffect, useState } from 'react';

import { closeAllSheets, openSheet, type Sheet, useSheets } from '../components/overlays/sheets';
import { RecoveryChoices } from '../screens/start/RecoveryScreen';
import { useDiary } from '../store/useDiary';

/**
 * A sheet covers every screen, so trouble found while one is open is shown in a sheet above it, and
 * what was typed waits underneath. True while that is so. Sheets never outlast their diary.
 */
export function useSheetsInStep(): boolean {
  const [isRecoveryInSheet, setIsRecoveryInSheet] = useState(false);
  useEffect(() => {
    let recoverySheet: Sheet | null = null;
    return useDiary.subscribe((state, before) => {
      const isDiaryGone = state.volume !== before.volume || state.status === 'half-erased';
      if (isDiaryGone) closeAllSheets();
      if (isDiaryGone || !state.trouble) {
        recoverySheet?.close();
        recoverySheet = null;
      } else if (!before.trouble && useSheets.getState().stack.length) {
        recoverySheet = openSheet('Recovery', () => <RecoveryChoices />);
        recoverySheet.onDismiss(() => undefined);
      }
      setIsRecoveryInSheet(recoverySheet !== null);
    });
  }, []);
  return isRecoveryInSheet;
}
