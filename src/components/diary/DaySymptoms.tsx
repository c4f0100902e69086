import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateKey } from '../../domain/time/days';
import { useDiary } from '../../store/useDiary';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Spread } from '../ui/layout';
import { Heading } from '../ui/Text';
import { openCheckIn } from './checkIn/openCheckIn';
import { SleepTile } from './symptoms/SleepTile';
import { SymptomTiles } from './symptoms/SymptomTiles';

/** The symptoms and the sleep of today, or of a past day. */
export function DaySymptoms({ date }: { date: DateKey }): ReactElement {
  const isToday = useDiary((state) => state.today === date);
  return (
    <View>
      <Spread style={styles.heading}>
        <Heading size="label" tone="muted">
          {isToday ? 'How is it now?' : 'How was it?'}
        </Heading>
        <Button look="link" label="Check in" onPress={() => openCheckIn(date)} />
      </Spread>
      <SymptomTiles date={date}>
        <SleepTile date={date} />
      </SymptomTiles>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', marginTop: -space.sm },
});
