// Sheets and dialogs share one native modal: iOS cannot present a second beside the first.
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { hideToast } from '../../store/toast';
import { SCRIM } from '../../theme/palettes';
import { themedStyles } from '../../theme/themedStyles';
import { PAGE_WIDTH, radius, space } from '../../theme/tokens';
import { TapShield } from '../ui/doubleTaps';
import { Scroller } from '../ui/Scroller';
import { Heading } from '../ui/Text';
import { Toast } from './Toast';

export interface Sheet {
  close(): void;
  /** What Back and a tap outside do. A sheet may replace it, to ask first. */
  dismiss(): unknown;
  onDismiss(handler: () => unknown): void;
}

/** A dialog is centred. With `own heading`, the title only names the sheet for screen readers. */
type Look = 'sheet' | 'dialog' | 'own heading';

interface OpenSheet {
  key: number;
  title: string;
  look: Look;
  sheet: Sheet;
  content: ReactNode;
}

export const useSheets = create<{ stack: OpenSheet[] }>(() => ({ stack: [] }));
let opened = 0;

export function openSheet(
  title: string,
  render: (sheet: Sheet) => ReactNode,
  look: Look = 'sheet',
): Sheet {
  const key = (opened += 1);
  let dismiss = (): unknown => sheet.close();
  const sheet: Sheet = {
    close() {
      useSheets.setState(({ stack }) => ({ stack: stack.filter((other) => other.key !== key) }));
    },
    dismiss: () => dismiss(),
    onDismiss: (handler) => void (dismiss = handler),
  };
  Keyboard.dismiss();
  hideToast();
  const content = render(sheet);
  useSheets.setState(({ stack }) => ({
    stack: [...stack, { key, title, look, sheet, content }],
  }));
  return sheet;
}

/** Any question that is open is answered with no. */
export function closeAllSheets(): void {
  for (const { sheet } of useSheets.getState().stack) sheet.dismiss();
  useSheets.setState({ stack: [] });
}

/** Keeps screen readers out of whatever a sheet covers. */
export function BehindSheets({ children }: { children: ReactNode }): ReactElement {
  const covered = useSheets((state) => state.stack.length > 0);
  return (
    <View collapsable={false} aria-hidden={covered} style={useStyles().behind}>
      {children}
    </View>
  );
}

export function SheetHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stack = useSheets((state) => state.stack);
  const top = stack.at(-1);
  if (!top) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top.title}
      onRequestClose={top.sheet.dismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          collapsable={false}
          style={[
            styles.frame,
            top.look === 'dialog' && styles.centred,
            { paddingTop: insets.top + space.lg },
          ]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={top.sheet.dismiss}
          />
          <Toast />
          {stack.map((open) => (
            <View
              collapsable={false}
              key={open.key}
              onAccessibilityEscape={open.sheet.dismiss}
              style={[
                styles.sheet,
                open.look === 'dialog' ? styles.dialog : { paddingBottom: insets.bottom },
                open !== top && styles.hidden,
              ]}
            >
              <Scroller contentStyle={styles.content}>
                {open.look !== 'own heading' && (
                  <Heading size={open.look === 'dialog' ? 'strong' : 'title'}>{open.title}</Heading>
                )}
                {open.content}
              </Scroller>
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  behind: { flex: 1 },
  scrim: { flex: 1, backgroundColor: SCRIM },
  frame: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', padding: space.lg },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
  dialog: { maxWidth: 420, borderRadius: radius.sheet, backgroundColor: palette.raised },
  content: { padding: space.lg, gap: space.md },
  hidden: { display: 'none' },
}));
