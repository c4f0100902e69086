// Turns the text of one large JSON object into its members, with long lists in runs of items.
import { isRawFields } from '../migrations';
import { parseOrUndefined } from '../parts';
import { BACKUP_FORMAT, refuse } from './format';
import { type Segment, Segmenter } from './segments';

export const NOT_A_BACKUP = 'This file is not a backup from this app.';
const DAMAGED = 'This file is cut off or damaged: it is not complete, valid JSON.';

export interface Member {
  key: string;
  /** For a list, the next run of its items. */
  value: unknown;
  /** More of this list follows. */
  continues: boolean;
}

function requireObjectStart(opening: string): void {
  if (opening.startsWith('{')) return;
  const isDamagedBackup = !opening.startsWith('[') && opening.includes(`"${BACKUP_FORMAT}"`);
  refuse(isDamagedBackup ? DAMAGED : NOT_A_BACKUP);
}

const hasItems = (value: unknown): boolean => Array.isArray(value) && value.length > 0;

function memberIn({ json, endsInList }: Segment, previous: Member | undefined): Member {
  const parsed = parseOrUndefined(json);
  if (!isRawFields(parsed)) refuse(DAMAGED);
  const [entry] = Object.entries(parsed);
  // A cut is at a comma, so nothing on one side of it means a stray comma.
  if (!entry) refuse(DAMAGED);
  const [key, value] = entry;
  if ((endsInList || previous?.continues) && !hasItems(value)) refuse(DAMAGED);
  return { key: previous?.continues ? previous.key : key, value, continues: endsInList };
}

/** Yields the members that each piece of text completes. Refuses text that is not whole JSON. */
export async function* membersIn(pieces: AsyncIterable<string>): AsyncGenerator<Member[]> {
  const segmenter = new Segmenter();
  let opening = '';
  let previous: Member | undefined;
  const read = (segment: Segment): Member => (previous = memberIn(segment, previous));
  for await (const text of pieces) {
    opening ||= text.trimStart();
    if (opening) requireObjectStart(opening);
    yield segmenter.add(text).map(read);
  }
  if (!opening) refuse('This file is empty.');
  const last = segmenter.finish();
  const isEmptyObject = !previous && /^\s*\{\s*\}\s*$/.test(last.json);
  if (!isEmptyObject) yield [read(last)];
}
