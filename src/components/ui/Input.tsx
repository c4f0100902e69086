import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';

import { usePalette } from '../../theme/themedStyles';
import { radius, space, target, typeScale } from '../../theme/tokens';
import { steady } from './steady';

const SteadyInput = steady(TextInput);
const SteadyHelper = steady(HelperText);

type Unused = 'onChange' | 'onChangeText' | 'cursorColor' | 'selectionColor';

export interface InputProps extends Omit<TextInputProps, Unused> {
  /** Its name for screen readers. The visible label stands above it, where it can wrap. */
  label: string;
  value: string;
  centred?: boolean;
  onChange: (text: string) => void;
}

export function Input({ label, centred, onChange, style, ...rest }: InputProps): ReactElement {
  const { accent, surface } = usePalette();
  const change = useLatestCallback(onChange);
  return (
    <SteadyInput
      mode="outlined"
      dense
      aria-label={label}
      autoComplete="off"
      keyboardAppearance="dark"
      selectionColor={`${accent}88`}
      {...rest}
      onChangeText={change}
      style={[{ backgroundColor: surface }, style]}
      outlineStyle={styles.outline}
      contentStyle={[styles.text, centred && styles.centred, rest.multiline && styles.multiline]}
    />
  );
}

interface HelperProps {
  type: 'info' | 'error';
  children: string;
}

/** A field's hint, or its message. */
export function Helper({ type, children }: HelperProps): ReactElement {
  const size = type === 'error' ? typeScale.body : typeScale.small;
  return (
    <SteadyHelper
      type={type}
      padding="none"
      maxFontSizeMultiplier={0}
      style={[size, styles.helper]}
    >
      {children}
    </SteadyHelper>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  text: {
    ...typeScale.body,
    height: 'auto',
    minHeight: target.least,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  centred: { textAlign: 'center', paddingHorizontal: space.xs },
  multiline: { minHeight: 96, maxHeight: 240 },
  helper: { paddingVertical: 0 },
});
