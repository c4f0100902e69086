import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { DefaultTheme } from 'react-native-paper';

import { themedStyles } from '../../theme/themedStyles';
import { typeScale } from '../../theme/tokens';

export type Tone = 'text' | 'muted' | 'accent' | 'warm' | 'onButton';

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  tone?: Tone;
}

export const Text = memo(function Text({
  size = 'body',
  tone = 'text',
  style,
  children,
  ...rest
}: Props): ReactElement {
  const tones = useTones();
  return (
    // Unlike View, React Native's Text does not turn aria-live into Android's live region.
    <NativeText
      {...rest}
      accessibilityLiveRegion={rest['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[styles.text, sizes[size], tones[tone], style]}
    >
      {children}
    </NativeText>
  );
});

/** Small print. */
export const Hint = (props: TextProps): ReactElement => (
  <Text size="small" tone="muted" {...props} />
);

export const Heading = (props: Props): ReactElement => (
  <Text role="heading" aria-level={2} size="strong" {...props} />
);

const styles = StyleSheet.create({
  text: {
    ...DefaultTheme.fonts.default,
    textAlign: 'left',
    // These let a long unbroken name wrap, even in a row.
    minWidth: 0,
    maxWidth: '100%',
  },
});

const sizes = StyleSheet.create(typeScale);

const useTones = themedStyles(({ text, muted, accent, warm, onButton }) => ({
  text: { color: text },
  muted: { color: muted },
  accent: { color: accent },
  warm: { color: warm },
  onButton: { color: onButton },
}));
