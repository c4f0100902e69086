import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface SessionClock {
  /** Milliseconds, read from the clock, so that timers cannot make it drift. */
  elapsed: number;
  paused: boolean;
  toggle(): void;
}

interface Reading {
  elapsed: number;
  /** When it would have started, had it never paused. Null while it is paused. */
  startedAt: number | null;
}

export function useSessionClock(total: number): SessionClock {
  const [clock, setClock] = useState<Reading>(() => ({
    elapsed: 0,
    startedAt: Date.now(),
  }));
  const { elapsed, startedAt } = clock;
  const elapsedSince = useCallback(
    (from: number) => Math.max(0, Math.min(total, Date.now() - from)),
    [total],
  );

  useEffect(() => {
    if (startedAt === null) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const waitForNextSecond = (): void => {
      timer = setTimeout(
        () => {
          setClock({ elapsed: elapsedSince(startedAt), startedAt });
          if (elapsedSince(startedAt) < total) waitForNextSecond();
        },
        1000 - (elapsedSince(startedAt) % 1000),
      );
    };
    waitForNextSecond();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setClock({ elapsed: elapsedSince(startedAt), startedAt: null });
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [elapsedSince, total, startedAt]);

  return {
    elapsed,
    paused: startedAt === null,
    toggle: () =>
      setClock(
        startedAt === null
          ? { elapsed, startedAt: Date.now() - elapsed }
          : { elapsed: elapsedSince(startedAt), startedAt: null },
      ),
  };
}
