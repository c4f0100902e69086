import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, PALETTES } from './palettes';

export const PaletteContext = createContext(PALETTES.dusk);

export const usePalette = (): Palette => useContext(PaletteContext);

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
