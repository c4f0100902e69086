import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../store/toast';
import { DueBar } from '../doses/DueBar';
import { type DueScope, useDueDoses } from '../doses/useDueDoses';
import { PageToast } from './Page';

/** The snackbar and the bar for due doses. Whichever came first keeps its place at the bottom. */
export function ScreenFoot({ dueScope }: { dueScope: DueScope }): ReactElement {
  const doses = useDueDoses(dueScope);
  const hasToast = useToast((state) => state.toast !== null);
  const hasBar = doses.length > 0;
  const [wasToastFirst, setToastFirst] = useState(false);
  const isToastFirst = hasToast && (wasToastFirst || !hasBar);
  if (isToastFirst !== wasToastFirst) setToastFirst(isToastFirst);
  return (
    <View collapsable={false} style={isToastFirst && styles.barOnTop}>
      <PageToast />
      <View collapsable={false} aria-live="polite">
        {hasBar && (
          <DueBar doses={doses} isLifted={isToastFirst} hidesNames={dueScope === 'unnamed'} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ barOnTop: { flexDirection: 'column-reverse' } });
