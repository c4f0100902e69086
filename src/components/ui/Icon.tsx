import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../theme/themedStyles';
import type { Tone } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

/** The icons that Paper asks for by its own font's names. */
const FOR_PAPER_NAME: Record<string, IconName> = {
  'checkbox-marked': 'check-square',
  'checkbox-blank-outline': 'square',
};

/** Otherwise the first screen is drawn without its icons, and then again. An icon retries a failure. */
export const loadIconsAhead = (): void => void Feather.loadFont().catch(() => undefined);

/** Draws every icon, Paper's included. It is decoration: the control around it carries the name. */
export function drawIcon(icon: { name: string; size: number; color?: string }): ReactElement {
  const { size, color } = icon;
  const name = FOR_PAPER_NAME[icon.name] ?? (icon.name as IconName);
  return (
    <View collapsable={false} aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={color} allowFontScaling={false} />
    </View>
  );
}

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'accent', size = 22 }: Props): ReactElement {
  return drawIcon({ name, size, color: usePalette()[tone] });
}
