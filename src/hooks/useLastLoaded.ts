import { useState } from 'react';

/** Keeps a list on screen while its next page loads. `value` must keep its identity between renders. */
export function useLastLoaded<Value>(value: Value | null): Value | null {
  const [lastLoaded, setLastLoaded] = useState(value);
  if (value !== null && value !== lastLoaded) setLastLoaded(value);
  return value ?? lastLoaded;
}
