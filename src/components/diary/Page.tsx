import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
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
  /** Floats over the end of the content, so that it moves nothing as it comes and goes. */
  floating?: ReactNode;
}

/** Enough for a one-line snackbar. */
const LEAST_ROOM = 88;

const RoomAtFoot = createContext(LEAST_ROOM);

/** The page's padding, with room for its last control to scroll clear of what floats over it. */
export function useContentStyle(): StyleProp<ViewStyle> {
  return [pageStyles.content, { paddingBottom: use(RoomAtFoot) }];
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
  floating = <PageToast />,
}: PageProps & FrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(LEAST_ROOM);
  // It never shrinks: that would move a page that is scrolled to its end.
  const makeRoom = ({ nativeEvent }: LayoutChangeEvent): void =>
    setRoom(Math.max(room, Math.ceil(nativeEvent.layout.height) + space.lg));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TitleBar title={title} subtitle={subtitle} leading={leading} action={action} />
      <View style={styles.body}>
        {isList ? (
          <RoomAtFoot value={room}>{children}</RoomAtFoot>
        ) : (
          <Scroller subject={subject} contentStyle={[pageStyles.content, { paddingBottom: room }]}>
            {children}
          </Scroller>
        )}
        <View style={styles.floating} onLayout={makeRoom}>
          {floating}
        </View>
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

const pageStyles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_WIDTH,
    padding: space.lg,
    gap: space.md,
  },
});

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  footer: { backgroundColor: palette.surface },
  footerContent: { paddingTop: space.sm, paddingBottom: space.sm, gap: space.sm },
}));
