// The times that the sleep form starts from.
import { timeText } from '../../device/clockFormat';
import { FIRST_OFFER } from '../../domain/records/lastNight';
import { isSleepless, type SleepTimes } from '../../domain/records/sleep';
import { fullDate } from '../../domain/time/dateText';
import { clockAt, clockIn, dateAt, type DateKey, HOUR } from '../../domain/time/days';
import { rightNow } from '../../store/useDiary';

export interface TypedTimes {
  date: string;
  bedtime: string;
  wake: string;
}

const PAST_NAP = { bedtime: '14:00', wake: '15:00' };

const typed = (date: DateKey, clocks: SleepTimes): TypedTimes => ({
  date: fullDate(date),
  bedtime: timeText(clocks.bedtime),
  wake: timeText(clocks.wake),
});

export function nightTimes(
  last: SleepTimes | undefined,
  wakeDate: DateKey | undefined,
): TypedTimes {
  const clocks =
    last && !isSleepless(last)
      ? { bedtime: clockIn(last.bedtime), wake: clockIn(last.wake) }
      : FIRST_OFFER;
  const { now, today } = rightNow();
  // For someone still up from the day before, the last waking was on that day.
  const likelyDate = clocks.wake > clockAt(now) ? today : dateAt(now);
  return typed(wakeDate ?? likelyDate, clocks);
}

/** The hour just gone, or an afternoon hour of an earlier day. */
export function napTimes(wakeDate: DateKey | undefined): TypedTimes {
  const { now } = rightNow();
  if (wakeDate && wakeDate < dateAt(now)) return typed(wakeDate, PAST_NAP);
  return typed(dateAt(now), { bedtime: clockAt(now - HOUR), wake: clockAt(now) });
}
