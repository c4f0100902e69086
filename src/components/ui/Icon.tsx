import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../theme/themedStyles';
import type { Tone } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration only: the control around it carries the name. */
export function Icon({
  name,
  tone = 'accent',
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <View collapsable={false} aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={palette[tone]} allowFontScaling={false} />
    </View>
  );
}
