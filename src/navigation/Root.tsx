import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BehindSheets, SheetHost } from '../components/overlays/sheets';
import { Button } from '../components/ui/Button';
import { TapShield } from '../components/ui/doubleTaps';
import { FirstRunScreen } from '../screens/start/FirstRunScreen';
import { NoticeScreen } from '../screens/start/NoticeScreen';
import { RecoveryScreen } from '../screens/start/RecoveryScreen';
import { tryAgain } from '../store/recovery';
import { useSetting } from '../store/settings';
import { showToast } from '../store/toast';
import { useDiary } from '../store/useDiary';
import { Navigator } from './Navigator';
import { useSheetsInStep } from './useSheetsInStep';

async function finishDeleting(): Promise<void> {
  const isFinished = await tryAgain();
  showToast(isFinished ? 'Everything has been deleted.' : 'Some of it is still there.');
}

/** Chooses between the diary and the screens that come before it. */
export function Root(): ReactElement | null {
  const status = useDiary((state) => state.status);
  const trouble = useDiary((state) => state.trouble);
  const volume = useDiary((state) => state.volume);
  const onboarded = useSetting('onboarded');
  const isRecoveryInSheet = useSheetsInStep();
  if (status === 'opening') return null;
  if (status === 'half-erased') {
    return (
      <NoticeScreen about={status}>
        <Button look="main" label="Try again" onPress={finishDeleting} />
      </NoticeScreen>
    );
  }
  if (status === 'elsewhere' || status === 'newer') return <NoticeScreen about={status} />;
  const showsRecovery = trouble !== null && !isRecoveryInSheet;
  return (
    <>
      <BehindSheets>
        {showsRecovery && <RecoveryScreen />}
        {/* Hidden, not closed, so that damage found later does not cost an open form. */}
        {status === 'open' && (
          <View
            key={volume}
            collapsable={false}
            style={showsRecovery ? styles.hidden : styles.shown}
          >
            {onboarded ? <Navigator /> : <FirstRunScreen />}
          </View>
        )}
      </BehindSheets>
      <SheetHost />
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
