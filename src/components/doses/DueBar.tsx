import { memo, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';

import { groupBy } from '../../domain/lists';
import type { Dose } from '../../domain/medications/doses';
import { isClearlyMeant } from '../../domain/medications/offeredDoses';
import { snoozeLengths } from '../../domain/medications/snooze';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useDiary } from '../../store/useDiary';
import { themedStyles } from '../../theme/themedStyles';
import { PAGE_WIDTH, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/layout';
import { SettleGuard } from '../ui/SettleGuard';
import { Text } from '../ui/Text';
import { giveAnswer } from './giveAnswer';
import { callText, namesText } from './groupWords';
import { offerSnooze } from './offerSnooze';
import { openTodaysDoses } from './openTodaysDoses';

/** The most of the window's height that the bar may take before it shrinks to one button. */
const LARGEST_SHARE = 0.27;

function Answers({ doses, now }: { doses: readonly Dose[]; now: number }): ReactElement {
  const isOnlyOne = doses.length === 1;
  const about = namesText(doses);
  return (
    <ButtonRow>
      <Button
        look="main"
        label={isOnlyOne ? 'Taken' : 'All taken'}
        about={about}
        onPress={() => giveAnswer(doses, { status: 'taken' })}
      />
      {snoozeLengths(doses, now).length > 0 && (
        <Button look="outline" label="Snooze" about={about} onPress={() => offerSnooze(doses)} />
      )}
      {isOnlyOne ? (
        <Button
          look="outline"
          label="Skipped"
          about={about}
          onPress={() => giveAnswer(doses, { status: 'skipped' })}
        />
      ) : (
        <Button look="outline" label="Choose" about="doses" onPress={openTodaysDoses} />
      )}
    </ButtonRow>
  );
}

interface Props {
  doses: readonly Dose[];
  isLifted: boolean;
  hidesNames?: boolean;
}

/**
 * The reminder inside the app. It answers only doses that it names in full. Where there is no room
 * for that, or the dose meant is in doubt, it is one button that opens the checklist.
 */
export const DueBar = memo(function DueBar({ doses, isLifted, hidesNames }: Props): ReactElement {
  const styles = useStyles();
  const now = useDiary((state) => state.now);
  const window = useWindowDimensions();
  const isKeyboardOpen = useKeyboardOpen();
  const [tooTallFor, setTooTallFor] = useState<string>();
  const words = [...groupBy(doses, (dose) => callText(dose, now))]
    .map(([call, together]) => `${call}: ${namesText(together)}`)
    .join('\n');
  useAnnouncement(words);

  const fit = [words, window.width, window.height, window.fontScale].join();
  const isClear = doses.every((dose) => isClearlyMeant(dose, now));
  const isBrief = hidesNames || isKeyboardOpen || tooTallFor === fit || !isClear;
  const checkHeight = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (nativeEvent.layout.height > window.height * LARGEST_SHARE) setTooTallFor(fit);
  };
  return (
    <View collapsable={false} style={styles.bar}>
      {isBrief ? (
        <Button
          icon="bell"
          label={doses.length === 1 ? 'A dose is due' : `${doses.length} doses are due`}
          onPress={openTodaysDoses}
        />
      ) : (
        <View key={fit} style={styles.content} onLayout={checkHeight}>
          <Text>{words}</Text>
          <Answers doses={doses} now={now} />
        </View>
      )}
      <SettleGuard guardsArrival subject={[words, isBrief, isLifted].join()} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.raised },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_WIDTH,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
  },
}));
