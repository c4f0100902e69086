import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type Tone } from './Text';

export interface RowProps extends Pick<TappableProps, 'role' | 'aria-checked' | 'onPress'> {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** Cuts a long detail short. The screen that the row opens shows all of it. */
  detailLines?: number;
  value?: string;
  /** Drawn at the right, as part of the row. */
  mark?: ReactNode;
  /** A control of its own, beside the row. */
  action?: ReactNode;
}

export function Row({
  title,
  detail,
  detailTone = 'muted',
  detailLines,
  value,
  mark,
  action,
  ...rest
}: RowProps): ReactElement {
  const main = (
    <Tappable {...rest} style={[styles.row, action ? styles.grow : null]}>
      <View style={styles.grow}>
        <Text size="strong">{title}</Text>
        {detail ? (
          <Text size="small" tone={detailTone} numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? <Text style={styles.value}>{value}</Text> : null}
      {mark}
    </Tappable>
  );
  if (!action) return main;
  return (
    <View style={styles.withAction}>
      {main}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  grow: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  withAction: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
