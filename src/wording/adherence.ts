import type { Adherence } from '../domain/medications/adherence';
import type { Dose } from '../domain/medications/doses';
import { counted } from './words';

export const MISSED_MEANS = '“Missed” means no answer recorded.';

export const percentText = ({ percent }: Adherence): string =>
  percent === null ? '–' : `${percent}%`;

export function adherenceText(adherence: Adherence): string {
  const { taken, skipped, missed } = adherence;
  return `${percentText(adherence)} (${taken} taken, ${skipped} skipped, ${missed} missed)`;
}

/** What adherence leaves out, if anything. */
export function uncountedText(doses: readonly Dose[]): string | null {
  const count = doses.filter((dose) => dose.slot && dose.uncounted).length;
  return count ? `It leaves out ${counted(count, 'dose')} from months with lost records.` : null;
}
