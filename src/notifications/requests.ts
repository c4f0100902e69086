// Turns reminders into expo-notifications requests, and deliveries back into reminders.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import { type Reminder, reminderSchema, type ReminderTrigger } from '../domain/reminders/reminder';
import { reminderTargetSchema } from '../domain/reminders/reminderTarget';
import type { Delivery, Press, ReminderStyle } from './types';

export const CATEGORIES = { usual: 'dose', lastCall: 'dose_last_call' };
export const CHIME = 'soft_chime.wav';
// A channel's sound cannot change once it is made, so there are two.
export const CHANNELS = { silent: 'doses_silent', chime: 'doses_chime' };
export const TEST_ID = 'test';
const ACTIONS = ['taken', 'skipped', 'snooze'] as const;

export const channelFor = ({ sound }: ReminderStyle): string =>
  sound ? CHANNELS.chime : CHANNELS.silent;

const ANDROID_8 = 26;

/** Where there are channels, `false` would override the user's settings. The channel is silent. */
function soundFor({ sound }: ReminderStyle): string | boolean {
  if (sound) return CHIME;
  const lacksChannels = Platform.OS !== 'android' || Platform.Version < ANDROID_8;
  return !lacksChannels;
}

function triggerFor(
  trigger: ReminderTrigger,
  channelId: string,
): Notifications.NotificationTriggerInput {
  const types = Notifications.SchedulableTriggerInputTypes;
  if (trigger.kind === 'once') return { type: types.DATE, date: trigger.at, channelId };
  const hour = Number(trigger.time.slice(0, 2));
  const minute = Number(trigger.time.slice(3));
  if (trigger.kind === 'daily') return { type: types.DAILY, hour, minute, channelId };
  // Their week starts on Sunday.
  return { type: types.WEEKLY, weekday: (trigger.weekday % 7) + 1, hour, minute, channelId };
}

export const requestFor = (
  { id, trigger, target, names, isLastCall }: Reminder,
  style: ReminderStyle,
): Notifications.NotificationRequestInput => ({
  identifier: id,
  content: {
    title: 'Reminder',
    body: names ? `On your schedule: ${names}` : 'Something is on your schedule.',
    sound: soundFor(style),
    categoryIdentifier: isLastCall ? CATEGORIES.lastCall : CATEGORIES.usual,
    data: { trigger, target, names, isLastCall, channel: channelFor(style) },
  },
  trigger: triggerFor(trigger, channelFor(style)),
});

/** The reminder that a request was made from, if it was made in this style. */
export function reminderIn(
  { identifier, content }: Notifications.NotificationRequest,
  style: ReminderStyle,
): Reminder | null {
  if (content.data?.channel !== channelFor(style)) return null;
  return reminderSchema.safeParse({ ...content.data, id: identifier }).data ?? null;
}

export const testRequest = (style: ReminderStyle): Notifications.NotificationRequestInput => ({
  identifier: TEST_ID,
  content: {
    title: 'Test reminder',
    body: 'Reminders will arrive like this.',
    sound: soundFor(style),
  },
  trigger: {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: 5,
    channelId: channelFor(style),
  },
});

// The first release stored no names.
const deliveredSchema = z.object({ target: reminderTargetSchema, names: z.optional(z.string()) });

/** A background task is given the data as text, which the library parses everywhere else. */
function dataIn(content: Notifications.NotificationContent): unknown {
  if (content.data) return content.data;
  if (!('dataString' in content) || typeof content.dataString !== 'string') return null;
  return JSON.parse(content.dataString);
}

export function deliveryOf({ date, request }: Notifications.Notification): Delivery | null {
  const { data } = deliveredSchema.safeParse(dataIn(request.content));
  const deliveredAt = Math.round(Platform.OS === 'ios' ? date * 1000 : date);
  return data ? { target: data.target, names: data.names ?? '', deliveredAt } : null;
}

export function pressOf(response: Notifications.NotificationResponse | null): Press | null {
  const delivery = response && deliveryOf(response.notification);
  if (!delivery) return null;
  const action = ACTIONS.find((known) => known === response.actionIdentifier) ?? 'open';
  const id = `${response.notification.request.identifier} ${delivery.deliveredAt} ${action}`;
  return { ...delivery, id, action };
}
