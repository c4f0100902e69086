export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 8, card: 12, sheet: 16, pill: 24 };
export const target = { least: 48, scale: 56 };
/** Keeps lines readable on a tablet or in a wide browser window. */
export const PAGE_WIDTH = 600;

export const typeScale = {
  figure: { fontSize: 34, lineHeight: 42, fontWeight: '500' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '500' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  label: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '500',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;
