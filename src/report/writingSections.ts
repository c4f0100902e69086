// The user's own words, which appear only when ticked.
import { JOURNAL_KINDS } from '../domain/records/journal';
import { nameFinder } from '../domain/records/libraries';
import type { Diary, JournalEntry } from '../domain/records/records';
import { weekdayDate } from '../domain/time/dateText';
import { dateIn, type DateRange, isWithin, newestFirst, type Stamp } from '../domain/time/days';
import { excerpt } from '../wording/words';
import { html, type Markup } from './markup';
import type { Report } from './request';
import { section } from './table';

const EXCERPT_LENGTH = 600;

const writing = (at: Stamp, about: string, text: string): Markup => html`
  <div class="whole">
    <h3>${weekdayDate(dateIn(at))} · ${about}</h3>
    <p class="typed">${text}</p>
  </div>`;

export const journalIn = (entries: Diary['journalEntries'], range: DateRange): JournalEntry[] =>
  newestFirst(
    entries.filter((entry) => isWithin(dateIn(entry.at), range)),
    (entry) => entry.at,
  ).reverse();

export function journalSection({ period, request }: Report): Markup {
  const blocks = journalIn(period.diary.journalEntries, period.range)
    .filter(({ id }) => !request.leftOut.includes(id))
    .map(({ at, kind, text }) => writing(at, JOURNAL_KINDS[kind], excerpt(text, EXCERPT_LENGTH)));
  return section('Journal excerpts', !blocks.length && 'None are included.', blocks);
}

export function notesSection({ period: { diary, days, crashes }, shows }: Report): Markup {
  const activityName = nameFinder(diary.activityTypes);
  const symptomName = nameFinder(diary.symptomTypes);
  const notes = [
    ...days.flatMap(({ activities, symptoms, sleeps }) => [
      ...(shows('budget') ? activities : []).map(({ time, typeId, note }) => ({
        at: time,
        about: activityName(typeId),
        note,
      })),
      ...(shows('symptoms') ? symptoms : []).map(({ at, typeId, note }) => ({
        at,
        about: symptomName(typeId),
        note,
      })),
      ...(shows('sleep') ? sleeps : []).map(({ wake, note }) => ({
        at: wake,
        about: 'Sleep',
        note,
      })),
    ]),
    ...(shows('crashes') ? crashes : []).map(({ start, notes: note }) => ({
      at: start,
      about: 'Crash',
      note,
    })),
  ].filter(({ note }) => note);
  const blocks = newestFirst(notes, ({ at }) => at)
    .reverse()
    .map(({ at, about, note = '' }) => writing(at, about, note));
  return section('Notes', !blocks.length && 'No notes were written.', blocks);
}
