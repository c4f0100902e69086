import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { hideToast } from '../../store/toast';
import type { DueScope } from '../doses/useDueDoses';
import { AfterFirstFrame } from '../ui/AfterFirstFrame';
import { IconButton } from '../ui/Button';
import { Page, type PageProps } from './Page';
import { ScreenFoot } from './ScreenFoot';

const FocusedFoot = memo(function FocusedFoot({ dueScope }: { dueScope: DueScope }): ReactElement {
  const isFocused = useIsFocused();
  return <AfterFirstFrame>{isFocused && <ScreenFoot dueScope={dueScope} />}</AfterFirstFrame>;
});

/** Leaves this screen, if it is still the one in front. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

function MenuOrBack(): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const openMenu = (): void => {
    hideToast();
    navigation.dispatch(DrawerActions.openDrawer());
  };
  return navigation.getState()?.type === 'drawer' ? (
    <IconButton icon="menu" name="Open menu" onPress={openMenu} />
  ) : (
    <IconButton icon="arrow-left" name="Back" onPress={goBack} />
  );
}

/** Made once, so that the title bar is not redrawn with its screen. */
const MENU_OR_BACK = <MenuOrBack />;

/** A page inside the navigator, with the menu or a way back. */
export function Screen({
  dueScope = 'reminded',
  ...props
}: PageProps & { dueScope?: DueScope }): ReactElement {
  return <Page {...props} leading={MENU_OR_BACK} floating={<FocusedFoot dueScope={dueScope} />} />;
}
