import { DefaultTheme } from 'react-native-paper';

import { type Palette, SCRIM } from './palettes';

/** Sets every one of Paper's colour roles, so that none of its own shows through. */
export function paperTheme(palette: Palette): typeof DefaultTheme {
  const { background, surface, raised, text, muted, accent, button, onButton, warm, outline } =
    palette;
  return {
    ...DefaultTheme,
    dark: palette.dark,
    roundness: 4,
    colors: {
      primary: accent,
      onPrimary: background,
      primaryContainer: button,
      onPrimaryContainer: onButton,
      secondary: accent,
      onSecondary: background,
      secondaryContainer: button,
      onSecondaryContainer: onButton,
      tertiary: warm,
      onTertiary: background,
      tertiaryContainer: raised,
      onTertiaryContainer: warm,
      error: warm,
      onError: background,
      errorContainer: raised,
      onErrorContainer: warm,
      background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: raised,
      onSurfaceVariant: muted,
      surfaceDisabled: raised,
      onSurfaceDisabled: muted,
      inverseSurface: raised,
      inverseOnSurface: text,
      inversePrimary: accent,
      outline,
      outlineVariant: raised,
      shadow: SCRIM,
      scrim: SCRIM,
      backdrop: SCRIM,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}
