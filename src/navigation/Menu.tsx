import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { themedStyles } from '../theme/themedStyles';
import { radius, space } from '../theme/tokens';
import { DESTINATION_NAMES, DESTINATIONS } from './destinations';

export function Menu({ state, navigation }: DrawerContentComponentProps): ReactElement | null {
  const [styles, insets] = [useStyles(), useSafeAreaInsets()];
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
      {DESTINATION_NAMES.map((name, index) => {
        const tone = index === state.index ? 'onButton' : 'text';
        return (
          <Tappable
            key={name}
            aria-label={name}
            style={[styles.item, index === state.index && styles.current]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={DESTINATIONS[name].icon} tone={tone} />
            <Text size="strong" tone={tone}>
              {name}
            </Text>
          </Tappable>
        );
      })}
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
