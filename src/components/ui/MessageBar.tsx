import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { themedStyles } from '../../theme/themedStyles';
import { PAGE_WIDTH, radius, space } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  message: string;
  /** Its buttons. The snackbar's own are under 48 px, and cannot move to a second line. */
  children: ReactNode;
}

export function MessageBar({ message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Snackbar
      visible
      // Its own timer would not start again when the message changes.
      duration={Infinity}
      onDismiss={() => undefined}
      elevation={0}
      // The live region has to exist before the message does, so the caller supplies it.
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.bar}
      contentStyle={styles.content}
    >
      <View style={styles.line}>
        <Text style={styles.message}>{message}</Text>
        <View style={styles.buttons}>{children}</View>
      </View>
    </Snackbar>
  );
}

const useStyles = themedStyles((palette) => ({
  wrapper: { position: 'relative', alignSelf: 'center', maxWidth: PAGE_WIDTH, paddingBottom: 0 },
  bar: { borderRadius: radius.card, borderWidth: 1, borderColor: palette.outline },
  content: { marginVertical: 0, marginLeft: space.lg, marginRight: 0 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: space.sm },
}));
