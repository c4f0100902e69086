// An Android alarm can arrive up to an hour late. Setting it again meanwhile moves it to its next
// day, so it is left alone while a dose waits for it, and set again on purpose once none does.
import { distinct } from '../lists';
import { dateInDoseKey, type Dose, dosesIn, isOpen, snoozedUntil } from '../medications/doses';
import { dateAt, HOUR, momentOf, rangeAround, weekdayOf } from '../time/days';
import { isReminded } from './isReminded';
import { namesOf, type Reminder, type ReminderDiary, type ReminderTrigger } from './reminder';
import { planReminders, type ReminderPlan } from './reminderPlan';
import { doseKeysFor } from './reminderTarget';

const LATEST_ARRIVAL = HOUR;

export interface PlanAroundLateAlarms extends ReminderPlan {
  /** Ids that must be neither set again nor cancelled. */
  leaveAlone: string[];
  /** Ids that must be set again even if unchanged, which stops the alarm that is on its way. */
  setAgain: string[];
}

interface LateAlarm {
  reminder: Reminder;
  dueAt: number;
}

/** When it fell due, if that was so lately that it may not have arrived. */
function latelyDueAt(trigger: ReminderTrigger, now: number): number | undefined {
  const earliest = now - LATEST_ARRIVAL;
  const moments =
    trigger.kind === 'once'
      ? [trigger.at]
      : distinct([dateAt(earliest), dateAt(now)])
          .filter((date) => trigger.kind === 'daily' || weekdayOf(date) === trigger.weekday)
          .map((date) => momentOf(date, trigger.time));
  return moments.find((moment) => moment > earliest && moment <= now);
}

function isAwaited({ reminder, dueAt }: LateAlarm, diary: ReminderDiary, now: number): boolean {
  const { medications, settings } = diary;
  const keys = doseKeysFor(reminder.target, dueAt);
  const doses = dosesIn(diary, rangeAround(dateAt(now), 1, 0), now).filter(({ key }) =>
    keys.includes(key),
  );
  const waitsForIt = (dose: Dose): boolean =>
    isOpen(dose) &&
    (snoozedUntil(dose) ?? dose.dueAt) === dueAt &&
    medications.some(
      (medication) => medication.id === dose.medicationId && isReminded(medication, settings),
    );
  if (!doses.some(waitsForIt)) return false;
  // Naming a dose that was taken or changed could prompt a second one.
  return !reminder.names || reminder.names === namesOf(doses.filter(waitsForIt), settings);
}

/** Equal for two reminders that will say and answer the same after this alarm. */
function laterRings({ target, names }: Reminder, dueAt: number): string {
  if ('doses' in target) return '';
  const isLater = (key: string): boolean => dateInDoseKey(key) > dateAt(dueAt);
  const except = target.except.filter(isLater);
  const also = target.also.filter(isLater);
  return JSON.stringify([names, target.slots, target.utcOffset, except, also]);
}

/** A repeating reminder may stay as it is only if the plan has no change for its later rings. */
function fitsPlan({ reminder, dueAt }: LateAlarm, plan: ReminderPlan): boolean {
  if (reminder.trigger.kind === 'once') return true;
  const planned = plan.reminders.find(({ id }) => id === reminder.id);
  return planned !== undefined && laterRings(planned, dueAt) === laterRings(reminder, dueAt);
}

/** `pending` is what the phone holds now, where its alarms can be late. */
export function planAroundLateAlarms(
  diary: ReminderDiary,
  now: number,
  pending: readonly Reminder[],
  room: number,
): PlanAroundLateAlarms {
  const late = pending.flatMap((reminder): LateAlarm[] => {
    const dueAt = latelyDueAt(reminder.trigger, now);
    return dueAt === undefined ? [] : [{ reminder, dueAt }];
  });
  const awaited = late.filter((alarm) => isAwaited(alarm, diary, now));
  const stayWeekly = awaited.flatMap(({ reminder: { trigger } }) =>
    trigger.kind === 'weekly' ? [trigger.time] : [],
  );
  const plan = planReminders(diary, now, room, stayWeekly);
  const leaveAlone = awaited
    .filter((alarm) => fitsPlan(alarm, plan))
    .map(({ reminder }) => reminder.id);
  const setAgain = late.map(({ reminder }) => reminder.id).filter((id) => !leaveAlone.includes(id));
  return { ...plan, leaveAlone, setAgain };
}
