import { LAST_TAKEN_DAYS, lastTaken } from '../../domain/medications/intakes';
import { gapsIn } from '../../domain/records/gaps';
import type { Diary } from '../../domain/records/records';
import {
  dateAt,
  dateIn,
  type DateKey,
  rangeAround,
  shiftDate,
  type Stamp,
} from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { useDiary } from '../../store/useDiary';
import { whenText } from './doseWords';

const SOURCES = ['doseEvents'] as const;

interface Intakes {
  events: Diary['doseEvents'];
  last: Stamp | null;
  /** No record since the last dose can have been lost. */
  isComplete: boolean;
  isLastDayComplete: boolean;
  /** Says when it was last marked taken. */
  text: string;
}

function lastTakenText(last: Stamp | null, isComplete: boolean, today: DateKey): string {
  if (!last) {
    return isComplete
      ? `None marked taken in the last ${LAST_TAKEN_DAYS} days`
      : 'Last taken: unknown';
  }
  const when = whenText(last, today);
  return isComplete ? `Last marked taken ${when}` : `Last readable record: taken ${when}`;
}

/** Null until the medication's doses have loaded. */
export function useIntakes(medicationId: string): Intakes | null {
  const gaps = useDiary((state) => state.diary.gaps);
  const now = useDiary((state) => state.now);
  const today = dateAt(now);
  const range = rangeAround(today, LAST_TAKEN_DAYS, 2);
  const events = useMonths(SOURCES, range, (diary) => diary.doseEvents);
  if (!events) return null;

  const isWholeFrom = (from: DateKey): boolean =>
    !gapsIn(gaps, SOURCES, { from, to: today }).length;
  const last = lastTaken(events, medicationId, now);
  const isComplete = isWholeFrom(last ? dateIn(last) : range.from);
  return {
    events,
    last,
    isComplete,
    isLastDayComplete: isWholeFrom(shiftDate(today, -1)),
    text: lastTakenText(last, isComplete, today),
  };
}

export const useLastTaken = (medicationId: string): string | null =>
  useIntakes(medicationId)?.text ?? null;
