// The user's own words, which appear only when ticked.
import { weekdayDate } from '../domain/time/dateText';
import { dateIn } from '../domain/time/days';
import { isolated } from './markup';
import type { Block, Section } from './pagination';
import { tickedWriting, type Writing, type WritingKind } from './privateWriting';
import type { Report } from './request';
import { writingBlock } from './writingBlock';

const block = ({ at, about, text }: Writing): Block =>
  writingBlock(`${weekdayDate(dateIn(at))} · ${isolated(about)}`, text);

/** The journal excerpts and notes that this report prints. */
export function printedWriting({ period, request }: Report): Record<WritingKind, Writing[]> {
  const scope = { output: 'pdf', range: period.range, sections: request.sections } as const;
  return tickedWriting(period.diary, scope, new Set(request.ticked), period.today);
}

export function writingSections(report: Report): Section[] {
  const { journal, notes } = printedWriting(report);
  return [
    { title: 'Journal excerpts', blocks: journal.map(block) },
    { title: 'Notes', blocks: notes.map(block) },
  ].filter(({ blocks }) => blocks.length);
}
