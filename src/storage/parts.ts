// A document is stored as one or more parts: JSON arrays with one record on each line.
import { quickCheckFor } from '../domain/records/quickCheck';
import { type Collection, type Records, schemaOf } from '../domain/records/records';
import { CURRENT_FORMAT, migrateRecord } from './migrations';

/** At three UTF-8 bytes a character, a part stays under 512 KB. */
const PART_CHARACTERS = 170_000;

// Records never change in memory, so each is serialised once however often its month is saved.
const lines = new WeakMap<object, string>();

export function encodeParts(records: readonly object[]): string[] {
  const parts: string[][] = [];
  let room = 0;
  for (const record of records) {
    const line = lines.get(record) ?? JSON.stringify(record);
    lines.set(record, line);
    if (line.length > room) {
      parts.push([]);
      room = PART_CHARACTERS;
    }
    parts.at(-1)?.push(line);
    room -= line.length + 2;
  }
  return parts.map((part) => `[\n${part.join(',\n')}\n]`);
}

export function parseOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export interface DecodedPart<C extends Collection = Collection> {
  records: Records[C][];
  damaged: boolean;
}

/** Every record that can be read. A bad one costs only its own line. */
export function decodePart<C extends Collection>(
  collection: C,
  text: string,
  format = CURRENT_FORMAT,
): DecodedPart<C> {
  const whole = parseOrUndefined(text);
  const found: unknown[] = Array.isArray(whole)
    ? whole
    : text.split('\n').map((line) => parseOrUndefined(line.replace(/,$/, '')));
  const schema = schemaOf(collection);
  const isSound = quickCheckFor(schema);
  const records: Records[C][] = [];
  for (const candidate of found) {
    const raw = migrateRecord(collection, candidate, format);
    const record = isSound(raw) ? raw : schema.safeParse(raw).data;
    if (record) records.push(record);
  }
  return { records, damaged: found !== whole || !found.length || records.length < found.length };
}
