import { type ReactElement, type ReactNode, useCallback } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

import { usePalette } from '../../theme/themedStyles';
import { space, typeScale } from '../../theme/tokens';
import { usePressHandler } from './doubleTaps';
import { Icon, type IconName } from './Icon';
import { steady } from './steady';
import { Text, type Tone } from './Text';

const SteadyItem = steady(List.Item);

const ANY_NUMBER_OF_LINES = 0;

/** An icon goes by its name: a new element would redraw the row. */
type Ornament = IconName | ReactElement;

const drawn = (ornament?: Ornament): ReactNode =>
  typeof ornament === 'string' ? <Icon name={ornament} /> : ornament;

export interface RowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** Cuts a long detail short. The screen that the row opens shows all of it. */
  detailLines?: number;
  value?: string;
  /** Drawn at the left. */
  lead?: Ornament;
  /** Drawn at the right, as part of the row. */
  mark?: Ornament;
  /** A control of its own, beside the row. */
  action?: ReactNode;
  onPress: () => unknown;
}

export function Row({
  title,
  detail,
  detailTone = 'muted',
  detailLines = ANY_NUMBER_OF_LINES,
  value,
  lead,
  mark,
  action,
  role = 'button',
  onPress,
  ...rest
}: RowProps): ReactElement {
  const press = usePressHandler(onPress);
  const palette = usePalette();
  const left = useCallback(() => drawn(lead), [lead]);
  const right = useCallback(
    () => (value ? <Text style={styles.value}>{value}</Text> : drawn(mark)),
    [value, mark],
  );
  const item = (
    <SteadyItem
      {...rest}
      role={role}
      title={title}
      titleNumberOfLines={ANY_NUMBER_OF_LINES}
      titleStyle={styles.title}
      description={detail}
      descriptionNumberOfLines={detailLines}
      descriptionStyle={[styles.detail, { color: palette[detailTone] }]}
      left={left}
      right={right}
      style={[styles.item, action ? styles.grow : null]}
      containerStyle={styles.line}
      contentStyle={styles.words}
      onPress={press}
    />
  );
  if (!action) return item;
  return (
    <View style={styles.withAction}>
      {item}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    justifyContent: 'center',
    minHeight: 56,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.lg,
  },
  line: { alignItems: 'center', gap: space.md, marginVertical: 0 },
  words: { flex: 1, paddingLeft: 0 },
  title: typeScale.strong,
  detail: typeScale.small,
  value: { maxWidth: '45%', textAlign: 'right' },
  // With large text the action moves below, so that words are not broken.
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  withAction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingRight: space.sm,
  },
});
