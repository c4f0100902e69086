import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { Palette } from './palettes';
import type { DiaryTheme } from './paperTheme';

export const usePalette = (): Palette => useTheme<DiaryTheme>().palette;

/** Makes a hook for a style sheet that is built once for each palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
