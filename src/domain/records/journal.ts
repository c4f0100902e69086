export const JOURNAL_KINDS = { journal: 'Journal', gratitude: 'Gratitude' };

/** The id of the draft of an entry that has never been saved. */
export const NEW_DRAFT = 'new';
