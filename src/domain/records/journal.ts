import { freshId } from './edits';
import type { JournalDraft } from './records';

export const JOURNAL_KINDS = { journal: 'Journal', gratitude: 'Gratitude' };

/** Format 1 had one draft of a new entry, with this as its whole id. */
const NEW = 'new';

export const newDraftId = (): string => `${NEW}:${freshId()}`;

/** Any other draft holds changes to the entry that has its id. */
export const isNewDraft = ({ id }: Pick<JournalDraft, 'id'>): boolean => id.split(':')[0] === NEW;

/** A draft is worth keeping if it has text, and is not just what was saved. */
export function holdsChanges(draft: JournalDraft, saved?: JournalDraft): boolean {
  if (!draft.text.trim()) return false;
  if (!saved) return true;
  const wasMoved = draft.at !== undefined && draft.at !== saved.at;
  return (
    wasMoved || draft.text !== saved.text || draft.kind !== saved.kind || draft.mood !== saved.mood
  );
}
