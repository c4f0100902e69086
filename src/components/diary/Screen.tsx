import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { hideToast } from '../../store/toast';
import type { DueScope } from '../doses/useDueDoses';
import { IconButton } from '../ui/Button';
import { Page, type PageProps } from './Page';
import { ScreenFoot } from './ScreenFoot';

function FocusedFoot({ dueScope }: { dueScope: DueScope }): ReactElement | null {
  return useIsFocused() ? <ScreenFoot dueScope={dueScope} /> : null;
}

/** Leaves this screen, if it is still the one in front. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

/** A page inside the navigator, with the menu or a way back. */
export function Screen({
  dueScope = 'reminded',
  ...props
}: PageProps & { dueScope?: DueScope }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const openMenu = (): void => {
    hideToast();
    navigation.dispatch(DrawerActions.openDrawer());
  };
  const leading =
    navigation.getState()?.type === 'drawer' ? (
      <IconButton icon="menu" name="Open menu" onPress={openMenu} />
    ) : (
      <IconButton icon="arrow-left" name="Back" onPress={goBack} />
    );
  return <Page {...props} leading={leading} floating={<FocusedFoot dueScope={dueScope} />} />;
}
