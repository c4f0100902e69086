import type { Scheduler } from './types';

const nothing = (): Promise<void> => Promise.resolve();

/** The browser preview has no notifications: due doses appear inside the app. */
export const scheduler: Scheduler = {
  permission: () => Promise.resolve('in-app'),
  askPermission: nothing,
  switchedOffChannel: () => Promise.resolve(null),
  pendingThatCanBeLate: () => Promise.resolve([]),
  room: 0,
  apply: nothing,
  dismissWhere: nothing,
  sendTest: nothing,
  lastPress: () => null,
  forgetPress: () => undefined,
  onPress: () => () => undefined,
  onBackgroundPress: () => undefined,
  isAppInFront: () => true,
  clearAll: nothing,
};
