import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState, BackHandler, Platform } from 'react-native';

import { useSheets } from '../../components/overlays/sheets';
import { MINUTE } from '../../domain/time/days';
import { isOnPushedScreen } from '../../routes/routes';
import { showToday } from '../../store/shownDay';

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

function returnOnBack(): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    showToday();
    return true;
  });
  return () => subscription.remove();
}

/** From another day, Android's Back and a spell away both lead to today. */
export function useWayHome(isAway: boolean): void {
  useEffect(() => (isAway ? returnAfterSpellAway() : undefined), [isAway]);
  useFocusEffect(
    useCallback(() => (isAway && Platform.OS === 'android' ? returnOnBack() : undefined), [isAway]),
  );
}
