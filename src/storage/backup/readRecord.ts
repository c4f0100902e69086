// One record of a file, as the current format has it.
import { factsOf } from '../../domain/records/collections';
import { checked } from '../../domain/records/fields';
import { quickCheckFor } from '../../domain/records/quickCheck';
import {
  type Collection,
  type Records,
  recordSchemas,
  schemaOf,
} from '../../domain/records/records';
import { dateIn } from '../../domain/time/days';
import { isRawFields, migrateRecord, type RawFields } from '../migrations';

/** Other tools write a space for the T, or an offset without its colon. */
export const inOneSpelling = (stamp: string): string =>
  stamp.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

/** Tidies `raw` in place, and migrates it. */
function inCurrentFormat(collection: Collection, raw: unknown, version: number): unknown {
  if (!isRawFields(raw)) return raw;
  for (const field in raw) {
    if (raw[field] === null) delete raw[field];
  }
  for (const field of factsOf(collection).stampFields) {
    const value = raw[field];
    if (typeof value === 'string') raw[field] = inOneSpelling(value);
  }
  if (collection === 'symptomEntries' && typeof raw.at === 'string') raw.date ??= dateIn(raw.at);
  return migrateRecord(collection, raw, version);
}

/** For one run of records. The reader throws an InputError that names the field at fault. */
export function recordReader<C extends Collection>(
  collection: C,
  version: number,
): (raw: unknown) => Records[C] {
  const schema = schemaOf(collection);
  const isSound = quickCheckFor(schema);
  return (raw) => {
    const record = inCurrentFormat(collection, raw, version);
    return isSound(record) ? record : checked(schema, record);
  };
}

export const readRecord = <C extends Collection>(
  collection: C,
  raw: unknown,
  version: number,
): Records[C] => recordReader(collection, version)(raw);

/**
 * What `readRecord` gave for these items, without checking them again. Only for monthly
 * collections: their records are flat, so a schema's one change is to drop unknown fields.
 */
export function rereadRecords<C extends Collection>(
  collection: C,
  items: readonly unknown[],
  version: number,
): Records[C][] {
  const knownFields = new Set(Object.keys(recordSchemas[collection].shape));
  return items.map((raw) => {
    const record = inCurrentFormat(collection, raw, version) as RawFields;
    for (const field in record) {
      if (!knownFields.has(field)) delete record[field];
    }
    return record as Records[C];
  });
}
