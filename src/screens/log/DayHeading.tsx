import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Spread } from '../../components/ui/layout';
import { Tappable } from '../../components/ui/Tappable';
import { Heading, Text } from '../../components/ui/Text';
import { overspent } from '../../domain/spoons/dayGlance';
import { dayText } from '../../domain/time/dateText';
import type { DateKey } from '../../domain/time/days';
import { useBalance } from '../../hooks/useBalance';
import { openDay } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { space } from '../../theme/tokens';
import { usedOfBudget } from '../../wording/dayTotals';

/** Shows a day's total, and opens that day. */
export function DayHeading({ date }: { date: DateKey }): ReactElement {
  const name = useDiary((state) => dayText(date, state.today));
  const balance = useBalance(date);
  return (
    <Tappable style={styles.heading} onPress={() => openDay(date)}>
      <View style={styles.line}>
        <Spread style={styles.words}>
          <Heading size="label" tone="muted">
            {name}
          </Heading>
          {balance?.isLogged && (
            <Text size="small" tone={overspent(balance) ? 'warm' : 'muted'}>
              {usedOfBudget(balance)}
            </Text>
          )}
        </Spread>
        <Icon name="chevron-right" size={18} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
