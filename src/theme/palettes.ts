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
  /** Grounds for the calendar's two worst kinds of day. */
  veryHardDay: string;
  crashDay: string;
}

export const PALETTES: Record<ThemeName, Palette> = {
  dusk: {
    label: 'Dusk',
    dark: true,
    background: '#1A2029',
    surface: '#222A35',
    raised: '#2B3542',
    text: '#AEB7C0',
    muted: '#98A3AF',
    accent: '#7FB0A8',
    button: '#2A4746',
    onButton: '#A9C9C3',
    warm: '#C4A07E',
    outline: '#76828F',
    veryHardDay: '#3B3835',
    crashDay: '#54432F',
  },
  night: {
    label: 'Night',
    dark: true,
    background: '#0E0C0A',
    surface: '#171411',
    raised: '#211D19',
    text: '#A69B8C',
    muted: '#92887A',
    accent: '#8C9A80',
    button: '#262C22',
    onButton: '#9FAC93',
    warm: '#B08C68',
    outline: '#726A5F',
    veryHardDay: '#2C241B',
    crashDay: '#3F2F1E',
  },
  mist: {
    label: 'Mist',
    dark: false,
    background: '#D9DEDC',
    surface: '#E3E7E5',
    raised: '#D0D7D4',
    text: '#3F4A50',
    muted: '#505C63',
    accent: '#31625C',
    button: '#BDD2CD',
    onButton: '#2C504B',
    warm: '#765433',
    outline: '#6C787E',
    veryHardDay: '#D9CFC0',
    crashDay: '#CDB596',
  },
};

/** Shown before the chosen theme is known, so it is the dimmest. */
export const FIRST_FRAME = PALETTES.night.background;
export const SCRIM = 'rgba(8, 9, 11, 0.72)';
