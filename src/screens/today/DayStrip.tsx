import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MonthCalendar } from '../../components/forms/MonthCalendar';
import { openSheet } from '../../components/overlays/sheets';
import { Button, IconButton } from '../../components/ui/Button';
import { Swipeable } from '../../components/ui/Swipeable';
import { weekAround } from '../../domain/spoons/dayGlance';
import { type DateKey, datesOf, shiftDate } from '../../domain/time/days';
import { openDay } from '../../routes/routes';
import { growingWithText, space, target } from '../../theme/tokens';
import { weekText } from '../../wording/dayTitles';
import { StripDay } from './StripDay';

/** The least that a day's words need, at the usual text size. */
const DAY_WIDTH = 39;

interface Props {
  date: DateKey;
  today: DateKey;
}

function offerCalendar({ date, today }: Props): void {
  openSheet('Go to a day', (sheet) => (
    <>
      <MonthCalendar
        value={date}
        today={today}
        onPick={(picked) => {
          sheet.close();
          openDay(picked);
        }}
      />
      <Button look="link" label="Cancel" onPress={sheet.close} />
    </>
  ));
}

export function DayStrip({ date, today }: Props): ReactElement {
  const week = weekAround(date, today);
  const isNarrow = useWindowDimensions().width < 7 * target.least + space.lg;
  const dates = datesOf(week);
  const move = (weeks: number): void => openDay(shiftDate(date, weeks * 7));
  // Large text folds the week in two, rather than leaving one day on a line of its own.
  const halves = [dates.slice(0, 4), dates.slice(4)];
  return (
    <View collapsable={false} style={[styles.strip, isNarrow && styles.edgeToEdge]}>
      <View style={styles.heading}>
        <IconButton repeats icon="chevron-left" name="Week before" onPress={() => move(-1)} />
        <Button
          look="link"
          icon="calendar"
          label={weekText(week, today)}
          about="open the calendar"
          style={styles.calendar}
          onPress={() => offerCalendar({ date, today })}
        />
        <IconButton repeats icon="chevron-right" name="Week after" onPress={() => move(1)} />
      </View>
      <Swipeable role="radiogroup" aria-label="Day" style={styles.week} onSwipe={move}>
        {halves.map((half, index) => (
          <View
            key={index}
            style={[
              styles.half,
              { flexGrow: half.length, flexBasis: growingWithText(half.length * DAY_WIDTH) },
            ]}
          >
            {half.map((day, place) => (
              <StripDay key={place} date={day} isToday={day === today} isShown={day === date} />
            ))}
          </View>
        ))}
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: -space.lg, marginHorizontal: -space.sm },
  edgeToEdge: { marginHorizontal: -space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  calendar: { flexShrink: 1 },
  week: { flexDirection: 'row', flexWrap: 'wrap', userSelect: 'none' },
  half: { flexDirection: 'row', maxWidth: '100%' },
});
