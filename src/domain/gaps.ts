import { type DateRange, monthIn } from './days';
import { distinct } from './lists';
import type { Gap } from './records';
import { listText, monthText } from './words';

/** Collections that feed no figure. */
const WITHOUT_FIGURES = [
  'journalDrafts',
  'reminderPresses',
  'goals',
  'goalProgress',
  'breathSessions',
  'plans',
];

/** What to say beside figures over a range in which records were lost, if any were. */
export function gapNotice(gaps: readonly Gap[], range: DateRange): string | null {
  const relevant = gaps.filter(
    ({ collection, month }) =>
      !WITHOUT_FIGURES.includes(collection) &&
      (!month || (month >= monthIn(range.from) && month <= monthIn(range.to))),
  );
  if (!relevant.length) return null;
  const months = distinct(relevant.flatMap(({ month }) => month ?? [])).sort();
  const named = relevant.every(({ month }) => month) && months.length <= 3;
  const which = named ? ` from ${listText(months.map(monthText))}` : '';
  return `Some records${which} could not be read, so these figures may be incomplete.`;
}
