import { LAST_TAKEN_DAYS, lastTaken } from '../../domain/medications/doseDay';
import { gapsIn } from '../../domain/records/gaps';
import { dateAt, dateIn, rangeAround } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { useDiary } from '../../store/useDiary';
import { whenText } from './doseWords';

const SOURCES = ['doseEvents'] as const;

/** Says when a medication was last marked taken. Null until its doses have loaded. */
export function useLastTaken(medicationId: string): string | null {
  const gaps = useDiary((state) => state.diary.gaps);
  const now = useDiary((state) => state.now);
  const today = dateAt(now);
  const range = rangeAround(today, LAST_TAKEN_DAYS, 2);
  const events = useMonths(SOURCES, range, (diary) => diary.doseEvents);
  if (!events) return null;

  const takenAt = lastTaken(events, medicationId, now);
  const from = takenAt ? dateIn(takenAt) : range.from;
  const mayHaveLostLater = gapsIn(gaps, SOURCES, { from, to: today }).length > 0;
  if (!takenAt) {
    return mayHaveLostLater
      ? 'Last taken: unknown'
      : `None marked taken in the last ${LAST_TAKEN_DAYS} days`;
  }
  const when = whenText(takenAt, today);
  return mayHaveLostLater ? `Last readable record: taken ${when}` : `Last marked taken ${when}`;
}
