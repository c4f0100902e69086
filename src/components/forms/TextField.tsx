import type { ReactElement } from 'react';

import { Input, type InputProps } from '../ui/Input';
import { Field, type FieldProps } from './Field';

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
