// Changes to a medication. Each one keeps the old schedule, so that the past stays as it was.
import { type FieldErrors, InputError } from '../inputError';
import { type Edit, freshId, put, remove } from '../records/edits';
import { checked } from '../records/fields';
import { type Medication, type PastSchedule, recordSchemas } from '../records/records';
import { dateAt, EVERY_WEEKDAY, momentOf, rangeAround, stampAt } from '../time/days';
import { CLOCK_HELP, readClock } from '../time/typed';
import { type DoseDiary, dosesIn, isOpen, type Schedule, slotsOf } from './doses';
import { keepSlots } from './keepSlots';
import { datedDosesOf, dateErrors } from './schedule';

type MedicationState = 'active' | 'paused' | 'stopped';

/** The fields from the record are already read: only the times are typed text. */
export interface MedicationDraft extends Pick<
  Medication,
  'firstDate' | 'lastDate' | 'cycle' | 'doseChanges' | 'gapMinutes'
> {
  id: string;
  state: MedicationState;
  name: string;
  dose: string;
  times: { slot: string; text: string }[];
  weekdays: number[];
  remindersOff: boolean;
  /** For a new medication: today's earlier times have doses too. */
  includesEarlierToday?: boolean;
}

function scheduleErrors({ times }: MedicationDraft, medication: Medication): FieldErrors {
  const errors = dateErrors(medication);
  const clocks = times.map(({ text }) => readClock(text));
  clocks.forEach((clock, index) => {
    if (!clock) errors[`times.${index}`] = CLOCK_HELP;
    else if (clocks.indexOf(clock) < index)
      errors[`times.${index}`] = 'This time is already listed.';
  });
  if (times.length && !medication.weekdays.length) errors.weekdays = 'Choose at least one day.';
  return errors;
}

const scheduleFacts = (schedule: Schedule): string =>
  JSON.stringify([
    schedule.name,
    schedule.dose,
    slotsOf(schedule),
    [...schedule.weekdays].sort(),
    schedule.firstDate,
    schedule.lastDate,
    schedule.cycle?.on,
    schedule.cycle?.off,
    datedDosesOf(schedule),
  ]);

function asPastSchedule(diary: DoseDiary, medication: Medication, until: string): PastSchedule {
  const medicationId = medication.id;
  const order = diary.pastSchedules.filter((past) => past.medicationId === medicationId).length;
  // The schema leaves out the fields that only a medication has.
  return checked(recordSchemas.pastSchedules, {
    ...medication,
    id: freshId(),
    medicationId,
    until,
    order,
  });
}

/** Saves `next` and `past`. An early snooze is dropped when its dose has moved or gone. */
function editsToSave(
  diary: DoseDiary,
  next: Medication,
  past: PastSchedule[],
  now: number,
): Edit[] {
  const range = rangeAround(dateAt(now), 1, 2);
  const after = dosesIn(
    { medications: [next], pastSchedules: [...diary.pastSchedules, ...past], doseEvents: [] },
    range,
    now,
  );
  const snoozes = dosesIn(diary, range, now).flatMap((dose) => {
    if (dose.medicationId !== next.id || !dose.event || !isOpen(dose) || dose.dueAt <= now)
      return [];
    const kept = after.find(({ key, dueAt }) => key === dose.key && dueAt === dose.dueAt);
    return kept
      ? [put('doseEvents', { ...dose.event, name: kept.name, dose: kept.dose })]
      : [remove('doseEvents', dose.event)];
  });
  return [put('medications', next), ...past.map((old) => put('pastSchedules', old)), ...snoozes];
}

function requireValid(draft: MedicationDraft, medication: Medication): void {
  const errors = scheduleErrors(draft, medication);
  try {
    checked(recordSchemas.medications, { ...medication, times: [] });
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    Object.assign(errors, error.fields);
  }
  if (Object.keys(errors).length) throw new InputError(errors);
}

export function medicationEdits(diary: DoseDiary, draft: MedicationDraft, now: number): Edit[] {
  const before = diary.medications.find(({ id }) => id === draft.id);
  const rows = draft.times.map(({ slot, text }) => ({ slot, time: readClock(text) ?? text }));
  const slots = keepSlots(rows, before ? slotsOf(before) : []);
  const stamp = stampAt(now);
  const next: Medication = {
    id: draft.id,
    name: draft.name.trim(),
    dose: draft.dose.trim(),
    times: slots.map(({ time }) => time),
    slots: slots.map(({ slot }) => slot),
    weekdays: draft.cycle ? EVERY_WEEKDAY : [...draft.weekdays].sort(),
    firstDate: draft.firstDate,
    lastDate: draft.lastDate,
    cycle: draft.cycle,
    doseChanges: draft.doseChanges?.length
      ? draft.doseChanges.map(({ from, dose }) => ({ from, dose: dose.trim() }))
      : undefined,
    gapMinutes: draft.gapMinutes,
    since: !before && draft.includesEarlierToday ? stampAt(momentOf(dateAt(now), '00:00')) : stamp,
    active: draft.state === 'active',
    paused: draft.state === 'paused' || undefined,
    remindersOff: draft.remindersOff || undefined,
  };
  requireValid(draft, next);
  if (!before) return [put('medications', next)];

  // Without `until`, an inactive medication's schedule yields no doses.
  const endedAt = before.active ? stamp : before.until;
  if (scheduleFacts(before) === scheduleFacts(next) && (before.active || !next.active)) {
    const end = next.active ? {} : { until: endedAt, untilWas: before.untilWas };
    const kept = { ...next, since: before.since, sinceWas: before.sinceWas, ...end };
    return editsToSave(diary, kept, [], now);
  }
  const past = endedAt ? [asPastSchedule(diary, before, endedAt)] : [];
  return editsToSave(diary, next, past, now);
}

export function stateOf({ active, paused }: Medication): MedicationState {
  if (active) return 'active';
  return paused ? 'paused' : 'stopped';
}
