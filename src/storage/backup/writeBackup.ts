// Writes the diary out one stored document at a time, with one record on each line.
import { Failure } from '../../domain/failures';
import { keyOf } from '../../domain/records/collections';
import {
  type Collection,
  type Gap,
  LIST_COLLECTIONS,
  type ListCollection,
  type Records,
} from '../../domain/records/records';
import { isOwner, ReferenceTally } from '../../domain/records/references';
import { FIRST_RUN_SETTINGS } from '../../domain/records/settings';
import type { DocumentName } from '../documents';
import { CURRENT_FORMAT } from '../migrations';
import { gapFor } from '../readDocument';
import { BACKUP_FORMAT, type OnProgress, SIZE_LIMIT, SIZE_LIMIT_TEXT } from './format';
import { pacer } from './pacer';

export interface StoredDiary {
  documents(): readonly DocumentName[];
  peek(
    name: DocumentName,
  ): Promise<{ records: readonly Records[Collection][]; faults: readonly unknown[] }>;
}

interface Options {
  exportedAt: string;
  append: (bytes: Uint8Array<ArrayBuffer>) => void;
  onProgress?: OnProgress;
}

/** Only once the entries are out is it known which owners they lack, and what could not be read. */
const rankOf = (collection: ListCollection): number =>
  collection === 'gaps' ? 2 : isOwner(collection) ? 1 : 0;
const WRITING_ORDER = [...LIST_COLLECTIONS].sort((a, b) => rankOf(a) - rankOf(b));

/** Asked for together, so that the waits for the store overlap. */
const DOCUMENTS_PER_READ = 6;

class BackupWriter {
  readonly unread: Gap[] = [];
  private readonly references = new ReferenceTally();
  private readonly encoder = new TextEncoder();
  private readonly documents: readonly DocumentName[];
  private readonly pace: ReturnType<typeof pacer>;
  private documentsRead = 0;
  private bytesWritten = 0;

  constructor(
    private readonly diary: StoredDiary,
    private readonly options: Options,
  ) {
    this.documents = diary.documents();
    this.pace = pacer(options.onProgress);
  }

  async writeFile(): Promise<void> {
    let settings: object = FIRST_RUN_SETTINGS;
    for await (const records of this.stored('settings')) settings = records[0] ?? settings;
    const { exportedAt } = this.options;
    const head = { format: BACKUP_FORMAT, version: CURRENT_FORMAT, exportedAt, settings };
    const lines = Object.entries(head).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`);
    this.write(`{\n${lines.join(',\n')}`);
    for (const collection of WRITING_ORDER) await this.writeList(collection);
    this.write('\n}\n');
  }

  private async writeList(collection: Collection): Promise<void> {
    // A month that has become readable again may repeat a record that has since moved.
    const keysWritten = new Set<string>();
    const writeRecords = (records: readonly Records[Collection][]): void => {
      let text = '';
      for (const record of records) {
        const key = keyOf(collection, record);
        if (keysWritten.has(key)) continue;
        text += `${keysWritten.size ? ',' : ''}\n${JSON.stringify(record)}`;
        keysWritten.add(key);
        this.references.note(collection, record);
      }
      if (text) this.write(text);
    };
    this.write(`,\n"${collection}": [`);
    for await (const records of this.stored(collection)) writeRecords(records);
    if (isOwner(collection))
      writeRecords(this.references.standInsFor(collection, this.options.exportedAt));
    if (collection === 'gaps') writeRecords(this.unread);
    this.write('\n]');
  }

  private async *stored(collection: Collection): AsyncGenerator<readonly Records[Collection][]> {
    const names = this.documents.filter((name) => name.collection === collection);
    while (names.length) {
      const reads = names
        .splice(0, DOCUMENTS_PER_READ)
        .map(async (name) => ({ name, ...(await this.diary.peek(name)) }));
      for (const { name, records, faults } of await Promise.all(reads)) {
        if (faults.length) this.unread.push(gapFor(name));
        yield records;
        this.documentsRead += 1;
        await this.pace(this.documentsRead / this.documents.length);
      }
    }
  }

  private write(text: string): void {
    // Escaped, so that a bare replacement character always means a file in the wrong encoding.
    const bytes = this.encoder.encode(text.replace(/\ufffd/g, '\\ufffd'));
    this.bytesWritten += bytes.length;
    if (this.bytesWritten > SIZE_LIMIT)
      throw new Failure(`This diary is over ${SIZE_LIMIT_TEXT}, which is too large for a backup.`);
    this.options.append(bytes);
  }
}

/** Returns what could not be read. The file lists that too, among its gaps. */
export async function writeBackup(diary: StoredDiary, options: Options): Promise<Gap[]> {
  const writer = new BackupWriter(diary, options);
  await writer.writeFile();
  return writer.unread;
}
