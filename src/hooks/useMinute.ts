import { useEffect, useReducer } from 'react';

import { MINUTE } from '../domain/time/days';
import { useForeground } from './useForeground';

/** The time, read again when the app comes back and, while it is shown, as each minute turns. */
export function useMinute(isShown = true): number {
  const [now, reread] = useReducer(() => Date.now(), undefined, Date.now);
  useForeground(reread);
  useEffect(() => {
    if (!isShown) return undefined;
    const nextMinute = now - (now % MINUTE) + MINUTE;
    const timer = setTimeout(reread, Math.min(MINUTE, Math.max(0, nextMinute - Date.now())));
    return () => clearTimeout(timer);
  }, [now, isShown]);
  return now;
}
