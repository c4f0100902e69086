import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useSheets } from './src/components/overlays/sheets';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { useSecondCopy } from './src/hooks/useSecondCopy';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { Root } from './src/navigation/Root';
import { isOnPushedScreen } from './src/routes/routes';
import { useSetting } from './src/store/settings';
import { useDiary } from './src/store/useDiary';
import { FIRST_FRAME, PALETTES } from './src/theme/palettes';
import { paperTheme } from './src/theme/paperTheme';
import { PaletteContext } from './src/theme/themedStyles';

const isFormOpen = (): boolean => isOnPushedScreen() || useSheets.getState().stack.length > 0;

function Lifecycle(): null {
  useAppLifecycle(isFormOpen);
  useSecondCopy();
  return null;
}

export default function App(): ReactElement {
  const palette = PALETTES[useSetting('theme')];
  const opening = useDiary((state) => state.status === 'opening');
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <View
      collapsable={false}
      style={{ flex: 1, backgroundColor: opening ? FIRST_FRAME : palette.background }}
    >
      <Lifecycle />
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={palette}>
          <ThemeProvider theme={theme}>
            <ErrorBoundary>
              <Root />
            </ErrorBoundary>
          </ThemeProvider>
        </PaletteContext>
      </SafeAreaProvider>
    </View>
  );
}
