import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Wrap } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { sinceDiaryStart } from '../../domain/insights/diaryStart';
import { headlineBudget } from '../../domain/insights/headlineBudget';
import type { Period } from '../../domain/insights/period';
import type { RecentChange } from '../../domain/insights/recentChange';
import type { DateKey } from '../../domain/time/days';
import { themedStyles } from '../../theme/themedStyles';
import { growingWithText, radius, space } from '../../theme/tokens';
import { coverageSentences } from '../../wording/coverage';
import { changeSentences, unratedCaveat } from '../../wording/fatigue';
import {
  budgetHeadline,
  budgetStepsSentence,
  crashHeadline,
  fatigueHeadline,
} from '../../wording/plainWords';
import { paragraph } from '../../wording/words';

interface Props {
  period: Period;
  diaryStart: DateKey | null;
  change: RecentChange | null;
}

/** Three figures, and whatever changes their meaning. */
export function Headlines({ period, diaryStart, change }: Props): ReactElement {
  const styles = useStyles();
  const budget = headlineBudget(period, diaryStart);
  const kept = sinceDiaryStart(period, diaryStart);
  const headlines = [budgetHeadline(budget), crashHeadline(kept), fatigueHeadline(kept)];
  const comparison = change && <Text>{changeSentences(change)}</Text>;
  // A fall in what a day holds comes first, even when the budget does not show it.
  const leadsWithFall = change?.spoons.direction === 'lower' && budget.usual >= budget.earlier;
  return (
    <>
      {leadsWithFall && comparison}
      <Wrap testID={`headlines-${period.days.length}`}>
        {headlines.map(({ figure, meaning }, index) => (
          <View key={index} accessible style={styles.tile}>
            <Text size="headline">{figure}</Text>
            <Hint>{meaning}</Hint>
          </View>
        ))}
      </Wrap>
      {!leadsWithFall && comparison}
      <Hint>
        {paragraph(
          budgetStepsSentence(budget),
          unratedCaveat(period),
          coverageSentences(period, diaryStart),
        )}
      </Hint>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: growingWithText(104),
    maxWidth: '100%',
    padding: space.sm + 2,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
}));
