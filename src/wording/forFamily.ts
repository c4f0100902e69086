// The family page, in the patient's voice. No praise, blame, cause or forecast.
import type { AfterOverBudget } from '../domain/insights/afterOverBudget';
import { crashFigures, mayHideCrashes } from '../domain/insights/crashPattern';
import { type DayKind, KIND_STARTS_AT, kindOf } from '../domain/insights/dayKinds';
import type { HeadlineBudget } from '../domain/insights/headlineBudget';
import { averageOf, type Period } from '../domain/insights/period';
import type { RealDay, Step } from '../domain/insights/realDay';
import type { RecentChange } from '../domain/insights/recentChange';
import { dayAndMonth, longDate, longWeekday, rangeText } from '../domain/time/dateText';
import { type Clock, type DateKey, type DateRange, shiftDate } from '../domain/time/days';
import { NOT_ENDED } from './crashes';
import { overBudgetCaveat } from './overBudget';
import { daysText, spoonsText } from './units';
import { oneDecimal, paragraph } from './words';

/** A sentence with a figure that stands out. */
export type Statement = [before: string, figure: string, after: string];

export function familyTitle({ days }: Period): string {
  if (days.length === 1) return 'How this day has been';
  return `How ${days.length === 7 ? 'this week has' : `these ${days.length} days have`} been`;
}

/** With its year, when the range holds that month twice. */
function dateWithin(date: DateKey, { from, to }: DateRange): string {
  const month = date.slice(5, 7);
  const isTwice = from.slice(0, 4) !== to.slice(0, 4) && month === from.slice(5, 7);
  return isTwice && month === to.slice(5, 7) ? longDate(date) : dayAndMonth(date);
}

function earlierBudgets({ changes }: HeadlineBudget, range: DateRange): string {
  const [first, second, third] = changes;
  if (!first) return '';
  const lastDayBefore = (date: DateKey): string => dateWithin(shiftDate(date, -1), range);
  const start = ` Until ${lastDayBefore(first.date)} it was ${first.from}`;
  if (!second) return `${start}.`;
  if (!third) return `${start}, and then ${second.from} until ${lastDayBefore(second.date)}.`;
  const since = changes.map(({ to }) => to);
  return `${start}, and then it moved between ${Math.min(...since)} and ${Math.max(...since)}.`;
}

/** `isCurrent` says whether that budget still stands. */
export const budgetStatement = (
  budget: HeadlineBudget,
  range: DateRange,
  isCurrent: boolean,
): Statement => [
  isCurrent
    ? `My energy ${budget.changes.length ? 'now ' : ''}stretches to `
    : `As of ${dateWithin(range.to, range)}, my energy stretched to `,
  `${spoonsText(budget.usual)} a day`,
  `.${earlierBudgets(budget, range)}`,
];

export function loweredSentence({ lowered }: HeadlineBudget): string | null {
  if (!lowered) return null;
  const { days, lowest, highest, areBelowLatest } = lowered;
  if (!areBelowLatest) return `On ${daysText(days)} I had less than was usual at the time.`;
  const budgets = lowest === highest ? spoonsText(lowest) : `${lowest} to ${highest} spoons`;
  return `On ${daysText(days)} I had only ${budgets}.`;
}

export const heldLessSentence = ({ days, spoons }: RecentChange): string =>
  `My days have held less: about ${oneDecimal(spoons.after.value)} spoons each in the last ` +
  `${days} days, and ${oneDecimal(spoons.before.value)} in the ${days} before.`;

const CRASH_MEANS = ', when the illness is much worse than usual.';

/** `beganLate` says that the diary began within the report's dates, and the period starts there. */
export function crashStatement(period: Period, beganLate: boolean): Statement | null {
  const { daysInCrash } = crashFigures(period);
  const days = period.days.length;
  if (!daysInCrash) return null;
  if (days === 1) {
    return [`On ${dayAndMonth(period.range.to)} I was `, 'in a crash', CRASH_MEANS];
  }
  const some = beganLate ? `${daysInCrash} of` : `${daysInCrash} of these`;
  const share = daysInCrash === days ? 'all' : some;
  const lead = beganLate ? 'Since my diary began I spent ' : 'I spent ';
  return [lead, `${share} ${days} days in a crash`, CRASH_MEANS];
}

export function crashLengthSentences(period: Period): string {
  const { count, longest, daysInCrash, hasOpen } = crashFigures(period);
  if (!count && mayHideCrashes(period)) return 'I logged no crash, but most days were not logged.';
  if (!count) return 'I logged no crash, but symptoms can be heavy without one.';
  const length = daysText(longest);
  if (count === 1) {
    if (hasOpen) return `That crash is ${NOT_ENDED}: ${length} so far.`;
    return longest > daysInCrash ? `That crash lasted ${length} in all.` : '';
  }
  return paragraph(
    `There were ${count} crashes, the ${count === 2 ? 'longer' : 'longest'} lasting ${length}.`,
    hasOpen && `One that is ${NOT_ENDED} counts up to today.`,
  );
}

/** For a page with no days in a crash to tell of. */
export function fatigueStatement({ days }: Period): Statement | null {
  const fatigue = averageOf(days, 'fatigue');
  if (!fatigue) return null;
  const hard = days.filter((day) => ['hard', 'very-hard'].includes(kindOf(day))).length;
  if (fatigue.days === 1 || !hard) {
    const lead = fatigue.days === 1 ? 'I rated my fatigue ' : 'My fatigue averaged ';
    const on = days.length > 1 ? ` on ${daysText(fatigue.days)}` : '';
    const figure = `${Number(oneDecimal(fatigue.value))} out of 10`;
    return [lead, figure, `${on}, where 10 is the worst.`];
  }
  const share = `${hard === fatigue.days ? 'all' : hard} ${hard === 1 ? 'was' : 'were'}`;
  return [`Of the ${fatigue.days} days that I rated, `, `${share} hard or very hard`, '.'];
}

const HARD_FROM = Math.ceil(KIND_STARTS_AT.hard);
const VERY_HARD_FROM = Math.ceil(KIND_STARTS_AT.veryHard);

/** Each day's mean fatigue, to the nearest whole number. */
export const LEGEND: Record<DayKind, string> = {
  lighter: `lighter: fatigue up to ${HARD_FROM - 1}`,
  hard: `hard: fatigue ${HARD_FROM} to ${VERY_HARD_FROM - 1}`,
  'very-hard': `very hard: fatigue ${VERY_HARD_FROM} to 10`,
  crash: 'in a crash',
  'too-unwell': 'too unwell to log',
  'not-logged': 'not rated',
};
export const NO_CRASH_LOGGED = 'no crash logged';

const RATED_KINDS: DayKind[] = ['lighter', 'hard', 'very-hard'];

export const legendNote = (kinds: readonly DayKind[]): string =>
  paragraph(
    kinds.some((kind) => RATED_KINDS.includes(kind)) && 'I rate fatigue out of 10.',
    kinds.includes('lighter') && 'A lighter day is not a well day.',
    kinds.includes('not-logged') && 'A blank day can be one of the worst.',
  );

export const SPOON_MEANS = 'A spoon is my own measure of energy. Even thinking and noise use some.';

export const realDayIntroduction = ({ date, inCrash }: RealDay, range: DateRange): string =>
  `This was ${longWeekday(date)} ${dateWithin(date, range)}${inCrash ? ', in a crash' : ''}:`;

export const OTHER_THINGS = 'Other things';
export const UNLISTED = { name: 'Not listed', detail: 'rough total' };

export function stepDetail({ clock, entries }: Step, timeText: (clock: Clock) => string): string {
  if (clock) return timeText(clock);
  if (entries === 1) return '';
  return entries === 2 ? 'twice' : `${entries} times`;
}

/** It never tells of spoons left over. */
export function realDayEnding(day: RealDay, timeText: (clock: Clock) => string): string {
  const { budget, used, isRough, ranOut, isUnfinished } = day;
  const about = isRough ? 'about ' : '';
  if (used < budget) {
    return paragraph(
      `${isUnfinished ? 'So far that has taken' : 'That took'} ${about}${spoonsText(used)}.`,
      day.isFullest && 'No day that I logged held more.',
    );
  }
  const all = budget === 1 ? 'my one spoon was' : `all ${budget} spoons were`;
  const when = ranOut
    ? `By ${timeText(ranOut.clock)}`
    : isRough
      ? 'At a rough count,'
      : 'That day,';
  const stillToCome = ranOut?.isBeforeEvening ? ', with the rest of the day still to come' : '';
  const needed = isUnfinished ? 'So far the day has needed' : 'The day needed';
  return paragraph(
    `${when} ${all} gone${stillToCome}.`,
    used > budget && `${needed} ${about}${used - budget} more.`,
  );
}

export const LATE_COST = paragraph(
  'Effort often shows one to three days afterwards, so I can seem fine during a visit and be much',
  'worse later. Crashes also come despite careful pacing, and they are nobody’s fault.',
);

export const delayFinding = (result: AfterOverBudget): string =>
  paragraph(
    `In my diary from ${rangeText(result.range)}, fatigue was about ${oneDecimal(result.gap ?? 0)}`,
    'points higher in the three days after a day that needed more than I had.',
    'This is a pattern, not proof.',
    overBudgetCaveat(result),
  );

export const HELP = {
  whatHelps: {
    ownTitle: 'What helps, in my words',
    generalTitle: 'What often helps (general suggestions)',
    general: [
      'Believing it, even on a day that looks fine',
      'Short visits, and plans that are easy to cancel',
      'Taking on a chore, such as shopping or a meal',
    ],
  },
  duringCrash: {
    ownTitle: 'During a crash, in my words',
    generalTitle: 'During a crash (general suggestions)',
    general: [
      'A dark, quiet room',
      'Food and water within reach',
      'No questions that need an answer',
    ],
  },
};
