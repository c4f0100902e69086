// A shaky hand taps twice. Every control presses through `usePress`, so that the second tap neither
// repeats the action nor presses whatever the first one put beneath it.
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { create } from 'zustand';

const SHIELD_SIZE = 56;
const SHIELD_MILLISECONDS = 300;

const useShield = create<{ spot: { left: number; top: number } | null }>(() => ({ spot: null }));
let shieldTimer: ReturnType<typeof setTimeout> | undefined;

/** A press made by a keyboard or a screen reader has no spot, and needs no shield. */
function shieldSpotOf(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  useShield.setState({ spot: { left: pageX - SHIELD_SIZE / 2, top: pageY - SHIELD_SIZE / 2 } });
  clearTimeout(shieldTimer);
  shieldTimer = setTimeout(() => useShield.setState({ spot: null }), SHIELD_MILLISECONDS);
}

export type Press = (action: () => unknown, event?: GestureResponderEvent) => void;

/** Runs an action, unless this control's last one returned a promise that is still pending. */
export function usePress(): Press {
  const isPending = useRef(false);
  return (action, event) => {
    if (isPending.current) return;
    shieldSpotOf(event);
    const result = action();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  };
}

/** The same, as one lasting handler, so that a new action does not redraw its control. */
export function usePressHandler(action: () => unknown): (event?: GestureResponderEvent) => void {
  const press = usePress();
  return useLatestCallback((event?: GestureResponderEvent) => press(action, event));
}

/** Covers the spot that was just pressed. Each native window needs its own. */
export function TapShield(): ReactElement | null {
  const spot = useShield((state) => state.spot);
  return spot && <View onStartShouldSetResponder={() => true} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE, zIndex: 10 },
});
