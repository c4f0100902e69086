// Writes a file piece by piece, and hands it over or deletes it.
import { Failure } from '../domain/failures';
import type { Gap } from '../domain/records/records';
import { failingAs } from '../files/failingAs';
import { files } from '../files/files';
import type { FileDestination, FileKind, OutgoingFile } from '../files/types';
import type { OnProgress } from '../storage/backup/format';

export interface SendOptions {
  destination: FileDestination;
  /** Asked before anything leaves the app, if part of the diary could not be read. */
  goAheadWithout: (unread: Gap[]) => Promise<boolean>;
  onProgress?: OnProgress;
}

/** `fill` returns what it could not read. False if the user called it off. */
export async function sendFile(
  kind: FileKind,
  fileName: string,
  fill: (append: OutgoingFile['append']) => Promise<Gap[]>,
  { destination, goAheadWithout }: SendOptions,
): Promise<boolean> {
  const notWritten = `Couldn't write the ${kind}. Check that the phone has free space.`;
  const notSent = `Couldn't hand over the ${kind} — try again`;
  const file = await failingAs(notWritten, () => files.startFile(kind, fileName));
  let sent = false;
  try {
    const unread = await fill((bytes) => {
      try {
        file.append(bytes);
      } catch {
        throw new Failure(notWritten);
      }
    });
    if (unread.length && !(await goAheadWithout(unread))) return false;
    sent = await failingAs(notSent, () => file.send(destination));
    return sent;
  } finally {
    if (!sent) file.discard();
  }
}
