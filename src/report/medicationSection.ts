import { type MedicationCourse, medicationCourses } from '../domain/insights/medicationChanges';
import type { Period } from '../domain/insights/period';
import { compareText, groupBy } from '../domain/lists';
import { adherenceOf } from '../domain/medications/adherence';
import { type Dose, doseTitle } from '../domain/medications/doses';
import { gapsIn } from '../domain/records/gaps';
import { fullDate } from '../domain/time/dateText';
import { adherenceText, MISSED_MEANS, percentText, uncountedText } from '../wording/adherence';
import { changeText } from '../wording/medicationChanges';
import { scheduleText } from '../wording/schedules';
import { counted, paragraph } from '../wording/words';
import type { Markup } from './markup';
import type { Report } from './request';
import { section, tables } from './table';

const TITLE = 'Medications and adherence';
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

function adherenceRow(title: string, schedule: string, doses: readonly Dose[]): string[] {
  const adherence = adherenceOf(doses);
  const unscheduled = doses.filter((dose) => !dose.slot && dose.status === 'taken').length;
  const counts = [adherence.taken, adherence.skipped, adherence.missed];
  return [
    title,
    unscheduled ? `${schedule}; ${counted(unscheduled, 'unscheduled dose')} taken` : schedule,
    ...counts.map((count) => (adherence.percent === null ? '–' : `${count}`)),
    percentText(adherence),
  ];
}

export const noMedicationText = ({ diary }: Period): string =>
  gapsIn(diary.gaps, ['medications']).length
    ? 'The list of medications could not be read.'
    : 'No medication is in the diary for these dates.';

function adherenceRows(courses: MedicationCourse[], { doses, timeText }: Report): string[][] {
  const dosesByMedication = groupBy(doses, (dose) => dose.medicationId);
  const listedIds = new Set(courses.map(({ medication }) => medication.id));
  const listed = courses.map(({ medication, schedule, current }) =>
    adherenceRow(
      doseTitle(schedule),
      paragraph(!current && 'Ended.', scheduleText(schedule, timeText)),
      dosesByMedication.get(medication.id) ?? [],
    ),
  );
  const unlisted = [...dosesByMedication].flatMap(([id, recorded]) => {
    const [first] = recorded;
    if (listedIds.has(id) || !first) return [];
    return [adherenceRow(doseTitle(first), 'Recorded doses only', recorded)];
  });
  return [...listed, ...unlisted];
}

const changeRows = (courses: MedicationCourse[], { timeText }: Report): string[][] =>
  courses
    .flatMap(({ schedule, changes }) => changes.map((change) => ({ change, name: schedule.name })))
    .sort((a, b) => compareText(a.change.date, b.change.date))
    .map(({ change, name }) => [fullDate(change.date), name, changeText(change, timeText)]);

export function medicationSection(report: Report): Markup {
  const { period, doses } = report;
  const courses = medicationCourses(period.diary, period.range);
  const rows = adherenceRows(courses, report);
  if (!rows.length) return section(TITLE, noMedicationText(period));
  const intro = paragraph(
    `Overall adherence: ${adherenceText(adherenceOf(doses))}.`,
    'It is taken ÷ (taken + skipped + missed).',
    MISSED_MEANS,
    'Doses taken as needed are not counted.',
    uncountedText(doses),
  );
  return section(TITLE, intro, [
    ...tables(COLUMNS, rows),
    ...tables(CHANGE_COLUMNS, changeRows(courses, report)),
  ]);
}
