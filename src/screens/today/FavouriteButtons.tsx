import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Wrap } from '../../components/ui/layout';
import { useDiary } from '../../store/useDiary';
import { growingWithText } from '../../theme/tokens';
import { logActivity } from './logActivity';

/** Three fit on a line of most phones. */
const BUTTON_WIDTH = 92;

export function FavouriteButtons(): ReactElement | null {
  const favourites = useDiary((state) => state.diary.activityTypes).filter(
    (type) => type.favourite && !type.hidden,
  );
  if (!favourites.length) return null;
  const isTwoByTwo = favourites.length === 4;
  return (
    <Wrap>
      {favourites.map(({ id, name, cost }) => (
        <Button
          key={id}
          label={`${name} · ${cost}`}
          about="log now"
          dense
          style={[
            styles.button,
            { flexBasis: growingWithText(BUTTON_WIDTH) },
            isTwoByTwo && styles.half,
          ]}
          onPress={() => logActivity(name, id, cost)}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, half: { minWidth: '40%' } });
