// Moves the store from one catalogue to the next.
import { Failure, SaveFailure } from '../domain/failures';
import { type Catalogue, writeCatalogue } from './catalogue';
import { sweep } from './sweeper';
import type { DeviceStorage, KeyValueStore } from './types';

const STORAGE_FULL = "Couldn't save: storage is full. Free some space, then try again.";

const ignore = (): void => undefined;

/** A save does not wait for its own tidying, but the next write does. */
let tidying = Promise.resolve();

function withUserFailures(device: DeviceStorage): KeyValueStore {
  const write: KeyValueStore['write'] = (pairs) =>
    device.store.write(pairs).catch((error: unknown) => {
      throw device.isFull(error) ? new Failure(STORAGE_FULL) : new SaveFailure(error);
    });
  return { ...device.store, write };
}

export class Committer {
  /** Its failed writes throw what the user should be told. */
  readonly store: KeyValueStore;
  private lastRevisionUsed: number;
  /** At launch and after a failed save, there may be parts that no catalogue lists. */
  private needsSweep = true;

  constructor(
    private readonly device: DeviceStorage,
    public catalogue: Catalogue,
  ) {
    this.store = withUserFailures(device);
    this.lastRevisionUsed = catalogue.revision;
  }

  /** A number for the next commit. A failed one uses its number up. */
  async nextRevision(): Promise<number> {
    await tidying;
    if (this.lastRevisionUsed > this.catalogue.revision) this.needsSweep = true;
    this.lastRevisionUsed += 1;
    return this.lastRevisionUsed;
  }

  /** `outdatedKeys` are removed afterwards. Without them, the whole store is swept. */
  async commit(next: Catalogue, outdatedKeys?: string[]): Promise<void> {
    try {
      await writeCatalogue(this.store, next);
    } catch (error) {
      // A failed write may still show later, so put the old catalogue back if the store allows.
      const old = { ...this.catalogue, revision: await this.nextRevision() };
      await writeCatalogue(this.store, old).catch(ignore);
      throw error;
    }
    this.catalogue = next;
    tidying = this.tidy(outdatedKeys).catch(ignore);
  }

  private async tidy(outdatedKeys?: string[]): Promise<void> {
    if (outdatedKeys && !this.needsSweep) {
      if (outdatedKeys.length) await this.store.remove(outdatedKeys);
      return;
    }
    this.needsSweep = false;
    this.device.setMark('in-use', true);
    await sweep(this.store, this.catalogue);
  }
}
