import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoonMeter } from '../../charts/spoons';
import { Screen } from '../../components/diary/Screen';
import { openRatingSheet } from '../../components/diary/symptoms/RatingSheet';
import { Button } from '../../components/ui/Button';
import { Chart, useCardCanvas } from '../../components/ui/Chart';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { howIAm } from '../../domain/insights/howIAm';
import { isLow } from '../../domain/spoons/spoons';
import { rangeEnding } from '../../domain/time/days';
import { BALANCE_SOURCES } from '../../hooks/useBalance';
import { useMinute } from '../../hooks/useMinute';
import { useMonths } from '../../hooks/useMonths';
import { shareAsText, useHowIAmChoices } from '../../store/howIAm';
import { useDiary } from '../../store/useDiary';
import { space } from '../../theme/tokens';
import { cardAsText, howIAmCard } from '../../wording/howIAm';
import { CardChoices } from './CardChoices';

const TITLE = 'How I am';
const SOURCES = [...BALANCE_SOURCES, 'symptomEntries'] as const;

/** A card to hold up to someone, or to send. */
export function HowIAmScreen(): ReactElement {
  const { width } = useCardCanvas();
  const now = useMinute();
  const today = useDiary((state) => state.today);
  const choices = useHowIAmChoices();
  const diary = useMonths(SOURCES, rangeEnding(today, 2), (loaded) => loaded);
  if (!diary)
    return (
      <Screen title={TITLE} dueScope="unnamed">
        {null}
      </Screen>
    );

  const state = howIAm(diary, today, now);
  const card = howIAmCard(state, choices, now, timeText);
  const balance = choices.facts.includes('spoons') && state.balance?.isLogged && state.balance;
  const typeToRate =
    choices.facts.includes('fatigue') &&
    !state.isFatigueCurrent &&
    diary.symptomTypes.find(({ key, hidden }) => key === 'fatigue' && !hidden);
  const isEmpty = !card.lines.length;
  const share = (
    <Button look="main" label="Share as text" onPress={() => shareAsText(cardAsText(card))} />
  );
  return (
    <Screen title={TITLE} dueScope="unnamed" footer={!isEmpty && share}>
      <Card>
        <View style={styles.card}>
          <Text tone="muted">{card.when}</Text>
          {balance && (
            <Chart drawing={spoonMeter(balance, width, isLow(balance) ? 'over' : 'bar')} />
          )}
          {card.lines.map((line, index) => (
            <Text key={`${index} ${line}`} size={index ? 'large' : 'largeStrong'}>
              {line}
            </Text>
          ))}
          {isEmpty && <Hint>Choose below what the card should say.</Hint>}
        </View>
      </Card>
      {typeToRate && (
        <Button
          look="link"
          label="Rate fatigue now"
          onPress={() => openRatingSheet(typeToRate, today)}
        />
      )}
      <CardChoices inCrash={state.crashDay !== null} />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
