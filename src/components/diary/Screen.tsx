import { DrawerActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { hideToast } from '../../store/toast';
import { DueBanner } from '../doses/DueBanner';
import { IconButton } from '../ui/Button';
import { Page, type PageProps, PageToast } from './Page';

/** These show due doses themselves. */
const WITH_DOSES = ['Today', 'Medications'];

function FocusedToast(): ReactElement | null {
  return useIsFocused() ? <PageToast /> : null;
}

/** Leaves this screen, if it is still the one in front. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

/** A page inside the navigator, with the menu or a way back. */
export function Screen(props: PageProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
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
  const banner = !WITH_DOSES.includes(route.name) && <DueBanner />;
  return <Page {...props} leading={leading} banner={banner} toast={<FocusedToast />} />;
}
