import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { Fragment, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MenuItem } from '../components/ui/MenuItem';
import type { Destination } from '../routes/routes';
import { showToday } from '../store/shownDay';
import { space } from '../theme/tokens';
import { BackupLine } from './BackupLine';
import { AFTER_A_DIVIDER, DESTINATION_NAMES, DESTINATIONS } from './destinations';

export function Menu({ state, navigation }: DrawerContentComponentProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const [wasOpened, setWasOpened] = useState(false);
  if (isOpen && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;
  const go = (name: Destination): void => {
    // Every way back to the home screen then finds today there.
    showToday();
    navigation.navigate(name);
    // Navigating closes it only when the destination changes.
    navigation.closeDrawer();
  };
  const padding = { paddingTop: insets.top + space.sm, paddingBottom: insets.bottom + space.sm };
  return (
    <ScrollView
      role="navigation"
      aria-label="Menu"
      style={!isOpen && styles.closed}
      contentContainerStyle={[styles.menu, padding]}
    >
      {DESTINATION_NAMES.map((name, index) => (
        <Fragment key={name}>
          {AFTER_A_DIVIDER.includes(name) && (
            <Divider bold role="separator" style={styles.divider} />
          )}
          <MenuItem
            label={name}
            icon={DESTINATIONS[name].icon}
            isCurrent={index === state.index}
            onPress={() => go(name)}
          />
        </Fragment>
      ))}
      {isOpen && <BackupLine onPress={() => go('Settings')} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: space.sm, gap: 2 },
  divider: { marginVertical: space.xs, marginHorizontal: space.lg },
  closed: { display: 'none' },
});
