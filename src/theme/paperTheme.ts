import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import { type Palette, SCRIM } from './palettes';
import { typeScale } from './tokens';

/** The one theme. It carries the palette that its colour roles come from. */
export type DiaryTheme = MD3Theme & { palette: Palette };

/** Sets every one of Paper's colour roles, so that none of its own shows through. */
export function paperTheme(palette: Palette): DiaryTheme {
  const { background, surface, raised, text, muted, accent, button, onButton, warm, outline } =
    palette;
  return {
    ...DefaultTheme,
    dark: palette.dark,
    palette,
    roundness: 4,
    animation: { scale: 0 },
    fonts: {
      ...DefaultTheme.fonts,
      labelLarge: { ...DefaultTheme.fonts.labelLarge, ...typeScale.strong, letterSpacing: 0 },
      bodyLarge: { ...DefaultTheme.fonts.bodyLarge, letterSpacing: 0 },
    },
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
