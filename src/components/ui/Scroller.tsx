import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  Platform,
  ScrollView,
  type StyleProp,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

/** Room left above whatever is brought into view, for its label. */
const HEADROOM = 120;

export const RevealContext = createContext<(node: HostInstance | null) => void>(() => undefined);

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  /** When this changes, it goes back to the top. */
  subject?: string;
}

/** Scrolls the first error into view, and the focused field when the keyboard opens. */
export function Scroller({ children, style, contentStyle, subject }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealing = useRef(false);
  const reveal = useCallback((node: HostInstance | null) => {
    if (!node || !content.current || revealing.current) return;
    revealing.current = true;
    void Promise.resolve().then(() => (revealing.current = false));
    const scrollTo = (_: number, y: number): void =>
      scroll.current?.scrollTo({ y: Math.max(0, y - HEADROOM), animated: false });
    // It fails for a field on another screen, which is that screen's to reveal.
    node.measureLayout(content.current, scrollTo, () => undefined);
  }, []);

  const lastSubject = useRef(subject);
  useEffect(() => {
    if (subject !== lastSubject.current) scroll.current?.scrollTo({ y: 0, animated: false });
    lastSubject.current = subject;
  }, [subject]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [reveal]);

  return (
    // In a browser, a page with no controls must still scroll by keyboard.
    <ScrollView
      ref={scroll}
      style={style}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
