import { compareText } from '../lists';
import { type Schedule, schedulesOf } from '../medications/doses';
import type { Diary, Medication } from '../records/records';
import { dateIn, type DateKey, type DateRange, isWithin } from '../time/days';

export type MedicationChange =
  | { date: DateKey; kind: 'added' | 'paused' | 'stopped' }
  | { date: DateKey; kind: 'edited' | 'resumed'; before: Schedule; after: Schedule };

export interface MedicationCourse {
  medication: Medication;
  /** As it last stood within the range. */
  schedule: Schedule;
  /** Still being taken at the end of the range. */
  current: boolean;
  changes: MedicationChange[];
}

function startOf(schedule: Schedule, previous: Schedule | undefined): MedicationChange {
  const date = dateIn(schedule.since);
  if (!previous) return { date, kind: 'added' };
  const kind = previous.until === schedule.since ? 'edited' : 'resumed';
  return { date, kind, before: previous, after: schedule };
}

function changesOf(medication: Medication, schedules: readonly Schedule[]): MedicationChange[] {
  return schedules.flatMap((schedule, index) => {
    const start = startOf(schedule, schedules[index - 1]);
    const next = schedules[index + 1];
    if (!schedule.until || schedule.until === next?.since) return [start];
    const kind = next || medication.paused ? 'paused' : 'stopped';
    return [start, { date: dateIn(schedule.until), kind }];
  });
}

const overlaps = ({ since, until }: Schedule, range: DateRange): boolean =>
  dateIn(since) <= range.to && (!until || dateIn(until) >= range.from);

/** Each medication that was on the list during the range, with what changed. */
export function medicationCourses(diary: Diary, range: DateRange): MedicationCourse[] {
  const courses = diary.medications.flatMap((medication) => {
    const schedules = schedulesOf(diary, medication);
    const schedule = schedules.filter((candidate) => overlaps(candidate, range)).at(-1);
    if (!schedule) return [];
    const current = !schedule.until || dateIn(schedule.until) > range.to;
    const changes = changesOf(medication, schedules).filter(({ date }) => isWithin(date, range));
    return [{ medication, schedule, current, changes }];
  });
  return courses.sort(
    (a, b) =>
      Number(b.current) - Number(a.current) || compareText(a.schedule.name, b.schedule.name),
  );
}

export interface DoseChange {
  medicationId: string;
  name: string;
  change: MedicationChange;
}

function changesAmount(change: MedicationChange): boolean {
  if (change.kind !== 'edited') return true;
  const { before, after } = change;
  return (
    before.dose !== after.dose ||
    before.times.length !== after.times.length ||
    before.weekdays.length !== after.weekdays.length
  );
}

/**
 * Changes in how much is taken, oldest first. A new name or time is not one, and nor is listing
 * a medication as the diary began.
 */
export function doseChanges(
  diary: Diary,
  range: DateRange,
  diaryStart: DateKey | null,
): DoseChange[] {
  const isFirstListing = ({ kind, date }: MedicationChange): boolean =>
    kind === 'added' && diaryStart !== null && date <= diaryStart;
  return diary.medications
    .flatMap((medication) =>
      changesOf(medication, schedulesOf(diary, medication))
        .filter((change) => isWithin(change.date, range))
        .filter((change) => changesAmount(change) && !isFirstListing(change))
        .map((change) => ({ medicationId: medication.id, name: medication.name, change })),
    )
    .sort((a, b) => compareText(a.change.date, b.change.date));
}
