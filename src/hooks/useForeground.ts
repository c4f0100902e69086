import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls a stable function each time the app comes back to the front. */
export function useForeground(onReturn: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onReturn();
    });
    return () => subscription.remove();
  }, [onReturn]);
}
