import {
  type Adherence,
  adherenceOf,
  type AsNeededUse,
  meansLittle,
} from '../domain/medications/adherence';
import type { Dose } from '../domain/medications/doses';
import { daysText } from './units';
import { counted, paragraph } from './words';

export const percentText = ({ percent }: Adherence): string =>
  percent === null ? '–' : `${percent}%`;

/** What adherence leaves out, if anything. */
function uncountedText(doses: readonly Dose[]): string | null {
  const count = doses.filter((dose) => dose.slot && dose.uncounted).length;
  return count ? `It leaves out ${counted(count, 'dose')} from months with lost records.` : null;
}

/** The counts come first, so that the figure is read in their light. */
export function adherenceSentences(doses: readonly Dose[]): string {
  const adherence = adherenceOf(doses);
  const { taken, skipped, missed, percent } = adherence;
  if (percent === null) {
    const isLost = doses.some((dose) => dose.slot && dose.uncounted);
    return isLost ? 'Adherence is unknown, as dose records were lost.' : '';
  }
  return paragraph(
    `Scheduled doses: ${taken} taken, ${skipped} skipped, ${missed} with no answer.`,
    `Adherence is ${percent}%${missed ? ', counting no answer as missed' : ''}.`,
    uncountedText(doses),
    meansLittle(adherence) &&
      'Most doses have no answer, so this figure means little: they may have been taken.',
  );
}

/** `16 doses on 9 days, at most 3 in a day` */
export function asNeededText({ doses, days, mostInADay }: AsNeededUse): string {
  const most = days > 1 && mostInADay > 1 ? `, at most ${mostInADay} in a day` : '';
  return `${counted(doses, 'dose')} on ${daysText(days)}${most}`;
}
