// The stored diary, and the documents of it that are in memory. Callers run one call at a time.
import { keyOf } from '../domain/collections';
import { type Edit, put, remove } from '../domain/edits';
import { checked } from '../domain/fields';
import {
  blankDiary,
  type Collection,
  COLLECTIONS,
  type Diary,
  type Gap,
  type Records,
  schemaOf,
} from '../domain/records';
import { FIRST_RUN_SETTINGS } from '../domain/settings';
import {
  type Catalogue,
  documentsIn,
  keysIn,
  partKey,
  partNamer,
  partsOf,
  setParts,
  volumeOf,
  writeCatalogue,
} from './catalogue';
import { type DocumentName, nameText, shardOf, WHOLE } from './documents';
import { encodeParts } from './parts';
import {
  type Fault,
  gapFor,
  type LoadedDocument,
  readDocument,
  withoutRepeats,
} from './readDocument';
import type { KeyValueStore } from './types';

const ignore = (): void => undefined;

/** A save does not wait for its own tidying, but the next write does. */
let tidying = Promise.resolve();

export class DiaryStorage {
  private readonly loaded = new Map<string, LoadedDocument>();
  private changed = new Set<Collection>();
  private attempts: number;
  private swept = false;
  /** The kind of the first fault found that the user has not been told of. */
  untoldFault: Fault['kind'] | null = null;

  constructor(
    readonly store: KeyValueStore,
    public catalogue: Catalogue,
  ) {
    this.attempts = catalogue.revision;
  }

  has(name: DocumentName): boolean {
    return this.loaded.has(nameText(name)) || !partsOf(this.catalogue, name).length;
  }

  /** The months in which a collection has records. */
  monthsOf(collection: Collection): string[] {
    return Object.keys(this.catalogue.documents[collection] ?? {});
  }

  async load(names: readonly DocumentName[]): Promise<void> {
    const wanted = new Map(
      names.filter((name) => !this.has(name)).map((name) => [nameText(name), name]),
    );
    const documents = await Promise.all([...wanted.values()].map((name) => this.read(name)));
    for (const document of documents) this.remember(document);
  }

  /** Brings a diary up to date with what was loaded or saved since the last call. */
  refresh(diary: Diary): Diary {
    const changed = this.changed;
    this.changed = new Set();
    return changed.size ? { ...diary, ...listsIn([...this.loaded.values()], changed) } : diary;
  }

  documents(): DocumentName[] {
    return documentsIn(this.catalogue);
  }

  /** Reads a document without keeping it in memory. */
  async peek(name: DocumentName): Promise<LoadedDocument> {
    return this.loaded.get(nameText(name)) ?? readDocument(this.store, this.catalogue, name);
  }

  /** Reads collections through without keeping them in memory. */
  async readAll(collections?: readonly Collection[]): Promise<Diary> {
    const documents: LoadedDocument[] = [];
    for (const name of documentsIn(this.catalogue)) {
      if (collections && !collections.includes(name.collection)) continue;
      const document = this.loaded.get(nameText(name)) ?? (await this.read(name));
      if (document.faults.length) this.remember(document);
      documents.push(document);
    }
    return { ...blankDiary(FIRST_RUN_SETTINGS), ...listsIn(documents, new Set(COLLECTIONS)) };
  }

  /** Saves all of the edits or none. Returns the edits that would undo them. */
  async save(edits: readonly Edit[], excusing?: readonly DocumentName[]): Promise<Edit[]> {
    const valid = edits.map((edit) =>
      edit.removes ? edit : put(edit.collection, checked(schemaOf(edit.collection), edit.record)),
    );
    await this.load(valid.map(homeOf));
    // On iOS any write makes a failed read permanent, so the user gets to try a restart first.
    if (this.untoldFault && !excusing) throw new Error(`Part of the diary is ${this.untoldFault}.`);
    const drafts = new Map<string, LoadedDocument>();
    for (const name of excusing ?? []) this.draftOf(drafts, name);
    const undo = valid.flatMap((edit) => this.apply(drafts, edit)).reverse();
    for (const { name, faults } of [...drafts.values()]) {
      if (!faults.some((fault) => fault.salvaged)) continue;
      await this.load([{ collection: 'gaps', shard: WHOLE }]);
      this.apply(drafts, put('gaps', gapFor(name)));
    }
    await this.write([...drafts.values()]);
    return undo;
  }

  /** Accepts the faults found so far, and saves what could be read. */
  async carryOn(edits: readonly Edit[]): Promise<void> {
    const faulty = [...this.loaded.values()].filter(({ faults }) => faults.length);
    await this.save(
      edits,
      faulty.map(({ name }) => name),
    );
    this.untoldFault = null;
  }

  /** A number for the next commit. A failed one uses its number up, and leaves parts to sweep. */
  async nextRevision(): Promise<number> {
    await tidying;
    if (this.attempts > this.catalogue.revision) this.swept = false;
    return (this.attempts += 1);
  }

  async commit(next: Catalogue): Promise<void> {
    try {
      await writeCatalogue(this.store, next);
    } catch (error) {
      // A failed write may still show later, so put the old catalogue back if the store allows.
      const old = { ...this.catalogue, revision: await this.nextRevision() };
      await writeCatalogue(this.store, old).catch(ignore);
      throw error;
    }
    this.catalogue = next;
  }

  /** Tidying can fail without harm: the first save of each launch sweeps up everything unused. */
  tidy(unused: string[]): void {
    const run = async (): Promise<void> => {
      if (!this.swept) {
        this.swept = true;
        this.store.markUsed(true);
        const inUse = new Set(keysIn(this.catalogue));
        const spared = [undefined, this.catalogue.replaced];
        unused = (await this.store.keys()).filter(
          (key) => !spared.includes(volumeOf(key)) && !inUse.has(key),
        );
      }
      if (unused.length) await this.store.remove(unused);
    };
    tidying = run().catch(ignore);
  }

  private async read(name: DocumentName): Promise<LoadedDocument> {
    const document = await readDocument(this.store, this.catalogue, name);
    const untold = document.faults.find(({ key }) => !this.catalogue.excused.includes(key));
    this.untoldFault ??= untold?.kind ?? null;
    return document;
  }

  private remember(document: LoadedDocument): void {
    const before = this.loaded.get(nameText(document.name));
    this.loaded.set(nameText(document.name), document);
    this.changed.add(document.name.collection);
    if (document.faults.length || before?.faults.length) this.changed.add('gaps');
  }

  private draftOf(drafts: Map<string, LoadedDocument>, name: DocumentName): LoadedDocument {
    const { records = [], faults = [] } = this.loaded.get(nameText(name)) ?? {};
    const draft = drafts.get(nameText(name)) ?? { name, records: [...records], faults };
    drafts.set(nameText(name), draft);
    return draft;
  }

  /** An edited record may have moved to another month, so every loaded one is searched. */
  private apply(drafts: Map<string, LoadedDocument>, edit: Edit): Edit[] {
    const { collection, record, removes } = edit;
    const key = keyOf(collection, record);
    const home = this.draftOf(drafts, homeOf(edit));
    for (const { name, records } of [home, ...new Map([...this.loaded, ...drafts]).values()]) {
      if (name.collection !== collection) continue;
      const index = records.findIndex((other) => keyOf(collection, other) === key);
      const before = records[index];
      if (!before) continue;
      const draft = this.draftOf(drafts, name);
      if (draft === home && !removes) draft.records[index] = record;
      else draft.records.splice(index, 1);
      if (draft !== home && !removes) home.records.push(record);
      return [put(collection, before)];
    }
    if (removes) return [];
    home.records.push(record);
    return [remove(collection, record)];
  }

  private async write(drafts: LoadedDocument[]): Promise<void> {
    const next = { ...this.catalogue, revision: await this.nextRevision() };
    const partName = partNamer(next.revision);
    const pairs: [string, string][] = [];
    const unused: string[] = [];
    for (const draft of drafts) {
      const { name, records, faults } = draft;
      const texts = encodeParts(records);
      texts.forEach((text, index) =>
        pairs.push([partKey(next.volume, name, partName(index)), text]),
      );
      for (const part of partsOf(next, name)) {
        if (!faults.some((fault) => fault.part === part))
          unused.push(partKey(next.volume, name, part));
      }
      draft.faults = faults.filter((fault) => !fault.salvaged);
      setParts(next, name, [
        ...texts.map((_, index) => partName(index)),
        ...draft.faults.map(({ part }) => part),
      ]);
      for (const { key, salvaged } of faults) {
        if (salvaged) next.keptAside = [...next.keptAside, key];
        else if (!next.excused.includes(key)) next.excused = [...next.excused, key];
      }
    }
    if (pairs.length) await this.store.write(pairs);
    await this.commit(next);
    for (const draft of drafts) this.remember(draft);
    this.tidy(unused);
  }
}

const homeOf = ({ collection, record }: Edit): DocumentName => ({
  collection,
  shard: shardOf(collection, record),
});

function listsIn(documents: LoadedDocument[], collections: Set<Collection>): Partial<Diary> {
  const entries = [...collections].map((collection) => {
    const own = documents.filter(({ name }) => name.collection === collection);
    const records = ([] as Records[Collection][]).concat(
      ...own.map((document) => document.records),
    );
    if (collection === 'settings') return [collection, records[0] ?? FIRST_RUN_SETTINGS];
    if (collection !== 'gaps') return [collection, records];
    const faulty = documents.filter(({ faults }) => faults.length).map(({ name }) => gapFor(name));
    return [collection, withoutRepeats('gaps', [...(records as Gap[]), ...faulty])];
  });
  return Object.fromEntries(entries) as Partial<Diary>;
}
