import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '../theme/themedStyles';
import { target } from '../theme/tokens';
import { noteTap } from './TapShield';

export interface TappableProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-busy'
> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be pressed: at least 48 px, with a role, and a dim sign of the press. */
export function Tappable({
  onPress,
  style,
  children,
  role = 'button',
  ...rest
}: TappableProps): ReactElement {
  const pressed = `${usePalette().outline}33`;
  return (
    <TouchableRipple
      {...rest}
      role={role}
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      style={[styles.target, style]}
      onPress={(event) => {
        noteTap(event);
        onPress();
      }}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: target.least, minWidth: target.least, justifyContent: 'center' },
});
