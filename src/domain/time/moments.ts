// Turns a form's day and time into a real moment, and the diary day that it counts towards.
import {
  type Clock,
  clockIn,
  dateAt,
  dateIn,
  dateInDiaryDay,
  type DateKey,
  diaryDayAt,
  momentOf,
  shiftDate,
  type Stamp,
  stampAt,
  stampForDay,
} from './days';
import {
  clocksMeantBy,
  onlyDateIn,
  requireClock,
  requireDate,
  requireDateByToday,
  requirePast,
} from './typed';

/** A day and a time as they stand in a form. */
export interface TypedMoment {
  day: string;
  clock: string;
}

export interface Dated {
  /** The diary day that it counts towards. */
  date: DateKey;
  stamp: Stamp;
  untimed?: boolean;
}

export interface MomentContext {
  now: number;
  today: DateKey;
  dayStartsAt: Clock;
  twelveHour: boolean;
  /** What is being edited. */
  stored?: Dated;
}

const LATEST_DAY_START = '12:00';

const localStamp = (date: DateKey, clock: Clock): Stamp => stampAt(momentOf(date, clock));
const offsetIn = (stamp: Stamp): string => /(Z|[+-]\d\d:\d\d)$/.exec(stamp)?.[0] ?? '';

/** The day's start may have moved since an entry was logged, so the entry itself shows the way. */
function calendarDateAfterEdit(stored: Dated, clock: Clock, dayStartsAt: Clock): DateKey {
  const realDate = dateIn(stored.stamp);
  const wasBeforeStart = clockIn(stored.stamp) < dayStartsAt;
  if (realDate > stored.date) {
    return dateInDiaryDay(stored.date, clock, wasBeforeStart ? dayStartsAt : LATEST_DAY_START);
  }
  return wasBeforeStart ? realDate : dateInDiaryDay(realDate, clock, dayStartsAt);
}

/** A time that was logged in another zone is edited in that zone. */
function withClock(stored: Dated, clock: Clock, dayStartsAt: Clock): Dated {
  if (clock === clockIn(stored.stamp)) return stored;
  const date = calendarDateAfterEdit(stored, clock, dayStartsAt);
  const isFromHere = clockIn(stampAt(Date.parse(stored.stamp))) === clockIn(stored.stamp);
  const stamp = isFromHere
    ? localStamp(date, clock)
    : `${date}T${clock}:00${offsetIn(stored.stamp)}`;
  return { date: stored.date, stamp };
}

function placed(day: DateKey, clock: Clock, context: MomentContext): Dated {
  const { now, today, dayStartsAt, stored } = context;
  if (stored?.date === day && !stored.untimed) return withClock(stored, clock, dayStartsAt);

  const isTodayAheadOfClock = today > diaryDayAt(now, dayStartsAt);
  if (day === today && isTodayAheadOfClock) {
    return { date: day, stamp: localStamp(dateAt(now), clock) };
  }
  // "Today at 02:00" means the night just gone, since the coming one cannot be logged yet.
  if (day === dateAt(now) && clock < dayStartsAt) {
    return { date: shiftDate(day, -1), stamp: localStamp(day, clock) };
  }
  return { date: day, stamp: localStamp(dateInDiaryDay(day, clock, dayStartsAt), clock) };
}

/** Null until the day and the time can each be read in just one way. */
export function momentMeantBy(typed: TypedMoment, context: MomentContext): Dated | null {
  const day = onlyDateIn(typed.day, context.today);
  const [clock, otherClock] = clocksMeantBy(typed.clock, context.twelveHour);
  return day && clock && !otherClock ? placed(day, clock, context) : null;
}

/** The day to show beside a time so that it falls on that calendar date: `day`, if that will do. */
export function dayToShow(
  calendarDate: DateKey,
  clock: Clock,
  day: DateKey,
  context: MomentContext,
): DateKey {
  const fits = (other: DateKey): boolean =>
    dateIn(placed(other, clock, context).stamp) === calendarDate;
  return [day, shiftDate(calendarDate, -1)].find(fits) ?? calendarDate;
}

/**
 * Errors are keyed `<field>.day` and `<field>.clock`. A moment that was not edited keeps its
 * seconds and offset, and an entry with no time may stay without one.
 */
export function requireMoment(field: string, typed: TypedMoment, context: MomentContext): Dated {
  const { now, today, twelveHour, stored } = context;
  const day = requireDate(`${field}.day`, typed.day, today);
  if (stored?.untimed && !typed.clock.trim()) {
    if (day === stored.date) return stored;
    requireDateByToday(`${field}.day`, typed.day, today);
    return { date: day, stamp: stampForDay(day), untimed: true };
  }

  const dated = placed(day, requireClock(`${field}.clock`, typed.clock, twelveHour), context);
  const fieldAtFault = dated.date > today ? 'day' : 'clock';
  if (dated !== stored) requirePast(`${field}.${fieldAtFault}`, Date.parse(dated.stamp), now);
  return dated;
}
