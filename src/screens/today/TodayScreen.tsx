import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { GapNotice, ListGap } from '../../components/diary/GapNotice';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { tenseOf } from '../../domain/time/tense';
import { REMAINDER_SOURCES } from '../../hooks/useBalance';
import { open, openDay } from '../../routes/routes';
import { useShownDay } from '../../store/shownDay';
import { useDiary } from '../../store/useDiary';
import { space } from '../../theme/tokens';
import { dayTitle } from '../../wording/dayTitles';
import { BackToInsights } from './BackToInsights';
import { DaySections } from './DaySections';
import { DayStrip } from './DayStrip';
import { SpoonCard } from './SpoonCard';
import { useWayHome } from './useWayHome';

/** These sections are left out when they are empty, so their losses are told here. */
const SECTION_SOURCES = ['crashes', 'medications', 'doseEvents', 'goals', 'goalProgress'] as const;

/** The home screen. It shows today, or any other day that is picked. */
export function TodayScreen(): ReactElement {
  const today = useDiary((state) => state.today);
  const date = useShownDay();
  // The strip and the meter are drawn first, and the rest a moment later.
  const sectionsDate = useDeferredValue(date);
  const isAway = date !== today;
  const range = { from: date, to: date };
  useWayHome(isAway);
  return (
    <Screen
      {...dayTitle(date, today)}
      subject={date}
      dueScope="all"
      action={
        isAway ? (
          <Button look="link" label="Back to today" onPress={() => openDay(today)} />
        ) : (
          <Button look="link" label="How I am" onPress={() => open('HowIAm', {})} />
        )
      }
    >
      <BackToInsights />
      <DayStrip date={date} today={today} />
      <SpoonCard date={date} tense={tenseOf(date, today)} />
      <GapNotice range={range} sources={REMAINDER_SOURCES} />
      <ListGap range={range} sources={SECTION_SOURCES} />
      <View collapsable={false} style={[styles.sections, sectionsDate !== date && styles.outdated]}>
        <DaySections date={sectionsDate} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.md },
  // While they still show the day just left, a tap would act on that day.
  outdated: { pointerEvents: 'none' },
});
