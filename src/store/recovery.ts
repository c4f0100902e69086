// The ways out of Recovery, and the second copy that often spares the user from it.
import { builtInEdits } from '../domain/records/builtIns';
import type { Gap } from '../domain/records/records';
import { stampAt } from '../domain/time/days';
import { refillStore, refreshSecondCopy } from '../storage/secondCopy';
import { diaryStore, inTurn, isUsable, publish, storage } from './diaryStore';
import { openInTurn } from './wholeDiary';

export type { Trouble } from '../storage/openStorage';

const ignore = (): void => undefined;

/** Reads the whole diary, so that all of its damage is told at once. */
export const findDamage = (): Promise<Gap[]> =>
  inTurn(async () => (diaryStore.getState().status === 'open' ? storage().findNewFaults() : []));

/** True if the diary now opens whole. */
export const tryAgain = (): Promise<boolean> =>
  inTurn(async () => {
    await openInTurn({ thorough: true });
    return isUsable(diaryStore.getState());
  });

/** Carries on with everything readable. If the settings were lost, first run asks for them again. */
export const carryOn = (): Promise<void> =>
  inTurn(async () => {
    const { diary } = diaryStore.getState();
    await storage().carryOn(diary.settings.onboarded ? builtInEdits(diary) : []);
    // Until this works, the second copy supplies whatever the store lacks.
    await refillStore(storage().device, storage().catalogue).catch(ignore);
    diaryStore.setState({ trouble: null });
    publish();
  });

/** For when the app is left. A failure keeps the earlier copy, and the next visit tries again. */
export const keepSecondCopy = (): Promise<void> =>
  inTurn(async () => {
    const state = diaryStore.getState();
    if (!isUsable(state) || !state.revision) return;
    const { device, catalogue } = storage();
    await refreshSecondCopy(device, catalogue, stampAt(Date.now()));
    await refillStore(device, catalogue);
  }).catch(ignore);
