import { type ReactElement, useEffect, useEffectEvent } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { BreathMoment } from '../../domain/records/breathing';
import { themedStyles } from '../../theme/themedStyles';

interface Props {
  phase: BreathMoment;
  elapsed: number;
  paused: boolean;
  /** Its width when full. */
  size: number;
}

/** Grows and shrinks with the breath. With reduce-motion on it keeps its size and fades. */
export default function BreathingCircle({ phase, elapsed, paused, size }: Props): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const fullness = useSharedValue(0);
  const follow = useEffectEvent(() => {
    const timing = {
      duration: phase.endsAt - elapsed,
      easing: Easing.inOut(Easing.sin),
      reduceMotion: ReduceMotion.Never,
    };
    if (paused) cancelAnimation(fullness);
    else fullness.set(withTiming(phase.to, timing));
  });
  useEffect(() => follow(), [phase.endsAt, paused]);

  const breath = useAnimatedStyle(() =>
    still
      ? { opacity: 0.35 + 0.65 * fullness.get() }
      : { transform: [{ scale: 0.45 + 0.55 * fullness.get() }] },
  );
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return <Animated.View testID="breathing-circle" style={[styles.circle, shape, breath]} />;
}

const useStyles = themedStyles((palette) => ({
  circle: {
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.button,
  },
}));
