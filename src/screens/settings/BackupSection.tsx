import type { ReactElement } from 'react';

import { offerPutBack } from '../../components/diary/replaceQuestions';
import { RestoreButton } from '../../components/diary/RestoreButton';
import { SendFileButtons } from '../../components/diary/SendFileButtons';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { stampText } from '../../device/clockFormat';
import { saveBackup } from '../../store/backups';
import { useSetting } from '../../store/settings';
import { useDiary } from '../../store/useDiary';

export function BackupSection(): ReactElement {
  const preparedAt = useSetting('backupPreparedAt');
  const canPutBack = useDiary((state) => state.canPutBack);
  return (
    <Section title="Backup">
      <Card>
        <Text>
          A backup is one file that holds your whole diary, unencrypted. It is the only copy that
          can outlast this phone.
        </Text>
        <SendFileButtons kind="backup" send={saveBackup} />
        {preparedAt && <Hint>{`Last prepared ${stampText(preparedAt)}`}</Hint>}
        <RestoreButton />
        {canPutBack && <Button label="Put back the replaced diary" onPress={offerPutBack} />}
      </Card>
    </Section>
  );
}
