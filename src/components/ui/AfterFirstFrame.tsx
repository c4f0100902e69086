import { type ReactNode, useDeferredValue } from 'react';

/** For a screen's lower part, or what floats over it, so that the rest can be used sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
