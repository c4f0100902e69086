import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import type { Canvas, Drawing, Ink } from '../../charts/drawing';
import { usePalette } from '../../theme/themedStyles';
import { PAGE_WIDTH, space } from '../../theme/tokens';

const FONT = Platform.select({ web: 'Roboto, system-ui, sans-serif' });

/** The room inside a card. Labels grow with the phone's text size, as far as they can fit. */
export function useCardCanvas(): Canvas {
  const { width, fontScale } = useWindowDimensions();
  return {
    width: Math.min(width, PAGE_WIDTH) - 4 * space.lg,
    fontSize: 12 * Math.min(Math.max(fontScale, 1), 1.3),
  };
}

/** Without a description, the chart is decoration beside text that says the same. */
export function Chart({
  drawing,
  description,
}: {
  drawing: Drawing;
  description?: string;
}): ReactElement {
  const { accent, warm, text, raised, outline, muted, button, veryHardDay, crashDay } =
    usePalette();
  const inks: Record<Ink, string> = {
    bar: accent,
    over: warm,
    line: text,
    shade: veryHardDay,
    guide: outline,
    label: muted,
    lighter: button,
    hard: raised,
    veryHard: veryHardDay,
    crash: crashDay,
    onCrash: text,
  };
  const { width, height, fontSize, shapes } = drawing;
  return (
    <View
      collapsable={false}
      {...(description
        ? { accessible: true, role: 'img', 'aria-label': description }
        : { 'aria-hidden': true })}
    >
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {shapes.map((shape, index) => {
          const ink = inks[shape.ink];
          if (shape.kind === 'text') {
            return (
              <Text
                key={index}
                x={shape.x}
                y={shape.y}
                textAnchor={shape.anchor}
                fill={ink}
                fontSize={fontSize}
                fontFamily={FONT}
              >
                {shape.text}
              </Text>
            );
          }
          if (!shape.d) return null;
          if (shape.kind === 'fill') return <Path key={index} d={shape.d} fill={ink} />;
          return (
            <Path
              key={index}
              d={shape.d}
              fill="none"
              stroke={ink}
              strokeWidth={shape.width}
              strokeDasharray={shape.dash}
            />
          );
        })}
      </Svg>
    </View>
  );
}
