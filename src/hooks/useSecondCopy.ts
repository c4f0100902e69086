import { useEffect } from 'react';
import { AppState } from 'react-native';

import { keepSecondCopy } from '../store/recovery';

/** Refreshes the diary's second copy each time the app is left. */
export function useSecondCopy(): void {
  useEffect(() => {
    // An app swiped away in the iOS switcher is only ever told that it is inactive.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' || state === 'inactive') void keepSecondCopy();
    });
    return () => subscription.remove();
  }, []);
}
