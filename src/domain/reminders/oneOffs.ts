// Step 3: snoozes, and the doses that no ring stands for.
import { groupBy } from '../lists';
import { type Dose, doseKey, snoozedUntil } from '../medications/doses';
import { snoozeLengths } from '../medications/snooze';
import type { Settings } from '../records/settings';
import { DAY, weekdayOf } from '../time/days';
import { type Candidate, keysOf, namesOf, oneOff } from './reminder';
import type { Ring } from './rings';

/** Past these days only a sparse schedule is followed further, so that an edit stays cheap. */
const ALWAYS_REACHED = 35 * DAY;
const SPARSE = 40;

export function snoozeReminders(
  snoozed: readonly Dose[],
  settings: Pick<Settings, 'namesInReminders' | 'snoozeMinutes'>,
  now: number,
): Candidate[] {
  return [...groupBy(snoozed, snoozedUntil)].flatMap(([at, doses]) => {
    if (!at || at <= now) return [];
    const reminder = oneOff('snooze', at, keysOf(doses), namesOf(doses, settings));
    const isLastCall = !snoozeLengths(doses, at).includes(settings.snoozeMinutes);
    return [{ reminder: isLastCall ? { ...reminder, isLastCall } : reminder, neededAt: at }];
  });
}

/** The ring stands for it next time, or in a later week. */
const standsFor = (ring: Ring, dose: Dose): boolean =>
  ring.doses.includes(dose) ||
  (dose.date > ring.date &&
    weekdayOf(dose.date) === ring.weekday &&
    ring.slots.some((slot) => doseKey(slot, dose.date) === dose.key));

/** Soonest first: the doses of dated schedules, and any that an edit left at an old time. */
export function datedReminders(
  upcoming: readonly Dose[],
  rings: readonly Ring[],
  settings: Pick<Settings, 'namesInReminders'>,
): Candidate[] {
  const ringsAt = groupBy(rings, ({ time }) => time);
  const alone = upcoming.filter(
    (dose) => !ringsAt.get(dose.time)?.some((ring) => standsFor(ring, dose)),
  );
  return [...groupBy(alone, ({ dueAt }) => dueAt)]
    .sort(([a], [b]) => a - b)
    .map(([at, doses]) => ({
      reminder: oneOff('dated', at, keysOf(doses), namesOf(doses, settings)),
      neededAt: at,
    }));
}

/** The time of the first dated reminder that is too far off to set yet, if there is one. */
export const firstTooFar = (dated: readonly Candidate[], now: number): number | undefined =>
  dated.slice(SPARSE).find(({ neededAt }) => neededAt > now + ALWAYS_REACHED)?.neededAt;
