import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { applyPlan, ROOM } from './applyPlan';
import { onBackgroundPress } from './backgroundTask';
import { channelFor, deliveryOf, pressOf, reminderIn, testRequest } from './requests';
import { createChannels, prepare } from './setUp';
import type { Permission, Scheduler } from './types';

// Android 13 says "denied" before it has ever asked, and `granted` with notifications switched off.
function permissionFrom({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'askable' : 'refused';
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

  room: ROOM,

  apply: applyPlan,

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

  onBackgroundPress,

  isAppInFront: () => AppState.currentState === 'active',

  async clearAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
