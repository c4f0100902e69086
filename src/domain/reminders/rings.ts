// Step 2: when each clock time of the steady schedules next comes round, on each of its weekdays.
import { groupBy } from '../lists';
import { type Dose, doseKey, slotKey } from '../medications/doses';
import { doseOn, fallsOn, slotsOf } from '../medications/schedule';
import type { Medication } from '../records/records';
import type { Settings } from '../records/settings';
import {
  type Clock,
  dateAt,
  type DateKey,
  datesOf,
  EVERY_WEEKDAY,
  momentOf,
  rangeAround,
  weekdayOf,
} from '../time/days';
import type { Regimen } from './regimen';
import { keysOf, namesOf } from './reminder';

export interface Ring {
  time: Clock;
  weekday: number;
  date: DateKey;
  at: number;
  /** The slots that it answers in every week in which they have a dose. */
  slots: string[];
  /** What it says in a usual week. */
  names: string;
  /** The doses that need it this time. */
  doses: Dose[];
  /** The keys that its slots give this time, but that it must not answer. */
  except: string[];
  /** This time no dose needs it, or it would name the wrong ones. */
  isWrong: boolean;
}

const slotsIn = (
  medications: Medication[],
): { medication: Medication; key: string; time: Clock }[] =>
  medications.flatMap((medication) =>
    slotsOf(medication).map(({ slot, time }) => ({
      medication,
      time,
      key: slotKey(medication.id, slot),
    })),
  );

/**
 * One list for each clock time, soonest ring first. A reminder that names nothing is just as right
 * for a dated schedule's dose at the same time, so it stands for that too.
 */
export function ringsOf(
  { steady, dated, upcoming, known }: Regimen,
  settings: Pick<Settings, 'namesInReminders'>,
  now: number,
): Ring[][] {
  const guests = settings.namesInReminders ? [] : dated;
  const guestSlots = groupBy(slotsIn(guests), ({ time }) => time);
  const ids = new Set([...steady, ...guests].map(({ id }) => id));
  const waiting = groupBy(
    upcoming.filter(({ medicationId }) => ids.has(medicationId)),
    ({ date, time }) => `${date}T${time}`,
  );
  const dates = datesOf(rangeAround(dateAt(now), 0, EVERY_WEEKDAY.length));

  return [...groupBy(slotsIn(steady), ({ time }) => time)].map(([time, sharing]) =>
    dates
      .map((date) => ({ date, at: momentOf(date, time) }))
      .filter(({ at }) => at > now)
      .slice(0, EVERY_WEEKDAY.length)
      .flatMap(({ date, at }): Ring[] => {
        const due = sharing.filter(({ medication }) => fallsOn(medication, date));
        if (!due.length) return [];
        const slots = [...due, ...(guestSlots.get(time) ?? [])].map(({ key }) => key);
        const names = namesOf(
          due.map(({ medication }) => ({ name: medication.name, dose: doseOn(medication, date) })),
          settings,
        );
        const doses = waiting.get(`${date}T${time}`) ?? [];
        const except = slots
          .map((slot) => doseKey(slot, date))
          .filter((key) => known.has(key) && !keysOf(doses).includes(key));
        const isWrong = !doses.length || namesOf(doses, settings) !== names;
        return [{ time, weekday: weekdayOf(date), date, at, slots, names, doses, except, isWrong }];
      }),
  );
}
