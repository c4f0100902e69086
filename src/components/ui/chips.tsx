import type { ReactElement } from 'react';
import { Chip as PaperChip } from 'react-native-paper';

import { themedStyles } from '../../theme/themedStyles';
import { radius, space, target } from '../../theme/tokens';
import { type ButtonProps, spokenName } from './Button';
import { usePressHandler } from './doubleTaps';
import type { IconName } from './Icon';
import { Wrap } from './layout';
import { steady } from './steady';

const SteadyChip = steady(PaperChip);

interface ChipProps extends Pick<ButtonProps, 'label' | 'about' | 'icon' | 'onPress'> {
  /** Makes it a choice, marked by a tick as well as by colour. Its width never changes. */
  checked?: boolean;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  about,
  icon,
  checked,
  role = 'checkbox',
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const press = usePressHandler(onPress);
  const isChoice = checked !== undefined;
  const tick: IconName = checked ? 'check' : 'circle';
  return (
    <SteadyChip
      compact
      icon={isChoice ? tick : icon}
      selected={checked}
      accessibilityRole={isChoice ? role : 'button'}
      accessibilityLabel={spokenName(label, about)}
      style={[styles.chip, checked && styles.checkedChip]}
      textStyle={[styles.chipLabel, checked && styles.checkedLabel]}
      onPress={press}
    >
      {label}
    </SteadyChip>
  );
}

export interface ChoiceProps<Value> {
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

const useStyles = themedStyles((palette) => ({
  chip: { maxWidth: '100%', borderRadius: radius.pill, backgroundColor: palette.raised },
  checkedChip: { backgroundColor: palette.button },
  chipLabel: {
    flexShrink: 1,
    minWidth: space.xl,
    marginVertical: (target.least - 22) / 2,
    color: palette.text,
  },
  checkedLabel: { color: palette.onButton },
}));
