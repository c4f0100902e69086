// The card's words. The screen and the share sheet are given the same ones.
import type { HowIAm } from '../domain/insights/howIAm';
import { withoutBlanks } from '../domain/lists';
import type { SymptomEntry } from '../domain/records/records';
import type { HowIAmChoices } from '../domain/records/settings';
import type { SpoonBalance } from '../domain/spoons/spoons';
import { shortDate, weekdayDate } from '../domain/time/dateText';
import {
  type Clock,
  clockAt,
  clockIn,
  dateAt,
  dateIn,
  type DateKey,
  shiftDate,
} from '../domain/time/days';
import { usedFigure } from './dayTotals';
import { spoonsText } from './units';
import { paragraph } from './words';

export const READY_PHRASES = [
  'No need to reply.',
  'Talking is hard today.',
  'I need dark and quiet.',
  'I need to lie down.',
  'Please bring water.',
  'Company would be nice.',
];

type TimeText = (clock: Clock) => string;

function loggedSpoonsLine(balance: SpoonBalance): string {
  const { budget, remaining, planned, isRough } = balance;
  const about = isRough ? 'about ' : '';
  if (remaining < 0) {
    return `I have used ${usedFigure(balance)} spoons today, ${-remaining} more than my budget of ${budget}.`;
  }
  const left = remaining ? `${about}${remaining}` : `${about}none`;
  return paragraph(
    `I have ${left} of today's ${spoonsText(budget)} left.`,
    remaining > 0 && planned > 0 && `My plans need ${planned}.`,
  );
}

function spoonsLine({ balance, tooUnwell }: HowIAm): string {
  if (!balance) return "I cannot count today's spoons: some records were lost.";
  if (balance.isLogged) {
    return paragraph(loggedSpoonsLine(balance), tooUnwell && 'I am too unwell to log everything.');
  }
  const budget = `Today's budget is ${spoonsText(balance.budget)}.`;
  return `${tooUnwell ? 'I am too unwell to log today.' : 'I have not logged any spoons yet.'} ${budget}`;
}

function whenText(rating: SymptomEntry, date: DateKey, timeText: TimeText): string {
  const ratedOn = rating.untimed ? rating.date : dateIn(rating.at);
  const time = rating.untimed ? null : `at ${timeText(clockIn(rating.at))}`;
  if (ratedOn === date) return time ?? 'earlier today';
  return paragraph(
    ratedOn === shiftDate(date, -1) ? 'yesterday' : `on ${shortDate(ratedOn)}`,
    time,
  );
}

function fatigueLine(state: HowIAm, date: DateKey, timeText: TimeText): string {
  const { fatigue } = state;
  if (!fatigue) {
    return state.areRatingsLost
      ? 'Some fatigue ratings were lost.'
      : 'I have not rated fatigue today.';
  }
  return state.isFatigueCurrent
    ? `Fatigue is ${fatigue.value} out of 10.`
    : `Fatigue was ${fatigue.value} out of 10 ${whenText(fatigue, date, timeText)}.`;
}

export interface HowIAmCard {
  when: string;
  /** A crash comes first, since it changes what spoons left mean. */
  lines: string[];
}

export function howIAmCard(
  state: HowIAm,
  { facts, phrases }: HowIAmChoices,
  now: number,
  timeText: TimeText,
): HowIAmCard {
  const { crashDay } = state;
  return {
    when: `${weekdayDate(dateAt(now))}, ${timeText(clockAt(now))}`,
    lines: withoutBlanks([
      facts.includes('crash') && crashDay !== null && `I am on day ${crashDay} of a crash.`,
      facts.includes('spoons') && spoonsLine(state),
      facts.includes('fatigue') && fatigueLine(state, dateAt(now), timeText),
      ...phrases,
    ]),
  };
}

export const cardAsText = ({ when, lines }: HowIAmCard): string => [when, ...lines].join('\n');
