import { medicationCourses } from '../domain/insights/medicationChanges';
import type { Period } from '../domain/insights/period';
import { compareText, groupBy } from '../domain/lists';
import { adherenceOf } from '../domain/medications/adherence';
import { type Dose, doseTitle } from '../domain/medications/doses';
import { gapsIn } from '../domain/records/gaps';
import { fullDate } from '../domain/time/dateText';
import { adherenceText, MISSED_MEANS, percentText, uncountedText } from '../wording/adherence';
import { changeText } from '../wording/medicationChanges';
import { scheduleText } from '../wording/schedules';
import { counted } from '../wording/words';
import type { Markup } from './markup';
import type { Report } from './request';
import { section, tables } from './table';

const COLUMNS = [
  { title: 'Medication', width: 26 },
  { title: 'Schedule', width: 32 },
  { title: 'Taken', width: 9 },
  { title: 'Skipped', width: 10 },
  { title: 'Missed', width: 10 },
  { title: 'Adherence', width: 13 },
];
const CHANGE_COLUMNS = [
  { title: 'Date', width: 15 },
  { title: 'Medication', width: 26 },
  { title: 'Change', width: 59 },
];

function row(title: string, schedule: string, doses: readonly Dose[]): string[] {
  const adherence = adherenceOf(doses);
  const extra = doses.filter((dose) => !dose.slot && dose.status === 'taken').length;
  const counts = [adherence.taken, adherence.skipped, adherence.missed];
  return [
    title,
    extra ? `${schedule}; ${counted(extra, 'unscheduled dose')} taken` : schedule,
    ...counts.map((count) => (adherence.percent === null ? '–' : `${count}`)),
    percentText(adherence),
  ];
}

export const noMedicationText = ({ diary }: Period): string =>
  gapsIn(diary.gaps, ['medications']).length
    ? 'The list of medications could not be read.'
    : 'No medication is in the diary for these dates.';

export function medicationSection({ period, doses, timeText }: Report): Markup {
  const courses = medicationCourses(period.diary, period.range);
  const byMedication = groupBy(doses, (dose) => dose.medicationId);
  const listed = new Set(courses.map(({ medication }) => medication.id));
  const rows = [
    ...courses.map(({ medication, schedule, current }) =>
      row(
        doseTitle(schedule),
        `${current ? '' : 'Ended. '}${scheduleText(schedule, timeText)}`,
        byMedication.get(medication.id) ?? [],
      ),
    ),
    ...[...byMedication].flatMap(([id, own]) =>
      listed.has(id) || !own[0] ? [] : [row(doseTitle(own[0]), 'Recorded doses only', own)],
    ),
  ];
  const changes = courses
    .flatMap(({ schedule, changes: own }) =>
      own.map((change) => ({ ...change, name: schedule.name })),
    )
    .sort((a, b) => compareText(a.date, b.date))
    .map((change) => [fullDate(change.date), change.name, changeText(change, timeText)]);
  const intro = rows.length
    ? `Overall adherence: ${adherenceText(adherenceOf(doses))}. It is taken ÷ (taken + skipped + missed). ${MISSED_MEANS} Doses taken as needed are not counted. ${uncountedText(doses) ?? ''}`.trim()
    : noMedicationText(period);
  return section('Medications and adherence', intro, [
    ...tables(COLUMNS, rows),
    ...tables(CHANGE_COLUMNS, changes),
  ]);
}
