// Where records were lost to damage.
import { type DateRange, monthIn } from '../time/days';
import type { Collection, Gap } from './records';

export const touches = ({ month }: Gap, { from, to }: DateRange): boolean =>
  !month || (month >= monthIn(from) && month <= monthIn(to));

/** The gaps in these collections: within a range, or at any time. */
export const gapsIn = (
  gaps: readonly Gap[],
  sources: readonly Collection[],
  range?: DateRange,
): Gap[] =>
  gaps.filter(
    (gap) => sources.some((source) => source === gap.collection) && (!range || touches(gap, range)),
  );
