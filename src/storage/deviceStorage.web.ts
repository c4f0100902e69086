import { createStore, delMany, get, keys, setMany } from 'idb-keyval';

import type { DeviceStorage, Mark } from './types';

const NAME = 'fatigue-diary';
const MARK_KEYS: Record<Mark, string> = { 'in-use': NAME, erasing: `${NAME}-erasing` };
const database = createStore(NAME, 'documents');
let claimed: Promise<void> | undefined;

function claimLock(onWait: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilTabCloses = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request(NAME, { ifAvailable: true }, (lock) => {
        if (lock) return holdUntilTabCloses();
        onWait();
        return navigator.locks.request(NAME, holdUntilTabCloses);
      })
      .catch(reject);
  });
}

export const deviceStorage: DeviceStorage = {
  store: {
    read: async (key) => (await get<string>(key, database)) ?? null,
    write: (pairs) => setMany(pairs, database),
    remove: (unwanted) => delMany(unwanted, database),
    keys: () => keys<string>(database),
  },

  // A browser clears all of a site's storage at once.
  secondCopy: null,

  hasMark: (mark) => localStorage.getItem(MARK_KEYS[mark]) !== null,

  setMark(mark, isSet) {
    if (isSet) localStorage.setItem(MARK_KEYS[mark], 'set');
    else localStorage.removeItem(MARK_KEYS[mark]);
  },

  isFull: (writeError) =>
    writeError instanceof DOMException && writeError.name === 'QuotaExceededError',

  claim: (onWait) => (claimed ??= claimLock(onWait)),
};
