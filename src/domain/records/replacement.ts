import { keyOf } from './collections';
import { type Edit, put, remove } from './edits';
import type { Collection, Records } from './records';

/** The edits that turn one list of records into another. An unchanged record is the same object. */
export function replacementEdits<C extends Collection>(
  collection: C,
  before: readonly Records[C][],
  after: readonly Records[C][],
): Edit[] {
  const keptKeys = new Set(after.map((record) => keyOf(collection, record)));
  const unchanged = new Set(before);
  return [
    ...before
      .filter((record) => !keptKeys.has(keyOf(collection, record)))
      .map((record) => remove(collection, record)),
    ...after.filter((record) => !unchanged.has(record)).map((record) => put(collection, record)),
  ];
}
