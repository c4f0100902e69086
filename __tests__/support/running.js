// The app without its screens: the real stores and adapters, on stand-ins, under a set clock.
import { blankDiary, COLLECTIONS, recordsOf } from '../../src/domain/records/records';
import { FIRST_RUN_SETTINGS } from '../../src/domain/records/settings';
import { DocumentCache } from '../../src/storage/documentCache';
import { restoreBackup } from '../../src/store/backups';
import { catchUp, diaryStore, inTurn, storage } from '../../src/store/diaryStore';
import { keepRemindersInStep, resumeReminders } from '../../src/store/reminderUpkeep';
import { finishFirstRun, openDiary, restore } from '../../src/store/wholeDiary';
import { disk } from './asyncStorage';
import { at } from './diaries';
import { device } from './files';
import { phone } from './notifications';

const { setImmediate } = jest.requireActual('node:timers');
let now = 0;
let stop = null;

export const settle = () => new Promise((resolve) => setImmediate(resolve));
export const state = () => diaryStore.getState();
export const troubleKind = () => state().trouble?.kind ?? null;

/** The whole stored diary, read without loading it into the app. */
export const stored = () =>
  inTurn(async () => {
    const cache = new DocumentCache();
    for (const name of storage().documents()) cache.set(await storage().peek(name));
    return cache.refresh(blankDiary(FIRST_RUN_SETTINGS));
  });

export const restoreDiary = (diary) =>
  restore(COLLECTIONS.map((collection) => ({ collection, records: recordsOf(diary, collection) })));

export async function restoreFile(text) {
  device.offer(text);
  await restoreBackup({ goAheadWith: async () => true });
  await settle();
}

export function resetDevice(permission) {
  setTimeZone();
  disk.reset();
  device.reset();
  phone.reset(permission);
  diaryStore.setState(diaryStore.getInitialState());
}

export function kill() {
  stop?.();
  stop = null;
}

export async function launch() {
  kill();
  diaryStore.setState(diaryStore.getInitialState());
  stop = keepRemindersInStep();
  await openDiary();
  await settle();
}

/** Comes to the front, as the lifecycle hooks have it, or launches if killed. */
export async function foreground() {
  if (!stop) return launch();
  await Promise.all([catchUp(), resumeReminders()]);
  await settle();
}

export async function install(time, budget = 12) {
  kill();
  await settle();
  resetDevice();
  now = at(time);
  Date.now = () => now;
  await launch();
  await finishFirstRun(budget);
  await settle();
}

/** Lets time pass with the app in the background, and returns what rang. */
export async function waitUntil(time, options) {
  await settle();
  const before = phone.rung.length;
  now = typeof time === 'number' ? time : at(time);
  phone.runUntil(now, options);
  return phone.rung.slice(before);
}
