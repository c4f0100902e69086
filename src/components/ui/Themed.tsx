import { type ReactElement, type ReactNode, useMemo } from 'react';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import type { Palette } from '../../theme/palettes';
import { paperTheme } from '../../theme/paperTheme';
import { drawIcon } from './Icon';

const PAPER_SETTINGS = { icon: drawIcon, rippleEffectEnabled: false };

interface Props {
  palette: Palette;
  children: ReactNode;
}

export function Themed({ palette, children }: Props): ReactElement {
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* PaperProvider turns animations back on, so the theme is given again. */}
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
