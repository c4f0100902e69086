import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '../components/ui/Tappable';
import { Hint } from '../components/ui/Text';
import { DAYS_WITHOUT_BACKUP, isBackupBehind } from '../store/backupAge';
import { showError } from '../store/toast';
import { space } from '../theme/tokens';

const MESSAGE = `Over ${DAYS_WITHOUT_BACKUP} days of entries are in no backup`;

/** One quiet line at the foot of the open menu. */
export function BackupLine({ onPress }: { onPress: () => void }): ReactElement | null {
  const [isBehind, setIsBehind] = useState(false);
  useEffect(() => {
    isBackupBehind().then(setIsBehind, showError);
  }, []);
  if (!isBehind) return null;
  return (
    <Tappable aria-label={`${MESSAGE}, open Settings`} style={styles.line} onPress={onPress}>
      <Hint>{MESSAGE}</Hint>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
