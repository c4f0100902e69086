import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Long enough for a finger that was already on its way. */
const SETTLES_IN = 800;

interface Props {
  /** Whenever this changes, taps are ignored for a moment. */
  subject: string;
  /** Set for something that appears without being asked for. */
  guardsArrival?: boolean;
}

/** Covers its parent just after that changed, so a tap aimed at what was there presses nothing. */
export function SettleGuard({ subject, guardsArrival }: Props): ReactElement | null {
  const [settled, setSettled] = useState(guardsArrival ? null : subject);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), SETTLES_IN);
    return () => clearTimeout(timer);
  }, [subject]);
  if (settled === subject) return null;
  return <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
