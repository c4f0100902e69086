import { averageOf, type Day, type Period } from '../domain/insights/period';
import { sum } from '../domain/lists';
import { isNap, isSleepless, sleepMinutes, sleepSpanText } from '../domain/records/sleep';
import { durationText } from '../domain/time/dateText';
import { NOT_LOGGED } from '../wording/coverage';
import { SLEEP_KIND_NAMES } from '../wording/sleepKinds';
import { daysText, outOfTen } from '../wording/units';
import { counted, paragraph } from '../wording/words';
import { dailyTable } from './dailyTable';
import { dayRows } from './dayRows';
import type { Section } from './pagination';
import { periodKept, type Report } from './request';

const STRIPS = 2;
const COLUMNS = [
  { title: 'Woke\non', width: 15 },
  { title: 'Bed to wake', width: 37 },
  { title: 'In all', width: 22 },
  { title: 'Felt\nrested', width: 14 },
  { title: 'Wake-\nups', width: 12 },
];

export function sleepSummary({ days }: Period): string {
  const minutes = averageOf(days, 'sleepMinutes');
  const refreshment = averageOf(days, 'refreshment');
  const sleepless = days.filter(({ mainSleep }) => mainSleep && isSleepless(mainSleep)).length;
  if (!minutes || !refreshment) {
    return days.some((day) => day.sleeps.length)
      ? 'Only naps were logged.'
      : 'Sleep was not logged.';
  }
  return paragraph(
    `Averaged ${durationText(minutes.value)} from bed to waking,`,
    `on the ${daysText(minutes.days)} logged.`,
    sleepless > 0 && `That includes ${counted(sleepless, 'night')} with no sleep.`,
    `Refreshment averaged ${outOfTen(refreshment)}, where 10 is the best.`,
  );
}

const includesNap = ({ sleeps, mainSleep }: Day): boolean =>
  Boolean(mainSleep) && sleeps.some(isNap);
const isInParts = ({ sleeps }: Day): boolean => sleeps.filter((sleep) => !isNap(sleep)).length > 1;
const isBlank = ({ sleeps }: Day): boolean => !sleeps.length;

/** `11:00pm–7:00am`, which leaves room for two strips. */
const tightened = (span: string): string => span.replace(' to ', '–').replace(/\s/g, '');

function cellsOf(day: Day, { timeText }: Report): string[] {
  const { sleeps, mainSleep } = day;
  if (isBlank(day)) return [NOT_LOGGED, '', '', ''];
  const length = durationText(sum(sleeps.map(sleepMinutes)));
  if (!mainSleep) return [`${counted(sleeps.length, 'nap')} only`, length, '', ''];
  const span = isSleepless(mainSleep)
    ? SLEEP_KIND_NAMES.sleepless
    : tightened(sleepSpanText(mainSleep, timeText));
  return [
    `${span}${isInParts(day) ? '†' : ''}`,
    `${length}${includesNap(day) ? '*' : ''}`,
    `${mainSleep.refreshment}`,
    `${sum(sleeps.map((sleep) => sleep.wakeUps))}`,
  ];
}

export function sleepSection(report: Report): Section | null {
  const { days } = periodKept(report);
  if (days.every(isBlank)) return null;
  const rows = dayRows(days, (day) => cellsOf(day, report), isBlank);
  return {
    title: 'Sleep',
    intro: sleepSummary(report.period),
    key: paragraph(
      '“Felt rested” is refreshment, from 0 to 10.',
      days.some(includesNap) && '* Includes a nap.',
      days.some(isInParts) && '† The longest of several sleeps.',
      days.some((day) => !isBlank(day) && !day.mainSleep) &&
        'A day with only naps is outside the averages.',
    ),
    blocks: [dailyTable(COLUMNS, rows, STRIPS)],
  };
}
