import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { returnToInsights } from '../../routes/routes';
import { useIsFromInsights } from '../../store/shownDay';
import { space } from '../../theme/tokens';

/** Shown while looking at a day that was opened from the calendar of Insights. */
export function BackToInsights(): ReactElement | null {
  if (!useIsFromInsights()) return null;
  return (
    <Button
      look="link"
      icon="arrow-left"
      label="Back to Insights"
      style={styles.link}
      onPress={returnToInsights}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -space.sm } });
