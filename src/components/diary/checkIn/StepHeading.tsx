import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { themedStyles } from '../../../theme/themedStyles';
import { space } from '../../../theme/tokens';
import { Spread } from '../../ui/layout';
import { RevealContext } from '../../ui/Scroller';
import { Heading, Hint } from '../../ui/Text';

interface Props {
  title: string;
  /** Given when it is not today. */
  day?: string;
  index: number;
  count: number;
}

export function StepHeading({ title, day, index, count }: Props): ReactElement {
  const styles = useStyles();
  const reveal = useContext(RevealContext);
  const ref = useRef<View>(null);
  const position = `${index + 1} of ${count}`;
  useAnnouncement(`${title}, ${position}`);
  // With large text the sheet scrolls, and the next question must not start out of sight.
  useEffect(() => reveal(ref.current), [index, reveal]);
  return (
    <View ref={ref} collapsable={false} aria-live="polite" style={styles.heading}>
      <View collapsable={false} style={styles.track}>
        {Array.from({ length: count }, (_, step) => (
          <View
            key={step}
            collapsable={false}
            style={step <= index ? styles.reached : styles.ahead}
          />
        ))}
      </View>
      <Spread>
        <Heading size="title">{title}</Heading>
        <Hint>{day ? `${day} · ${position}` : position}</Hint>
      </Spread>
    </View>
  );
}

const SEGMENT = { flex: 1, height: space.xs, borderRadius: 2 };

const useStyles = themedStyles((palette) => ({
  heading: { gap: space.md },
  track: { flexDirection: 'row', gap: space.xs },
  reached: { ...SEGMENT, backgroundColor: palette.accent },
  ahead: { ...SEGMENT, backgroundColor: palette.raised },
}));
