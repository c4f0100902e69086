import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Spread } from '../ui/layout';
import { Text } from '../ui/Text';

/** A name that the user typed, which wraps however long it is, with a figure at its right. */
export function CardHeading({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Spread>
      <Text size="strong" style={styles.name}>
        {name}
      </Text>
      {children}
    </Spread>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1, maxWidth: '100%' } });
