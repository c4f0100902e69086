import { factsOf, isCollection, type Owner } from '../domain/records/collections';
import type { Collection, Records } from '../domain/records/records';
import { diaryStore, storage } from './diaryStore';

function idsIn<C extends Collection>(
  collection: C,
  record: Records[C],
  owner: Owner,
): readonly string[] {
  const { isContent, refersTo } = factsOf(collection);
  return isContent(record) ? (refersTo[owner]?.(record) ?? []) : [];
}

/**
 * Looks through every month. One that cannot be read might refer to it, so that counts too.
 * Plans are left out: they record nothing that happened.
 */
export async function isReferredTo(owner: Owner, id: string): Promise<boolean> {
  const canRefer = (collection: string): boolean =>
    isCollection(collection) &&
    !factsOf(collection).canBeAhead &&
    owner in factsOf(collection).refersTo;
  if (diaryStore.getState().diary.gaps.some((gap) => canRefer(gap.collection))) return true;
  const names = storage()
    .documents()
    .filter(({ collection }) => canRefer(collection));
  for (const name of names) {
    const { records, faults } = await storage().peek(name);
    if (faults.length) return true;
    if (records.some((record) => idsIn(name.collection, record, owner).includes(id))) return true;
  }
  return false;
}
