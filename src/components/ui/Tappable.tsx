import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { target } from '../../theme/tokens';
import { noteTap } from './TapShield';

export interface TappableProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-busy'
> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Everything that can be pressed: at least 48 px, with a role, and dimmer while pressed.
 * Paper's ripple would brighten and move, and brings a 1.3 MB icon font with it.
 */
export function Tappable({
  onPress,
  style,
  role = 'button',
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={(event) => {
        noteTap(event);
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: target.least, minWidth: target.least, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
