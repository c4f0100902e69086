import { CURRENT_FORMAT, FIRST_FORMAT } from '../migrations';
import { fileText } from './fileText';
import { BACKUP_FORMAT, type BackupSource, type OnProgress, refuse } from './format';
import { membersIn, NOT_A_BACKUP } from './members';

/** Reads only as far as the name and version, which come first unless the keys were reordered. */
export async function readVersion(source: BackupSource, onProgress?: OnProgress): Promise<number> {
  let format: unknown;
  let version: unknown;
  for await (const members of membersIn(fileText(source, onProgress))) {
    for (const { key, value } of members) {
      if (key === 'format') format = value;
      if (key === 'version') version = value;
    }
    if (format !== undefined && version !== undefined) break;
  }
  if (format !== BACKUP_FORMAT) refuse(NOT_A_BACKUP);
  if (typeof version === 'number' && version > CURRENT_FORMAT)
    refuse('This backup comes from a newer version of the app. Update the app, then try again.');
  if (typeof version !== 'number' || !Number.isInteger(version) || version < FIRST_FORMAT)
    refuse('This backup has no version number that the app knows.');
  return version;
}
