import { scheduleText } from '../../wording/schedules';
import { compareText } from '../lists';
import { type Schedule, schedulesOf } from '../medications/doses';
import type { Diary, Medication } from '../records/records';
import { type Clock, dateIn, type DateKey, type DateRange, isWithin } from '../time/days';

export const ADDED = 'Added to the diary';

export interface MedicationChange {
  date: DateKey;
  text: string;
}

export interface MedicationCourse {
  medication: Medication;
  /** As it last stood within the range. */
  schedule: Schedule;
  /** Still being taken at the end of the range. */
  current: boolean;
  changes: MedicationChange[];
}

/** Each medication that was on the list during the range, with what changed. */
export function medicationCourses(
  diary: Diary,
  range: DateRange,
  timeText: (clock: Clock) => string,
): MedicationCourse[] {
  const facts = (own: Schedule): string[] => [
    own.name,
    own.dose || 'no dose given',
    scheduleText(own, timeText),
  ];
  const differences = (before: Schedule, after: Schedule): string[] =>
    facts(before).flatMap((fact, index) =>
      fact === facts(after)[index] ? [] : [`${fact} → ${facts(after)[index]}`],
    );
  return diary.medications
    .flatMap((medication): MedicationCourse[] => {
      const all = schedulesOf(diary, medication);
      const schedule = all
        .filter(
          ({ since, until }) => dateIn(since) <= range.to && !(until && dateIn(until) < range.from),
        )
        .at(-1);
      if (!schedule) return [];
      const changes = all.flatMap((own, index) => {
        const before = all[index - 1];
        const after = all[index + 1];
        const start = before
          ? [...(before.until === own.since ? [] : ['Resumed']), ...differences(before, own)].join(
              '; ',
            )
          : ADDED;
        const ends = own.until && own.until !== after?.since;
        const end = after || medication.paused ? 'Paused' : 'Stopped';
        return [
          { date: dateIn(own.since), text: start },
          ...(ends ? [{ date: dateIn(own.until ?? ''), text: end }] : []),
        ];
      });
      const current = !schedule.until || dateIn(schedule.until) > range.to;
      return [
        {
          medication,
          schedule,
          current,
          changes: changes.filter(({ date }) => isWithin(date, range)),
        },
      ];
    })
    .sort(
      (a, b) =>
        Number(b.current) - Number(a.current) || compareText(a.schedule.name, b.schedule.name),
    );
}
