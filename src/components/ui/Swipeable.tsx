import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, View, type ViewProps } from 'react-native';

/** Farther than a shaky tap wanders. */
const LEAST_SWIPE = 40;

interface Props extends ViewProps {
  /** 1 for a swipe that pulls the next page in from the right. */
  onSwipe: (direction: -1 | 1) => void;
}

/** Notices a sideways swipe. Nothing slides, and buttons must offer the same. */
export function Swipeable({ onSwipe, ...view }: Props): ReactElement {
  const start = useRef({ x: 0, y: 0 });
  const noteStart = ({ nativeEvent }: GestureResponderEvent): boolean => {
    start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  };
  const isSwipe = ({ nativeEvent }: GestureResponderEvent): boolean => {
    const across = Math.abs(nativeEvent.pageX - start.current.x);
    const down = Math.abs(nativeEvent.pageY - start.current.y);
    return across > LEAST_SWIPE && across > 2 * down;
  };
  const finish = (event: GestureResponderEvent): void => {
    if (isSwipe(event)) onSwipe(event.nativeEvent.pageX < start.current.x ? 1 : -1);
  };
  return (
    <View
      {...view}
      collapsable={false}
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderTerminationRequest={() => false}
      onResponderRelease={finish}
    />
  );
}
