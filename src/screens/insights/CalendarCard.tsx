import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { calendarCells, calendarChart, kindSwatch } from '../../charts/calendar';
import type { Canvas } from '../../charts/drawing';
import { Button } from '../../components/ui/Button';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Hotspot } from '../../components/ui/Hotspot';
import { Card, Spread, Wrap } from '../../components/ui/layout';
import { Heading, Hint, Text } from '../../components/ui/Text';
import { daysByKind, kindOf } from '../../domain/insights/dayKinds';
import type { Day, Period } from '../../domain/insights/period';
import { groupBy } from '../../domain/lists';
import { monthText, shortRange, weekdayDate } from '../../domain/time/dateText';
import { type DateKey, monthIn } from '../../domain/time/days';
import { space, target } from '../../theme/tokens';
import { calendarAlternative, kindCountText, kindName } from '../../wording/dayKinds';

const MOST_DAYS_IN_FULL = 31;
const FULL_SIZE = { rowHeight: target.least, isLabelled: true };
const SWATCH = { width: 26, height: 18 };
/** Below this, seven days reach into the page's margins, to stay large enough for a thumb. */
const LEAST_WIDTH = 7 * 45;

interface DaysProps {
  days: readonly Day[];
  onOpenDay: (date: DateKey) => void;
}

function DayGrid({ days, onOpenDay }: DaysProps): ReactElement {
  const inCard = useCardCanvas();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, Math.max(LEAST_WIDTH, inCard.width + 2 * space.sm));
  const canvas = { width, fontSize: inCard.fontSize + 2 };
  return (
    <View style={[styles.grid, { width }]}>
      <Chart drawing={calendarChart(days, canvas, FULL_SIZE)} />
      {calendarCells(days, canvas, FULL_SIZE).map(({ day, ...area }) => (
        <Hotspot
          key={day.date}
          name={`${weekdayDate(day.date).replace(' ', ', ')}, ${kindName(kindOf(day), [day])}`}
          area={area}
          onPress={() => onOpenDay(day.date)}
        />
      ))}
    </View>
  );
}

interface SmallMonthProps {
  month: string;
  days: readonly Day[];
  canvas: Canvas;
  onPress: () => void;
}

function SmallMonth({ month, days, canvas, onPress }: SmallMonthProps): ReactElement {
  const rowHeight = Math.min(canvas.width / 7, 16);
  const name = monthText(month);
  return (
    <View style={[styles.month, { width: canvas.width }]}>
      <Text aria-hidden size="caption" tone="accent">
        {`${name.slice(0, 3)} ${month.slice(0, 4)}`}
      </Text>
      <Chart drawing={calendarChart(days, canvas, { rowHeight, isLabelled: false })} />
      <Hotspot name={`${name}: ${calendarAlternative(days)}`} onPress={onPress} />
    </View>
  );
}

interface MonthsProps {
  days: readonly Day[];
  onChoose: (month: string) => void;
}

function SmallMonths({ days, onChoose }: MonthsProps): ReactElement {
  const { width, fontSize } = useCardCanvas();
  const months = [...groupBy(days, (day) => monthIn(day.date))];
  const across = months.length > 4 ? 4 : 2;
  const canvas = { width: Math.floor((width - (across - 1) * space.sm) / across), fontSize };
  return (
    <Wrap>
      {months.map(([month, inMonth]) => (
        <SmallMonth
          key={month}
          month={month}
          days={inMonth}
          canvas={canvas}
          onPress={() => onChoose(month)}
        />
      ))}
    </Wrap>
  );
}

function Legend({ days }: { days: readonly Day[] }): ReactElement {
  return (
    <Wrap>
      {daysByKind(days).map(([kind, ofKind]) => (
        <View key={kind} style={styles.key}>
          <View style={SWATCH}>
            <Chart drawing={kindSwatch(kind, SWATCH.width, SWATCH.height)} />
          </View>
          <Text size="small" style={styles.keyText}>
            {kindCountText(kind, ofKind)}
          </Text>
        </View>
      ))}
    </Wrap>
  );
}

interface Props {
  period: Period;
  /** The month of a long period that is shown in full. */
  month: string | undefined;
  onChooseMonth: (month: string | undefined) => void;
  onOpenDay: (date: DateKey) => void;
}

/** A long period shows its months small. */
export function CalendarCard({ period, month, onChooseMonth, onOpenDay }: Props): ReactElement {
  const days = period.days.filter(({ date }) => !month || monthIn(date) === month);
  const isInFull = days.length <= MOST_DAYS_IN_FULL;
  return (
    <Card>
      <Spread>
        <Heading>{month ? monthText(month) : 'Day by day'}</Heading>
        {month ? (
          <Button look="link" label="All months" onPress={() => onChooseMonth(undefined)} />
        ) : (
          <Hint>{isInFull ? shortRange(period.range) : 'Tap a month'}</Hint>
        )}
      </Spread>
      {isInFull ? (
        <DayGrid days={days} onOpenDay={onOpenDay} />
      ) : (
        <SmallMonths days={days} onChoose={onChooseMonth} />
      )}
      <Legend days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  month: { minHeight: target.least, gap: 2 },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  keyText: { flexShrink: 1 },
});
