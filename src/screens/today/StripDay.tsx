import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '../../components/ui/Tappable';
import { Text, type Tone } from '../../components/ui/Text';
import { type DayGlance, overPlanned, overspent } from '../../domain/spoons/dayGlance';
import { fullDate, weekdayName } from '../../domain/time/dateText';
import { type DateKey, weekdayOf } from '../../domain/time/days';
import { useDayGlance } from '../../hooks/useDayGlance';
import { openDay } from '../../routes/routes';
import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { glanceWords } from '../../wording/dayTotals';

const NOT_LOADED = { short: '…', full: [] };

const isOver = (day: DayGlance): boolean => overspent(day) + overPlanned(day) > 0;

/** Solid for used and hollow for planned. Overspent spoons stand past a break. */
function DayBar({ day }: { day: DayGlance }): ReactElement {
  const styles = useStyles();
  const over = overspent(day);
  const parts = [
    { spoons: day.used - over, style: over ? styles.over : styles.used },
    { spoons: over, style: [styles.over, styles.afterBreak] },
    { spoons: day.planned, style: [styles.planned, isOver(day) && styles.overPlanned] },
    { spoons: day.remaining - day.planned, style: null },
  ];
  return (
    <>
      {parts.map(
        ({ spoons, style }, index) =>
          spoons > 0 && <View key={index} style={[style, { flex: spoons }]} />,
      )}
    </>
  );
}

interface Props {
  date: DateKey;
  isToday: boolean;
  isShown: boolean;
}

export const StripDay = memo(function StripDay({ date, isToday, isShown }: Props): ReactElement {
  const styles = useStyles();
  const day = useDayGlance(date);
  const name = isToday ? 'Today' : weekdayName(weekdayOf(date));
  const { short, full } = day ? glanceWords(day) : NOT_LOADED;
  const tone = (usual: Tone): Tone => (isShown ? 'onButton' : usual);
  return (
    <Tappable
      role="radio"
      aria-checked={isShown}
      aria-label={[`${name} ${short}`, fullDate(date), ...full].join(', ')}
      style={[styles.day, isShown && styles.shown]}
      onPress={() => openDay(date)}
    >
      <View style={styles.content}>
        <Text size="caption" tone={tone(isToday ? 'accent' : 'text')}>
          {name}
        </Text>
        <View collapsable={false} style={[styles.track, isShown && styles.shownTrack]}>
          {day && <DayBar day={day} />}
        </View>
        <Text
          size="caption"
          tone={tone(day && (day.inCrash || isOver(day)) ? 'warm' : 'muted')}
          style={styles.fact}
        >
          {short}
        </Text>
      </View>
    </Tappable>
  );
});

const BAR_HEIGHT = 6;

const useStyles = themedStyles((palette) => ({
  day: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'flex-start',
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  shown: { backgroundColor: palette.button },
  content: { alignItems: 'center', gap: space.xs },
  fact: { textAlign: 'center' },
  track: {
    flexDirection: 'row',
    width: '70%',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: palette.raised,
  },
  shownTrack: { backgroundColor: palette.background },
  used: { backgroundColor: palette.accent },
  over: { backgroundColor: palette.warm },
  afterBreak: { marginLeft: 2, minWidth: space.xs },
  planned: { borderWidth: 1, borderRadius: BAR_HEIGHT / 2, borderColor: palette.accent },
  overPlanned: { borderColor: palette.warm },
}));
