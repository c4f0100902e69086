import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { memo, type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import type { Destination } from '../routes/routes';
import { themedStyles } from '../theme/themedStyles';
import { radius, space } from '../theme/tokens';
import { BackupLine } from './BackupLine';
import { DESTINATION_NAMES, DESTINATIONS } from './destinations';

interface ItemProps {
  name: Destination;
  isCurrent: boolean;
  onChoose: (name: Destination) => void;
}

const MenuItem = memo(function MenuItem({ name, isCurrent, onChoose }: ItemProps): ReactElement {
  const styles = useStyles();
  const tone = isCurrent ? 'onButton' : 'text';
  return (
    <Tappable
      aria-label={name}
      style={[styles.item, isCurrent && styles.current]}
      onPress={() => onChoose(name)}
    >
      <Icon name={DESTINATIONS[name].icon} tone={tone} />
      <Text size="strong" tone={tone}>
        {name}
      </Text>
    </Tappable>
  );
});

export function Menu({ state, navigation }: DrawerContentComponentProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const [wasOpened, setWasOpened] = useState(false);
  if (isOpen && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;
  const padding = { paddingTop: insets.top + space.sm, paddingBottom: insets.bottom + space.sm };
  return (
    <ScrollView
      role="navigation"
      aria-label="Menu"
      style={!isOpen && styles.closed}
      contentContainerStyle={[styles.menu, padding]}
    >
      {DESTINATION_NAMES.map((name, index) => (
        <MenuItem
          key={name}
          name={name}
          isCurrent={index === state.index}
          onChoose={navigation.navigate}
        />
      ))}
      {isOpen && <BackupLine onPress={() => navigation.navigate('Settings')} />}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  menu: { paddingHorizontal: space.sm, gap: 2 },
  closed: { display: 'none' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.lg,
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  current: { backgroundColor: palette.button },
}));
