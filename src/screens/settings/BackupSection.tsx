import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { offerPutBack } from '../../components/diary/replaceQuestions';
import { RestoreButton } from '../../components/diary/RestoreButton';
import { ask } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/layout';
import { Progress } from '../../components/ui/Progress';
import { Hint, Text } from '../../components/ui/Text';
import { stampText } from '../../device/clockFormat';
import type { Gap } from '../../domain/records/records';
import { files } from '../../files/files';
import type { BackupDestination } from '../../files/types';
import { useForm } from '../../hooks/useForm';
import { saveBackup } from '../../store/backups';
import { useSetting } from '../../store/settings';
import { showToast } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { lostRecordsText } from '../../wording/losses';

const DIALOG_CLOSING_MILLISECONDS = 400;

async function goAheadWithout(unread: Gap[]): Promise<boolean> {
  const lack = `this backup would lack some or all of these: ${lostRecordsText(unread)}`;
  const agreed = await ask({
    title: 'Save an incomplete backup?',
    message: `Some records could not be read, so ${lack}.\n\nKeep any older backup as well.`,
    yes: 'Save anyway',
  });
  // iOS opens the share sheet from the topmost view, and would close it along with the dialog.
  if (agreed && Platform.OS === 'ios')
    await new Promise((resolve) => setTimeout(resolve, DIALOG_CLOSING_MILLISECONDS));
  return agreed;
}

export function BackupSection(): ReactElement {
  const preparedAt = useSetting('backupPreparedAt');
  const canPutBack = useDiary((state) => state.canPutBack);
  const form = useForm(() => ({}));
  const [progress, setProgress] = useState<number | null>(null);
  const saveTo = (destination: BackupDestination): Promise<boolean> =>
    form.submit(async () => {
      const options = { destination, goAheadWithout, onProgress: setProgress };
      const sent = await saveBackup(options).finally(() => setProgress(null));
      if (sent && destination === 'folder') showToast('Backup saved in that folder');
    });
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
          onPress={() => saveTo('share')}
        />
        {files.offersFolder && (
          <Button
            look="link"
            label="Save to a folder on this phone"
            onPress={() => saveTo('folder')}
          />
        )}
        {progress !== null && <Progress name="Preparing the backup" share={progress} />}
        {preparedAt && <Hint>{`Last prepared ${stampText(preparedAt)}`}</Hint>}
        <RestoreButton />
        {canPutBack && <Button label="Put back the replaced diary" onPress={offerPutBack} />}
      </Card>
    </Section>
  );
}
