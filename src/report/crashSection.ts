import { crashDays, SEVERITY_ENDS, triggerOf } from '../domain/records/crashes';
import { nameFinder } from '../domain/records/libraries';
import { momentText } from '../domain/time/dateText';
import { crashSummary, NOT_ENDED } from '../wording/crashes';
import { excerpt, paragraph } from '../wording/words';
import type { Markup } from './markup';
import type { Report } from './request';
import { section, tables } from './table';

const COLUMNS = [
  { title: 'Start', width: 21 },
  { title: 'End', width: 21 },
  { title: 'Days', width: 7 },
  { title: 'Severity', width: 10 },
  { title: 'Suspected trigger', width: 20 },
  { title: 'Symptoms', width: 21 },
];
const SYMPTOMS_LENGTH = 400;

export function crashSection({ period, timeText }: Report): Markup {
  const { diary, crashes, today } = period;
  const activityName = nameFinder(diary.activityTypes);
  const symptomName = nameFinder(diary.symptomTypes);
  const rows = crashes.map((crash) => [
    momentText(crash.start, timeText),
    crash.end ? momentText(crash.end, timeText) : NOT_ENDED,
    `${crashDays(crash, today)}`,
    `${crash.severity} of 5`,
    triggerOf(crash, activityName) ?? 'none noted',
    excerpt(crash.symptomIds.map(symptomName).join(', '), SYMPTOMS_LENGTH),
  ]);
  const intro = paragraph(
    crashSummary(period),
    crashes.length > 0 && `Days count every date touched. For severity, ${SEVERITY_ENDS}.`,
  );
  return section('Crashes', intro, tables(COLUMNS, rows));
}
