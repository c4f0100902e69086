import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PENDING_LIMIT } from '../domain/reminders/reminderPlan';
import {
  CATEGORY,
  channelFor,
  CHANNELS,
  CHIME,
  deliveryOf,
  pressOf,
  reminderIn,
  requestFor,
  TEST_ID,
  testRequest,
} from './requests';
import type { Permission, ReminderStyle, Scheduler } from './types';

/** What this run of the app has scheduled, by id. */
const armed = new Map<string, string>();
let preparedFor: number | undefined;

async function createChannels(): Promise<void> {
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

async function prepare({ snoozeMinutes }: ReminderStyle): Promise<void> {
  if (preparedFor === snoozeMinutes) return;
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
  // A button that does not open the app loses its press when the app has been killed.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(CATEGORY, [
    { identifier: 'taken', buttonTitle: 'Taken', options },
    { identifier: 'snooze', buttonTitle: `Snooze ${snoozeMinutes} min`, options },
    { identifier: 'skipped', buttonTitle: 'Skipped', options },
  ]);
  preparedFor = snoozeMinutes;
}

// Android 13 says "denied" before it has ever asked, and `granted` with notifications switched off.
function permissionFrom({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'askable' : 'refused';
}

async function cancel(id: string): Promise<void> {
  armed.delete(id);
  await Notifications.cancelScheduledNotificationAsync(id);
}

export const scheduler: Scheduler = {
  permission: async () => permissionFrom(await Notifications.getPermissionsAsync()),

  async askPermission() {
    // Android 13 prompts only once a channel exists.
    await createChannels();
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  },

  async switchedOffChannel(style) {
    if (Platform.OS !== 'android') return null;
    const channel = await Notifications.getNotificationChannelAsync(channelFor(style));
    return channel?.importance === Notifications.AndroidImportance.NONE ? channel.name : null;
  },

  async pendingThatCanBeLate(style) {
    if (Platform.OS !== 'android') return [];
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    return scheduled.flatMap((request) => reminderIn(request, style) ?? []);
  },

  async apply({ reminders, leaveAlone, setAgain }, style, rearm) {
    if (rearm) armed.clear();
    for (const id of setAgain) armed.delete(id);
    if (reminders.length) await prepare(style);
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const pending = new Set(scheduled.map(({ identifier }) => identifier));
    const wanted = new Set([TEST_ID, ...leaveAlone, ...reminders.map(({ id }) => id)]);
    const stale = [...pending].filter((id) => !wanted.has(id));
    const failures: unknown[] = [];
    // Add before removing, as far as the limit allows, so that being killed midway loses least.
    for (const reminder of reminders) {
      if (leaveAlone.includes(reminder.id)) continue;
      const request = requestFor(reminder, style);
      const signature = JSON.stringify(request);
      if (pending.has(reminder.id) && armed.get(reminder.id) === signature) continue;
      if (reminder.trigger.kind === 'once' && reminder.trigger.at <= Date.now()) continue;
      const oldest = !pending.has(reminder.id) && pending.size >= PENDING_LIMIT && stale.pop();
      if (oldest) {
        await cancel(oldest);
        pending.delete(oldest);
      }
      try {
        await Notifications.scheduleNotificationAsync(request);
        pending.add(reminder.id);
        armed.set(reminder.id, signature);
      } catch (error) {
        failures.push(error);
      }
    }
    for (const id of stale) await cancel(id);
    if (failures.length) throw failures[0];
  },

  async dismissWhere(settled) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const delivery = deliveryOf(notification);
      if (delivery && settled(delivery)) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  async sendTest(style) {
    await prepare(style);
    await Notifications.scheduleNotificationAsync(testRequest(style));
  },

  lastPress: () => pressOf(Notifications.getLastNotificationResponse()),

  forgetPress(id) {
    if (scheduler.lastPress()?.id === id) Notifications.clearLastNotificationResponse();
  },

  onPress(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const press = pressOf(response);
      if (press) listener(press);
    });
    return () => subscription.remove();
  },

  async clearAll() {
    armed.clear();
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
