import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readWhole } from '../../domain/time/typed';
import { space } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { Input, type InputProps } from '../ui/Input';
import { Field, type FieldProps } from './Field';

interface StepperProps extends InputProps, FieldProps {
  /** What the two buttons are called. */
  steps: [string, string];
  onStep: (direction: -1 | 1) => void;
  children?: ReactNode;
}

/** A value that can be typed, or nudged with a large button on each side. */
export function Stepper({
  steps,
  onStep,
  hint,
  error,
  children,
  ...input
}: StepperProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <View style={styles.row}>
        <IconButton
          outlined
          repeats
          icon="minus"
          name={`${steps[0]}, ${input.label}`}
          onPress={() => onStep(-1)}
        />
        <Input
          centred
          selectTextOnFocus
          autoCorrect={false}
          autoCapitalize="none"
          {...input}
          style={styles.input}
        />
        <IconButton
          outlined
          repeats
          icon="plus"
          name={`${steps[1]}, ${input.label}`}
          onPress={() => onStep(1)}
        />
      </View>
      {children}
    </Field>
  );
}

export function NumberField({
  min,
  max,
  ...rest
}: InputProps & FieldProps & { min: number; max: number }): ReactElement {
  const step = (direction: number): void => {
    const value = readWhole(rest.value);
    rest.onChange(`${Number.isNaN(value) ? min : Math.max(min, Math.min(max, value + direction))}`);
  };
  return <Stepper inputMode="numeric" steps={['Less', 'More']} onStep={step} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  input: { flex: 1, minWidth: 0 },
});
