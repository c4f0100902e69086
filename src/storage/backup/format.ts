// What the writer and the reader of a backup file agree on.
import { InputError } from '../../domain/inputError';

export const BACKUP_FORMAT = 'fatigue-diary';

/** About twice all that Android lets the app store, and over a century of a busy diary. */
const LIMIT_MB = 500;
export const SIZE_LIMIT = LIMIT_MB * 1024 * 1024;
export const SIZE_LIMIT_TEXT = `${LIMIT_MB} MB`;

/** A file that can be read from its start more than once, a little at a time. */
export interface BackupSource {
  size: number;
  chunks(): AsyncIterable<Uint8Array>;
}

/** Told the share of the work that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

export function refuse(message: string): never {
  throw new InputError({ file: message });
}
