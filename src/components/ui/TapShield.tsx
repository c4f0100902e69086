// When a tap opens or closes something, a second, shaky tap must not press what is now beneath it.
import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const SIZE = 56;
const LASTS = 300;

let lastTap = { left: 0, top: 0, at: 0 };
let timer: ReturnType<typeof setTimeout> | undefined;
const useShield = create<{ spot: { left: number; top: number } | null }>(() => ({ spot: null }));

export function noteTap(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) lastTap = { left: pageX - SIZE / 2, top: pageY - SIZE / 2, at: Date.now() };
}

export function shieldLastTap(): void {
  const { left, top, at } = lastTap;
  const remaining = Math.min(LASTS, at + LASTS - Date.now());
  if (remaining <= 0) return;
  useShield.setState({ spot: { left, top } });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ spot: null }), remaining);
}

export function TapShield(): ReactElement | null {
  const spot = useShield((state) => state.spot);
  return spot && <View onStartShouldSetResponder={() => true} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SIZE, height: SIZE, zIndex: 10 },
});
