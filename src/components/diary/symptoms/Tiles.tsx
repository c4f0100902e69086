import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { withoutBlanks } from '../../../domain/lists';
import { themedStyles } from '../../../theme/themedStyles';
import { growingWithText, radius, space, target } from '../../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Hint, Text } from '../../ui/Text';

const LEAST_WIDTH = 72;
const LEAST_WIDE_WIDTH = 120;
/** A longer word would be broken in a tile of one place. */
const LONGEST_WORD = 11;
const GUTTER = 3;
/** Empty places that keep a short last row's tiles as wide as the rest. */
const FILLERS = [1, 2, 3];

/** Four across, or fewer when large text needs the room. */
function placeFor(span = 1): ViewStyle {
  const minWidth = growingWithText(span === 1 ? LEAST_WIDTH : LEAST_WIDE_WIDTH);
  return { flexBasis: `${25 * span}%`, flexGrow: span, minWidth, paddingHorizontal: GUTTER };
}

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  const place = placeFor();
  return (
    <View style={useStyles().grid}>
      {children}
      {FILLERS.map((filler) => (
        <View key={filler} style={place} />
      ))}
    </View>
  );
}

interface TileProps {
  name: string;
  /** With none, the tile shows a plus. */
  value?: string;
  detail?: string;
  onPress: () => unknown;
}

export function Tile({ name, value, detail, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const hasLongWord = name.split(' ').some((word) => word.length > LONGEST_WORD);
  const place = placeFor(hasLongWord ? 2 : 1);
  return (
    <View style={[place, styles.place]}>
      <Tappable
        aria-label={withoutBlanks([name, value, detail]).join(' ')}
        style={styles.tile}
        onPress={onPress}
      >
        <>
          <Text size="small" style={[styles.centred, styles.name]}>
            {name}
          </Text>
          <View style={styles.reading}>
            {value ? (
              <Text size="strong" tone="accent" style={styles.centred}>
                {value}
              </Text>
            ) : (
              <Icon name="plus" tone="muted" size={16} />
            )}
            {detail ? <Hint>{detail}</Hint> : null}
          </View>
        </>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  place: { paddingVertical: GUTTER },
  tile: {
    flexGrow: 1,
    minHeight: target.scale,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  name: { letterSpacing: -0.1 },
  centred: { textAlign: 'center' },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    maxWidth: '100%',
    minHeight: 22,
  },
}));
