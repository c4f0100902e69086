// Step 5: the reminders that the rings become.
import { distinct } from '../lists';
import { doseKey } from '../medications/doses';
import type { Settings } from '../records/settings';
import { DAY, momentOf, shiftDate } from '../time/days';
import { type Candidate, keysOf, namesOf, oneOff, type Reminder } from './reminder';
import type { RingLayout } from './ringLayout';
import type { Ring } from './rings';

function repeatingReminder(first: Ring, rings: Ring[], now: number): Reminder {
  const { time, weekday } = first;
  const isDaily = rings.length > 1;
  const usual = rings.flatMap(({ slots, date }) => slots.map((slot) => doseKey(slot, date)));
  const namesAreRight = rings.every(({ names, isWrong }) => names === first.names && !isWrong);
  return {
    id: isDaily ? `daily-${time}` : `weekly-${time}-${weekday}`,
    trigger: isDaily ? { kind: 'daily', time } : { kind: 'weekly', time, weekday },
    target: {
      time,
      slots: distinct(rings.flatMap(({ slots }) => slots)).sort(),
      except: rings.flatMap(({ except }) => except),
      also: rings.flatMap(({ doses }) => keysOf(doses)).filter((key) => !usual.includes(key)),
      utcOffset: 0 - new Date(now).getTimezoneOffset(),
    },
    names: namesAreRight ? first.names : '',
  };
}

function standIns(
  ring: Ring,
  weeks: number,
  settings: Pick<Settings, 'namesInReminders'>,
): Reminder[] {
  const kind = `dose-${ring.time}`;
  const laterWeeks = Array.from({ length: weeks }, (_, index) => {
    const date = shiftDate(ring.date, 7 * (index + 1));
    const keys = ring.slots.map((slot) => doseKey(slot, date));
    return oneOff(kind, momentOf(date, ring.time), keys, ring.names);
  });
  if (!ring.doses.length) return laterWeeks;
  return [oneOff(kind, ring.at, keysOf(ring.doses), namesOf(ring.doses, settings)), ...laterWeeks];
}

export function ringReminders(
  { repeating, silenced, standInWeeks }: RingLayout,
  settings: Pick<Settings, 'namesInReminders'>,
  now: number,
): Candidate[] {
  return [
    ...repeating.flatMap((rings) => {
      const [first] = rings;
      return first ? [{ reminder: repeatingReminder(first, rings, now), neededAt: first.at }] : [];
    }),
    // Their places are already set aside, so none may lose out to a later one-off.
    ...silenced
      .flatMap((ring) => standIns(ring, standInWeeks, settings))
      .map((reminder) => ({ reminder, neededAt: now + 7 * DAY })),
  ];
}
