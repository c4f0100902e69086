import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../theme/themedStyles';
import { radius, space, target } from '../../theme/tokens';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  name: string;
  from?: number;
  to?: number;
  across?: number;
  /** Null while nothing is chosen. Left out, each number is a button that acts at once. */
  value?: number | null;
  onPick: (value: number) => unknown;
}

/** Large number buttons, always in the same places. */
export function NumberGrid({
  name,
  from = 0,
  to = 10,
  across = 4,
  value,
  onPick,
}: Props): ReactElement {
  const styles = useStyles();
  const isChoice = value !== undefined;
  return (
    <View
      collapsable={false}
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label={name}
      style={styles.grid}
    >
      {Array.from({ length: to - from + 1 }, (_, index) => from + index).map((number) => (
        <View key={number} style={[styles.cell, { width: `${100 / across}%` }]}>
          <Tappable
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? number === value : undefined}
            style={[styles.number, number === value && styles.chosen]}
            onPress={() => onPick(number)}
          >
            <Text size="title" tone={number === value ? 'onButton' : 'text'}>
              {number}
            </Text>
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs, minWidth: target.scale },
  number: {
    minHeight: target.scale + space.xs,
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.raised,
  },
  chosen: { backgroundColor: palette.button, borderWidth: 2, borderColor: palette.accent },
}));
