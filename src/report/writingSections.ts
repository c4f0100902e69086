// The user's own words, which appear only when ticked.
import { weekdayDate } from '../domain/time/dateText';
import { dateIn } from '../domain/time/days';
import { html, type Markup } from './markup';
import { tickedWriting, type Writing, type WritingKind } from './privateWriting';
import type { Report } from './request';
import { section } from './table';

const block = ({ at, about, text }: Writing): Markup => html`
  <div class="whole">
    <h3>${weekdayDate(dateIn(at))} · ${about}</h3>
    <p class="typed">${text}</p>
  </div>`;

/** The journal excerpts and notes that this report prints. */
export function printedWriting({ period, request }: Report): Record<WritingKind, Writing[]> {
  const scope = { output: 'pdf', range: period.range, sections: request.sections } as const;
  return tickedWriting(period.diary, scope, new Set(request.ticked), period.today);
}

export function writingSections(report: Report): Markup[] {
  const { journal, notes } = printedWriting(report);
  return [
    ...(journal.length ? [section('Journal excerpts', false, journal.map(block))] : []),
    ...(notes.length ? [section('Notes', false, notes.map(block))] : []),
  ];
}
