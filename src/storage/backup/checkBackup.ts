// The first reading of a file: checks all of it, and keeps only its small collections.
import { InputError } from '../../domain/inputError';
import { indexById } from '../../domain/lists';
import { hasOwnActivityLibrary, missingBuiltIns } from '../../domain/records/builtIns';
import { factsOf, keyOf, OWNERS } from '../../domain/records/collections';
import { type Extent, extentOf, mergeExtents, NO_EXTENT } from '../../domain/records/extent';
import { stamp } from '../../domain/records/fields';
import {
  blankDiary,
  type Diary,
  LIST_COLLECTIONS,
  type ListCollection,
  type Records,
  type SymptomEntry,
} from '../../domain/records/records';
import { ReferenceTally } from '../../domain/records/references';
import { backupMembers, isList } from './backupMembers';
import { checkAt } from './faults';
import { type BackupSource, type OnProgress, refuse } from './format';
import type { Member } from './members';
import { inOneSpelling, readRecord, recordReader } from './readRecord';
import { RatingsSeen, requireSound } from './recordRules';
import { readVersion } from './version';

export interface CheckedBackup {
  source: BackupSource;
  version: number;
  exportedAt: string | undefined;
  extent: Extent;
  /** The settings and every collection that is not split by month, with the built-ins added. */
  smallCollections: Diary;
}

class FileCheck {
  private readonly topLevel = new Map<string, unknown>();
  private readonly kept = new Map<ListCollection, Records[ListCollection][]>();
  private readonly keysInList = new Set<string>();
  private readonly references = new ReferenceTally();
  private readonly ratings = new RatingsSeen();
  private extent = NO_EXTENT;

  constructor(private readonly version: number) {}

  take({ key, value, continues }: Member): void {
    const isRunOfItems = Array.isArray(value);
    if (isRunOfItems && isList(key)) this.takeRecords(key, value);
    if (continues) return;
    // Which of the two was meant cannot be known.
    if (isList(key) && this.topLevel.has(key)) refuse(`This backup has two “${key}” lists.`);
    this.topLevel.set(key, isRunOfItems ? [] : value);
    this.keysInList.clear();
  }

  finish(): Omit<CheckedBackup, 'source'> {
    const smallCollections = this.smallCollections();
    for (const collection of LIST_COLLECTIONS) this.requireList(collection);
    for (const owner of OWNERS) {
      for (const record of smallCollections[owner]) this.references.note(owner, record);
      const [id] = this.references.missingFrom(owner);
      if (id) refuse(`This backup refers to ${id}, which is missing from its “${owner}”.`);
    }
    this.ratings.requireOnScale(indexById(smallCollections.symptomTypes));
    const exportedAt = stamp.safeParse(inOneSpelling(`${this.topLevel.get('exportedAt')}`)).data;
    return { version: this.version, exportedAt, extent: this.extent, smallCollections };
  }

  private takeRecords(collection: ListCollection, items: readonly unknown[]): void {
    const reader = recordReader(collection, this.version);
    const records = items.map((raw) => this.checkRecord(collection, () => reader(raw)));
    this.extent = mergeExtents(this.extent, extentOf(collection, records));
    if (factsOf(collection).storedAs === 'monthly') return;
    this.kept.set(collection, (this.kept.get(collection) ?? []).concat(records));
  }

  private checkRecord(
    collection: ListCollection,
    readOne: () => Records[ListCollection],
  ): Records[ListCollection] {
    const number = this.keysInList.size + 1;
    const record = checkAt(collection, number, () => {
      const read = readOne();
      const key = keyOf(collection, read);
      if (this.keysInList.has(key)) throw new InputError({ '': `${key} appears twice.` });
      this.keysInList.add(key);
      requireSound(collection, read);
      return read;
    });
    this.references.note(collection, record);
    if (collection === 'symptomEntries') this.ratings.note(record as SymptomEntry, number);
    return record;
  }

  private requireList(collection: ListCollection): void {
    const list = this.topLevel.get(collection);
    if (list === undefined && !factsOf(collection).requiredInBackup) return;
    if (!Array.isArray(list)) refuse(`This backup has no “${collection}” list.`);
  }

  private smallCollections(): Diary {
    const settings = checkAt('settings', null, () =>
      readRecord('settings', this.topLevel.get('settings'), this.version),
    );
    const diary: Diary = {
      ...blankDiary({ ...settings, onboarded: true }),
      ...Object.fromEntries(this.kept),
    };
    const added = missingBuiltIns(diary);
    // Format 1 files are often made by hand, with only the activities that they use.
    const isLibraryWhole = this.version > 1 && hasOwnActivityLibrary(diary);
    return {
      ...diary,
      activityTypes: [...diary.activityTypes, ...(isLibraryWhole ? [] : added.activityTypes)],
      symptomTypes: [...diary.symptomTypes, ...added.symptomTypes],
    };
  }
}

/** Changes nothing. Throws an InputError that names what is wrong with the file. */
export async function checkBackup(
  source: BackupSource,
  onProgress?: OnProgress,
): Promise<CheckedBackup> {
  const check = new FileCheck(await readVersion(source, onProgress));
  for await (const members of backupMembers(source, onProgress)) {
    for (const member of members) check.take(member);
  }
  return { source, ...check.finish() };
}
