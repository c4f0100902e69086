// One stored diary: loading its documents and saving edits. Callers run one call at a time.
import { SaveFailure } from '../domain/failures';
import { factsOf } from '../domain/records/collections';
import { type Edit, put } from '../domain/records/edits';
import { checked } from '../domain/records/fields';
import { type Collection, type Gap, schemaOf } from '../domain/records/records';
import { type Catalogue, documentsIn, partsOf } from './catalogue';
import { Committer } from './committer';
import { DocumentCache } from './documentCache';
import { type DocumentName, nameText, WHOLE } from './documents';
import { PartWriter } from './partWriter';
import { type Fault, gapFor, type LoadedDocument, readDocument } from './readDocument';
import { homeOf, Transaction } from './transaction';
import type { DeviceStorage } from './types';

const validated = (edit: Edit): Edit =>
  edit.removes ? edit : { ...edit, record: checked(schemaOf(edit.collection), edit.record) };

const isUserEntry = ({ collection, record, isUpkeep }: Edit): boolean =>
  !isUpkeep && factsOf(collection).isContent(record) && collection !== 'settings';

export class DiaryStorage {
  readonly cache = new DocumentCache();
  readonly committer: Committer;
  /** The kind of the first fault found that the user has not acknowledged. */
  newFault: Fault['kind'] | null = null;

  constructor(
    readonly device: DeviceStorage,
    catalogue: Catalogue,
  ) {
    this.committer = new Committer(device, catalogue);
  }

  get catalogue(): Catalogue {
    return this.committer.catalogue;
  }

  documents(): DocumentName[] {
    return documentsIn(this.catalogue);
  }

  /** The months in which a collection has records. */
  monthsOf(collection: Collection): string[] {
    return Object.keys(this.catalogue.documents[collection] ?? {});
  }

  isLoaded(name: DocumentName): boolean {
    return Boolean(this.cache.get(name)) || !partsOf(this.catalogue, name).length;
  }

  /** Reads a document without keeping it in memory. */
  async peek(name: DocumentName): Promise<LoadedDocument> {
    return this.cache.get(name) ?? readDocument(this.device, this.catalogue, name);
  }

  async load(names: readonly DocumentName[]): Promise<void> {
    const missing = new Map(
      names.filter((name) => !this.isLoaded(name)).map((name) => [nameText(name), name]),
    );
    const documents = await Promise.all([...missing.values()].map((name) => this.peek(name)));
    for (const document of documents) this.keep(document);
  }

  /** Reads everything, and returns where there are faults that the user has not acknowledged. */
  async findNewFaults(): Promise<Gap[]> {
    const gaps: Gap[] = [];
    for (const name of this.documents()) {
      const document = await this.peek(name);
      if (!this.newFaultIn(document)) continue;
      this.keep(document);
      gaps.push(gapFor(name));
    }
    return gaps;
  }

  /** Saves all of the edits or none. Returns the edits that would undo them. */
  async save(edits: readonly Edit[]): Promise<Edit[]> {
    const validEdits = edits.map(validated);
    await this.load(validEdits.map(homeOf));
    // On iOS any write makes a failed read permanent, so the user gets to try a restart first.
    if (this.newFault) throw new SaveFailure();
    return this.write(validEdits, []);
  }

  /** Acknowledges the faults found so far, and saves what could be read along with these edits. */
  async carryOn(edits: readonly Edit[]): Promise<void> {
    await this.load(edits.map(homeOf));
    const faulty = this.cache.withFaults().map(({ name }) => name);
    await this.write(edits, faulty);
    this.newFault = null;
  }

  private newFaultIn({ faults }: LoadedDocument): Fault | undefined {
    return faults.find(({ key }) => !this.catalogue.acknowledged.includes(key));
  }

  private keep(document: LoadedDocument): void {
    this.cache.set(document);
    this.newFault ??= this.newFaultIn(document)?.kind ?? null;
  }

  private async write(edits: readonly Edit[], alsoSaved: DocumentName[]): Promise<Edit[]> {
    const transaction = new Transaction(this.cache);
    for (const name of alsoSaved) transaction.include(name);
    const undo = edits.flatMap((edit) => transaction.apply(edit)).reverse();
    await this.recordLosses(transaction);

    const next = { ...this.catalogue, revision: await this.committer.nextRevision() };
    if (edits.some(isUserEntry)) delete next.untouched;
    const writer = new PartWriter(this.committer.store, next.volume, next.revision);
    const outdatedKeys = transaction.stage(next, writer);
    await writer.flush();
    await this.committer.commit(next, outdatedKeys);
    for (const document of transaction.documents) this.cache.set(document);
    return undo;
  }

  /** Once a damaged part's readable records are saved anew, only a gap tells of the rest. */
  private async recordLosses(transaction: Transaction): Promise<void> {
    for (const { name, faults } of transaction.documents) {
      if (!faults.some((fault) => fault.salvaged)) continue;
      await this.load([{ collection: 'gaps', shard: WHOLE }]);
      transaction.apply(put('gaps', gapFor(name)));
    }
  }
}
