import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useSheets } from './src/components/overlays/sheets';
import { loadIconsAhead } from './src/components/ui/Icon';
import { Themed } from './src/components/ui/Themed';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { useSecondCopy } from './src/hooks/useSecondCopy';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { Root } from './src/navigation/Root';
import { isOnPushedScreen } from './src/routes/routes';
import { useSetting } from './src/store/settings';
import { useDiary } from './src/store/useDiary';
import { FIRST_FRAME, PALETTES } from './src/theme/palettes';

const isFormOpen = (): boolean => isOnPushedScreen() || useSheets.getState().stack.length > 0;

function Lifecycle(): null {
  useAppLifecycle(isFormOpen);
  useSecondCopy();
  useEffect(loadIconsAhead, []);
  return null;
}

export default function App(): ReactElement {
  const palette = PALETTES[useSetting('theme')];
  const opening = useDiary((state) => state.status === 'opening');
  return (
    <View
      collapsable={false}
      style={{ flex: 1, backgroundColor: opening ? FIRST_FRAME : palette.background }}
    >
      <Lifecycle />
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed palette={palette}>
          <ErrorBoundary>
            <Root />
          </ErrorBoundary>
        </Themed>
      </SafeAreaProvider>
    </View>
  );
}
