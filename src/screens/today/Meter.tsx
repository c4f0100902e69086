import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoonMeter } from '../../charts/spoons';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Spread } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { overPlanned, overspent, withoutLapsedPlans } from '../../domain/spoons/dayGlance';
import { isLow, type SpoonBalance } from '../../domain/spoons/spoons';
import type { DateKey } from '../../domain/time/days';
import type { Tense } from '../../domain/time/tense';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBalance } from '../../hooks/useBalance';
import { useBalanceBeingSaved } from '../../store/spoons';
import { growingWithText } from '../../theme/tokens';
import { meterWords } from '../../wording/meter';

/** Kept on a day with no figure, so that the buttons stay where they are. */
const FIGURE_HEIGHT = 44;

/** Whether the figure and the spoons take the warm colour. */
function isWarm(balance: SpoonBalance, tense: Tense): boolean {
  if (tense === 'present') return isLow(balance);
  return overspent(balance) + overPlanned(balance) > 0;
}

const Reading = memo(function Reading({ tense, ...balance }: SpoonBalance & { tense: Tense }) {
  const { width } = useCardCanvas();
  const { figure, ofBudget, aside, warning } = meterWords(balance, tense);
  const warm = isWarm(balance, tense);
  const todaysInk = warm ? 'over' : 'bar';
  // A past day's unused spoons are faint: they are gone, and nothing to point at.
  const inks = { past: 'shade', present: todaysInk, future: 'bar' } as const;
  useAnnouncement(figure + ofBudget, false);
  return (
    <>
      <Spread style={styles.figures}>
        <Text role="status" aria-live="polite" size="figure" tone={warm ? 'warm' : 'text'}>
          {figure}
          <Text tone="muted">{ofBudget}</Text>
        </Text>
        {aside ? <Hint>{aside}</Hint> : null}
      </Spread>
      <Chart drawing={spoonMeter(balance, width, inks[tense])} />
      {warning && (
        <Text size="small" tone="warm">
          {warning}
        </Text>
      )}
    </>
  );
});

/** It moves as an activity's save begins, and goes back if that fails. */
export function Meter({ date, tense }: { date: DateKey; tense: Tense }): ReactElement {
  const saved = useBalance(date);
  const balance = useBalanceBeingSaved(date) ?? saved;
  if (!balance) return <View style={styles.whileLoading} />;
  return <Reading {...withoutLapsedPlans(balance, tense)} tense={tense} />;
}

const styles = StyleSheet.create({
  figures: { minHeight: growingWithText(FIGURE_HEIGHT) },
  whileLoading: { height: 96 },
});
