import { type MedicationCourse, medicationCourses } from '../domain/insights/medicationChanges';
import type { Period } from '../domain/insights/period';
import { compareText, groupBy } from '../domain/lists';
import { adherenceOf, asNeededUse, meansLittle } from '../domain/medications/adherence';
import { type Dose, doseTitle, type Schedule } from '../domain/medications/doses';
import { gapsIn } from '../domain/records/gaps';
import { fullDate } from '../domain/time/dateText';
import { adherenceSentences, asNeededText, percentText } from '../wording/adherence';
import { changeText } from '../wording/medicationChanges';
import { datesText, scheduleText } from '../wording/schedules';
import { paragraph } from '../wording/words';
import { isolated } from './markup';
import type { Section } from './pagination';
import type { Report } from './request';
import { longTable } from './table';

const TITLE = 'Medications and adherence';
const COLUMNS = [
  { title: 'Medication', width: 27 },
  { title: 'Schedule', width: 35 },
  { title: 'Taken', width: 7 },
  { title: 'Skipped', width: 9 },
  { title: 'No answer', width: 11 },
  { title: 'Adherence', width: 11 },
];
const CHANGE_COLUMNS = [
  { title: 'Changed on', width: 15 },
  { title: 'Medication', width: 26 },
  { title: 'Change', width: 59 },
];

const LITTLE_MARK = '*';

const withIsolatedText = <T extends { name: string; dose: string }>(named: T): T => ({
  ...named,
  name: isolated(named.name),
  dose: isolated(named.dose),
});

function adherenceRow(title: string, schedule: string, doses: readonly Dose[]): string[] {
  const adherence = adherenceOf(doses);
  const extra = asNeededUse(doses);
  const counts = [adherence.taken, adherence.skipped, adherence.missed];
  return [
    title,
    extra
      ? `${schedule}; ${adherence.percent === null ? '' : 'also '}${asNeededText(extra)}`
      : schedule,
    ...counts.map((count) => (adherence.percent === null ? '–' : `${count}`)),
    `${percentText(adherence)}${meansLittle(adherence) ? LITTLE_MARK : ''}`,
  ];
}

export const noMedicationText = ({ diary }: Period): string =>
  gapsIn(diary.gaps, ['medications']).length
    ? 'The list of medications could not be read.'
    : 'No medication is in the diary for these dates.';

const datedScheduleText = (schedule: Schedule, timeText: Report['timeText']): string =>
  [scheduleText(schedule, timeText), datesText(schedule)].filter(Boolean).join(', ');

function adherenceRows(courses: MedicationCourse[], { doses, timeText }: Report): string[][] {
  const dosesByMedication = groupBy(doses, (dose) => dose.medicationId);
  const listedIds = new Set(courses.map(({ medication }) => medication.id));
  const listed = courses.map(({ medication, schedule, current }) =>
    adherenceRow(
      doseTitle(withIsolatedText(schedule)),
      paragraph(!current && 'Ended.', datedScheduleText(schedule, timeText)),
      dosesByMedication.get(medication.id) ?? [],
    ),
  );
  const unlisted = [...dosesByMedication].flatMap(([id, recorded]) => {
    const [first] = recorded;
    if (listedIds.has(id) || !first) return [];
    return [adherenceRow(doseTitle(withIsolatedText(first)), 'Recorded doses only', recorded)];
  });
  return [...listed, ...unlisted];
}

const changeRows = (courses: MedicationCourse[], { timeText }: Report): string[][] =>
  courses
    .flatMap(({ schedule, changes }) => changes.map((change) => ({ change, name: schedule.name })))
    .sort((a, b) => compareText(a.change.date, b.change.date))
    .map(({ change, name }) => [
      fullDate(change.date),
      isolated(name),
      changeText(change, timeText, { typed: isolated }),
    ]);

export function medicationSection(report: Report): Section | null {
  const { period, doses } = report;
  const courses = medicationCourses(period.diary, period.range);
  const rows = adherenceRows(courses, report);
  if (!rows.length) return null;
  const changes = changeRows(courses, report);
  const hasFigure = adherenceOf(doses).percent !== null;
  return {
    title: TITLE,
    intro: adherenceSentences(doses),
    key: paragraph(
      hasFigure && 'Adherence is taken ÷ (taken + skipped + no answer), for scheduled doses only.',
      rows.some((row) => row.at(-1)?.endsWith(LITTLE_MARK)) &&
        `${LITTLE_MARK} Means little: most have no answer.`,
    ),
    blocks: [
      longTable(COLUMNS, rows),
      ...(changes.length ? [longTable(CHANGE_COLUMNS, changes)] : []),
    ],
  };
}
