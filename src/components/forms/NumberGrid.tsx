import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { themedStyles } from '../../theme/themedStyles';
import { radius, space, target } from '../../theme/tokens';
import { Tappable } from '../ui/Tappable';
import { Hint, Text } from '../ui/Text';

/** Points out one number, with a word or two beneath it. */
export interface NumberMark {
  value: number;
  caption: string;
}

interface Props {
  name: string;
  from?: number;
  to?: number;
  across?: number;
  /** Null while nothing is chosen. Left out, each number is a button that acts at once. */
  value?: number | null;
  mark?: NumberMark;
  /** Fills the place after the last number. */
  children?: ReactNode;
  onPick: (value: number) => unknown;
}

interface NumberProps {
  number: number;
  isChosen?: boolean;
  caption?: string;
  onPick: (value: number) => unknown;
}

const NumberButton = memo(function NumberButton({
  number,
  isChosen,
  caption,
  onPick,
}: NumberProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      aria-label={caption && `${number} ${caption}`}
      style={[styles.number, caption ? styles.marked : null, isChosen && styles.chosen]}
      onPress={() => onPick(number)}
    >
      <>
        <Text size="title" tone={isChosen ? 'onButton' : 'text'}>
          {number}
        </Text>
        {caption ? (
          <Hint allowFontScaling={false} style={styles.caption}>
            {caption}
          </Hint>
        ) : null}
      </>
    </Tappable>
  );
});

/** Large number buttons, always in the same places. */
export function NumberGrid({
  name,
  from = 0,
  to = 10,
  across = 4,
  value,
  mark,
  children,
  onPick,
}: Props): ReactElement {
  const styles = useStyles();
  const isChoice = value !== undefined;
  const cell = [styles.cell, { width: `${100 / across}%` } as const];

  // One lasting handler, so that only the numbers that look different are redrawn.
  const pick = useLatestCallback(onPick);

  return (
    <View
      collapsable={false}
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label={name}
      style={styles.grid}
    >
      {Array.from({ length: to - from + 1 }, (_, index) => from + index).map((number) => (
        <View key={number} style={cell}>
          <NumberButton
            number={number}
            isChosen={isChoice ? number === value : undefined}
            caption={number === mark?.value ? mark.caption : undefined}
            onPick={pick}
          />
        </View>
      ))}
      {children ? <View style={[styles.cell, styles.lastPlace]}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs, minWidth: target.scale },
  lastPlace: { flexGrow: 1, justifyContent: 'center' },
  number: {
    flexGrow: 1,
    minHeight: target.scale + space.xs,
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.raised,
  },
  marked: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.outline },
  // One size, or large text would break the word and move the numbers from their places.
  caption: { fontSize: 13, lineHeight: 16, textAlign: 'center' },
  chosen: { backgroundColor: palette.button, borderWidth: 2, borderColor: palette.accent },
}));
