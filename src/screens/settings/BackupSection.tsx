import type { ReactElement } from 'react';

import { ask } from '../../components/ask';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/layout';
import { Hint, Text } from '../../components/Text';
import { RestoreButton } from '../../components/wholeDiaryActions';
import { stampText } from '../../device/clockFormat';
import { useForm } from '../../hooks/useForm';
import { useDiary } from '../../store/diaryStore';
import { useSetting } from '../../store/settings';
import { attempt } from '../../store/toast';
import { putBack } from '../../store/wholeDiary';
import { saveBackup } from '../../store/wholeFile';

async function offerPutBack(): Promise<void> {
  const message =
    'The two diaries swap places, so you can swap again. Both are kept until the next restore or Delete all data.';
  if (await ask({ title: 'Put back the replaced diary?', message, yes: 'Put back' }))
    await attempt(putBack());
}

export function BackupSection(): ReactElement {
  const preparedAt = useSetting('backupPreparedAt');
  const canPutBack = useDiary((state) => state.canPutBack);
  const form = useForm(() => ({}));
  return (
    <Section title="Backup">
      <Card>
        <Text>
          A backup is one file that holds your whole diary, unencrypted. It is the only copy that
          can outlast this phone.
        </Text>
        <Button
          look="main"
          label={form.busy ? 'Preparing…' : 'Save a backup'}
          aria-busy={form.busy}
          onPress={() => form.submit(saveBackup)}
        />
        {preparedAt && <Hint>{`Last prepared ${stampText(preparedAt)}`}</Hint>}
        <RestoreButton />
        {canPutBack && <Button label="Put back the replaced diary" onPress={offerPutBack} />}
      </Card>
    </Section>
  );
}
