import * as fc from 'fast-check';

import { clockFromMinutes } from '../../src/domain/time/days';
import { dayToShow, momentMeantBy, requireMoment } from '../../src/domain/time/moments';
import { at, refusalOf, SEEDED } from '../support/diaries';

// The expected offsets are London's.
setTimeZone('Europe/London');
afterAll(() => setTimeZone());

const CONTEXT = {
  now: at('2027-01-06 15:00'),
  today: '2027-01-06',
  dayStartsAt: '04:00',
  twelveHour: false,
};
const read = (day, clock, changes) =>
  requireMoment('when', { day, clock }, { ...CONTEXT, ...changes });
const dated = (date, time, offset = '+00:00') => ({ date, stamp: `${time}:00${offset}` });

test('a time can be now, and in the small hours of a past day falls on the next date', () => {
  expect(read('today', '3 pm')).toEqual(dated('2027-01-06', '2027-01-06T15:00'));
  expect(read('5 Jan', '2:00')).toEqual(dated('2027-01-05', '2027-01-06T02:00'));
});

test('today before the day starts is the night just gone, under the day before', () => {
  expect(read('today', '02:00')).toEqual(dated('2027-01-05', '2027-01-06T02:00'));
  expect(read('today', '04:00')).toEqual(dated('2027-01-06', '2027-01-06T04:00'));
});

test('while still up, the day and the calendar date both name tonight', () => {
  const stillUp = { now: at('2027-01-07 01:30') };
  for (const day of ['today', '7 Jan'])
    expect(read(day, '1:00', stillUp)).toEqual(dated('2027-01-06', '2027-01-07T01:00'));
  expect(() => read('today', '2:00', stillUp)).toThrow('still in the future');
});

test('after travel west, today is on the date that the clock shows', () => {
  expect(read('today', '14:00', { today: '2027-01-07' })).toEqual(
    dated('2027-01-07', '2027-01-06T14:00'),
  );
});

test.each([
  ['today', '15:01', { 'when.clock': 'That time is still in the future.' }],
  ['7 Jan', '9:00', { 'when.day': 'That time is still in the future.' }],
  ['soon', '9:00', { 'when.day': 'Type a date like 6 Jan 2027.' }],
  ['today', 'soon', { 'when.clock': 'Type a time like 7:30, 0730 or 7:30 pm.' }],
  ['today', '', { 'when.clock': 'Type a time like 7:30, 0730 or 7:30 pm.' }],
])('%s at %j is refused beside the field at fault', (day, clock, refusal) => {
  expect(refusalOf(() => read(day, clock))).toEqual(refusal);
});

test('nothing is shown as read while am or pm is open', () => {
  const typed = { day: 'today', clock: '9:00' };
  expect(momentMeantBy(typed, { ...CONTEXT, twelveHour: true })).toBeNull();
  expect(momentMeantBy(typed, CONTEXT)).toEqual(dated('2027-01-06', '2027-01-06T09:00'));
});

test('correcting a time by a minute keeps its day and date, wherever the day started or starts', () => {
  const dayStart = fc.nat(48).map((quarters) => clockFromMinutes(quarters * 15));
  fc.assert(
    fc.property(dayStart, dayStart, fc.nat(95), (loggedUnder, dayStartsAt, quarters) => {
      const clock = clockFromMinutes(quarters * 15);
      const corrected = clockFromMinutes(quarters * 15 + 1);
      const day = clock < loggedUnder ? '2027-01-02' : '2027-01-03';
      const stored = dated(day, `2027-01-03T${clock}`);
      expect(read(day, corrected, { stored, dayStartsAt })).toEqual(
        dated(day, `2027-01-03T${corrected}`),
      );
    }),
    SEEDED,
  );
});

test('an entry from another zone is edited in that zone, and is untouched if only respelled', () => {
  const stored = { date: '2027-01-06', stamp: '2027-01-06T22:00:41+09:00' };
  expect(read('6 Jan', '22:15', { stored })).toEqual(
    dated('2027-01-06', '2027-01-06T22:15', '+09:00'),
  );
  expect(read('today', '10 pm', { stored })).toBe(stored);
});

describe('an entry with no time', () => {
  const stored = { ...dated('2027-01-04', '2027-01-04T12:00'), untimed: true };

  test('stays without one, also on another day', () => {
    expect(read('4 Jan', '', { stored })).toBe(stored);
    expect(read('3 Jan', ' ', { stored })).toEqual({
      ...dated('2027-01-03', '2027-01-03T12:00'),
      untimed: true,
    });
    expect(() => read('7 Jan', '', { stored })).toThrow('still in the future');
  });

  test('is timed once a time is given, even noon', () => {
    expect(read('4 Jan', '12:00', { stored })).toEqual(dated('2027-01-04', '2027-01-04T12:00'));
  });
});

test.each([
  ['00:00', '2027-01-04', '23:45', '2027-01-05', '2027-01-04'],
  ['00:00', '2027-01-05', '00:00', '2027-01-04', '2027-01-05'],
  ['04:00', '2027-01-05', '00:00', '2027-01-04', '2027-01-04'],
  ['04:00', '2027-01-05', '03:45', '2027-01-05', '2027-01-04'],
  ['04:00', '2027-01-05', '04:00', '2027-01-04', '2027-01-05'],
])(
  'with days from %s, a step to %s %s from day %s shows %s',
  (dayStartsAt, date, clock, from, day) =>
    expect(dayToShow(date, clock, from, { ...CONTEXT, dayStartsAt })).toBe(day),
);
