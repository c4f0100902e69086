import { createStore, delMany, get, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from './types';

const NAME = 'fatigue-diary';
const store = createStore(NAME, 'documents');
let claimed: Promise<void> | undefined;

export const keyValue: KeyValueStore = {
  read: async (key) => (await get<string>(key, store)) ?? null,
  write: (pairs) => setMany(pairs, store),
  remove: (unwanted) => delMany(unwanted, store),
  keys: () => keys<string>(store),
  wasUsed: () => localStorage.getItem(NAME) !== null,
  markUsed: (used) => (used ? localStorage.setItem(NAME, 'in use') : localStorage.removeItem(NAME)),
  claim: (onWait) =>
    (claimed ??= new Promise((resolve, reject) => {
      // The lock is held until the tab closes.
      const hold = (): Promise<never> => new Promise(() => resolve());
      navigator.locks
        .request(NAME, { ifAvailable: true }, (lock) => {
          if (lock) return hold();
          onWait();
          return navigator.locks.request(NAME, hold);
        })
        .catch(reject);
    })),
};
