import { useEffect, useReducer } from 'react';

import { MINUTE } from '../../domain/time/days';
import { useForeground } from '../../hooks/useForeground';

/** The time, read again as each minute turns and when the app comes back. */
export function useMinute(): number {
  const [now, reread] = useReducer(() => Date.now(), undefined, Date.now);
  useForeground(reread);
  useEffect(() => {
    const timer = setTimeout(reread, MINUTE - (now % MINUTE));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
