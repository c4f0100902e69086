import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Hint } from '../ui/Text';

/** How a field's text was understood. */
export function Reading({ children }: { children: string | null }): ReactElement | null {
  if (!children) return null;
  return (
    <Hint aria-live="polite" style={styles.reading}>
      {children}
    </Hint>
  );
}

const styles = StyleSheet.create({
  reading: { flexShrink: 1 },
});
