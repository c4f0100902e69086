import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button as PaperButton, IconButton as PaperIconButton } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';

import { usePalette } from '../../theme/themedStyles';
import { radius, space, target, typeScale } from '../../theme/tokens';
import { usePressHandler } from './doubleTaps';
import type { IconName } from './Icon';
import { steady } from './steady';

const SteadyButton = steady(PaperButton);
const SteadyIconButton = steady(PaperIconButton);

const PAPER_MODES = {
  main: 'contained-tonal',
  plain: 'contained-tonal',
  outline: 'outlined',
  link: 'text',
} as const;

/** No ripple is drawn. Given a colour, Paper does not mix one on every draw. */
const NO_RIPPLE = 'transparent';

export interface ButtonProps {
  label: string;
  /** Read after the label by screen readers, to tell like buttons apart. */
  about?: string;
  look?: keyof typeof PAPER_MODES;
  icon?: IconName;
  /** Smaller type, for several on one line. */
  dense?: boolean;
  'aria-busy'?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
}

export const spokenName = (label: string, about?: string): string =>
  about ? `${label}, ${about}` : label;

export function Button({
  label,
  about,
  look = 'plain',
  dense,
  style,
  onPress,
  ...rest
}: ButtonProps): ReactElement {
  const press = usePressHandler(onPress);
  const { raised, text } = usePalette();
  return (
    <SteadyButton
      {...rest}
      {...(look === 'plain' && { buttonColor: raised, textColor: text })}
      mode={PAPER_MODES[look]}
      rippleColor={NO_RIPPLE}
      accessibilityLabel={spokenName(label, about)}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, dense && styles.denseLabel, rest.icon && styles.labelAfterIcon]}
      onPress={press}
    >
      {label}
    </SteadyButton>
  );
}

interface IconButtonProps {
  icon: IconName;
  name: string;
  outlined?: boolean;
  /** Set for a button that is meant to be tapped in quick succession. */
  repeats?: boolean;
  onPress: () => unknown;
}

export function IconButton({
  icon,
  name,
  outlined,
  repeats,
  onPress,
}: IconButtonProps): ReactElement {
  const press = usePressHandler(onPress);
  const repeat = useLatestCallback(() => void onPress());
  return (
    <SteadyIconButton
      icon={icon}
      size={22}
      iconColor={usePalette().accent}
      mode={outlined ? 'outlined' : undefined}
      accessibilityLabel={name}
      rippleColor={NO_RIPPLE}
      hitSlop={0}
      style={styles.iconButton}
      contentStyle={styles.iconContent}
      onPress={repeats ? repeat : press}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: target.least,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  content: { minHeight: target.least },
  label: { flexShrink: 1, minWidth: 0, marginHorizontal: space.sm, marginVertical: space.xs },
  denseLabel: { ...typeScale.small, fontWeight: '500', marginHorizontal: space.xs },
  labelAfterIcon: { marginLeft: space.xl, marginRight: space.md },
  iconButton: { width: 'auto', height: 'auto', margin: 0, borderRadius: radius.control },
  iconContent: { minWidth: target.least, minHeight: target.least },
});
