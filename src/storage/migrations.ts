// Numbered changes of format, for stored parts and backup files alike. A record is migrated as it
// is read and stored anew with its next save, so a migration has no write that could be cut short.
import type { Collection } from '../domain/records/records';

export type RawFields = Record<string, unknown>;
export type Migration = {
  [Subject in Collection | 'catalogue']?: (fields: RawFields) => RawFields;
};

/** Each step turns the format before it into its own number. A released step never changes. */
export const MIGRATIONS: Record<number, Migration> = {
  2: {
    catalogue: ({ excused, ...catalogue }) => ({ ...catalogue, acknowledged: excused }),
    settings: ({ exactAlarmHintDismissed: _dropped, ...settings }) => settings,
  },
};

export const FIRST_FORMAT = 1;
export const CURRENT_FORMAT = Math.max(...Object.keys(MIGRATIONS).map(Number));

export const isRawFields = (value: unknown): value is RawFields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Anything that is not a record is returned as it is, for its schema to refuse. */
export function migrateRecord(subject: keyof Migration, raw: unknown, fromFormat: number): unknown {
  if (!isRawFields(raw)) return raw;
  let fields = raw;
  for (let format = fromFormat + 1; format <= CURRENT_FORMAT; format += 1) {
    fields = MIGRATIONS[format]?.[subject]?.(fields) ?? fields;
  }
  return fields;
}
