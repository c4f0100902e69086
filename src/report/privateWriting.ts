// The user's own words. The list that they tick, the PDF and the spreadsheet all take them from here.
import { datesTouched } from '../domain/records/crashes';
import { JOURNAL_KINDS } from '../domain/records/journal';
import { nameFinder } from '../domain/records/libraries';
import type { Diary } from '../domain/records/records';
import type { ReportChoices } from '../domain/records/settings';
import {
  dateIn,
  type DateKey,
  type DateRange,
  newestFirst,
  overlaps,
  type Stamp,
} from '../domain/time/days';
import { excerpt } from '../wording/words';

const EXCERPT_LENGTH = 600;

export const WRITING_SOURCES = {
  journal: ['journalEntries'],
  notes: ['activityEntries', 'symptomEntries', 'sleepEntries', 'crashes'],
} as const;

export type WritingKind = keyof typeof WRITING_SOURCES;
type WritingSource = (typeof WRITING_SOURCES)[WritingKind][number];

export interface Writing {
  key: string;
  at: Stamp;
  /** The days of its entry. Only a crash has more than one. */
  dates: DateRange;
  about: string;
  /** Exactly what goes out. */
  text: string;
  /** The section of the PDF that a note leaves with. */
  section?: ReportChoices['sections'][number];
}

/** What a file covers. A PDF has sections, and prints only the start of a long journal entry. */
export type WritingScope =
  | { output: 'pdf'; range: DateRange; sections: ReportChoices['sections'] }
  | { output: 'spreadsheet'; range: DateRange };

export const writingKey = (source: WritingSource, id: string): string => `${source}/${id}`;

export function isInScope({ dates, section }: Writing, scope: WritingScope): boolean {
  if (!overlaps(dates, scope.range)) return false;
  return scope.output === 'spreadsheet' || !section || scope.sections.includes(section);
}

const onDay = (date: DateKey): DateRange => ({ from: date, to: date });

const journalOf = (diary: Diary, { output }: WritingScope): Writing[] =>
  diary.journalEntries.map(({ id, at, kind, text }) => ({
    key: writingKey('journalEntries', id),
    at,
    dates: onDay(dateIn(at)),
    about: JOURNAL_KINDS[kind],
    text: output === 'pdf' ? excerpt(text, EXCERPT_LENGTH) : text,
  }));

function notesOf(diary: Diary, today: DateKey): Writing[] {
  const activityName = nameFinder(diary.activityTypes);
  const symptomName = nameFinder(diary.symptomTypes);
  const notes: Writing[] = [];
  for (const { id, time: at, date, typeId, note: text } of diary.activityEntries) {
    if (!text) continue;
    const key = writingKey('activityEntries', id);
    notes.push({
      key,
      at,
      dates: onDay(date),
      about: activityName(typeId),
      text,
      section: 'budget',
    });
  }
  for (const { id, at, date, typeId, note: text } of diary.symptomEntries) {
    if (!text) continue;
    const key = writingKey('symptomEntries', id);
    notes.push({
      key,
      at,
      dates: onDay(date),
      about: symptomName(typeId),
      text,
      section: 'symptoms',
    });
  }
  for (const { id, wake: at, note: text } of diary.sleepEntries) {
    if (!text) continue;
    const key = writingKey('sleepEntries', id);
    notes.push({ key, at, dates: onDay(dateIn(at)), about: 'Sleep', text, section: 'sleep' });
  }
  for (const crash of diary.crashes) {
    const { id, start: at, notes: text } = crash;
    if (!text) continue;
    const key = writingKey('crashes', id);
    notes.push({
      key,
      at,
      dates: datesTouched(crash, today),
      about: 'Crash',
      text,
      section: 'crashes',
    });
  }
  return notes;
}

/** All that could be ticked, oldest first. */
export function writingIn(
  diary: Diary,
  kind: WritingKind,
  scope: WritingScope,
  today: DateKey,
): Writing[] {
  const all = kind === 'journal' ? journalOf(diary, scope) : notesOf(diary, today);
  const offered = all.filter((writing) => isInScope(writing, scope));
  return newestFirst(offered, ({ at }) => at).reverse();
}

/** All that goes out, oldest first. */
export function tickedWriting(
  diary: Diary,
  scope: WritingScope,
  ticked: ReadonlySet<string>,
  today: DateKey,
): Record<WritingKind, Writing[]> {
  const tickedIn = (kind: WritingKind): Writing[] =>
    ticked.size ? writingIn(diary, kind, scope, today).filter(({ key }) => ticked.has(key)) : [];
  return { journal: tickedIn('journal'), notes: tickedIn('notes') };
}
