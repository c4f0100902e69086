import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Drawer } from 'react-native-paper';

import { radius } from '../../theme/tokens';
import { usePressHandler } from './doubleTaps';
import type { IconName } from './Icon';
import { steady } from './steady';

const SteadyItem = steady(Drawer.Item);

interface Props {
  label: string;
  icon: IconName;
  isCurrent: boolean;
  onPress: () => void;
}

export function MenuItem({ label, icon, isCurrent, onPress }: Props): ReactElement {
  const press = usePressHandler(onPress);
  return (
    <SteadyItem
      label={label}
      accessibilityLabel={label}
      icon={icon}
      active={isCurrent}
      style={styles.item}
      onPress={press}
    />
  );
}

const styles = StyleSheet.create({
  item: { height: 'auto', minHeight: 52, marginLeft: 0, marginRight: 0, borderRadius: radius.card },
});
