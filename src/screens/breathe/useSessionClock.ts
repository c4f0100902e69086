import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface SessionClock {
  /** Milliseconds, read from the clock, so that timers cannot make it drift. */
  elapsed: number;
  paused: boolean;
  toggle(): void;
}

export function useSessionClock(total: number): SessionClock {
  const [clock, setClock] = useState<{ elapsed: number; zero: number | null }>(() => ({
    elapsed: 0,
    zero: Date.now(),
  }));
  const { elapsed, zero } = clock;
  const read = (from: number): number => Math.max(0, Math.min(total, Date.now() - from));
  const pause = (): void => setClock(zero === null ? clock : { elapsed: read(zero), zero: null });

  useEffect(() => {
    if (zero === null || elapsed >= total) return undefined;
    const timer = setTimeout(
      () => setClock({ elapsed: read(zero), zero }),
      1000 - (read(zero) % 1000),
    );
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && pause(),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  });

  return {
    elapsed,
    paused: zero === null,
    toggle: () => (zero === null ? setClock({ elapsed, zero: Date.now() - elapsed }) : pause()),
  };
}
