import type { ReactElement } from 'react';

import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { ButtonRow, Wrap } from './layout';

/** With `checked` it is a choice, marked by a tick as well as by colour. Its width never changes. */
export function Chip({
  checked,
  role = 'checkbox',
  ...rest
}: ButtonProps & { checked?: boolean }): ReactElement {
  const styles = useStyles();
  if (checked === undefined) return <Button {...rest} style={styles.chip} />;
  return (
    <Button
      {...rest}
      role={role}
      aria-checked={checked}
      look={checked ? 'main' : 'plain'}
      icon={checked ? 'check' : 'circle'}
      style={[styles.chip, styles.choice]}
    />
  );
}

interface ChoiceProps<Value> {
  name: string;
  options: readonly (readonly [Value, string])[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** One choice among more, or longer, options than fit on a line. */
export function ChoiceChips<Value>({
  name,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Wrap role="radiogroup" aria-label={name}>
      {options.map(([option, label]) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Wrap>
  );
}

export function Segmented<Value>({
  name,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ButtonRow role="radiogroup" aria-label={name} style={styles.segments}>
      {options.map(([option, label]) => (
        <Button
          key={label}
          label={label}
          role="radio"
          aria-checked={option === value}
          look={option === value ? 'main' : 'plain'}
          style={[styles.segment, option === value ? styles.chosen : styles.other]}
          onPress={() => onChange(option)}
        />
      ))}
    </ButtonRow>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: { borderRadius: radius.pill, paddingHorizontal: space.lg },
  choice: { paddingLeft: space.md },
  segments: {
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  segment: { paddingHorizontal: 6, borderWidth: 1 },
  chosen: { borderColor: palette.outline },
  other: { backgroundColor: 'transparent', borderColor: 'transparent' },
}));
