import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/layout';
import { useDiary } from '../../store/useDiary';
import { logActivity } from './logActivity';

export function FavouriteButtons(): ReactElement | null {
  const favourites = useDiary((state) => state.diary.activityTypes).filter(
    (type) => type.favourite && !type.hidden,
  );
  if (!favourites.length) return null;
  return (
    <ButtonRow across={4}>
      {favourites.map(({ id, name, cost }) => (
        <Button
          key={id}
          label={`${name} · ${cost}`}
          about="log now"
          style={styles.button}
          onPress={() => logActivity(name, id, cost)}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 8 } });
