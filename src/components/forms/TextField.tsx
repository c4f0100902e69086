import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, usePalette } from '../../theme/themedStyles';
import { radius, space, target, typeScale } from '../../theme/tokens';
import { Field, type FieldProps } from './Field';

export interface InputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function Input({ label, onChange, style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      selectionColor={`${palette.accent}88`}
      {...rest}
      onChangeText={onChange}
      style={[styles.input, rest.multiline && styles.multiline, style]}
    />
  );
}

export function TextField({ hint, error, ...input }: InputProps & FieldProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Input {...input} />
    </Field>
  );
}

export function NoteField(props: Omit<InputProps, 'label'> & Partial<FieldProps>): ReactElement {
  return <TextField label="Note" multiline {...props} />;
}

const useStyles = themedStyles((palette) => ({
  input: {
    fontSize: typeScale.body.fontSize,
    minHeight: target.least,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.outline,
    outlineColor: palette.accent,
    backgroundColor: palette.surface,
    color: palette.text,
  },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
}));
