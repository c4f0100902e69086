import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useForeground } from './useForeground';

/** When the user last came to this screen, from another one or from outside the app. */
export function useArrival(): number {
  const [arrivedAt, setArrivedAt] = useState(Date.now);
  const arrive = useCallback(() => setArrivedAt(Date.now()), []);
  useFocusEffect(arrive);
  useForeground(arrive);
  return arrivedAt;
}
