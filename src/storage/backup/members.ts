// Turns the text of one large JSON object into its members, and its lists into their items.
import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';

import { BACKUP_FORMAT, refuse } from './format';

export const NOT_A_BACKUP = 'This file is not a backup from this app.';
const OPENING_CHARACTERS = 4096;

export interface Member {
  key: string;
  value: unknown;
  /** One item of the list under `key`. The list itself follows its items, emptied. */
  isItem: boolean;
}

function refuseUnparsed(opening: string): never {
  if (!opening) refuse('This file is empty.');
  if (opening.startsWith('{') || opening.includes(`"${BACKUP_FORMAT}"`))
    refuse('This file is cut off or damaged: it is not complete, valid JSON.');
  refuse(NOT_A_BACKUP);
}

/** Yields the members that each piece of text completes. Refuses text that is not whole JSON. */
export async function* membersIn(pieces: AsyncIterable<string>): AsyncGenerator<Member[]> {
  const parser = new JSONParser({
    paths: ['$.*', '$.*.*'],
    keepStack: false,
    stringBufferSize: 64 * 1024,
  });
  const found: Member[] = [];
  parser.onValue = ({ key, value, parent, stack }) => {
    const listKey = stack[1]?.key;
    if (stack.length === 1 && typeof key === 'string') {
      found.push({ key, value, isItem: false });
    } else if (typeof listKey === 'string' && Array.isArray(parent)) {
      found.push({ key: listKey, value, isItem: true });
      // Otherwise the parser would hold every item until the list ends.
      parent.pop();
    }
  };

  let opening = '';
  for await (const text of pieces) {
    if (opening.length < OPENING_CHARACTERS) opening = (opening + text).trimStart();
    try {
      parser.write(text);
    } catch (error) {
      if (error instanceof TokenizerError || error instanceof TokenParserError)
        refuseUnparsed(opening);
      throw error;
    }
    yield found.splice(0);
  }
  if (!parser.isEnded) refuseUnparsed(opening);
}
