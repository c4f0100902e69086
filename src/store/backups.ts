// Saving a backup file, and restoring one.
import { Failure } from '../domain/failures';
import type { Extent } from '../domain/records/extent';
import type { Gap } from '../domain/records/records';
import { dateAt, stampAt } from '../domain/time/days';
import { files } from '../files/files';
import type { OutgoingFile, PickedFile } from '../files/types';
import { batchesOf } from '../storage/backup/batches';
import { checkBackup, type CheckedBackup } from '../storage/backup/checkBackup';
import { type BackupSource, type OnProgress, refuse } from '../storage/backup/format';
import { writeBackup } from '../storage/backup/writeBackup';
import { inTurn, storage } from './diaryStore';
import { sendFile, type SendOptions } from './sendFile';
import { changeSettings } from './settings';
import { restore } from './wholeDiary';

const NOT_READ = 'This file could not be read.';

async function notePrepared(now: number): Promise<void> {
  try {
    await changeSettings({ backupPreparedAt: stampAt(now) });
  } catch (error) {
    // The file is out. A store too full or damaged to note that must not cast doubt on it.
    if (!(error instanceof Failure)) throw error;
  }
}

/** False if the user called it off. */
export async function saveBackup(options: SendOptions): Promise<boolean> {
  const now = Date.now();
  const fileName = `Fatigue diary backup ${dateAt(now)}.json`;
  const { onProgress } = options;
  // One turn for the whole diary, so that no save falls between two of its months.
  const fill = (append: OutgoingFile['append']): Promise<Gap[]> =>
    inTurn(() => writeBackup(storage(), { exportedAt: stampAt(now), append, onProgress }));
  const sent = await sendFile('backup', fileName, fill, options);
  if (sent) await notePrepared(now);
  return sent;
}

interface RestoreOptions {
  /** Asked once the file has passed its check, with the records that it is known to lack. */
  goAheadWith: (incoming: Extent, gaps: readonly Gap[]) => Promise<boolean>;
  onChecking?: OnProgress;
  onRestoring?: OnProgress;
}

const sourceOf = (file: PickedFile): BackupSource => ({
  size: file.size,
  async *chunks() {
    try {
      yield* file.chunks();
    } catch {
      refuse(NOT_READ);
    }
  },
});

/** A file records the backup before itself, but a restored diary's latest is that file. */
function asLatestBackup(backup: CheckedBackup): CheckedBackup {
  const { smallCollections, exportedAt } = backup;
  if (!exportedAt) return backup;
  const settings = { ...smallCollections.settings, backupPreparedAt: exportedAt };
  return { ...backup, smallCollections: { ...smallCollections, settings } };
}

/** Restores a file that the user picks, and says how much it held. Null if they call it off. */
export async function restoreBackup(options: RestoreOptions): Promise<Extent | null> {
  const file = await files.pickBackup().catch(() => refuse(NOT_READ));
  if (!file) return null;
  try {
    const backup = await checkBackup(sourceOf(file), options.onChecking);
    if (!(await options.goAheadWith(backup.extent, backup.smallCollections.gaps))) return null;
    options.onRestoring?.(0);
    await restore(batchesOf(asLatestBackup(backup), options.onRestoring));
    return backup.extent;
  } finally {
    file.discard();
  }
}
