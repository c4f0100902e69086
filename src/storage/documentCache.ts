// The documents that are in memory, and the diary's lists that they add up to.
import type { Collection, Diary, Gap, Records } from '../domain/records/records';
import { FIRST_RUN_SETTINGS } from '../domain/records/settings';
import { type DocumentName, nameText } from './documents';
import { gapFor, type LoadedDocument, withoutRepeats } from './readDocument';

export class DocumentCache {
  private readonly documents = new Map<string, LoadedDocument>();
  private readonly changed = new Set<Collection>();

  get(name: DocumentName): LoadedDocument | undefined {
    return this.documents.get(nameText(name));
  }

  set(document: LoadedDocument): void {
    const hadFaults = this.get(document.name)?.faults.length;
    this.documents.set(nameText(document.name), document);
    this.changed.add(document.name.collection);
    if (hadFaults || document.faults.length) this.changed.add('gaps');
  }

  inCollection(collection: Collection): LoadedDocument[] {
    return [...this.documents.values()].filter(({ name }) => name.collection === collection);
  }

  withFaults(): LoadedDocument[] {
    return [...this.documents.values()].filter(({ faults }) => faults.length > 0);
  }

  /** Brings a diary up to date with what was loaded or saved since the last call. */
  refresh(diary: Diary): Diary {
    if (!this.changed.size) return diary;
    const members = [...this.changed].map((collection) => [collection, this.memberFor(collection)]);
    this.changed.clear();
    return { ...diary, ...Object.fromEntries(members) };
  }

  private memberFor(collection: Collection): Records[Collection] | Records[Collection][] {
    const lists = this.inCollection(collection).map((document) => document.records);
    const records = ([] as Records[Collection][]).concat(...lists);
    if (collection === 'settings') return records[0] ?? FIRST_RUN_SETTINGS;
    if (collection !== 'gaps') return records;
    const unread = this.withFaults().map(({ name }) => gapFor(name));
    return withoutRepeats('gaps', [...(records as Gap[]), ...unread]);
  }
}
