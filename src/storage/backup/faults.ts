import { InputError } from '../../domain/inputError';
import type { Collection } from '../../domain/records/records';
import { refuse } from './format';

/** Runs a check on a record, and says where in the file it failed. Records count from 1. */
export function checkAt<T>(collection: Collection, number: number | null, check: () => T): T {
  try {
    return check();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    const [field, message] = Object.entries(error.fields)[0] ?? [];
    const recordPart = number === null ? '' : `, record ${number}`;
    const fieldPart = field ? `, field “${field}”` : '';
    return refuse(
      `This backup has a fault in “${collection}”${recordPart}${fieldPart}. ${message}`,
    );
  }
}
