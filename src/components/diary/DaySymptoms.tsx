import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateKey } from '../../domain/time/days';
import { useShownDay } from '../../store/shownDay';
import { useDiary } from '../../store/useDiary';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Spread } from '../ui/layout';
import { Heading } from '../ui/Text';
import { openCheckIn } from './checkIn/openCheckIn';
import { SleepTile } from './symptoms/SleepTile';
import { SymptomTiles } from './symptoms/SymptomTiles';

/** This section is drawn a moment after the day changes. Until then, a tap would rate the old day. */
function WhileDayIsShown({ date, children }: { date: DateKey; children: ReactNode }): ReactElement {
  const isShown = useShownDay() === date;
  return (
    <View collapsable={false} style={isShown ? undefined : styles.outdated}>
      {children}
    </View>
  );
}

/** The symptoms and the sleep of today, or of a past day. */
export function DaySymptoms({ date }: { date: DateKey }): ReactElement {
  const isToday = useDiary((state) => state.today === date);
  return (
    <WhileDayIsShown date={date}>
      <Spread style={styles.heading}>
        <Heading size="label" tone="muted">
          {isToday ? 'How is it now?' : 'How was it?'}
        </Heading>
        <Button look="link" label="Check in" onPress={() => openCheckIn(date)} />
      </Spread>
      <SymptomTiles date={date}>
        <SleepTile date={date} />
      </SymptomTiles>
    </WhileDayIsShown>
  );
}

const styles = StyleSheet.create({
  outdated: { pointerEvents: 'none' },
  heading: { alignItems: 'center', marginTop: -space.sm },
});
