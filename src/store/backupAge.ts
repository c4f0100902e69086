// Whether much of the diary is in no backup. Worked out only when the menu is opened.
import { compareText } from '../domain/lists';
import { extentOf } from '../domain/records/extent';
import { dateIn, monthIn } from '../domain/time/days';
import { WHOLE } from '../storage/documents';
import { diaryStore, inTurn, storage } from './diaryStore';

export const DAYS_WITHOUT_BACKUP = 30;

/** Reads the newest months first, and stops as soon as it knows. */
async function hasManyDaysAfter(backedUpTo: string): Promise<boolean> {
  const names = storage()
    .documents()
    .filter(({ shard }) => shard !== WHOLE && shard >= monthIn(backedUpTo))
    .sort((a, b) => compareText(b.shard, a.shard));
  const days = new Set<string>();
  for (const name of names) {
    const { records } = await inTurn(() => storage().peek(name));
    for (const record of records) {
      const date = extentOf(name.collection, [record]).range?.from;
      if (date && date > backedUpTo) days.add(date);
    }
    if (days.size > DAYS_WITHOUT_BACKUP) return true;
  }
  return false;
}

let lastAsked: { question: string; answer: Promise<boolean> } | undefined;

/** Counts only days that have entries, so time away from the app never brings the line up. */
export function isBackupBehind(): Promise<boolean> {
  const { diary, today, volume } = diaryStore.getState();
  const preparedAt = diary.settings.backupPreparedAt;
  // A time in the future came from a wrong clock, and says nothing about which days the file holds.
  const isCredible = preparedAt !== undefined && Date.parse(preparedAt) <= Date.now();
  const backedUpTo = isCredible ? dateIn(preparedAt) : '';
  const question = `${volume} ${today} ${backedUpTo}`;
  if (lastAsked?.question !== question)
    lastAsked = { question, answer: hasManyDaysAfter(backedUpTo) };
  return lastAsked.answer;
}
