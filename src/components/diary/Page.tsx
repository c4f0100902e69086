import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '../../theme/themedStyles';
import { PAGE_WIDTH, space } from '../../theme/tokens';
import { useSheets } from '../overlays/sheets';
import { Toast } from '../overlays/Toast';
import { Scroller } from '../ui/Scroller';
import { TitleBar } from '../ui/TitleBar';

export interface PageProps {
  title: string;
  subtitle?: string;
  /** A quiet link at the end of the title bar. */
  action?: ReactNode;
  /** What the page is about. When it changes, the page starts from its top. */
  subject?: string;
  children: ReactNode;
  /** Stays in reach below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Set when the content is a list that scrolls by itself. */
  isList?: boolean;
}

interface FrameProps {
  leading?: ReactNode;
  banner?: ReactNode;
  toast?: ReactNode;
}

export function PageToast(): ReactElement | null {
  return useSheets((state) => state.stack.length > 0) ? null : <Toast />;
}

/** The frame of every screen: title bar, content, toast and footer, clear of the system bars. */
export function Page({
  title,
  subtitle,
  action,
  subject,
  children,
  footer,
  isList,
  leading,
  banner,
  toast = <PageToast />,
}: PageProps & FrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TitleBar title={title} subtitle={subtitle} leading={leading} action={action} />
      {banner}
      <View style={styles.body}>
        {isList ? (
          children
        ) : (
          <Scroller subject={subject} contentStyle={pageStyles.content}>
            {children}
          </Scroller>
        )}
        <View style={styles.toast}>{toast}</View>
      </View>
      <View
        collapsable={false}
        style={[footer ? styles.footer : null, { paddingBottom: insets.bottom }]}
      >
        {footer ? <View style={[pageStyles.content, styles.footerContent]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export const pageStyles = StyleSheet.create({
  // The room at the foot lets the last control scroll clear of a toast.
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_WIDTH,
    padding: space.lg,
    paddingBottom: 88,
    gap: space.md,
  },
});

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  toast: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  footer: { backgroundColor: palette.surface },
  footerContent: { paddingTop: space.sm, paddingBottom: space.sm, gap: space.sm },
}));
