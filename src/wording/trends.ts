// A trend's name, figure and description.
import type { CrashFigures } from '../domain/insights/crashPattern';
import { PAIR_MINUTES, type Rise } from '../domain/insights/heartRate';
import {
  type CrashWeek,
  isPulse,
  type Point,
  type Subject,
  type Trend,
} from '../domain/insights/trends';
import { sum } from '../domain/lists';
import { higherIsBetter } from '../domain/records/libraries';
import { durationText, shortDate } from '../domain/time/dateText';
import { type DateRange, monthIn } from '../domain/time/days';
import { scaleHint } from './ratings';
import { daysText } from './units';
import { counted, oneDecimal, paragraph, signed } from './words';

const NAMES = { sleepMinutes: 'Sleep duration', refreshment: 'Refreshment', used: 'Spoons used' };

const SCALES = {
  sleepMinutes: 'In hours. More is not always better.',
  refreshment: 'After sleep: 0 is the worst, 10 is the best',
  used: 'Fatigue can stay level while less and less is done.',
};

const ONLY_NAPS = 'A day with only naps has no night, and is left out.';

const DAY_RULES = {
  symptom: 'A day counts once in an average, however often it was rated.',
  sleepMinutes: ONLY_NAPS,
  refreshment: ONLY_NAPS,
  used: 'A rough total stands for its day, unless the entries add up to more.',
};

export function subjectName(subject: Subject): string {
  if (subject.kind !== 'symptom') return NAMES[subject.kind];
  return subject.posture ? `${subject.type.name}, ${subject.posture}` : subject.type.name;
}

export function scaleText(subject: Subject): string {
  if (subject.kind !== 'symptom') return SCALES[subject.kind];
  if (!isPulse(subject)) return scaleHint(subject.type);
  return subject.posture ? 'Beats a minute' : 'Beats a minute, with no posture given';
}

function valueText(subject: Subject, value: number): string {
  if (subject.kind === 'sleepMinutes') return durationText(value);
  return isPulse(subject) ? `${Math.round(value)}` : oneDecimal(value);
}

const spanText = (low: string, high: string, between: string): string =>
  low === high ? low : `${low}${between}${high}`;

/** Its average, or its range where it has none. */
export const trendFigure = ({ subject, average, min, max }: Trend): string =>
  average ? valueText(subject, average.value) : spanText(`${min}`, `${max}`, '–');

/** What would change how the figure is read: a reversed scale, or few days behind it. */
export function trendCaution({ subject, isThin, daysLogged }: Trend): string {
  const isReversed =
    subject.kind === 'symptom' && !isPulse(subject) && higherIsBetter(subject.type);
  return [isReversed && '10 is best', isThin && daysText(daysLogged)].filter(Boolean).join(' · ');
}

export function trendBasis(trend: Trend): string {
  const { subject, average, daysLogged, daysInRange, min, max } = trend;
  const days = `${daysLogged} of ${daysText(daysInRange)}`;
  if (!average) return `Range, from ${days}.`;
  const reading = (value: number): string =>
    subject.kind === 'sleepMinutes' ? durationText(value) : `${value}`;
  return paragraph(
    `Average, from ${days}.`,
    min < max && `Lowest ${reading(min)}, highest ${reading(max)}.`,
  );
}

/** `14–20 Dec`, or `28 Dec–3 Jan`. */
export function datesText({ from, to }: DateRange): string {
  if (from === to) return shortDate(from);
  const start = monthIn(from) === monthIn(to) ? Number(from.slice(-2)) : shortDate(from);
  return `${start}–${shortDate(to)}`;
}

export function pointText(subject: Subject, { value, low }: Point): string {
  if (value === null) return 'not logged';
  return spanText(valueText(subject, low ?? value), valueText(subject, value), ' to ');
}

/** For screen readers, in place of the line. */
export function trendAlternative({ subject, points, byWeeks, daysInRange }: Trend): string {
  const drawn = points.filter((point) => point.value !== null);
  const latest = drawn.at(-1);
  const name = subjectName(subject).toLowerCase();
  return paragraph(
    `${byWeeks ? 'Weekly' : 'Daily'} ${name} over ${daysText(daysInRange)}:`,
    `${counted(drawn.length, 'point')}.`,
    latest ? `The latest is ${pointText(subject, latest)}.` : null,
  );
}

export function trendMethod({ subject, byWeeks }: Trend): string {
  return paragraph(
    byWeeks ? 'Each dot is a week, from Monday.' : 'Each dot is a day.',
    'A gap means that nothing was logged, which is not zero.',
    DAY_RULES[subject.kind],
    subject.kind === 'sleepMinutes' &&
      'Other naps add to their day’s hours. A night with no sleep counts as 0.',
    isPulse(subject) &&
      paragraph(
        'Postures are never averaged together, so readings with none show only their range.',
        `A pair is a standing reading up to ${PAIR_MINUTES} minutes after a lying one.`,
        'Readings with no time are in no pair. The typical change is the middle one.',
      ),
  );
}

export const riseFigure = ({ typical }: Rise): string =>
  `${typical > 0 ? '+' : ''}${signed(typical)} bpm`;

export const riseBasis = ({ pairs }: Rise): string =>
  pairs === 1 ? 'From 1 pair of readings.' : `The typical change, from ${pairs} pairs of readings.`;

export const DOSE_MARKS = 'A triangle shows when a dose changed, and not what came of it.';

export const CRASHES_PER_WEEK = 'Crashes per week';

export const crashesStartedText = (weeks: readonly CrashWeek[]): string =>
  `${sum(weeks.map((week) => week.started ?? 0))} began`;

/** Keeps a long crash, in which none begins, from reading as none at all. */
export const earlierCrashesText = ({ count, started }: CrashFigures): string =>
  count > started ? `${count - started} began earlier` : '';

export function crashWeeksAlternative(weeks: readonly CrashWeek[]): string {
  const withCrash = weeks.filter((week) => week.daysInCrash).length;
  return `${CRASHES_PER_WEEK}: ${withCrash} of ${counted(weeks.length, 'week')} had days in a crash.`;
}

export const crashWeekText = ({ started, daysInCrash }: CrashWeek): string =>
  `${started ?? 0} began · ${daysText(daysInCrash)} in a crash`;
