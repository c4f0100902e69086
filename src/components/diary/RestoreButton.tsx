import { type ReactElement, useState } from 'react';

import { type Extent } from '../../domain/records/extent';
import type { Gap } from '../../domain/records/records';
import { useForm, useIsBusy } from '../../hooks/useForm';
import { restoreBackup } from '../../store/backups';
import { showToast } from '../../store/toast';
import { extentText } from '../../wording/extent';
import { lostRecordsText } from '../../wording/losses';
import { FieldError } from '../forms/Field';
import { Button } from '../ui/Button';
import { Stack } from '../ui/layout';
import { Progress } from '../ui/Progress';
import { askToReplace } from './replaceQuestions';

interface RestoreProgress {
  step: 'Checking the file' | 'Restoring';
  share: number;
}

function goAheadWith(incoming: Extent, gaps: readonly Gap[]): Promise<boolean> {
  const warning = gaps.length
    ? `This backup is incomplete. It lacks some or all of these: ${lostRecordsText(gaps)}.`
    : undefined;
  return askToReplace(incoming, warning);
}

/** Shared by Settings, first run and recovery. */
export function RestoreButton(): ReactElement {
  const form = useForm(() => ({}));
  const isBusy = useIsBusy(form);
  const [progress, setProgress] = useState<RestoreProgress | null>(null);
  const restore = async (): Promise<void> => {
    const restored = await restoreBackup({
      goAheadWith,
      onChecking: (share) => setProgress({ step: 'Checking the file', share }),
      onRestoring: (share) => setProgress({ step: 'Restoring', share }),
    }).finally(() => setProgress(null));
    if (restored) showToast(`Restored ${extentText(restored)}`);
  };
  const label = isBusy ? `${progress?.step ?? 'Checking the file'}…` : 'Restore from a backup';
  return (
    <Stack>
      <Button label={label} aria-busy={isBusy} onPress={() => form.submit(restore)} />
      {progress && <Progress name={progress.step} share={progress.share} />}
      <FieldError message={form.errors.file} />
    </Stack>
  );
}
