import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useForeground } from './useForeground';

/** When the user last came to this screen, from another one or from outside the app. */
export function useArrival(): number {
  const [arrivedAt, setArrivedAt] = useState(Date.now);
  const arrive = useCallback(() => setArrivedAt(Date.now()), []);
  // Opening the screen is already counted, so only a return to it needs a redraw.
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) arrive();
      return () => {
        hasLeft.current = true;
      };
    }, [arrive]),
  );
  useForeground(arrive);
  return arrivedAt;
}
