// Reads a long stretch of the diary without keeping its months in memory.
import { distinct, groupBy } from '../domain/lists';
import { touches } from '../domain/records/gaps';
import { blankDiary, type Collection, type Diary, type Gap } from '../domain/records/records';
import { type DateRange, monthIn } from '../domain/time/days';
import type { OnProgress } from '../storage/backup/format';
import { pacer } from '../storage/backup/pacer';
import { WHOLE } from '../storage/documents';
import { gapFor } from '../storage/readDocument';
import { diaryStore, inTurn, storage } from './diaryStore';
import { SMALL_COLLECTIONS } from './useDiary';

const isSmall = (collection: Collection): boolean =>
  SMALL_COLLECTIONS.some((small) => small === collection);

function withoutMonths(diary: Diary): Diary {
  const small = SMALL_COLLECTIONS.map((collection) => [collection, diary[collection]]);
  return { ...blankDiary(diary.settings), ...Object.fromEntries(small) };
}

/**
 * Gives `visit` the undated records and then each month, oldest first, as a diary of its own with
 * the crashes that began in it. Takes one turn, so that no save falls between two months.
 * Returns what could not be read.
 */
export const readMonthByMonth = (
  sources: readonly Collection[],
  range: DateRange,
  visit: (records: Diary, month: string | null) => void,
  onProgress?: OnProgress,
): Promise<Gap[]> =>
  inTurn(async () => {
    const base = withoutMonths(diaryStore.getState().diary);
    const wanted = storage()
      .documents()
      .filter(({ collection }) => sources.includes(collection) && !isSmall(collection))
      .filter((name) => touches(gapFor(name), range));
    const documents = groupBy(wanted, ({ shard }) => shard);
    const crashes = groupBy(base.crashes, ({ start }) => monthIn(start));
    const shards = distinct([WHOLE, ...[...documents.keys(), ...crashes.keys()].sort()]);
    const pace = pacer(onProgress);
    const unread: Gap[] = [];
    for (const [index, shard] of shards.entries()) {
      const read = await Promise.all(
        (documents.get(shard) ?? []).map((name) => storage().peek(name)),
      );
      unread.push(...read.filter(({ faults }) => faults.length).map(({ name }) => gapFor(name)));
      const lists = Object.fromEntries(read.map(({ name, records }) => [name.collection, records]));
      visit(
        { ...base, ...lists, crashes: crashes.get(shard) ?? [] },
        shard === WHOLE ? null : shard,
      );
      await pace((index + 1) / shards.length);
    }
    return unread;
  });
