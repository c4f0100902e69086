import type { ReactElement } from 'react';

import { openSheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Hint, Text } from '../../components/ui/Text';
import { canFollow, type OverlapAnswer } from '../../domain/records/crashOverlaps';
import type { Crash } from '../../domain/records/records';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AskAboutOverlap } from '../../store/entries';
import { JOINING_KEEPS, overlapText } from './crashText';

interface Props {
  crash: Crash;
  others: Crash[];
  answer: (chosen: OverlapAnswer | null) => void;
}

function Question({ crash, others, answer }: Props): ReactElement {
  const message = overlapText(others);
  useAnnouncement(message);
  return (
    <>
      <Text role="alert">{message}</Text>
      <Hint>{JOINING_KEEPS}</Hint>
      <Button look="outline" label="Join into one crash" onPress={() => answer('join')} />
      {canFollow(crash, others) && (
        <>
          <Hint>Keeping both ends the earlier one as this one starts.</Hint>
          <Button look="outline" label="Keep both" onPress={() => answer('follow')} />
        </>
      )}
      <Button look="link" label="Back to the form" onPress={() => answer(null)} />
    </>
  );
}

export const askAboutOverlap: AskAboutOverlap = (crash, others) =>
  new Promise((resolve) => {
    const answer = (chosen: OverlapAnswer | null): void => {
      sheet.close();
      resolve(chosen);
    };
    const sheet = openSheet(
      'Is this the same crash?',
      () => <Question crash={crash} others={others} answer={answer} />,
      'dialog',
    );
    sheet.onDismiss(() => answer(null));
  });
