// Makes a plan's reminders the pending ones, touching only those that differ.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { type Reminder, reminderSchema } from '../domain/reminders/reminder';
import type { PlanAroundLateAlarms } from '../domain/reminders/reminderLateness';
import { DAY } from '../domain/time/days';
import { reminderIn, requestFor, TEST_ID } from './requests';
import { prepare } from './setUp';
import type { Rearm, ReminderStyle } from './types';

/** iOS drops requests past 64. Android throws at 500 alarms, which the libraries share. */
const PENDING_LIMIT = Platform.OS === 'android' ? 450 : 64;
/** One place stays free for the test reminder. */
export const ROOM = PENDING_LIMIT - 1;

const SOON = 2 * DAY;

/** Parsing puts the fields in one order, which the phone does not keep. */
const textOf = (reminder: Reminder): string => JSON.stringify(reminderSchema.parse(reminder));

function needsRearming({ trigger }: Reminder, rearm: Rearm): boolean {
  if (rearm === 'soon') return trigger.kind !== 'once' || trigger.at < Date.now() + SOON;
  return rearm === 'all';
}

const hasPassed = ({ trigger }: Reminder): boolean =>
  trigger.kind === 'once' && trigger.at <= Date.now();

export async function applyPlan(
  { reminders, leaveAlone, setAgain }: PlanAroundLateAlarms,
  style: ReminderStyle,
  rearm: Rearm,
): Promise<void> {
  if (reminders.length) await prepare(style);
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const pending = new Map(scheduled.map((request) => [request.identifier, request]));
  const wanted = new Set([TEST_ID, ...leaveAlone, ...reminders.map(({ id }) => id)]);
  const stale = [...pending.keys()].filter((id) => !wanted.has(id));

  function isInPlace(reminder: Reminder): boolean {
    if (leaveAlone.includes(reminder.id)) return true;
    if (setAgain.includes(reminder.id) || needsRearming(reminder, rearm)) return false;
    const request = pending.get(reminder.id);
    const held = request ? reminderIn(request, style) : null;
    return held !== null && JSON.stringify(held) === textOf(reminder);
  }

  const failures: unknown[] = [];
  let placesTaken = pending.size;
  // Add before removing, as far as the limit allows, so that being killed midway loses least.
  for (const reminder of reminders) {
    if (isInPlace(reminder) || hasPassed(reminder)) continue;
    if (!pending.has(reminder.id)) {
      const makesWay = placesTaken >= PENDING_LIMIT ? stale.pop() : undefined;
      if (makesWay) await Notifications.cancelScheduledNotificationAsync(makesWay);
      else placesTaken += 1;
    }
    try {
      await Notifications.scheduleNotificationAsync(requestFor(reminder, style));
    } catch (error) {
      failures.push(error);
    }
  }
  for (const id of stale) await Notifications.cancelScheduledNotificationAsync(id);
  if (failures.length) throw failures[0];
}
