import { createDrawerNavigator } from '@react-navigation/drawer';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { DrawerRoutes } from '../routes/routes';
import { SCRIM } from '../theme/palettes';
import { DESTINATION_NAMES, DESTINATIONS } from './destinations';
import { Menu } from './Menu';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  overlayColor: SCRIM,
  overlayAccessibilityLabel: 'Close menu',
  drawerStyle: { width: 288 },
  // An edge swipe is Android's Back, and too easy to make by accident in bed.
  swipeEdgeWidth: 0,
} as const;

/** Today stays ready. Any other destination is closed on leaving, so that it costs nothing. */
function WhileChosen({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const isChosen = useNavigationState((state) => state.routes[state.index]?.name === name);
  return isChosen || name === 'Today' ? children : null;
}

export function MenuDrawer(): ReactElement {
  return (
    <Drawer.Navigator
      screenOptions={OPTIONS}
      drawerContent={(props) => <Menu {...props} />}
      screenLayout={({ route, children }) => (
        <WhileChosen name={route.name}>{children}</WhileChosen>
      )}
    >
      {DESTINATION_NAMES.map((name) => (
        <Drawer.Screen key={name} name={name} getComponent={DESTINATIONS[name].screen} />
      ))}
    </Drawer.Navigator>
  );
}
