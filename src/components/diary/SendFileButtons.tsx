import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import type { Gap } from '../../domain/records/records';
import { files } from '../../files/files';
import type { FileDestination, FileKind } from '../../files/types';
import { useForm, useIsBusy } from '../../hooks/useForm';
import type { SendOptions } from '../../store/sendFile';
import { showToast } from '../../store/toast';
import { lostRecordsText } from '../../wording/losses';
import { ask } from '../overlays/ask';
import { Button } from '../ui/Button';
import { Progress } from '../ui/Progress';

const DIALOG_CLOSING_MILLISECONDS = 400;

const WORDS = {
  backup: {
    label: 'Save a backup',
    saved: 'Backup saved in that folder',
    ifIncomplete: 'Keep any older backup as well.',
  },
  spreadsheet: {
    label: 'Export',
    saved: 'Spreadsheet saved in that folder',
    ifIncomplete: 'Its last rows say so too.',
  },
};

async function goAheadWithout(kind: FileKind, unread: Gap[]): Promise<boolean> {
  const lack = `this ${kind} would lack some or all of these: ${lostRecordsText(unread)}`;
  const agreed = await ask({
    title: `Save an incomplete ${kind}?`,
    message: `Some records could not be read, so ${lack}.\n\n${WORDS[kind].ifIncomplete}`,
    yes: 'Save anyway',
  });
  // iOS opens the share sheet from the topmost view, and would close it along with the dialog.
  if (agreed && Platform.OS === 'ios')
    await new Promise((resolve) => setTimeout(resolve, DIALOG_CLOSING_MILLISECONDS));
  return agreed;
}

interface Props {
  kind: FileKind;
  /** Resolves to false if the user calls it off. */
  send: (options: SendOptions) => Promise<boolean>;
}

/** The ways to send a file out, with its progress. */
export function SendFileButtons({ kind, send }: Props): ReactElement {
  const form = useForm(() => ({}));
  const isBusy = useIsBusy(form);
  const [progress, setProgress] = useState<number | null>(null);
  const sendTo = (destination: FileDestination): Promise<boolean> =>
    form.submit(async () => {
      const sent = await send({
        destination,
        goAheadWithout: (unread) => goAheadWithout(kind, unread),
        onProgress: setProgress,
      }).finally(() => setProgress(null));
      if (sent && destination === 'folder') showToast(WORDS[kind].saved);
    });
  return (
    <>
      <Button
        look="main"
        label={isBusy ? 'Preparing…' : WORDS[kind].label}
        aria-busy={isBusy}
        onPress={() => sendTo('share')}
      />
      {files.offersFolder && (
        <Button
          look="link"
          label="Save to a folder on this phone"
          onPress={() => sendTo('folder')}
        />
      )}
      {progress !== null && <Progress name={`Preparing the ${kind}`} share={progress} />}
    </>
  );
}
