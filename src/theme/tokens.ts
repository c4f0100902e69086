import { PixelRatio, Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 8, card: 12, sheet: 16, pill: 24 };
export const target = { least: 48, scale: 56 };
/** Keeps lines readable on a tablet or in a wide browser window. */
export const PAGE_WIDTH = 600;

/** Phones scale text by themselves. In a browser, rem follows the reader's text size. */
export const scaled = (pixels: number): number =>
  Platform.OS === 'web' ? (`${pixels / 16}rem` as unknown as number) : pixels;

/** A length that must keep pace with the text inside it. */
export const growingWithText = (pixels: number): number =>
  Platform.OS === 'web' ? scaled(pixels) : pixels * PixelRatio.getFontScale();

interface Face {
  fontSize: number;
  lineHeight: number;
  fontWeight: '400' | '500';
}

const face = (size: number, lineHeight: number, fontWeight: Face['fontWeight']): Face => ({
  fontSize: scaled(size),
  lineHeight: scaled(lineHeight),
  fontWeight,
});

export const typeScale = {
  figure: face(34, 42, '500'),
  largeStrong: face(28, 36, '500'),
  large: face(24, 32, '400'),
  headline: face(22, 30, '500'),
  title: face(20, 28, '500'),
  strong: face(16, 22, '500'),
  body: face(16, 23, '400'),
  small: face(14, 20, '400'),
  caption: face(12, 16, '400'),
  label: { ...face(13, 18, '500'), letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
