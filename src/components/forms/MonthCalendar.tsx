import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { fullDate, monthText, weekdayName } from '../../domain/time/dateText';
import {
  calendarRows,
  type DateKey,
  EVERY_WEEKDAY,
  monthIn,
  rangeOfMonth,
  shiftMonth,
} from '../../domain/time/days';
import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { Tappable } from '../ui/Tappable';
import { Hint, Text } from '../ui/Text';

interface Props {
  value: DateKey;
  today: DateKey;
  /** Dates outside these are shown, and cannot be picked. */
  earliest?: DateKey;
  latest?: DateKey;
  onPick: (date: DateKey) => unknown;
}

/** A month to pick a date from. It belongs in a sheet, and runs to the sheet's edges. */
export function MonthCalendar({
  value,
  today,
  earliest = '1970-01-01',
  latest = '2099-12-31',
  onPick,
}: Props): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(monthIn(value));
  const turn = (months: number): void =>
    setMonth((shown) => {
      const next = shiftMonth(shown, months);
      return next >= monthIn(earliest) && next <= monthIn(latest) ? next : shown;
    });

  const place = (date: DateKey | null, column: number): ReactElement => {
    const day = date && Number(date.slice(8));
    if (!date || date < earliest || date > latest) {
      return (
        <View key={column} collapsable={false} aria-hidden style={styles.place}>
          <Hint>{day}</Hint>
        </View>
      );
    }
    return (
      <Tappable
        key={column}
        role="radio"
        aria-checked={date === value}
        aria-label={fullDate(date)}
        style={[styles.place, date === today && styles.today, date === value && styles.chosen]}
        onPress={() => onPick(date)}
      >
        <Text size="strong" tone={date === value ? 'onButton' : 'accent'}>
          {day}
        </Text>
      </Tappable>
    );
  };

  return (
    <View style={styles.calendar}>
      <View style={styles.heading}>
        <IconButton repeats icon="chevron-left" name="Month before" onPress={() => turn(-1)} />
        <Text aria-live="polite" size="strong" style={styles.month}>
          {monthText(month)}
        </Text>
        <IconButton repeats icon="chevron-right" name="Month after" onPress={() => turn(1)} />
      </View>
      <View collapsable={false} aria-hidden style={styles.row}>
        {EVERY_WEEKDAY.map((weekday) => (
          <Hint key={weekday} style={styles.weekday}>
            {weekdayName(weekday).charAt(0)}
          </Hint>
        ))}
      </View>
      <View collapsable={false} role="radiogroup" aria-label={monthText(month)} style={styles.days}>
        {calendarRows(rangeOfMonth(month)).map((dates, row) => (
          <View key={row} style={styles.row}>
            {dates.map(place)}
          </View>
        ))}
      </View>
    </View>
  );
}

const ROW_HEIGHT = 48;
const MOST_ROWS = 6;

const useStyles = themedStyles((palette) => ({
  calendar: { marginHorizontal: -space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  month: { flex: 1, textAlign: 'center' },
  // The same height for every month, so that the arrows keep their places.
  days: { minHeight: ROW_HEIGHT * MOST_ROWS },
  row: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  place: {
    flex: 1,
    minWidth: 0,
    minHeight: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { borderWidth: 1, borderColor: palette.outline },
  chosen: { backgroundColor: palette.button },
}));
