import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, undoChange, useToast } from '../../store/toast';
import { Button, IconButton } from '../ui/Button';
import { MessageBar } from '../ui/MessageBar';

/** Long enough to read through brain fog. */
const SHOWN_FOR = 12_000;

export function Toast(): ReactElement {
  const latest = useToast((state) => state.toast);
  // What the tap changed is drawn first.
  const deferred = useDeferredValue(latest);
  const toast = latest && deferred;
  const undo = toast?.undo;
  const followUp = toast?.followUp;
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast || toast.stays) return undefined;
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View collapsable={false} role="status" aria-live="polite">
      {toast && (
        <MessageBar message={toast.message}>
          {followUp && <Button look="link" label={followUp.label} onPress={followUp.run} />}
          {undo?.length ? (
            <Button look="link" label="Undo" onPress={() => undoChange(undo)} />
          ) : null}
          <IconButton icon="x" name="Close message" onPress={hideToast} />
        </MessageBar>
      )}
    </View>
  );
}
