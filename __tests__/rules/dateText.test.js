import {
  clockText,
  dayText,
  durationText,
  fullDate,
  momentText,
  monthText,
  rangeText,
  shortDate,
  shortRange,
  weekdayDate,
  weekdayName,
} from '../../src/domain/time/dateText';

test('a date is written with its day first and its month in words', () => {
  expect([shortDate, fullDate, weekdayDate].map((write) => write('2027-09-05'))).toEqual([
    '5 Sep',
    '5 Sep 2027',
    'Sun 5 Sep 2027',
  ]);
  expect(monthText('2026-12')).toBe('December 2026');
  expect([1, 2, 3, 4, 5, 6, 7].map(weekdayName).join(' ')).toBe('Mon Tue Wed Thu Fri Sat Sun');
});

test('a range of one day names it once', () => {
  const ranges = [
    { from: '2026-12-31', to: '2027-01-06' },
    { from: '2027-01-06', to: '2027-01-06' },
  ];
  expect(ranges.map(rangeText)).toEqual(['31 December 2026 to 6 January 2027', '6 January 2027']);
  expect(ranges.map(shortRange)).toEqual(['31 Dec to 6 Jan', '6 Jan']);
});

test('the days beside today have names', () => {
  expect(
    ['04', '05', '06', '07', '08'].map((day) => dayText(`2027-01-${day}`, '2027-01-06')),
  ).toEqual(['Mon 4 Jan 2027', 'Yesterday', 'Today', 'Tomorrow', 'Fri 8 Jan 2027']);
});

test('a moment reads as it did where it was logged', () => {
  expect(momentText('2027-01-06T23:30:00-08:00', (clock) => clockText(clock, false))).toBe(
    '6 Jan 2027, 23:30',
  );
});

test('a 12-hour clock calls midnight 12 am and noon 12 pm', () => {
  expect(['00:05', '09:30', '12:00', '23:59'].map((clock) => clockText(clock, true))).toEqual([
    '12:05 am',
    '9:30 am',
    '12:00 pm',
    '11:59 pm',
  ]);
});

test('a duration is rounded to the minute', () => {
  expect([45, 450, 119.6].map(durationText)).toEqual(['0 h 45 m', '7 h 30 m', '2 h 0 m']);
});
