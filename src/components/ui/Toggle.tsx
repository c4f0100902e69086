import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../theme/themedStyles';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch. Paper's own is a small target with no name on the web. */
export function Toggle({ title, detail, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const mark = (
    <View collapsable={false} style={[styles.track, value && styles.trackOn]}>
      <View collapsable={false} style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Row
      title={title}
      detail={detail}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      mark={mark}
    />
  );
}

export function Tick({ title, detail, value, onChange }: Props): ReactElement {
  const mark = <Icon name={value ? 'check-square' : 'square'} tone={value ? 'accent' : 'muted'} />;
  return (
    <Row
      title={title}
      detail={detail}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      mark={mark}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 4, borderRadius: 15, borderWidth: 1, borderColor: palette.outline },
  trackOn: { backgroundColor: palette.button, alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.accent },
}));
