// Which day it is in the diary. No entry is ever left on a day that has not come.
import { datesWith, recordsOn } from '../records/byDate';
import { type Edit, put } from '../records/edits';
import type { Diary } from '../records/records';
import { isBeyondTravel } from './clockEvidence';
import {
  type Clock,
  dateAt,
  dateIn,
  type DateKey,
  diaryDayAt,
  diaryDayIn,
  type Stamp,
  stampForDay,
} from './days';

/** The later of a date and a record's, provided that the record's time has truly passed. */
const laterOf = (date: DateKey, recordDate: DateKey, stamp: Stamp, now: number): DateKey =>
  recordDate > date && Date.parse(stamp) <= now && !isBeyondTravel(recordDate, dateAt(now))
    ? recordDate
    : date;

const datedAfter = <T extends { date: DateKey }>(entries: readonly T[], day: DateKey): T[] =>
  datesWith(entries)
    .filter((date) => date > day)
    .flatMap((date) => recordsOn(entries, date));

/** A day with entries has begun, even if the clock has since gone back, as on travelling west. */
export function currentDay(diary: Diary, now: number): DateKey {
  let day = diaryDayAt(now, diary.settings.dayStartsAt);
  for (const { date, time } of datedAfter(diary.activityEntries, day))
    day = laterOf(day, date, time, now);
  for (const { date, at } of datedAfter(diary.symptomEntries, day))
    day = laterOf(day, date, at, now);
  return day;
}

/**
 * The last date that can hold anything. Crashes, sleep, doses and the journal follow the calendar,
 * which is a date ahead of the diary's day until a late day starts.
 */
export function latestDate(diary: Diary, now: number, today = currentDay(diary, now)): DateKey {
  const calendarDate = dateAt(now);
  const stamps = [
    ...diary.crashes.map(({ start, end }) => end ?? start),
    ...diary.sleepEntries.map(({ wake }) => wake),
  ];
  return stamps.reduce(
    (latest, stamp) => laterOf(latest, dateIn(stamp), stamp, now),
    today > calendarDate ? today : calendarDate,
  );
}

/**
 * Moving the day's start can change which day it is. Today's entries then go along, if their times
 * fall in the new today. They keep those times, and earlier days are not touched.
 */
export function dayStartEdits(diary: Diary, dayStartsAt: Clock, now: number): Edit[] {
  const setting = put('settings', { ...diary.settings, dayStartsAt });
  const before = diaryDayAt(now, diary.settings.dayStartsAt);
  const date = diaryDayAt(now, dayStartsAt);
  if (date === before) return [setting];

  const goesAlong = (entry: { date: DateKey; untimed?: boolean }, stamp: Stamp): boolean =>
    entry.date === before &&
    (entry.untimed ? date < before : diaryDayIn(stamp, dayStartsAt) === date);
  const activities = diary.activityEntries
    .filter((entry) => goesAlong(entry, entry.time))
    .map((entry) => ({ ...entry, date, time: entry.untimed ? stampForDay(date) : entry.time }));
  const symptoms = diary.symptomEntries
    .filter((entry) => goesAlong(entry, entry.at))
    .map((entry) => ({ ...entry, date, at: entry.untimed ? stampForDay(date) : entry.at }));
  return [
    setting,
    ...activities.map((entry) => put('activityEntries', entry)),
    ...symptoms.map((entry) => put('symptomEntries', entry)),
  ];
}
