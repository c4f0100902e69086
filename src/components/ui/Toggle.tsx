// The whole row is the control. Paper's switch and checkbox only show its state.
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Checkbox, Switch } from 'react-native-paper';

import { usePalette } from '../../theme/themedStyles';
import { Row } from './Row';

/** In a browser, only this keeps the keyboard's focus off a hidden control. */
const INERT = Platform.OS === 'web' ? { inert: true } : {};

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  /** Draws the state at the left, as in a checklist. */
  isBoxFirst?: boolean;
  onChange: (value: boolean) => unknown;
}

interface StateRowProps extends Props {
  role: 'switch' | 'checkbox';
  children: ReactNode;
}

function StateRow({ value, isBoxFirst, onChange, children, ...row }: StateRowProps): ReactElement {
  const mark = (
    <View
      {...INERT}
      collapsable={false}
      aria-hidden
      style={[styles.mark, isBoxFirst && styles.asSmallAsAnIcon]}
    >
      {children}
    </View>
  );
  const side = isBoxFirst ? { lead: mark } : { mark };
  return <Row {...row} {...side} aria-checked={value} onPress={() => onChange(!value)} />;
}

export function Toggle(props: Props): ReactElement {
  const { accent, button, outline, raised } = usePalette();
  return (
    <StateRow {...props} role="switch">
      <Switch
        value={props.value}
        color={accent}
        thumbColor={props.value ? accent : outline}
        trackColor={{ true: button, false: raised }}
        ios_backgroundColor={raised}
      />
    </StateRow>
  );
}

export function Tick(props: Props): ReactElement {
  return (
    <StateRow {...props} role="checkbox">
      <Checkbox.Android status={props.value ? 'checked' : 'unchecked'} />
    </StateRow>
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
  asSmallAsAnIcon: { margin: -7 },
});
