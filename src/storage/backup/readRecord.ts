// One record of a file, as the current format has it.
import { factsOf } from '../../domain/records/collections';
import { checked } from '../../domain/records/fields';
import { type Collection, type Records, schemaOf } from '../../domain/records/records';
import { dateIn } from '../../domain/time/days';
import { isRawFields, migrateRecord } from '../migrations';

/** Other tools write a space for the T, or an offset without its colon. */
export const inOneSpelling = (stamp: string): string =>
  stamp.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

/** Tidies `raw` in place. Throws an InputError that names the field at fault. */
export function readRecord<C extends Collection>(
  collection: C,
  raw: unknown,
  version: number,
): Records[C] {
  if (!isRawFields(raw)) return checked(schemaOf(collection), raw);
  for (const field in raw) {
    if (raw[field] === null) delete raw[field];
  }
  for (const field of factsOf(collection).stampFields) {
    const value = raw[field];
    if (typeof value === 'string') raw[field] = inOneSpelling(value);
  }
  if (collection === 'symptomEntries' && typeof raw.at === 'string') raw.date ??= dateIn(raw.at);
  return checked(schemaOf(collection), migrateRecord(collection, raw, version));
}
