import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme/tokens';
import { Heading } from './Text';

const LEAST_HEIGHT = 56;

interface Props {
  title: string;
  leading?: ReactNode;
}

export function TitleBar({ title, leading }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const heading = (
    <Heading aria-level={1} size="title">
      {title}
    </Heading>
  );
  return (
    <Appbar safeAreaInsets={{ top }} style={[styles.bar, { minHeight: top + LEAST_HEIGHT }]}>
      {leading}
      <Appbar.Content title={heading} style={styles.title} />
    </Appbar>
  );
}

const styles = StyleSheet.create({
  bar: { height: 'auto' },
  title: { marginLeft: space.md, marginRight: space.md, paddingVertical: space.xs },
});
