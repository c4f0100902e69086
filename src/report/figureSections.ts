// The budget, symptom and crash tables.
import { averageOf, type Day, isOverBudget } from '../domain/insights/period';
import { type SymptomFigures, symptomFigures } from '../domain/insights/symptoms';
import { crashDays, SEVERITY_ENDS, triggerOf } from '../domain/records/crashes';
import { higherIsBetter, nameFinder } from '../domain/records/libraries';
import { momentText } from '../domain/time/dateText';
import { NOT_LOGGED } from '../wording/coverage';
import { crashSummary, NOT_ENDED } from '../wording/crashes';
import { daysText } from '../wording/units';
import { excerpt, oneDecimal } from '../wording/words';
import { dayRows } from './dayRows';
import type { Markup } from './markup';
import type { Report } from './request';
import { section, tables } from './table';

export function budgetSection({ period: { days }, shows }: Report): Markup {
  const title = 'Daily budget and spoons used';
  const used = averageOf(days, 'used');
  if (!used) return section(title, 'Activities were not logged.');
  const columns = [
    { title: 'Date', width: 28 },
    { title: 'Budget', width: 14 },
    { title: 'Used', width: 18 },
    { title: 'Over budget by', width: 22 },
    { title: shows('crashes') ? 'Crash' : '', width: 18 },
  ];
  const cellsOf = (day: Day): string[] => [
    `${day.budget}`,
    `${day.used ?? NOT_LOGGED}`,
    isOverBudget(day) ? `${(day.used ?? 0) - day.budget}` : '',
    shows('crashes') && day.inCrash ? 'in a crash' : '',
  ];
  const intro = `Spoons used averaged ${oneDecimal(used.value)} on the ${daysText(used.days)} with activities logged. The budget is a limit, not a target.`;
  return section(
    title,
    intro,
    tables(
      columns,
      dayRows(days, cellsOf, (day) => day.used === null),
    ),
  );
}

function symptomRow({ type, average, min, max, daysRated }: SymptomFigures): string[] {
  const days = `${daysRated}`;
  if (type.kind === 'bpm')
    return [
      type.name,
      'beats a minute (bpm)',
      `${Math.round(average)}`,
      `range ${min} to ${max}`,
      days,
    ];
  return higherIsBetter(type)
    ? [type.name, '0–10, higher is better', oneDecimal(average), `${max} (lowest ${min})`, days]
    : [type.name, '0–10, higher is worse', oneDecimal(average), `${max}`, days];
}

export function symptomSection({ period: { diary, days } }: Report): Markup {
  const figures = symptomFigures(diary, days);
  const columns = [
    { title: 'Symptom', width: 30 },
    { title: 'Scale', width: 25 },
    { title: 'Average', width: 12 },
    { title: 'Maximum', width: 20 },
    { title: 'Days rated', width: 13 },
  ];
  const pem = figures.some(({ type }) => type.key === 'pem')
    ? ' PEM is post-exertional malaise: symptoms getting worse after effort, often a day or more later.'
    : '';
  const intro = figures.length
    ? `Each day counts once in an average, however often it was rated.${pem}`
    : 'Symptoms were not logged.';
  return section('Symptom averages and maximums', intro, tables(columns, figures.map(symptomRow)));
}

export function crashSection({ period, timeText }: Report): Markup {
  const { diary, crashes, today } = period;
  const activityName = nameFinder(diary.activityTypes);
  const symptomName = nameFinder(diary.symptomTypes);

  const columns = [
    { title: 'Start', width: 21 },
    { title: 'End', width: 21 },
    { title: 'Days', width: 7 },
    { title: 'Severity', width: 10 },
    { title: 'Suspected trigger', width: 20 },
    { title: 'Symptoms', width: 21 },
  ];
  const rows = crashes.map((crash) => [
    momentText(crash.start, timeText),
    crash.end ? momentText(crash.end, timeText) : NOT_ENDED,
    `${crashDays(crash, today)}`,
    `${crash.severity} of 5`,
    triggerOf(crash, activityName) ?? 'none noted',
    excerpt(crash.symptomIds.map(symptomName).join(', '), 400),
  ]);
  const key = crashes.length
    ? ` Days count every date touched. For severity, ${SEVERITY_ENDS}.`
    : '';
  return section('Crashes', crashSummary(period) + key, tables(columns, rows));
}
