import { useEffect } from 'react';

import { rereadClockFormat } from '../device/clockFormat';
import { doseTurningPoints } from '../domain/medications/doseDay';
import { isOpen } from '../domain/medications/doses';
import { offerTurningPoints } from '../domain/medications/offeredDoses';
import { snoozeTurningPoints } from '../domain/medications/snooze';
import { dateAt, momentOf, shiftDate } from '../domain/time/days';
import { followClock } from '../store/clock';
import { catchUp, isUsable } from '../store/diaryStore';
import { useSetting } from '../store/settings';
import { useDiary } from '../store/useDiary';
import { useForeground } from './useForeground';

function resume(): void {
  rereadClockFormat();
  void catchUp();
}

/** Turns the day and the doses over. One timer waits for the next change; nothing polls. */
export function useDiaryClock(): void {
  const now = useDiary((state) => state.now);
  const doses = useDiary((state) => state.dosesAroundNow);
  const dayStartsAt = useSetting('dayStartsAt');
  const volume = useDiary((state) => state.volume);
  const isDiaryUsable = useDiary(isUsable);
  useForeground(resume);
  useEffect(() => {
    // The user asked for no save, so a failure is not shown. The next turn or edit tries again.
    if (isDiaryUsable) followClock().catch(() => undefined);
  }, [now, volume, isDiaryUsable]);
  useEffect(() => {
    const date = dateAt(now);
    const points = [
      momentOf(shiftDate(date, 1), '00:00'),
      momentOf(date, dayStartsAt),
      ...doseTurningPoints(doses),
      ...offerTurningPoints(doses),
      ...doses.filter(isOpen).flatMap(snoozeTurningPoints),
    ];
    const next = Math.min(...points.filter((point) => point > now));
    const timer = setTimeout(() => void catchUp(), Math.max(20, next - Date.now()));
    return () => clearTimeout(timer);
  }, [now, doses, dayStartsAt]);
}
