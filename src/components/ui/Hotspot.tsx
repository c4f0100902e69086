import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { themedStyles } from '../../theme/themedStyles';
import { usePress } from './doubleTaps';

interface Props {
  name: string;
  /** With none, it covers all of its parent. */
  area?: { x: number; y: number; width: number; height: number };
  onPress: () => unknown;
}

/** A button laid over part of a drawing. A press dims what is beneath it. */
export function Hotspot({ name, area, onPress }: Props): ReactElement {
  const styles = useStyles();
  const press = usePress();
  const place = area
    ? { left: area.x, top: area.y, width: area.width, height: area.height }
    : StyleSheet.absoluteFill;
  return (
    <Pressable
      role="button"
      aria-label={name}
      style={({ pressed }) => [styles.hotspot, place, pressed && styles.pressed]}
      onPress={(event) => press(onPress, event)}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  hotspot: { position: 'absolute' },
  pressed: { backgroundColor: palette.surface, opacity: 0.5 },
}));
