import { type ReactElement, useMemo } from 'react';
import { PanResponder, View, type ViewProps } from 'react-native';

/** Farther than a shaky tap wanders. */
const LEAST_SWIPE = 40;

interface Props extends ViewProps {
  /** 1 for a swipe that pulls the next page in from the right. */
  onSwipe: (direction: -1 | 1) => void;
}

/** Notices a sideways swipe. Nothing slides, and buttons must offer the same. */
export function Swipeable({ onSwipe, ...view }: Props): ReactElement {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(LEAST_SWIPE, 2 * Math.abs(dy)),
        onPanResponderRelease: (_, { dx }) => dx !== 0 && onSwipe(dx < 0 ? 1 : -1),
      }),
    [onSwipe],
  );
  return <View collapsable={false} {...view} {...panHandlers} />;
}
