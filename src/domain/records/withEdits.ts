import { keyOf } from './collections';
import type { Edit } from './edits';
import type { Collection, Diary } from './records';

function withEdit(diary: Diary, { collection, record, removes }: Edit): Diary {
  if (collection === 'settings') return { ...diary, settings: record as Diary['settings'] };
  const held: readonly Edit['record'][] = diary[collection];
  const key = keyOf<Collection>(collection, record);
  const others = held.filter((other) => keyOf<Collection>(collection, other) !== key);
  return { ...diary, [collection]: removes ? others : [...others, record] };
}

/** The records that the diary will hold once these edits are saved, in no particular order. */
export const withEdits = (diary: Diary, edits: readonly Edit[]): Diary =>
  edits.reduce(withEdit, diary);
