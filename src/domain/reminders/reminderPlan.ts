// The reminders that should exist, from the diary and the time.
import { withoutBlanks } from '../lists';
import { type Clock, DAY } from '../time/days';
import { datedReminders, firstTooFar, snoozeReminders } from './oneOffs';
import { regimenOf } from './regimen';
import type { Reminder, ReminderDiary } from './reminder';
import { layOutRings } from './ringLayout';
import { ringReminders } from './ringReminders';
import { ringsOf } from './rings';

const WEEK = 7 * DAY;
/** How long reminders should last with the app unopened. */
const USUAL_REACH = 30 * DAY;

export interface ReminderPlan {
  reminders: Reminder[];
  /** From when a dose may go unreminded, unless the plan is made again. */
  coveredUntil: number | null;
}

export const fallsShort = (coveredUntil: number, now: number): boolean =>
  coveredUntil <= now + USUAL_REACH;

/** The clock times in `stayWeekly` are not merged into one daily reminder, if there is room. */
export function planReminders(
  diary: ReminderDiary,
  now: number,
  room: number,
  stayWeekly: readonly Clock[] = [],
): ReminderPlan {
  const { settings } = diary;
  const regimen = regimenOf(diary, now);
  const rings = ringsOf(regimen, settings, now);

  const dated = datedReminders(regimen.upcoming, rings.flat(), settings);
  const tooFar = firstTooFar(dated, now);
  const oneOffs = [
    ...snoozeReminders(regimen.snoozed, settings, now),
    ...dated.filter(({ neededAt }) => neededAt < (tooFar ?? Infinity)),
  ];

  const thisWeek = oneOffs.filter(({ neededAt }) => neededAt <= now + WEEK).length;
  const places = { available: room - thisWeek, wantedLater: oneOffs.length - thisWeek };
  const layout = layOutRings(rings, places, stayWeekly);

  const soonestFirst = [...oneOffs, ...ringReminders(layout, settings, now)].sort(
    (a, b) => a.neededAt - b.neededAt,
  );
  const ends = withoutBlanks([soonestFirst[room]?.neededAt, tooFar, regimen.horizon]);
  return {
    reminders: soonestFirst.slice(0, room).map(({ reminder }) => reminder),
    coveredUntil: ends.length ? Math.min(...ends) : null,
  };
}
