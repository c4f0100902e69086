// Which journal entries and notes may go out. The ticks are never saved, and each kind of file has
// its own, since a spreadsheet holds more of a long entry than a PDF.
import { create } from 'zustand';

import type { Diary, Gap } from '../domain/records/records';
import {
  type Writing,
  WRITING_SOURCES,
  writingIn,
  type WritingKind,
  type WritingScope,
} from '../report/privateWriting';
import { diaryStore } from './diaryStore';
import { readMonthByMonth } from './monthByMonth';

type Output = WritingScope['output'];
type Ticks = Record<WritingKind, ReadonlyMap<string, Writing>>;

const NONE: Ticks = { journal: new Map(), notes: new Map() };
const ticks = create<Record<Output, Ticks>>(() => ({ pdf: NONE, spreadsheet: NONE }));

export const useTicked = (output: Output, kind: WritingKind): Ticks[WritingKind] =>
  ticks((state) => state[output][kind]);

export function tickedKeys(output: Output): string[] {
  const { journal, notes } = ticks.getState()[output];
  return [...journal.keys(), ...notes.keys()];
}

export function setTicked(
  output: Output,
  kind: WritingKind,
  writings: readonly Writing[],
  isTicked: boolean,
): void {
  const before = ticks.getState()[output];
  const ticked = new Map(before[kind]);
  for (const writing of writings) {
    if (isTicked) ticked.set(writing.key, writing);
    else ticked.delete(writing.key);
  }
  ticks.setState({ [output]: { ...before, [kind]: ticked } });
}

export const clearTicks = (): void => ticks.setState(ticks.getInitialState());

export interface OfferedWriting {
  /** Newest first. */
  writings: Writing[];
  unread: Gap[];
}

export async function readWriting(kind: WritingKind, scope: WritingScope): Promise<OfferedWriting> {
  const today = diaryStore.getState().latestDate;
  const writings: Writing[] = [];
  const collect = (month: Diary): void =>
    void writings.push(...writingIn(month, kind, scope, today));
  const unread = await readMonthByMonth(WRITING_SOURCES[kind], scope.range, collect);
  return { writings: writings.reverse(), unread };
}
