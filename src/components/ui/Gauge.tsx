import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../theme/themedStyles';

interface Props {
  /** Null leaves its place empty, so that rows stay in line. */
  value: number | null;
  outOf: number;
  tone: 'accent' | 'warm';
}

/** A rating at a glance, filled from the foot. The row beside it must also say it in words. */
export function Gauge({ value, outOf, tone }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} aria-hidden style={[styles.place, value !== null && styles.track]}>
      {value !== null && (
        <View testID="gauge" style={[styles[tone], { height: `${(100 * value) / outOf}%` }]} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { width: 14, height: 44, justifyContent: 'flex-end' },
  track: { overflow: 'hidden', borderRadius: 4, borderWidth: 1, borderColor: palette.outline },
  accent: { backgroundColor: palette.accent },
  warm: { backgroundColor: palette.warm },
}));
