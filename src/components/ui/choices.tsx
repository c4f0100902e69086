import type { ReactElement } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Chip as PaperChip, SegmentedButtons } from 'react-native-paper';

import { themedStyles, usePalette } from '../../theme/themedStyles';
import { radius, space, target } from '../../theme/tokens';
import { type ButtonProps, spokenName } from './Button';
import { usePress, usePressHandler } from './doubleTaps';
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
  const press = usePress();
  const { text } = usePalette();
  // Paper's values are text, so each option goes by its label and reports its own press.
  const buttons = options.map(([option, label]) => ({
    label,
    value: label,
    accessibilityLabel: label,
    uncheckedColor: text,
    style: [styles.segment, option === value && styles.chosenSegment],
    labelStyle: styles.segmentLabel,
    onPress: (event: GestureResponderEvent) => press(() => onChange(option), event),
  }));
  return (
    <View collapsable={false} role="radiogroup" aria-label={name}>
      <SegmentedButtons
        buttons={buttons}
        value={options.find(([option]) => option === value)?.[1] ?? ''}
        onValueChange={() => undefined}
        style={styles.segments}
      />
    </View>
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
  segments: {
    flexWrap: 'wrap',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  // Each corner and side is named, because Paper names them to join the segments.
  segment: {
    flex: 0,
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: target.scale,
    maxWidth: '100%',
    borderColor: 'transparent',
    borderEndWidth: 1,
    borderRadius: radius.control,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
  chosenSegment: { borderColor: palette.outline },
  segmentLabel: { flexShrink: 1, marginVertical: space.xs, marginHorizontal: -space.sm },
}));
