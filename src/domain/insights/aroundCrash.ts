// The days that a crash's detail shows. They are set side by side, and nothing is concluded.
import { datesTouched } from '../records/crashes';
import type { Crash } from '../records/records';
import { type DateKey, type DateRange, rangeEnding, shiftDate } from '../time/days';

const DAYS_BEFORE = 3;
const DAYS_AFTER = 7;
const MOST_DAYS_DRAWN = 90;

export interface AroundCrash {
  before: DateRange;
  /** Null until a day has begun since it ended. */
  after: DateRange | null;
  /** From the days before to the days after, or only the start of a very long crash. */
  drawn: DateRange;
  isDrawnWhole: boolean;
}

const earlierOf = (a: DateKey, b: DateKey): DateKey => (a < b ? a : b);

export function aroundCrash(crash: Crash, today: DateKey): AroundCrash {
  const { from, to } = datesTouched(crash, today);
  const before = rangeEnding(shiftDate(from, -1), DAYS_BEFORE);
  const after =
    to < today ? { from: shiftDate(to, 1), to: earlierOf(shiftDate(to, DAYS_AFTER), today) } : null;
  const last = after?.to ?? to;
  const drawn = {
    from: before.from,
    to: earlierOf(last, shiftDate(before.from, MOST_DAYS_DRAWN - 1)),
  };
  return { before, after, drawn, isDrawnWhole: drawn.to === last };
}
