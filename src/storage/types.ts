/** What the diary needs from the device. Any call may fail, and `write` may fail half done. */
export interface KeyValueStore {
  read(key: string): Promise<string | null>;
  write(pairs: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** A mark kept outside the store, which tells a store that has emptied from a new one. */
  wasUsed(): boolean;
  markUsed(used: boolean): void;
  /** Resolves once no other window has the diary open. Calls `onWait` if one has. */
  claim(onWait: () => void): Promise<void>;
}
