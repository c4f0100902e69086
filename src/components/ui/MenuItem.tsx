import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Drawer } from 'react-native-paper';

import { radius } from '../../theme/tokens';
import { usePress } from './doubleTaps';
import type { IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  isCurrent: boolean;
  onPress: () => void;
}

export function MenuItem({ label, icon, isCurrent, onPress }: Props): ReactElement {
  const press = usePress();
  return (
    <Drawer.Item
      label={label}
      accessibilityLabel={label}
      icon={icon}
      active={isCurrent}
      style={styles.item}
      onPress={(event) => press(onPress, event)}
    />
  );
}

const styles = StyleSheet.create({
  item: { height: 'auto', minHeight: 52, marginLeft: 0, marginRight: 0, borderRadius: radius.card },
});
