// Changes to a medication. Each one keeps the old schedule, so that the past stays as it was.
import { type FieldErrors, InputError } from '../inputError';
import { type Edit, freshId } from '../records/edits';
import { checked } from '../records/fields';
import {
  type DoseEvent,
  type Medication,
  type PastSchedule,
  recordSchemas,
} from '../records/records';
import { replacementEdits } from '../records/replacement';
import { dateAt, EVERY_WEEKDAY, momentOf, stampAt } from '../time/days';
import { CLOCK_HELP, readClock } from '../time/typed';
import { DOSE_SOURCES, type DoseDiary, dosesIn, isAnswered, isOpen, schedulesOf } from './doses';
import { handoverRange, handoverTo, slotsAfterHandover } from './handover';
import { keepSlots } from './keepSlots';
import { datedDosesOf, dateErrors, type Schedule, slotsOf, timingOf } from './schedule';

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
  JSON.stringify([schedule.name, schedule.dose, datedDosesOf(schedule), timingOf(schedule)]);

/** The diary as far as it concerns one medication. */
export const diaryOfOne = (diary: DoseDiary, id: string): DoseDiary => ({
  medications: diary.medications.filter((medication) => medication.id === id),
  pastSchedules: diary.pastSchedules.filter(({ medicationId }) => medicationId === id),
  doseEvents: diary.doseEvents.filter(({ medicationId }) => medicationId === id),
});

/** The schema leaves out the fields that only a medication has. */
const asPastSchedule = (medication: Medication, order: number): PastSchedule =>
  checked(recordSchemas.pastSchedules, {
    ...medication,
    id: freshId(),
    medicationId: medication.id,
    order,
  });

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

function medicationFrom(
  draft: MedicationDraft,
  before: Medication | undefined,
  now: number,
): Medication {
  const rows = draft.times.map(({ slot, text }) => ({ slot, time: readClock(text) ?? text }));
  const slots = keepSlots(rows, before ? slotsOf(before) : []);
  const doseChanges = datedDosesOf(draft).map(({ from, dose }) => ({ from, dose: dose.trim() }));
  const startsAtMidnight = !before && draft.includesEarlierToday;
  const medication: Medication = {
    id: draft.id,
    name: draft.name.trim(),
    dose: draft.dose.trim(),
    times: slots.map(({ time }) => time),
    slots: slots.map(({ slot }) => slot),
    weekdays: draft.cycle ? EVERY_WEEKDAY : [...draft.weekdays].sort(),
    firstDate: draft.firstDate,
    lastDate: draft.lastDate,
    cycle: draft.cycle,
    doseChanges: doseChanges.length ? doseChanges : undefined,
    gapMinutes: draft.gapMinutes,
    since: stampAt(startsAtMidnight ? momentOf(dateAt(now), '00:00') : now),
    active: draft.state === 'active',
    paused: draft.state === 'paused' || undefined,
    remindersOff: draft.remindersOff || undefined,
  };
  // A fault is named by its place in the form, which is not in order of date.
  requireValid(draft, { ...medication, doseChanges: draft.doseChanges });
  return medication;
}

function withHandover(alone: DoseDiary, before: Medication, next: Medication): Medication {
  const now = Date.parse(next.since);
  const earlier = schedulesOf(alone, before);
  const doses = dosesIn(alone, handoverRange(now), now)
    .flatMap(({ slot, date, time, status }) =>
      // An answer given in another time zone counts at its clock time, as its slot does.
      slot
        ? [{ slot, date, time, dueAt: momentOf(date, time), isAnswered: isAnswered({ status }) }]
        : [],
    )
    .sort((a, b) => a.dueAt - b.dueAt);
  const handover = handoverTo(next, earlier, doses, now);
  return { ...next, handover, slots: slotsAfterHandover(next, handover, doses, earlier.length) };
}

/** The medication and its past schedules, once `next` has taken the place of `before`. */
function withScheduleSaved(alone: DoseDiary, before: Medication, next: Medication): DoseDiary {
  // Without `until`, an inactive medication's schedule yields no doses.
  const ended = before.active
    ? { ...before, until: next.since, withdrawsOpen: !next.active || undefined }
    : before;
  if (scheduleFacts(before) === scheduleFacts(next) && (before.active || !next.active)) {
    const { since, sinceWas, handover, until, untilWas, withdrawsOpen } = ended;
    const end = next.active ? {} : { until, untilWas, withdrawsOpen };
    return { ...alone, medications: [{ ...next, since, sinceWas, handover, ...end }] };
  }
  const past = ended.until ? [asPastSchedule(ended, alone.pastSchedules.length)] : [];
  return {
    ...alone,
    medications: [next.active ? withHandover(alone, before, next) : next],
    pastSchedules: [...alone.pastSchedules, ...past],
  };
}

/** A snooze takes its dose's new wording, and goes when its dose has moved or gone. */
function eventsAfter(before: DoseDiary, after: DoseDiary, now: number): DoseEvent[] {
  const range = handoverRange(now);
  const scheduled = dosesIn({ ...after, doseEvents: [] }, range, now);
  const open = dosesIn(before, range, now).filter((dose) => dose.event && isOpen(dose));
  return before.doseEvents.flatMap((event) => {
    const snoozed = open.find((dose) => dose.event === event);
    if (!snoozed) return [event];
    const dueAt = momentOf(snoozed.date, snoozed.time);
    const kept = scheduled.find((dose) => dose.key === snoozed.key && dose.dueAt === dueAt);
    return kept ? [{ ...event, name: kept.name, dose: kept.dose }] : [];
  });
}

/** The draft's medication alone, as it would be stored. */
export function savedAlone(diary: DoseDiary, draft: MedicationDraft, now: number): DoseDiary {
  const alone = diaryOfOne(diary, draft.id);
  const [before] = alone.medications;
  const next = medicationFrom(draft, before, now);
  if (!before) return { ...alone, medications: [next] };
  const saved = withScheduleSaved(alone, before, next);
  return { ...saved, doseEvents: eventsAfter(alone, saved, now) };
}

export function medicationEdits(diary: DoseDiary, draft: MedicationDraft, now: number): Edit[] {
  const before = diaryOfOne(diary, draft.id);
  const after = savedAlone(before, draft, now);
  return DOSE_SOURCES.flatMap((list) => replacementEdits(list, before[list], after[list]));
}

export function stateOf({ active, paused }: Medication): MedicationState {
  if (active) return 'active';
  return paused ? 'paused' : 'stopped';
}
