// The channels, buttons and handler that must exist before a reminder arrives.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { isTaskRegistered } from './backgroundTask';
import { CATEGORIES, CHANNELS, CHIME } from './requests';
import type { ReminderStyle } from './types';

let preparedFor: string | undefined;

export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const quiet = {
    importance: Notifications.AndroidImportance.DEFAULT,
    enableVibrate: false,
    enableLights: false,
    showBadge: false,
  };
  await Notifications.setNotificationChannelAsync(CHANNELS.silent, {
    ...quiet,
    name: 'Silent reminders',
    sound: null,
  });
  await Notifications.setNotificationChannelAsync(CHANNELS.chime, {
    ...quiet,
    name: 'Reminders with a soft chime',
    sound: CHIME,
  });
}

async function createButtons(snoozeMinutes: number, opensAppToForeground: boolean): Promise<void> {
  const options = { opensAppToForeground };
  const taken = { identifier: 'taken', buttonTitle: 'Taken', options };
  const snooze = { identifier: 'snooze', buttonTitle: `Snooze ${snoozeMinutes} min`, options };
  const skipped = { identifier: 'skipped', buttonTitle: 'Skipped', options };
  await Notifications.setNotificationCategoryAsync(CATEGORIES.usual, [taken, snooze, skipped]);
  await Notifications.setNotificationCategoryAsync(CATEGORIES.lastCall, [taken, skipped]);
}

export async function prepare({ snoozeMinutes }: ReminderStyle): Promise<void> {
  const opensApp = !(await isTaskRegistered());
  const wanted = `${snoozeMinutes} ${opensApp}`;
  if (preparedFor === wanted) return;
  // Without a handler, a reminder that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: Boolean(request.content.sound),
      shouldSetBadge: false,
    }),
  });
  await createChannels();
  await createButtons(snoozeMinutes, opensApp);
  preparedFor = wanted;
}
