import { averageOf, type Day, type Period } from '../domain/insights/period';
import { sum } from '../domain/lists';
import type { SleepEntry } from '../domain/records/records';
import {
  isNap,
  isSleepless,
  sleepKind,
  sleepMinutes,
  sleepSpanText,
} from '../domain/records/sleep';
import { durationText } from '../domain/time/dateText';
import { NOT_LOGGED } from '../wording/coverage';
import { SLEEP_KIND_NAMES } from '../wording/sleepKinds';
import { daysText, outOfTen } from '../wording/units';
import { counted, paragraph } from '../wording/words';
import { dayRows } from './dayRows';
import type { Markup } from './markup';
import type { Report } from './request';
import { section, tables } from './table';

const COLUMNS = [
  { title: 'Wake date', width: 25 },
  { title: 'Bed to wake (longest)', width: 26 },
  { title: 'Duration', width: 24 },
  { title: 'Refreshed', width: 13 },
  { title: 'Wake-ups', width: 12 },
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

/** `9 h 40 m, with 1 nap` */
function lengthText(sleeps: readonly SleepEntry[]): string {
  const duration = durationText(sum(sleeps.map(sleepMinutes)));
  const naps = sleeps.filter(isNap).length;
  const parts = sleeps.filter((sleep) => sleepKind(sleep) === 'night').length;
  if (parts > 1) {
    const total = `${duration} in ${parts + naps} sleeps`;
    return naps ? `${total}, with ${counted(naps, 'nap')}` : total;
  }
  if (!naps) return duration;
  return `${duration}${parts ? ', with' : ' in'} ${counted(naps, 'nap')}`;
}

export function sleepSection({ period, timeText }: Report): Markup {
  const cellsOf = ({ sleeps, mainSleep }: Day): string[] => {
    if (!sleeps.length) return [NOT_LOGGED, '', '', ''];
    if (!mainSleep) return [`Night ${NOT_LOGGED}`, lengthText(sleeps), '', ''];
    return [
      isSleepless(mainSleep) ? SLEEP_KIND_NAMES.sleepless : sleepSpanText(mainSleep, timeText),
      lengthText(sleeps),
      `${mainSleep.refreshment}`,
      `${sum(sleeps.map((sleep) => sleep.wakeUps))}`,
    ];
  };
  const isBlank = (day: Day): boolean => !day.sleeps.length;
  const rows = period.days.every(isBlank) ? [] : dayRows(period.days, cellsOf, isBlank);
  return section('Sleep', sleepSummary(period), tables(COLUMNS, rows));
}
