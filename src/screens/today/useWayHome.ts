import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState, BackHandler, Platform } from 'react-native';

import { useSheets } from '../../components/overlays/sheets';
import { MINUTE } from '../../domain/time/days';
import { isOnPushedScreen, returnToInsights } from '../../routes/routes';
import { showToday, useIsFromInsights } from '../../store/shownDay';

/** Long enough to look something up in another app. */
const SPELL_AWAY = 10 * MINUTE;

function returnAfterSpellAway(): () => void {
  let leftAt: number | null = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      leftAt ??= Date.now();
      return;
    }
    const wasLong = leftAt !== null && Date.now() - leftAt >= SPELL_AWAY;
    const isFillingIn = isOnPushedScreen() || useSheets.getState().stack.length > 0;
    if (wasLong && !isFillingIn) showToday();
    leftAt = null;
  });
  return () => subscription.remove();
}

function returnOnBack(goBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}

/** From another day, a spell away leads to today. Android's Back leads there or to Insights. */
export function useWayHome(isAway: boolean): void {
  const isFromInsights = useIsFromInsights();
  useEffect(() => (isAway ? returnAfterSpellAway() : undefined), [isAway]);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      if (isFromInsights) return returnOnBack(returnToInsights);
      return isAway ? returnOnBack(showToday) : undefined;
    }, [isAway, isFromInsights]),
  );
}
