import { type ReactNode, useDeferredValue } from 'react';

/** For the lower part of a screen, so that the top can be used sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
