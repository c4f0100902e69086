import { useCallback, useEffect, useState } from 'react';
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
  const read = useCallback(
    (from: number) => Math.max(0, Math.min(total, Date.now() - from)),
    [total],
  );

  useEffect(() => {
    if (zero === null) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const waitForNextSecond = (): void => {
      timer = setTimeout(
        () => {
          setClock({ elapsed: read(zero), zero });
          if (read(zero) < total) waitForNextSecond();
        },
        1000 - (read(zero) % 1000),
      );
    };
    waitForNextSecond();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setClock({ elapsed: read(zero), zero: null });
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [read, total, zero]);

  return {
    elapsed,
    paused: zero === null,
    toggle: () =>
      setClock(
        zero === null
          ? { elapsed, zero: Date.now() - elapsed }
          : { elapsed: read(zero), zero: null },
      ),
  };
}
