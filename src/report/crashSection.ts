import { crashDays, SEVERITY_ENDS, triggerOf } from '../domain/records/crashes';
import { nameFinder } from '../domain/records/libraries';
import { momentText } from '../domain/time/dateText';
import { crashSummary, NOT_ENDED } from '../wording/crashes';
import { isolated } from './markup';
import type { Section } from './pagination';
import { periodKept, type Report } from './request';
import { longTable } from './table';

const COLUMNS = [
  { title: 'Start', width: 22.5 },
  { title: 'End', width: 22.5 },
  { title: 'Days', width: 5.5 },
  { title: 'Severity', width: 8.5 },
  { title: 'Suspected\ntrigger', width: 16.5 },
  { title: 'Symptoms', width: 24.5 },
];
const SYMPTOMS_LENGTH = 200;

/** Whole names, and a count of any that would make the row too tall. */
function namesText(names: readonly string[]): string {
  const shown = names.filter(
    (_, index) => names.slice(0, index + 1).join().length <= SYMPTOMS_LENGTH,
  );
  const more = names.length - shown.length;
  return `${shown.map(isolated).join(', ')}${more ? ` and ${more} more` : ''}`;
}

export function crashSection(report: Report): Section | null {
  const { timeText } = report;
  const period = periodKept(report);
  const { diary, crashes, today } = period;
  if (!crashes.length) return null;
  const activityName = nameFinder(diary.activityTypes);
  const symptomName = nameFinder(diary.symptomTypes);
  const rows = crashes.map((crash) => [
    momentText(crash.start, timeText),
    crash.end ? momentText(crash.end, timeText) : NOT_ENDED,
    `${crashDays(crash, today)}`,
    `${crash.severity} of 5`,
    isolated(triggerOf(crash, activityName) ?? 'none noted'),
    namesText(crash.symptomIds.map(symptomName)),
  ]);
  return {
    title: 'Crashes',
    intro: crashSummary(period),
    key: `Days count every date touched. For severity, ${SEVERITY_ENDS}.`,
    blocks: [longTable(COLUMNS, rows)],
  };
}
