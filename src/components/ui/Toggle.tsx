// The whole row is the control. Paper's switch and checkbox only show its state.
import { type ComponentType, type ReactElement, useMemo } from 'react';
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

type StateProps = Pick<Props, 'value'>;

interface StateRowProps extends Props {
  role: 'switch' | 'checkbox';
  State: ComponentType<StateProps>;
}

function StateRow({ value, isBoxFirst, onChange, State, ...row }: StateRowProps): ReactElement {
  const mark = useMemo(
    () => (
      <View
        {...INERT}
        collapsable={false}
        aria-hidden
        style={[styles.mark, isBoxFirst && styles.asSmallAsAnIcon]}
      >
        <State value={value} />
      </View>
    ),
    [State, value, isBoxFirst],
  );
  const side = isBoxFirst ? { lead: mark } : { mark };
  return <Row {...row} {...side} aria-checked={value} onPress={() => onChange(!value)} />;
}

function SwitchState({ value }: StateProps): ReactElement {
  const { accent, button, outline, raised } = usePalette();
  return (
    <Switch
      value={value}
      color={accent}
      thumbColor={value ? accent : outline}
      trackColor={{ true: button, false: raised }}
      ios_backgroundColor={raised}
    />
  );
}

function BoxState({ value }: StateProps): ReactElement {
  return <Checkbox.Android status={value ? 'checked' : 'unchecked'} />;
}

export function Toggle(props: Props): ReactElement {
  return <StateRow {...props} role="switch" State={SwitchState} />;
}

export function Tick(props: Props): ReactElement {
  return <StateRow {...props} role="checkbox" State={BoxState} />;
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
  asSmallAsAnIcon: { margin: -7 },
});
