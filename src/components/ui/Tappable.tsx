import type { ReactElement } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { target } from '../../theme/tokens';
import { usePress } from './doubleTaps';

export interface TappableProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactElement;
}

/** The part that Paper's own controls are made of, for a shape that it does not supply. */
export function Tappable({
  onPress,
  style,
  role = 'button',
  ...rest
}: TappableProps): ReactElement {
  const press = usePress();
  return (
    <TouchableRipple
      {...rest}
      role={role}
      style={[styles.target, style]}
      onPress={(event) => press(onPress, event)}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: target.least, minWidth: target.least, justifyContent: 'center' },
});
