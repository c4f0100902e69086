import uuid from 'react-native-uuid';

import type { Collection, Records } from './records';

/** One change to one record. The edits of an action are saved together or not at all. */
export interface Edit<C extends Collection = Collection> {
  collection: C;
  record: Records[C];
  removes: boolean;
  /** Made by the app itself, so it does not count as the user entering something. */
  isUpkeep?: boolean;
}

/** Adds a record, or replaces the one with the same key. */
export const put = <C extends Collection>(collection: C, record: Records[C]): Edit => ({
  collection,
  record,
  removes: false,
});

export const remove = <C extends Collection>(collection: C, record: Records[C]): Edit => ({
  collection,
  record,
  removes: true,
});

export const freshId = (): string => uuid.v4();
