/** Text by key. Any call may fail, and `write` may fail half done. */
export interface KeyValueStore {
  read(key: string): Promise<string | null>;
  write(pairs: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/**
 * Marks are kept outside the store. `in-use` tells a store that has emptied from a new one, and
 * `erasing` stands from the start of Delete all data to its end.
 */
export type Mark = 'in-use' | 'erasing';

/** What the diary needs from the device. */
export interface DeviceStorage {
  store: KeyValueStore;
  /** A place that outlives the store, where the platform has one. */
  secondCopy: KeyValueStore | null;
  hasMark(mark: Mark): boolean;
  setMark(mark: Mark, isSet: boolean): void;
  /** Whether a write failed for lack of room. */
  isFull(writeError: unknown): boolean;
  /** Resolves once no other window has the diary open. Calls `onWait` if one has. */
  claim(onWait: () => void): Promise<void>;
}
