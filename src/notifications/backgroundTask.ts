// Android runs this task for a button that does not open the app, even if the app was killed.
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { pressOf } from './requests';
import type { Press } from './types';

const TASK = 'reminder-buttons';

let registration = Promise.resolve(false);

/** Until this is true, a button must open the app, or its press could be lost. */
export const isTaskRegistered = (): Promise<boolean> => registration;

export function onBackgroundPress(handle: (press: Press) => Promise<void>): void {
  // iOS may run no JavaScript for such a button.
  if (Platform.OS !== 'android') return;
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK, async ({ data }) => {
    const press = 'actionIdentifier' in data ? pressOf(data) : null;
    if (press) await handle(press);
  });
  // On every start, since one failed start in the background unregisters it.
  registration = Notifications.registerTaskAsync(TASK).then(
    () => true,
    () => false,
  );
}
