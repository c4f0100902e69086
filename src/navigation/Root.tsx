import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BehindSheets, SheetHost } from '../components/sheets';
import { TapShield } from '../components/TapShield';
import { FirstRunScreen } from '../screens/start/FirstRunScreen';
import { NoticeScreen } from '../screens/start/NoticeScreen';
import { RecoveryScreen } from '../screens/start/RecoveryScreen';
import { useDiary } from '../store/diaryStore';
import { useSetting } from '../store/settings';
import { Navigator } from './Navigator';

/** Chooses between the diary and the screens that come before it. */
export function Root(): ReactElement | null {
  const status = useDiary((state) => state.status);
  const trouble = useDiary((state) => state.trouble);
  const volume = useDiary((state) => state.volume);
  const onboarded = useSetting('onboarded');
  if (status === 'opening') return null;
  if (status === 'elsewhere' || status === 'newer') return <NoticeScreen about={status} />;
  return (
    <>
      <BehindSheets>
        {trouble && <RecoveryScreen trouble={trouble} />}
        {/* Hidden, not closed, so that damage found later does not cost an open form. */}
        {status === 'open' && (
          <View key={volume} style={trouble ? styles.hidden : styles.shown}>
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
