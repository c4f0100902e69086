import { compareText, withoutBlanks } from '../lists';
import { schedulesOf } from '../medications/doses';
import { datedDosesOf, doseOn, hasEnded, type Schedule } from '../medications/schedule';
import type { Diary, Medication } from '../records/records';
import { dateIn, type DateKey, type DateRange, isWithin, shiftDate } from '../time/days';

/** `started`, `stepped` and `ended` come from a schedule's own dates, and the rest from edits. */
export type MedicationChange =
  | { date: DateKey; kind: 'added' | 'started' | 'paused' | 'stopped' | 'ended'; after: Schedule }
  | { date: DateKey; kind: 'edited' | 'resumed' | 'stepped'; before: Schedule; after: Schedule };

export interface MedicationCourse {
  medication: Medication;
  /** As it last stood within the range. */
  schedule: Schedule;
  /** Still being taken at the end of the range. */
  current: boolean;
  changes: MedicationChange[];
}

/** Its `dose` is the one for that date, or for its last date if that came first. */
function asOn(schedule: Schedule, date: DateKey): Schedule {
  const { lastDate = date } = schedule;
  return { ...schedule, dose: doseOn(schedule, lastDate < date ? lastDate : date) };
}

const hasBegun = ({ firstDate, until }: Schedule): boolean =>
  !firstDate || !until || firstDate <= dateIn(until);

function startOf(schedule: Schedule, previous: Schedule | undefined): MedicationChange {
  const date = dateIn(schedule.since);
  const after = asOn(schedule, date);
  if (!previous) return { date, kind: 'added', after };
  const isRestarted = hasEnded(previous, date) && !hasEnded(schedule, date);
  const kind = previous.until === schedule.since && !isRestarted ? 'edited' : 'resumed';
  return { date, kind, before: asOn(previous, date), after };
}

/** What a schedule's own dates brought about while it was in force. */
function datedChangesOf(schedule: Schedule, earlier: readonly Schedule[]): MedicationChange[] {
  const { firstDate, lastDate, until } = schedule;
  const since = dateIn(schedule.since);
  const isInForce = (date: DateKey): boolean => date > since && (!until || date <= dateIn(until));
  const steps = datedDosesOf(schedule)
    .filter(
      ({ from }) => isInForce(from) && from > (firstDate ?? since) && !hasEnded(schedule, from),
    )
    .map(({ from }) => ({
      date: from,
      kind: 'stepped' as const,
      before: asOn(schedule, shiftDate(from, -1)),
      after: asOn(schedule, from),
    }));
  const reached = (kind: 'started' | 'ended', date: DateKey): MedicationChange => ({
    date,
    kind,
    after: asOn(schedule, date),
  });
  const previous = earlier.at(-1);
  const endsAtOnce = previous && !hasEnded(previous, since) && hasEnded(schedule, since);
  return withoutBlanks([
    firstDate !== undefined &&
      isInForce(firstDate) &&
      !earlier.some(hasBegun) &&
      reached('started', firstDate),
    ...steps.filter(({ before, after }) => before.dose !== after.dose),
    lastDate !== undefined && isInForce(shiftDate(lastDate, 1)) && reached('ended', lastDate),
    endsAtOnce && reached('ended', since),
  ]);
}

function changesOf(medication: Medication, schedules: readonly Schedule[]): MedicationChange[] {
  return schedules.flatMap((schedule, index) => {
    const changes = [
      startOf(schedule, schedules[index - 1]),
      ...datedChangesOf(schedule, schedules.slice(0, index)),
    ];
    const next = schedules[index + 1];
    if (!schedule.until || schedule.until === next?.since) return changes;
    const date = dateIn(schedule.until);
    if (hasEnded(schedule, date)) return changes;
    const kind = next || medication.paused ? 'paused' : 'stopped';
    return [...changes, { date, kind, after: asOn(schedule, date) }];
  });
}

const overlaps = (schedule: Schedule, range: DateRange): boolean =>
  dateIn(schedule.since) <= range.to &&
  (!schedule.until || dateIn(schedule.until) >= range.from) &&
  !hasEnded(schedule, range.from);

/** Each medication that was on the list during the range, with what changed. */
export function medicationCourses(diary: Diary, range: DateRange): MedicationCourse[] {
  const courses = diary.medications.flatMap((medication) => {
    const schedules = schedulesOf(diary, medication);
    const latest = schedules.filter((candidate) => overlaps(candidate, range)).at(-1);
    if (!latest) return [];
    const until = latest.until && dateIn(latest.until);
    const isInForce = !until || until > range.to;
    const schedule = asOn(latest, isInForce ? range.to : until);
    const current = isInForce && !hasEnded(latest, range.to);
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

function shareOfDays({ cycle, weekdays }: Schedule): number {
  return cycle ? cycle.on / (cycle.on + cycle.off) : weekdays.length / 7;
}

function changesAmount(change: MedicationChange): boolean {
  if (change.kind !== 'edited') return true;
  const { before, after } = change;
  return (
    before.dose !== after.dose ||
    before.times.length !== after.times.length ||
    shareOfDays(before) !== shareOfDays(after)
  );
}

/** Nothing before a medication's first date changes what is taken. */
function sinceFirstDose(changes: MedicationChange[]): MedicationChange[] {
  const first = changes.findIndex(({ date, after: { firstDate = date } }) => firstDate <= date);
  return first < 0 ? [] : changes.slice(first);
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
      sinceFirstDose(changesOf(medication, schedulesOf(diary, medication)))
        .filter((change) => isWithin(change.date, range))
        .filter((change) => changesAmount(change) && !isFirstListing(change))
        .map((change) => ({ medicationId: medication.id, name: medication.name, change })),
    )
    .sort((a, b) => compareText(a.change.date, b.change.date));
}
