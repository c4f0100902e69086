import type { DocumentName } from './documents';
import { partId, partKey, shortId } from './keys';
import { encodeParts } from './parts';
import type { KeyValueStore } from './types';

/** Writes records as parts, under keys never used before, so that nothing stored can be harmed. */
export class PartWriter {
  private readonly tag = shortId();
  private nextIndex = 0;
  private waiting: [string, string][] = [];
  /** The size of the parts that have been added and not yet flushed. */
  waitingCharacters = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly volume: string,
    private readonly revision: number,
  ) {}

  /** Returns the ids of the parts that will hold these records. */
  add(name: DocumentName, records: readonly object[]): string[] {
    return encodeParts(records).map((text) => {
      const part = partId(this.revision, this.tag, this.nextIndex);
      this.nextIndex += 1;
      this.waiting.push([partKey(this.volume, name, part), text]);
      this.waitingCharacters += text.length;
      return part;
    });
  }

  async flush(): Promise<void> {
    const pairs = this.waiting;
    this.waiting = [];
    this.waitingCharacters = 0;
    if (pairs.length) await this.store.write(pairs);
  }
}
