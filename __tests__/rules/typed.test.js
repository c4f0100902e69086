import * as fc from 'fast-check';

import { searchActivities } from '../../src/domain/records/libraries';
import { clockText, fullDate, shortDate, weekdayDate } from '../../src/domain/time/dateText';
import { clockFromMinutes, dateFromDayNumber } from '../../src/domain/time/days';
import {
  clocksMeantBy,
  datesMeantBy,
  onlyDateIn,
  optionalText,
  readClock,
  readWhole,
  requireClock,
  requireDate,
  requireDateByToday,
} from '../../src/domain/time/typed';
import { excerpt } from '../../src/wording/words';
import { refusalOf, SEEDED } from '../support/diaries';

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
  ['7 p. m.', '19:00'],
  ...['12400', 'noon am', 'midnight am', '7 pxm'].map((text) => [text, null]),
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
  expect(['', '7.5', '-3', '1e2', '7 2', '1,000', '٧٫٥'].map(readWhole)).toEqual(
    Array(7).fill(NaN),
  );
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
  ['2025 Dec 31', ['2025-12-31']],
  ['3/3/26', ['2026-03-03']],
  ['1/2/26', ['2026-02-01', '2026-01-02']],
  ['1 Jan 1970', ['1970-01-01']],
  ['31 Dec 2099', ['2099-12-31']],
  ...['31 Dec 1969', '1 Jan 2100', '1 Jan 100', '6 Jan 2027 8', '1/2/2026/4', 'Jan', '0/0'].map(
    (text) => [text, []],
  ),
])('the date %j means %j', (text, dates) => expect(datesMeantBy(text, TODAY)).toEqual(dates));

test('a note of only spaces is no note', () => {
  expect([' Slowly ', '  '].map(optionalText)).toEqual(['Slowly', undefined]);
});

test.each([
  ['7 Jan', '2027-01-06', '2027-01-07'],
  ['8 Dec', '2027-01-06', '2026-12-08'],
  ['2 Jan', '2026-12-30', '2027-01-02'],
  ['29 Feb', '2027-12-01', '2028-02-29'],
  ['2 Jul', '2028-01-01', '2027-07-02'],
  ['tomorrow', '2026-12-31', '2027-01-01'],
])('%j typed on %s is the nearest such date, %s', (text, today, date) =>
  expect(datesMeantBy(text, today)).toEqual([date]),
);

test('a date within half a year needs no year', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 400, max: 40_000 }),
      fc.integer({ min: -182, max: 182 }),
      (today, away) => {
        const date = dateFromDayNumber(today + away);
        expect(datesMeantBy(shortDate(date), dateFromDayNumber(today))).toEqual([date]);
      },
    ),
    SEEDED,
  );
});

test('the digits of every script are read in numbers, times and dates', () => {
  expect([readWhole('۹۸'), readClock('٠٧:٣٠'), readClock('\u200f٧٫٣٠')]).toEqual([
    98,
    '07:30',
    '07:30',
  ]);
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem')) {
    // These are ideographs, which no number keypad types.
    if (numberingSystem === 'hanidec') continue;
    const { format } = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false });
    const written = (text) => text.replace(/\d/g, (digit) => format(Number(digit)));
    expect([numberingSystem, readWhole(written('1234567890'))]).toEqual([
      numberingSystem,
      1234567890,
    ]);
    expect(readClock(written('19:45'))).toBe('19:45');
    expect(datesMeantBy(written('25/12/2026'), TODAY)).toEqual(['2026-12-25']);
  }
});

test.each([
  ['11:30', ['11:30', '23:30']],
  ['730', ['07:30', '19:30']],
  ['٧:٣٠', ['07:30', '19:30']],
  ['1', ['01:00', '13:00']],
  ['12.59', ['00:59', '12:59']],
  ['0730', ['07:30']],
  ['07.10', ['07:10']],
  ['13:00', ['13:00']],
  ['2400', ['00:00']],
  ['7:30 AM', ['07:30']],
  ['12p', ['12:00']],
  ['noon', ['12:00']],
  ['soon', []],
])('on a 12-hour phone %j can mean %j', (text, clocks) =>
  expect(clocksMeantBy(text, true)).toEqual(clocks),
);

test('a time with no am or pm is asked about only on a 12-hour phone', () => {
  expect(requireClock('wake', '7:00', false)).toBe('07:00');
  expect(refusalOf(() => requireClock('wake', '7:00', true))).toEqual({
    wake: 'Is that am or pm?',
  });
});

test('a date that must have come can be today, and not tomorrow', () => {
  expect(requireDateByToday('from', '6 Jan', TODAY)).toBe(TODAY);
  expect(refusalOf(() => requireDateByToday('from', '7 Jan', TODAY))).toEqual({
    from: 'That date is still in the future.',
  });
});

test('only a date with one reading is shown as read', () => {
  expect(['5 Jan', '1/2/26', 'soon'].map((text) => onlyDateIn(text, TODAY))).toEqual([
    '2027-01-05',
    null,
    null,
  ]);
});
