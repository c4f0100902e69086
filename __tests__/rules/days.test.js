import * as fc from 'fast-check';

import { date as dateField } from '../../src/domain/records/fields';
import { periodKeyOf } from '../../src/domain/records/goals';
import { sleepMinutes, sleepTimes } from '../../src/domain/records/sleep';
import {
  dateAt,
  dateFromDayNumber,
  dateInDiaryDay,
  datesOf,
  diaryDayAt,
  lengthOf,
  momentOf,
  mondayOfWeekKey,
  newestFirst,
  rangeEnding,
  shiftDate,
  stampAt,
  weekdayOf,
  weekKeyOf,
} from '../../src/domain/time/days';
import { at, SEEDED, seeded } from '../support/diaries';

const dates = fc.integer({ min: 18_000, max: 24_000 }).map(dateFromDayNumber);
afterEach(() => setTimeZone());

test('a stamp keeps its moment, its local date and an offset', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.6e9, max: 2e9 }), (seconds) => {
      const stamp = stampAt(seconds * 1000);
      expect(Date.parse(stamp)).toBe(seconds * 1000);
      expect(+stamp.slice(8, 10)).toBe(new Date(seconds * 1000).getDate());
      expect(stamp).toMatch(/[+-]\d\d:\d\d$/);
    }),
    SEEDED,
  );
});

test('a range holds each date once, whatever the clocks do', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: 1, max: 400 }), (to, days) => {
      const range = rangeEnding(to, days);
      expect(new Set(datesOf(range)).size).toBe(days);
      expect([lengthOf(range), datesOf(range).at(-1)]).toEqual([days, to]);
    }),
    seeded(50),
  );
});

test('a week runs from Monday under one key', () => {
  fc.assert(
    fc.property(dates, (date) => {
      const monday = shiftDate(date, 1 - weekdayOf(date));
      expect(weekdayOf(date)).toBe(new Date(momentOf(date, '12:00')).getDay() || 7);
      expect(weekKeyOf(shiftDate(monday, 6))).toBe(weekKeyOf(monday));
      expect(mondayOfWeekKey(weekKeyOf(date))).toBe(monday);
    }),
    SEEDED,
  );
});

test('a time within a diary day lands on that day', () => {
  const clocks = fc.constantFrom('00:00', '00:30', '03:59', '04:00', '11:59', '12:00', '23:59');
  fc.assert(
    fc.property(
      dates,
      clocks,
      fc.constantFrom('00:00', '04:00', '12:00'),
      (day, clock, startsAt) => {
        expect(diaryDayAt(momentOf(dateInDiaryDay(day, clock, startsAt), clock), startsAt)).toBe(
          day,
        );
      },
    ),
    SEEDED,
  );
  expect(diaryDayAt(at('2027-01-01 01:30'), '04:00')).toBe('2026-12-31');
});

test('the date rule accepts exactly the real dates', () => {
  for (let year = 1999; year <= 2032; year += 1) {
    for (let month = 1; month <= 12; month += 1) {
      for (const day of [1, 28, 29, 30, 31]) {
        const text = [year, month, day].map((part) => `${part}`.padStart(2, '0')).join('-');
        expect([text, dateField.safeParse(text).success]).toEqual([
          text,
          new Date(year, month - 1, day).getDate() === day,
        ]);
      }
    }
  }
});

test('stamps with different offsets are ordered by real time', () => {
  const stamps = ['2027-01-06T09:00:00+00:00', '2027-01-06T08:00:00-05:00'];
  expect(newestFirst(stamps, (stamp) => stamp)).toEqual([stamps[1], stamps[0]]);
});

test.each([
  ['America/Los_Angeles', '2027-01-07T07:30:00Z', '2027-01-06'],
  ['Pacific/Auckland', '2027-01-06T11:30:00Z', '2027-01-07'],
])('an entry in %s lands on its local date', (zone, moment, date) => {
  setTimeZone(zone);
  expect([dateAt(Date.parse(moment)), diaryDayAt(Date.parse(moment), '00:00')]).toEqual([
    date,
    date,
  ]);
});

test('a week across the new year has one key', () => {
  for (const date of ['2026-12-28', '2027-01-01', '2027-01-03'])
    expect(periodKeyOf('weekly', date)).toBe('2026-W53');
  expect(weekKeyOf('2025-12-29')).toBe('2026-W01');
});

test('sleep across a clock change is real elapsed time', () => {
  setTimeZone('Europe/London');
  expect(sleepMinutes(sleepTimes('2027-03-28', '23:30', '07:00'))).toBe(390);
  expect(sleepMinutes(sleepTimes('2026-10-25', '23:30', '07:00'))).toBe(510);
});

test('moving bedtime past midnight keeps the wake date', () => {
  const before = sleepTimes('2027-01-06', '23:00', '11:00');
  const after = sleepTimes('2027-01-06', '05:00', '11:00');
  expect([sleepMinutes(before), sleepMinutes(after), after.wake]).toEqual([720, 360, before.wake]);
  expect(() => sleepTimes('2027-01-06', '07:00', '07:00')).toThrow('are the same');
});
