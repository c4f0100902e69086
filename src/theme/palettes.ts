import type { ThemeName } from '../domain/records/settings';

export interface Palette {
  label: string;
  dark: boolean;
  background: string;
  surface: string;
  raised: string;
  text: string;
  muted: string;
  accent: string;
  button: string;
  onButton: string;
  /** Low spoons and messages about input. There is no red. */
  warm: string;
  outline: string;
}

const COLUMNS = [
  'background',
  'surface',
  'raised',
  'text',
  'muted',
  'accent',
  'button',
  'onButton',
  'warm',
  'outline',
] as const;

const palette = (label: string, dark: boolean, row: string): Palette =>
  ({
    label,
    dark,
    ...Object.fromEntries(row.split(' ').map((hex, index) => [COLUMNS[index], hex])),
  }) as Palette;

export const PALETTES: Record<ThemeName, Palette> = {
  dusk: palette(
    'Dusk',
    true,
    '#1A2029 #222A35 #2B3542 #AEB7C0 #98A3AF #7FB0A8 #2A4746 #A9C9C3 #C4A07E #76828F',
  ),
  night: palette(
    'Night',
    true,
    '#0E0C0A #171411 #211D19 #A69B8C #92887A #8C9A80 #262C22 #9FAC93 #B08C68 #726A5F',
  ),
  mist: palette(
    'Mist',
    false,
    '#D9DEDC #E3E7E5 #D0D7D4 #3F4A50 #505C63 #31625C #BDD2CD #2C504B #765433 #6C787E',
  ),
};

/** Shown before the chosen theme is known, so it is the dimmest. */
export const FIRST_FRAME = PALETTES.night.background;
export const SCRIM = 'rgba(8, 9, 11, 0.72)';
