// Two weeks side by side.
import type { Average } from '../domain/insights/period';
import { type ComparedWeeks, type RankedWeek, WEEK_NEEDS_DAYS } from '../domain/insights/weeks';
import { withoutBlanks } from '../domain/lists';
import { datesText } from './trends';
import { daysText } from './units';
import { counted, oneDecimal, paragraph } from './words';

/** Stands beside every comparison of fatigue. */
export const spoonsBeside = (used: Average | null): string =>
  used ? `${oneDecimal(used.value)} spoons/day` : 'Spoons not logged';

export const weekTitles = ({ state }: ComparedWeeks): [string, string] =>
  state === 'ranked' ? ['Best week', 'Worst week'] : ['Least fatigue', 'Most fatigue'];

/** What keeps a week's fatigue from speaking for the whole of it. */
export const weekCautions = (week: RankedWeek): string[] =>
  withoutBlanks([
    week.daysInCrash > 0 && `${counted(week.daysInCrash, 'crash day')}`,
    week.daysTooUnwell > 0 && `${daysText(week.daysTooUnwell)} too unwell`,
    week.isThin && `${daysText(week.fatigue.days)} rated`,
  ]);

export function weeksNote({ state, moreCrashDays }: ComparedWeeks): string {
  return paragraph(
    state === 'similar' && 'Fatigue was less than a point apart.',
    state === 'no-best' &&
      'None is called best: the lowest had days in a crash or too unwell to log.',
    moreCrashDays &&
      `${datesText(moreCrashDays)} had ${counted(moreCrashDays.daysInCrash, 'crash day')}.`,
  );
}

export const WEEKS_NEED = `This needs two weeks with fatigue rated on ${WEEK_NEEDS_DAYS} days each.`;

export const weeksMethod = ({ weeks }: ComparedWeeks): string =>
  paragraph(
    `This compares average fatigue, out of 10, in the ${weeks} weeks rated on ${WEEK_NEEDS_DAYS} days or more.`,
    'A week with a day in a crash, or too unwell to log, is never called best.',
    'A week with few ratings is called best only when no fuller one can be.',
    'Spoons are the average used on days when they were logged.',
    'The activities are those logged most often. People do more when they feel better,',
    'so they show what there was room for, and not what made a week better or worse.',
  );
