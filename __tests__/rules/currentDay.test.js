import * as fc from 'fast-check';

import { currentDay, dayStartEdits, latestDate } from '../../src/domain/time/currentDay';
import { clockFromMinutes, HOUR, stampAt } from '../../src/domain/time/days';
import {
  activity,
  at,
  crash,
  diaryWith,
  edited,
  rating,
  SEEDED,
  sleep,
  stamp,
} from '../support/diaries';

const stairs = (date, time) => ({ ...activity(date, 2), id: time, time: stamp(time) });
const fatigue = (date, time) => ({ ...rating(date, 5), id: time, at: stamp(time) });
const moved = (diary, dayStartsAt, time) =>
  edited(diary, dayStartEdits(diary, dayStartsAt, at(time)));
const datesOf = (entries) => entries.map(({ date }) => date).sort();

afterEach(() => setTimeZone());

test("a later start takes tonight's entries into the day that is still going, at their own times", () => {
  const activityEntries = [
    stairs('2027-01-05', '2027-01-05 01:00'),
    stairs('2027-01-06', '2027-01-06 01:30'),
  ];
  const symptomEntries = [fatigue('2027-01-06', '2027-01-06 01:31')];
  const diary = moved(diaryWith({ activityEntries, symptomEntries }), '04:00', '2027-01-06 01:35');
  expect(currentDay(diary, at('2027-01-06 01:35'))).toBe('2027-01-05');
  expect(diary.activityEntries).toEqual(
    activityEntries.map((entry) => ({ ...entry, date: '2027-01-05' })),
  );
  expect(diary.symptomEntries).toEqual([{ ...symptomEntries[0], date: '2027-01-05' }]);
});

test('an earlier start brings along only the entries made since that time', () => {
  const activityEntries = [
    stairs('2027-01-05', '2027-01-06 01:30'),
    stairs('2027-01-05', '2027-01-06 08:00'),
  ];
  const diary = diaryWith({ settings: { dayStartsAt: '10:00' }, activityEntries });
  expect(datesOf(moved(diary, '04:00', '2027-01-06 09:00').activityEntries)).toEqual([
    '2027-01-05',
    '2027-01-06',
  ]);
});

test('a move that does not turn the day moves no entry', () => {
  const activityEntries = [stairs('2027-01-06', '2027-01-06 01:30')];
  const diary = moved(diaryWith({ activityEntries }), '04:00', '2027-01-06 09:00');
  expect([diary.settings.dayStartsAt, diary.activityEntries]).toEqual(['04:00', activityEntries]);
});

test('an entry with no time goes back with today, and never forward', () => {
  const activityEntries = [{ ...stairs('2027-01-06', '2027-01-06 12:00'), untimed: true }];
  const later = moved(diaryWith({ activityEntries }), '04:00', '2027-01-06 01:35');
  expect(later.activityEntries).toMatchObject([
    { date: '2027-01-05', time: stamp('2027-01-05 12:00') },
  ]);
  expect(moved(later, '00:00', '2027-01-06 01:40').activityEntries).toEqual(later.activityEntries);
});

test('an entry that the first release left under tomorrow is on today', () => {
  const diary = diaryWith({
    settings: { dayStartsAt: '04:00' },
    symptomEntries: [fatigue('2027-01-06', '2027-01-06 01:30')],
  });
  expect(currentDay(diary, at('2027-01-06 02:00'))).toBe('2027-01-06');
});

test('an entry from a clock that was ahead does not bring its day forward', () => {
  const diary = diaryWith({
    activityEntries: [
      stairs('2027-01-07', '2027-01-07 09:00'),
      stairs('2027-03-01', '2027-01-06 09:00'),
    ],
  });
  expect(currentDay(diary, at('2027-01-06 14:00'))).toBe('2027-01-06');
});

test('figures run to the calendar date, or to a crash or sleep logged further east', () => {
  setTimeZone('Europe/London');
  const now = at('2027-01-06 23:30');
  const inTokyo = '2027-01-07T08:00:00+09:00';
  expect(
    latestDate(diaryWith({ settings: { dayStartsAt: '10:00' } }), at('2027-01-06 09:00')),
  ).toBe('2027-01-06');
  expect(
    latestDate(diaryWith({ crashes: [{ ...crash('2027-01-06 09:00'), start: inTokyo }] }), now),
  ).toBe('2027-01-07');
  const night = { ...sleep('2027-01-06 15:00', '2027-01-06 23:00'), wake: inTokyo };
  expect(latestDate(diaryWith({ sleepEntries: [night] }), now)).toBe('2027-01-07');
});

test('whatever the day starts and zones, no entry is after today, lost or retimed', () => {
  const step = fc.record({
    hours: fc.nat(9),
    zone: fc.constantFrom('Europe/London', 'Pacific/Kiritimati', 'Pacific/Honolulu'),
    dayStartsAt: fc.option(
      fc.nat(12).map((hour) => clockFromMinutes(hour * 60)),
      { freq: 2 },
    ),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 8 }), (steps) => {
      let now = Date.parse('2027-01-31T00:30:00Z');
      let diary = diaryWith();
      const times = [];
      for (const { hours, zone, dayStartsAt } of steps) {
        now += hours * HOUR;
        setTimeZone(zone);
        if (dayStartsAt) diary = edited(diary, dayStartEdits(diary, dayStartsAt, now));
        const today = currentDay(diary, now);
        expect(diary.activityEntries.filter(({ date }) => date > today)).toEqual([]);
        const entry = { ...activity(today, 1), id: `${times.length}`, time: stampAt(now) };
        times.push(entry.time);
        diary = { ...diary, activityEntries: [...diary.activityEntries, entry] };
      }
      expect(diary.activityEntries.map(({ time }) => time).sort()).toEqual(times.sort());
    }),
    SEEDED,
  );
});
