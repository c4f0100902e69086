// What a period's crashes had in common.
import type { CrashPattern, Tally } from '../domain/insights/crashPattern';
import { distinct } from '../domain/lists';
import { NOT_ENDED } from './crashes';
import { crashesText, daysText } from './units';
import { paragraph } from './words';

/** `2 crashes, 3 and 5 days long`. A crash that has not ended has no length yet. */
export function crashesHeadline(count: number, { lengths }: CrashPattern): string {
  const open = count - lengths.length;
  if (open) return `${crashesText(count)}, ${count > 1 ? `${open} ` : ''}${NOT_ENDED}`;
  const longest = daysText(lengths.at(-1) ?? 0);
  if (count === 1) return `1 crash, ${longest} long`;
  if (distinct(lengths).length === 1) return `${crashesText(count)}, each ${longest} long`;
  return `${crashesText(count)}, ${lengths[0]} ${count === 2 ? 'and' : 'to'} ${longest} long`;
}

/** Names with the same count share it: `PEM (3), Fatigue, Pain (2 each)`. */
export function talliesText(tallies: readonly Tally[], crashes: number): string {
  if (!tallies.length) return 'None noted';
  return distinct(tallies.map((tally) => tally.count))
    .map((count) => {
      const names = tallies.filter((tally) => tally.count === count).map((tally) => tally.name);
      const times = crashes > 1 ? ` (${count}${names.length > 1 ? ' each' : ''})` : '';
      return names.join(', ') + times;
    })
    .join(', ');
}

/** Nothing is "most often" until it has happened twice. */
export const triggersTitle = ({ triggers }: CrashPattern): string =>
  triggers.some((tally) => tally.count > 1) ? 'Most suspected' : 'Suspected';

export const symptomsTitle = ({ symptoms }: CrashPattern): string =>
  symptoms.some((tally) => tally.count > 1) ? 'Commonest symptoms' : 'Symptoms';

export const crashPatternMethod = ({ typicalDays, ended }: CrashPattern): string =>
  paragraph(
    'This counts every crash that touches these days, at its whole length.',
    typicalDays !== null &&
      ended > 2 &&
      `Of the ${ended} that have ended, the middle length is ${daysText(typicalDays)}.`,
    'A number in brackets is how many crashes it was noted for.',
    'What came before a crash is not proof of its cause: crashes also happen despite careful pacing.',
  );
