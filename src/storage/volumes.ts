// Restore and Put back. The store holds at most two diaries: the present one, and one on the shelf.
import { Failure, SaveFailure } from '../domain/failures';
import { type Extent, extentOf, mergeExtents, NO_EXTENT } from '../domain/records/extent';
import { type Catalogue, documentsIn, readShelf, writeShelf } from './catalogue';
import { DiaryStorage } from './diaryStorage';
import { readDocument } from './readDocument';
import type { DeviceStorage } from './types';
import { type RecordBatches, writeVolume } from './writeVolume';

export interface VolumeContents {
  extent: Extent;
  /** False if some of it could not be read, and so was not counted. */
  isWhole: boolean;
}

const UNREAD: VolumeContents = { extent: NO_EXTENT, isWhole: false };

export const holdsSomething = ({ extent, isWhole }: VolumeContents): boolean =>
  extent.entries > 0 || !isWhole;

async function contentsOf(
  device: DeviceStorage,
  catalogue: Catalogue | null,
  isEnough: (soFar: VolumeContents) => boolean = () => false,
): Promise<VolumeContents> {
  if (!catalogue) return UNREAD;
  const contents = { extent: NO_EXTENT, isWhole: true };
  for (const name of documentsIn(catalogue)) {
    const { records, faults } = await readDocument(device, catalogue, name);
    contents.extent = mergeExtents(contents.extent, extentOf(name.collection, records));
    if (faults.length) contents.isWhole = false;
    if (isEnough(contents)) break;
  }
  return contents;
}

/** Whether a restore leaves the shelf as it is, and so erases the present diary. */
async function keepsShelf({ device, catalogue }: DiaryStorage): Promise<boolean> {
  if (!catalogue.replaced) return false;
  const shelf = await readShelf(device, catalogue.replaced);
  if (!holdsSomething(await contentsOf(device, shelf, holdsSomething))) return false;
  // An untouched diary is only a copy of its file.
  if (catalogue.untouched) return true;
  return !holdsSomething(await contentsOf(device, catalogue, holdsSomething));
}

export interface RestoreOutlook {
  present: VolumeContents;
  shelved: VolumeContents | null;
  /** The diary that Put back would return afterwards. The other is erased. */
  keeps: 'present' | 'shelved';
}

export async function restoreOutlook(storage: DiaryStorage): Promise<RestoreOutlook> {
  return {
    present: await contentsOf(storage.device, storage.catalogue),
    shelved: await shelvedContents(storage),
    keeps: (await keepsShelf(storage)) ? 'shelved' : 'present',
  };
}

export async function shelvedContents({
  device,
  catalogue,
}: DiaryStorage): Promise<VolumeContents | null> {
  if (!catalogue.replaced) return null;
  return contentsOf(device, await readShelf(device, catalogue.replaced));
}

/** Returns the shelved volume, if there was anything to shelve. */
async function shelve({ committer, catalogue }: DiaryStorage): Promise<string | undefined> {
  if (!documentsIn(catalogue).length) return undefined;
  await writeShelf(committer.store, catalogue);
  return catalogue.volume;
}

async function switchTo(
  { device, committer, catalogue }: DiaryStorage,
  target: Catalogue,
): Promise<DiaryStorage> {
  const revision = await committer.nextRevision();
  const next = { ...target, revision, keptAside: catalogue.keptAside };
  await committer.commit(next);
  return new DiaryStorage(device, next);
}

/** All or nothing: the new diary is written beside the old one before it takes over. */
export async function replaceDiary(
  storage: DiaryStorage,
  batches: RecordBatches,
): Promise<DiaryStorage> {
  const target = await writeVolume(storage, batches);
  const replaced = (await keepsShelf(storage)) ? storage.catalogue.replaced : await shelve(storage);
  return switchTo(storage, { ...target, replaced, untouched: true });
}

/** Swaps the two diaries, so that neither is lost. */
export async function putBackDiary(storage: DiaryStorage): Promise<DiaryStorage> {
  const { device, committer, catalogue } = storage;
  const shelf = catalogue.replaced ? await readShelf(device, catalogue.replaced) : null;
  if (!shelf) throw new Failure('The replaced diary could not be read. This one is unchanged.');

  try {
    // Waits for the last save's tidying, which would sweep away the new shelf.
    await committer.nextRevision();
    return await switchTo(storage, { ...shelf, replaced: await shelve(storage) });
  } catch (error) {
    if (!(error instanceof SaveFailure)) throw error;
    throw new Failure("Couldn't put it back. Both diaries are unchanged, so try again.");
  }
}
