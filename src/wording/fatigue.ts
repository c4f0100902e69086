import type { Direction } from '../domain/insights/comparison';
import { unratedBadDays } from '../domain/insights/dayKinds';
import { averageOf, type Period } from '../domain/insights/period';
import type { Change, RecentChange } from '../domain/insights/recentChange';
import { counted, oneDecimal, paragraph } from './words';

const SPOONS: Record<Direction, string> = {
  lower: 'Spoon use fell',
  similar: 'Spoon use was similar',
  higher: 'Spoon use rose',
};

const FATIGUE: Record<Direction, string> = {
  lower: 'lower',
  similar: 'about the same',
  higher: 'worse',
};

const fatigueText = ({ before, after, direction }: Change): string =>
  `Fatigue was ${FATIGUE[direction]}: ${oneDecimal(after.value)} against ${oneDecimal(before.value)}.`;

/** Spoons come first, since level fatigue on fewer spoons is a decline. */
export const changeSentences = ({ days, spoons, fatigue }: RecentChange): string =>
  paragraph(
    `${SPOONS[spoons.direction]}: ${oneDecimal(spoons.after.value)} a day in the last ${days} days, ` +
      `against ${oneDecimal(spoons.before.value)} before.`,
    fatigue && fatigueText(fatigue),
  );

export const changeBasis = ({ spoons, fatigue }: RecentChange): string =>
  paragraph(
    `Spoons are averaged over ${spoons.after.days} logged days against ${spoons.before.days}, leaving out today.`,
    fatigue && `Fatigue is averaged over ${fatigue.after.days} against ${fatigue.before.days}.`,
  );

/** The worst days are the hardest to rate, so an average can flatter. */
export function unratedCaveat({ days }: Period): string | null {
  const unrated = unratedBadDays(days);
  if (!unrated || !averageOf(days, 'fatigue')) return null;
  return `Fatigue leaves out ${counted(unrated, 'unrated day')} in a crash or too unwell.`;
}
