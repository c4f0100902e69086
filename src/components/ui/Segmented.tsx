import { memo, type ReactElement } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';

import { themedStyles, usePalette } from '../../theme/themedStyles';
import { radius, space, target } from '../../theme/tokens';
import type { ChoiceProps } from './chips';
import { usePress } from './doubleTaps';

function Segments<Value>({ name, options, value, onChange }: ChoiceProps<Value>): ReactElement {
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

const SteadySegments = memo(Segments) as typeof Segments;

/** One choice among a few short options. */
export function Segmented<Value>({ onChange, ...choice }: ChoiceProps<Value>): ReactElement {
  const change = useLatestCallback(onChange);
  return <SteadySegments {...choice} onChange={change} />;
}

const useStyles = themedStyles((palette) => ({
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
