// Opening, replacing and erasing the diary.
import { Failure } from '../domain/failures';
import { builtInEdits } from '../domain/records/builtIns';
import { put } from '../domain/records/edits';
import { stampAt } from '../domain/time/days';
import { files } from '../files/files';
import { scheduler } from '../notifications/scheduler';
import { deviceStorage } from '../storage/deviceStorage';
import { eraseDiary } from '../storage/eraseDiary';
import { openStorage } from '../storage/openStorage';
import {
  putBackDiary,
  replaceDiary,
  type RestoreOutlook,
  restoreOutlook,
  shelvedContents,
  type VolumeContents,
} from '../storage/volumes';
import type { RecordBatches } from '../storage/writeVolume';
import { adopt, catchUp, change, diaryStore, inTurn, isUsable, storage } from './diaryStore';

export { holdsSomething, type VolumeContents } from '../storage/volumes';

async function eraseOtherTraces(): Promise<void> {
  files.sweep();
  // Should this fail, the empty diary's own plan cancels the reminders.
  await scheduler.clearAll().catch(() => undefined);
}

/** True once nothing is left. Until then the diary stays shut, since the next launch will erase it. */
async function finishErasing(): Promise<boolean> {
  try {
    await eraseDiary(deviceStorage, eraseOtherTraces);
    return true;
  } catch {
    if (deviceStorage.hasMark('erasing'))
      diaryStore.setState({ status: 'half-erased', trouble: null });
    return false;
  }
}

/** Only for a caller whose turn it is. A thorough opening reads every month, to find any damage. */
export async function openInTurn({ thorough = false } = {}): Promise<void> {
  try {
    await adopt(null);
    await deviceStorage.claim(() => diaryStore.setState({ status: 'elsewhere' }));
    if (deviceStorage.hasMark('erasing') && !(await finishErasing())) return;
    const opened = await openStorage(deviceStorage);
    if (opened === 'newer') return diaryStore.setState({ status: 'newer', trouble: null });
    if (thorough) await opened.storage.findNewFaults();
    await adopt(opened.storage, opened.trouble);
  } catch {
    diaryStore.setState({ status: 'closed', trouble: { kind: 'unreadable' } });
  }
}

/** A press in the background may have opened it already, and perhaps hours ago. */
export async function openDiary(): Promise<void> {
  const wasOpen = await inTurn(async () => {
    if (isUsable(diaryStore.getState())) return true;
    await openInTurn();
    return false;
  });
  if (wasOpen) await catchUp();
}

/** Writes nothing. Trouble and an unfinished erasing wait for the user. */
export const openInBackground = (): Promise<void> =>
  inTurn(async () => {
    const isUnopened = diaryStore.getState().status === 'opening';
    if (isUnopened && !deviceStorage.hasMark('erasing')) await openInTurn();
  });

export async function finishFirstRun(defaultBudget: number): Promise<void> {
  await change((diary, { now }) => [
    ...builtInEdits(diary),
    put('settings', {
      ...diary.settings,
      defaultBudget,
      onboarded: true,
      disclaimerAcceptedAt: stampAt(now),
    }),
  ]);
}

export const previewRestore = (): Promise<RestoreOutlook> =>
  inTurn(() => restoreOutlook(storage()));

export const restore = (batches: RecordBatches): Promise<void> =>
  inTurn(async () => adopt(await replaceDiary(storage(), batches)));

export const previewPutBack = (): Promise<VolumeContents | null> =>
  inTurn(() => shelvedContents(storage()));

export const putBack = (): Promise<void> =>
  inTurn(async () => adopt(await putBackDiary(storage())));

export const deleteAllData = (): Promise<void> =>
  inTurn(async () => {
    if (await finishErasing()) return openInTurn();
    if (!deviceStorage.hasMark('erasing')) {
      throw new Failure("Couldn't start deleting, so your diary is still here. Try again.");
    }
    await adopt(null);
  });
