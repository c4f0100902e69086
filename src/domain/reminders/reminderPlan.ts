// The reminders that should exist, from the diary and the time.
import * as z from 'zod/mini';

import { distinct, groupBy, sum } from '../lists';
import {
  type Dose,
  doseKey,
  dosesIn,
  doseTitle,
  slotKey,
  slotsOf,
  snoozedUntil,
} from '../medications/doses';
import { clock } from '../records/fields';
import type { Diary } from '../records/records';
import {
  type Clock,
  dateAt,
  type DateKey,
  datesOf,
  DAY,
  EVERY_WEEKDAY,
  momentOf,
  rangeAround,
  shiftDate,
  weekdayOf,
} from '../time/days';
import { isReminded } from './isReminded';
import { reminderTargetSchema } from './reminderTarget';

/** iOS drops requests past 64. */
export const PENDING_LIMIT = 64;
/** One place stays free for the test reminder. */
const ROOM = PENDING_LIMIT - 1;
/** Four weekly one-offs keep a weekday ringing for 34 days. More are added while there is room. */
const STAND_IN_WEEKS = { least: 4, most: 12 };

export const reminderSchema = z.object({
  /** Stable, so that scheduling it again replaces it. */
  id: z.string(),
  trigger: z.union([
    z.object({ kind: z.literal('daily'), time: clock }),
    z.object({ kind: z.literal('weekly'), time: clock, weekday: z.number() }),
    z.object({ kind: z.literal('once'), at: z.number() }),
  ]),
  target: reminderTargetSchema,
  /** Empty unless the user wants names shown. */
  names: z.string(),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderTrigger = Reminder['trigger'];

export interface ReminderPlan {
  reminders: Reminder[];
  /** The first reminder for which there is no room, when a regimen cannot fit. */
  coveredUntil: number | null;
}

export type ReminderDiary = Pick<
  Diary,
  'settings' | 'medications' | 'pastSchedules' | 'doseEvents'
>;

/** The next time that one clock time comes round on one weekday. */
interface Ring {
  time: Clock;
  weekday: number;
  date: DateKey;
  at: number;
  slots: string[];
  names: string;
  /** The doses that need it this time. */
  doses: Dose[];
}

/** The clock times in `stayWeekly` are not merged into one daily reminder, if there is room. */
export function planReminders(
  diary: ReminderDiary,
  now: number,
  stayWeekly: readonly Clock[] = [],
): ReminderPlan {
  const { namesInReminders } = diary.settings;
  const reminded = diary.medications.filter((medication) => isReminded(medication, diary.settings));
  const active = reminded.filter((medication) => medication.active);
  const namesOf = (items: readonly { name: string; dose: string }[]): string =>
    namesInReminders ? distinct(items.map(doseTitle)).sort().join(', ') : '';

  const week = rangeAround(dateAt(now), 2, 7);
  const doses = dosesIn({ ...diary, medications: reminded }, week, now).filter((dose) =>
    reminded.some(({ id }) => id === dose.medicationId),
  );
  const dosesAhead = groupBy(
    doses.filter(
      (dose) =>
        dose.status === 'pending' &&
        dose.dueAt > now &&
        active.some(({ id }) => id === dose.medicationId),
    ),
    (dose) => `${dose.date}T${dose.time}`,
  );
  const once = (kind: string, at: number, keys: string[], names: string): Reminder => ({
    id: `${kind}-${at}`,
    trigger: { kind: 'once', at },
    target: { doses: keys },
    names,
  });
  const onceFor = (kind: string, at: number, group: Dose[]): Reminder =>
    once(
      kind,
      at,
      group.map((dose) => dose.key),
      namesOf(group),
    );

  // 1. Each clock time, on each of its weekdays.
  const slots = active.flatMap((medication) =>
    slotsOf(medication).map(({ slot, time }) => ({
      ...medication,
      time,
      key: slotKey(medication.id, slot),
    })),
  );
  const dates = datesOf(week).map((date) => ({ date, weekday: weekdayOf(date) }));
  const ringsByTime = [...groupBy(slots, (slot) => slot.time)].map(([time, sharing]) =>
    dates
      .map((day) => ({ ...day, at: momentOf(day.date, time) }))
      .filter(({ at }) => at > now)
      .slice(0, 7)
      .flatMap(({ date, weekday, at }): Ring[] => {
        const due = sharing.filter((slot) => slot.weekdays.includes(weekday));
        if (!due.length) return [];
        const waiting = dosesAhead.get(`${date}T${time}`) ?? [];
        const keys = due.map((slot) => slot.key);
        return [{ time, weekday, date, at, slots: keys, names: namesOf(due), doses: waiting }];
      }),
  );
  const rings = ringsByTime.flat();

  // 2. Snoozes, and doses that kept an old time. The seventh day's belong to next week's rings.
  const snoozes = groupBy(doses, snoozedUntil);
  const atOldTimes = [...dosesAhead.values()]
    .flat()
    .filter(
      (dose) => dose.dueAt < now + 6 * DAY && !rings.some((ring) => ring.doses.includes(dose)),
    );
  const oneOffs = [
    ...[...snoozes].flatMap(([at, group]) =>
      at && at > now ? [onceFor('snooze', at, group)] : [],
    ),
    ...[...groupBy(atOldTimes, (dose) => dose.dueAt)].map(([at, group]) =>
      onceFor('moved', at, group),
    ),
  ];

  // 3. Spend spare room, soonest first, on silencing rings that are wrong, then on names.
  const splitTimes = new Set(
    ringsByTime.filter((sameTime) => sameTime.length < EVERY_WEEKDAY.length),
  );
  const silenced = new Set<Ring>();
  let sparePlaces =
    ROOM -
    oneOffs.length -
    sum(ringsByTime.map((sameTime) => (splitTimes.has(sameTime) ? sameTime.length : 1)));
  /** Gives each weekday of a clock time its own reminder. False if there is no room for that. */
  const splitByWeekday = (sameTime: Ring[], extraPlaces: number): boolean => {
    const placesNeeded = extraPlaces + (splitTimes.has(sameTime) ? 0 : sameTime.length - 1);
    if (placesNeeded > sparePlaces) return false;
    sparePlaces -= placesNeeded;
    splitTimes.add(sameTime);
    return true;
  };

  const isWrong = (ring: Ring): boolean => !ring.doses.length || namesOf(ring.doses) !== ring.names;
  for (const ring of rings.filter(isWrong).sort((a, b) => a.at - b.at)) {
    const sameTime = ringsByTime.find((other) => other.includes(ring)) ?? [];
    if (splitByWeekday(sameTime, STAND_IN_WEEKS.least - (ring.doses.length ? 0 : 1)))
      silenced.add(ring);
  }
  for (const sameTime of ringsByTime)
    if (distinct(sameTime.map((ring) => ring.names)).length > 1) splitByWeekday(sameTime, 0);
  for (const sameTime of ringsByTime)
    if (sameTime.some((ring) => stayWeekly.includes(ring.time))) splitByWeekday(sameTime, 0);

  const weeks = Math.min(
    STAND_IN_WEEKS.most,
    STAND_IN_WEEKS.least + Math.floor(sparePlaces / (silenced.size || 1)),
  );
  const standIns = (ring: Ring): Reminder[] => [
    ...(ring.doses.length ? [onceFor(`dose-${ring.time}`, ring.at, ring.doses)] : []),
    ...Array.from({ length: weeks }, (_, index) => {
      const date = shiftDate(ring.date, 7 * (index + 1));
      const keys = ring.slots.map((slot) => doseKey(slot, date));
      return once(`dose-${ring.time}`, momentOf(date, ring.time), keys, ring.names);
    }),
  ];
  const repeating = (sameTime: Ring[], first: Ring): Reminder => {
    const { time, weekday } = first;
    const wanted = new Set(sameTime.flatMap((ring) => ring.doses).map((dose) => dose.key));
    const usual = sameTime.flatMap((ring) => ring.slots.map((slot) => doseKey(slot, ring.date)));
    const namesAreRight = sameTime.every((ring) => ring.names === first.names && !isWrong(ring));
    return {
      id: sameTime.length > 1 ? `daily-${time}` : `weekly-${time}-${weekday}`,
      trigger: sameTime.length > 1 ? { kind: 'daily', time } : { kind: 'weekly', time, weekday },
      target: {
        time,
        slots: distinct(sameTime.flatMap((ring) => ring.slots)).sort(),
        except: usual.filter((key) => !wanted.has(key)),
        also: [...wanted].filter((key) => !usual.includes(key)),
        utcOffset: 0 - new Date(now).getTimezoneOffset(),
      },
      names: namesAreRight ? first.names : '',
    };
  };

  // 4. Past the limit, keep what rings soonest. A daily reminder always counts as within a day.
  const soonestFirst = [
    ...oneOffs.map((reminder) => ({
      reminder,
      at: reminder.trigger.kind === 'once' ? reminder.trigger.at : now,
    })),
    ...ringsByTime
      .flatMap((sameTime) =>
        splitTimes.has(sameTime) ? sameTime.map((ring) => [ring]) : [sameTime],
      )
      .flatMap((sameTime) => {
        const [first] = sameTime;
        if (!first) return [];
        if (silenced.has(first))
          return standIns(first).map((reminder) => ({ reminder, at: now + 7 * DAY }));
        return [{ reminder: repeating(sameTime, first), at: first.at }];
      }),
  ].sort((a, b) => a.at - b.at);
  return {
    reminders: soonestFirst.slice(0, ROOM).map(({ reminder }) => reminder),
    coveredUntil: soonestFirst[ROOM]?.at ?? null,
  };
}
