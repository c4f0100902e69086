// The app without its screens: the real stores and adapters, on stand-ins, under a set clock.
import { blankDiary, COLLECTIONS, recordsOf } from '../../src/domain/records/records';
import { FIRST_RUN_SETTINGS } from '../../src/domain/records/settings';
import { DocumentCache } from '../../src/storage/documentCache';
import { restoreBackup } from '../../src/store/backups';
import { catchUp, diaryStore, inTurn, storage } from '../../src/store/diaryStore';
import { answerPressesInBackground } from '../../src/store/reminderPresses';
import { keepRemindersInStep, resumeReminders } from '../../src/store/reminderUpkeep';
import { hideToast } from '../../src/store/toast';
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
  phone.definedTasks.clear();
  phone.setInFront(false);
}

/** A new process, as far as index.ts takes it. */
function loadBundle() {
  phone.isDead = false;
  hideToast();
  diaryStore.setState(diaryStore.getInitialState());
  answerPressesInBackground();
}

/** Shows the screens, in a process that may have been started for a press. */
export async function mount() {
  phone.setInFront(true);
  stop = keepRemindersInStep();
  await openDiary();
  await settle();
}

export async function launch() {
  kill();
  phone.startHeadless = loadBundle;
  loadBundle();
  await mount();
}

/**
 * Presses a button with the app killed. The process that Android starts for it dies at its
 * `dieAt`th call to the phone or the disk, or else when it has finished. True if it finished.
 */
export async function pressWhileKilled(notification, action, dieAt = Infinity) {
  await settle();
  kill();
  let calls = 0;
  phone.onCall = disk.delay = () => {
    calls += 1;
    if (calls >= dieAt) phone.isDead = disk.dead = true;
  };
  await phone.press(notification, action);
  await settle();
  kill();
  Object.assign(phone, { onCall: null, isDead: false, lastResponse: null });
  Object.assign(disk, { delay: null, dead: false });
  return calls < dieAt;
}

/** Comes to the front, as the lifecycle hooks have it, or launches if killed. */
export async function foreground() {
  if (!stop) return launch();
  phone.setInFront(true);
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
  phone.setInFront(false);
  const before = phone.rung.length;
  now = typeof time === 'number' ? time : at(time);
  phone.runUntil(now, options);
  return phone.rung.slice(before);
}
