import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label?: string;
  /** Read after the label by screen readers, to tell folds apart. */
  about: string;
  children: ReactNode;
}

export function Fold({ label = 'How this is worked out', about, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`${label}, ${about}`}
        aria-expanded={isOpen}
        style={!isOpen && styles.closed}
        onPress={() => setOpen(!isOpen)}
      >
        <View style={styles.line}>
          <Text size="small" tone="accent" style={styles.label}>
            {label}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </View>
      </Tappable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  closed: { marginBottom: -space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
