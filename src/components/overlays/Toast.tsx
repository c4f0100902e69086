import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { save } from '../../store/diaryStore';
import { attempt, hideToast, useToast } from '../../store/toast';
import { themedStyles } from '../../theme/themedStyles';
import { PAGE_WIDTH, radius, space } from '../../theme/tokens';
import { Button, IconButton } from '../ui/Button';
import { shieldLastTap } from '../ui/TapShield';
import { Text } from '../ui/Text';

/** Long enough to read through brain fog. */
const SHOWN_FOR = 12_000;

export function Toast(): ReactElement {
  const styles = useStyles();
  const latest = useToast((state) => state.toast);
  // What the tap changed is drawn first.
  const deferred = useDeferredValue(latest);
  const toast = latest && deferred;
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (latest) shieldLastTap();
  }, [latest]);
  useEffect(() => {
    if (!toast || toast.stays) return undefined;
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  const close = (): void => {
    shieldLastTap();
    hideToast();
  };
  const undo = async (): Promise<void> => {
    close();
    if (await attempt(save(...(toast?.undo ?? [])))) return;
    useToast.setState((failed) => ({
      toast: failed.toast && { ...failed.toast, undo: toast?.undo },
    }));
  };
  return (
    <View collapsable={false} role="status" aria-live="polite">
      {toast && (
        <View style={styles.toast}>
          <Text style={styles.message}>{toast.message}</Text>
          {toast.undo?.length ? <Button look="link" label="Undo" onPress={undo} /> : null}
          <IconButton icon="x" name="Close message" onPress={close} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    alignSelf: 'center',
    width: '94%',
    maxWidth: PAGE_WIDTH,
    marginBottom: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: space.sm },
}));
