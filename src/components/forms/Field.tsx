import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Helper } from '../ui/Input';
import { Stack } from '../ui/layout';
import { RevealContext } from '../ui/Scroller';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const reveal = useContext(RevealContext);
  const ref = useRef<View>(null);
  useAnnouncement(message);
  useEffect(() => {
    if (message) reveal(ref.current);
  }, [message, reveal]);
  if (!message) return null;
  return (
    <View ref={ref} collapsable={false} role="alert" aria-live="assertive">
      <Helper type="error">{message}</Helper>
    </View>
  );
}

/** A label above a control, and its message below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack>
      <Text size="strong">{label}</Text>
      {hint ? <Helper type="info">{hint}</Helper> : null}
      {children}
      <FieldError message={error} />
    </Stack>
  );
}
