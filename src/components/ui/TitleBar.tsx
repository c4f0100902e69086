import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme/tokens';
import { Heading, Hint } from './Text';

const LEAST_HEIGHT = 56;

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  action?: ReactNode;
}

export const TitleBar = memo(function TitleBar({
  title,
  subtitle,
  leading,
  action,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const heading = (
    <View style={styles.line}>
      <View style={styles.words}>
        <Heading aria-level={1} size="title">
          {title}
        </Heading>
        {subtitle ? <Hint>{subtitle}</Hint> : null}
      </View>
      {action}
    </View>
  );
  return (
    <Appbar safeAreaInsets={{ top }} style={[styles.bar, { minHeight: top + LEAST_HEIGHT }]}>
      {leading}
      <Appbar.Content title={heading} style={styles.title} />
    </Appbar>
  );
});

const styles = StyleSheet.create({
  bar: { height: 'auto' },
  title: { marginLeft: space.md, marginRight: space.xs, paddingVertical: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    maxWidth: '100%',
    columnGap: space.sm,
  },
});
