// One save: edits are made to copies of their documents, which become parts of the next catalogue.
import { distinct } from '../domain/lists';
import { factsOf } from '../domain/records/collections';
import { type Edit, put, remove } from '../domain/records/edits';
import { type Catalogue, partsOf, setParts } from './catalogue';
import type { DocumentCache } from './documentCache';
import { type DocumentName, nameText, shardOf } from './documents';
import { partKey } from './keys';
import type { PartWriter } from './partWriter';
import type { LoadedDocument } from './readDocument';

export const homeOf = ({ collection, record }: Edit): DocumentName => ({
  collection,
  shard: shardOf(collection, record),
});

export class Transaction {
  private readonly drafts = new Map<string, LoadedDocument>();

  constructor(private readonly cache: DocumentCache) {}

  get documents(): LoadedDocument[] {
    return [...this.drafts.values()];
  }

  /** Has a loaded document saved anew, edited or not. */
  include(name: DocumentName): LoadedDocument {
    const existing = this.drafts.get(nameText(name));
    if (existing) return existing;
    const { records = [], faults = [] } = this.cache.get(name) ?? {};
    const draft = { name, records: [...records], faults };
    this.drafts.set(nameText(name), draft);
    return draft;
  }

  /** Returns the edits that would undo this one. */
  apply(edit: Edit): Edit[] {
    const { collection, record, removes } = edit;
    const home = this.include(homeOf(edit));
    const found = this.locate(edit, home);
    if (!found) {
      if (removes) return [];
      home.records.push(record);
      return [remove(collection, record)];
    }
    const holder = this.include(found.name);
    const staysInPlace = holder === home && !removes;
    const before = holder.records.splice(found.index, 1, ...(staysInPlace ? [record] : []));
    if (!staysInPlace && !removes) home.records.push(record);
    return before.map((old) => put(collection, old));
  }

  /** Enters the documents in a catalogue, and returns the keys of the parts that they replace. */
  stage(next: Catalogue, writer: PartWriter): string[] {
    return this.documents.flatMap((draft) => {
      const { name, records, faults } = draft;
      const outdated = partsOf(next, name).filter((part) =>
        faults.every((fault) => fault.part !== part),
      );
      const salvaged = faults.filter((fault) => fault.salvaged);
      // A part that gave nothing stays listed, in case it can be read another day.
      draft.faults = faults.filter((fault) => !fault.salvaged);
      setParts(next, name, [...writer.add(name, records), ...draft.faults.map(({ part }) => part)]);
      next.keptAside = [...next.keptAside, ...salvaged.map(({ key }) => key)];
      next.acknowledged = distinct([...next.acknowledged, ...draft.faults.map(({ key }) => key)]);
      return outdated.map((part) => partKey(next.volume, name, part));
    });
  }

  /** An edited record may have moved from another month, so every loaded one is searched. */
  private locate(
    { collection, record }: Edit,
    home: LoadedDocument,
  ): { name: DocumentName; index: number } | null {
    const { keyOf } = factsOf(collection);
    const key = keyOf(record);
    const drafted = this.documents.filter(({ name }) => name.collection === collection);
    const unedited = this.cache
      .inCollection(collection)
      .filter(({ name }) => !this.drafts.has(nameText(name)));
    for (const { name, records } of new Set([home, ...drafted, ...unedited])) {
      const index = records.findIndex((other) => keyOf(other) === key);
      if (index >= 0) return { name, index };
    }
    return null;
  }
}
