// Opening, recovering, backing up, restoring and erasing the diary.
import { missingBuiltIns } from '../domain/builtIns';
import { dateAt, stampAt } from '../domain/days';
import { type Edit, put } from '../domain/edits';
import { type Extent, extentOf, mergeExtents, NO_EXTENT } from '../domain/extent';
import { COLLECTIONS, type Diary, recordsOf } from '../domain/records';
import { files } from '../files/files';
import { scheduler } from '../notifications/scheduler';
import { backupText } from '../storage/backupFormat';
import { keyValue } from '../storage/keyValue';
import { readBackup, requireBackupSize } from '../storage/readBackup';
import { eraseDiary, openStorage, putBackDiary, replaceDiary } from '../storage/volumes';
import { adopt, change, inTurn, publish, storage, useDiary } from './diaryStore';
import { changeSettings } from './settings';

export const openDiary = (): Promise<void> =>
  inTurn(async () => {
    try {
      await adopt(null);
      await keyValue.claim(() => useDiary.setState({ status: 'elsewhere' }));
      const opened = await openStorage(keyValue);
      if (opened === 'newer') useDiary.setState({ status: 'newer', trouble: null });
      else await adopt(opened.storage, opened.trouble);
    } catch {
      useDiary.setState({ status: 'closed', trouble: 'unreadable' });
    }
  });

function builtInEdits(diary: Diary): Edit[] {
  const { activityTypes, symptomTypes } = missingBuiltIns(diary);
  return [
    ...activityTypes.map((type) => put('activityTypes', type)),
    ...symptomTypes.map((type) => put('symptomTypes', type)),
  ];
}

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

/** Carries on with everything readable. If the settings were lost, first run asks for them again. */
export const carryOn = (): Promise<void> =>
  inTurn(async () => {
    const { diary } = useDiary.getState();
    await storage().carryOn(diary.settings.onboarded ? builtInEdits(diary) : []);
    useDiary.setState({ trouble: null });
    publish();
  });

const readWholeDiary = (): Promise<Diary> =>
  inTurn(async () => {
    const diary = await storage().readAll();
    publish();
    return diary;
  });

export async function saveBackup(): Promise<void> {
  const now = Date.now();
  const text = backupText(await readWholeDiary(), now);
  await files.shareBackup(text, `Fatigue diary backup ${dateAt(now)}.json`);
  await changeSettings({ backupPreparedAt: stampAt(now) });
}

export interface Restorable {
  diary: Diary;
  incoming: Extent;
  existing: Extent;
}

/** Checks a file that the user picks, and changes nothing. Null if they cancel. */
export async function chooseBackup(): Promise<Restorable | null> {
  const file = await files.pickBackup();
  if (!file) return null;
  requireBackupSize(file.size);
  const diary = readBackup(await file.bytes());
  return { diary, incoming: wholeExtent(diary), existing: wholeExtent(await readWholeDiary()) };
}

const wholeExtent = (diary: Diary): Extent =>
  COLLECTIONS.map((collection) => extentOf(collection, recordsOf(diary, collection))).reduce(
    mergeExtents,
    NO_EXTENT,
  );

export const restore = (diary: Diary, onProgress: (share: number) => void): Promise<void> =>
  inTurn(async () => adopt(await replaceDiary(storage(), diary, onProgress)));

export const putBack = (): Promise<void> =>
  inTurn(async () => adopt(await putBackDiary(storage())));

export const deleteAllData = (): Promise<void> =>
  inTurn(async () => {
    files.sweep();
    await adopt(await eraseDiary(keyValue));
    await scheduler.clearAll();
  });
