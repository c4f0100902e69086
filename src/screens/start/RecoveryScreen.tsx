import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/layout';
import { Page } from '../../components/Page';
import { Hint, Text } from '../../components/Text';
import { DeleteAllButton, RestoreButton } from '../../components/wholeDiaryActions';
import type { Trouble } from '../../storage/volumes';
import { useDiary } from '../../store/diaryStore';
import { attempt } from '../../store/toast';
import { carryOn, openDiary } from '../../store/wholeDiary';

const MESSAGES: Record<Trouble, [string, string]> = {
  damaged: [
    'Part of your diary is damaged',
    'You can carry on with everything that can still be read. The damaged part is kept aside and never overwritten.',
  ],
  unreadable: [
    'Part of your diary could not be read',
    'This may pass, so restart the phone before anything else. If you carry on, that part is never overwritten, but it may not come back.',
  ],
  lost: [
    'Your diary is missing',
    'The app has been used here, but its storage has come back empty. This also happens on a new phone, because the diary is left out of cloud backups.',
  ],
};

export function RecoveryScreen({ trouble }: { trouble: Trouble }): ReactElement {
  const isOpen = useDiary((state) => state.status === 'open');
  const [heading, advice] = MESSAGES[trouble];
  return (
    <Page title="Recovery">
      <Card title={heading}>
        <Text>
          {isOpen ? advice : 'The storage would not open. Try again, or restart the phone.'}
        </Text>
      </Card>
      <Button label="Try again" onPress={openDiary} />
      {isOpen && (
        <>
          <Button
            label={trouble === 'lost' ? 'Start a new diary' : 'Carry on with what is readable'}
            onPress={() => attempt(carryOn())}
          />
          <RestoreButton />
        </>
      )}
      <Hint>Nothing has been deleted by the app.</Hint>
      <DeleteAllButton />
    </Page>
  );
}
