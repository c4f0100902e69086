import * as fc from 'fast-check';

import { searchActivities } from '../../src/domain/records/libraries';
import { clockText, fullDate, weekdayDate } from '../../src/domain/time/dateText';
import { clockFromMinutes, dateFromDayNumber } from '../../src/domain/time/days';
import {
  datesMeantBy,
  optionalText,
  readClock,
  readWhole,
  requireDate,
  requireMoment,
} from '../../src/domain/time/typed';
import { excerpt } from '../../src/wording/words';
import { at, refusalOf, SEEDED } from '../support/diaries';

const TODAY = '2027-01-06';

test.each([
  ...['7:30', '07.30', '0730', '730', ' 7:30 AM ', '7h30', '7 30', '７：３０'].map((text) => [
    text,
    '07:30',
  ]),
  ...['7:30 pm', '7.30p.m.', '1930', '7:30\u202fPM', '19:30 pm'].map((text) => [text, '19:30']),
  ['12 am', '00:00'],
  ['12pm', '12:00'],
  ['24:00', '00:00'],
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
  ['2400', '00:00'],
  ['23:59', '23:59'],
  ['0:30 am', '00:30'],
  ['7p', '19:00'],
  ['8', '08:00'],
  ['20', '20:00'],
  ...['', '25:00', '24:30', '0:30 pm', '7:60', '7:3', '13 am', 'soon', '-7:30', '73000'].map(
    (text) => [text, null],
  ),
])('the time %j reads as %s', (text, clock) => expect(readClock(text)).toBe(clock));

test('whatever the app shows reads back the same', () => {
  fc.assert(
    fc.property(
      fc.nat(1439).map(clockFromMinutes),
      fc.boolean(),
      fc.nat(40_000).map(dateFromDayNumber),
      (clock, twelve, date) => {
        expect(readClock(clockText(clock, twelve))).toBe(clock);
        for (const text of [date, fullDate(date), weekdayDate(date)])
          expect(datesMeantBy(text, TODAY)).toEqual([date]);
      },
    ),
    SEEDED,
  );
});

test.each([
  '25/12/2026',
  '12/25/2026',
  '25.12.26',
  'Dec 25, 2026',
  '25th December',
  '2026/12/25',
  '25/12',
])('the date %j is read', (text) => expect(requireDate('day', text, TODAY)).toBe('2026-12-25'));

test('an ambiguous or impossible date names the cause', () => {
  expect(() => requireDate('day', '01/02/2027', TODAY)).toThrow('either way round');
  for (const text of ['30 Feb 2026', '', 'soon', '2026-13-01', '5'])
    expect(() => requireDate('day', text, TODAY)).toThrow('Type a date');
});

test('whole numbers are read as typed, and nothing else is', () => {
  expect([' 72 ', '72 bpm', '７２', '072', '72.0', '72,', '72spoon'].map(readWhole)).toEqual(
    Array(7).fill(72),
  );
  expect(['', '7.5', '-3', '1e2', '7 2', '1,000'].map(readWhole)).toEqual(Array(6).fill(NaN));
});

test('search ignores case, accents and word order', () => {
  const types = [{ name: 'Café visit' }, { name: 'Wash hair' }];
  expect(searchActivities(types, 'CAFE')).toEqual([types[0]]);
  expect(searchActivities(types, ' hair  wash ')).toEqual([types[1]]);
});

test('an excerpt never splits a character', () => {
  expect(excerpt('😴😴😴', 2)).toBe('😴😴…');
  expect(excerpt('😴😴', 2)).toBe('😴😴');
});

test.each([
  [' Today ', ['2027-01-06']],
  ['yesterday', ['2027-01-05']],
  ['6 Jan', ['2027-01-06']],
  ['7 Jan', ['2026-01-07']],
  ['2025 Dec 31', ['2025-12-31']],
  ['3/3/26', ['2026-03-03']],
  ['1/2/26', ['2026-02-01', '2026-01-02']],
  ['1 Jan 1970', ['1970-01-01']],
  ['31 Dec 2099', ['2099-12-31']],
  ...['31 Dec 1969', '1 Jan 2100', '6 Jan 2027 8', '1/2/2026/4', 'Jan', '0/0'].map((text) => [
    text,
    [],
  ]),
])('the date %j means %j', (text, dates) => expect(datesMeantBy(text, TODAY)).toEqual(dates));

test('a note of only spaces is no note', () => {
  expect([' Slowly ', '  '].map(optionalText)).toEqual(['Slowly', undefined]);
});

describe('a typed day and time', () => {
  const context = { now: at('2027-01-06 15:00'), today: TODAY, dayStartsAt: '04:00' };
  const read = (day, clock) => requireMoment('start', { day, clock }, context);

  test('can be now, and in the small hours falls on the next date', () => {
    expect(read('today', '3 pm')).toEqual({ date: TODAY, moment: context.now });
    expect(read('5 Jan', '2:00')).toEqual({ date: '2027-01-05', moment: at('2027-01-06 02:00') });
  });

  test.each([
    ['today', '15:01', { 'start.clock': 'That time is still in the future.' }],
    ['7 Jan 2027', '9:00', { 'start.day': 'That time is still in the future.' }],
    ['soon', '9:00', { 'start.day': 'Type a date like 6 Jan 2027.' }],
    ['today', 'soon', { 'start.clock': 'Type a time like 7:30, 0730 or 7:30 pm.' }],
  ])('%s at %s is refused beside the field at fault', (day, clock, refusal) => {
    expect(refusalOf(() => read(day, clock))).toEqual(refusal);
  });
});
