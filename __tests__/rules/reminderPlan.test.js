import * as fc from 'fast-check';

import { dosesIn } from '../../src/domain/medications/doses';
import { reminderSchema } from '../../src/domain/reminders/reminder';
import { planReminders } from '../../src/domain/reminders/reminderPlan';
import { doseKeysFor } from '../../src/domain/reminders/reminderTarget';
import { EVERY_WEEKDAY } from '../../src/domain/time/days';
import { at, diaryWith, seeded, withAnswer, withMedication } from '../support/diaries';

const MONDAY = '2027-01-04 07:00';
const snooze = (minutes) => ({ status: 'snoozed', minutes });
const taking = (times, changes, settings) =>
  withMedication(diaryWith({ settings }), '2027-01-01 00:00', times, changes);
const named = (times, changes) => taking(times, changes, { namesInReminders: true });
const planAt = (diary, time = MONDAY, stayWeekly) => planReminders(diary, at(time), 63, stayWeekly);
const remindersAt = (...args) => planAt(...args).reminders;
const idsAt = (...args) => remindersAt(...args).map(({ id }) => id);
const ofKind = (reminders, kind) => reminders.filter(({ trigger }) => trigger.kind === kind);
const hours = (first, count, minute = '00') =>
  Array.from({ length: count }, (_, index) => `${`${first + index}`.padStart(2, '0')}:${minute}`);
afterEach(() => setTimeZone());

test('a time on every day is one unnamed daily reminder, shared by its medications', () => {
  setTimeZone('Asia/Tokyo');
  const diary = withMedication(taking(['08:00'], { id: 'B' }), MONDAY, ['08:00']);
  expect(planAt(diary)).toEqual({
    coveredUntil: null,
    reminders: [
      {
        id: 'daily-08:00',
        trigger: { kind: 'daily', time: '08:00' },
        target: {
          time: '08:00',
          slots: ['A/08:00', 'B/08:00'],
          except: [],
          also: [],
          utcOffset: 540,
        },
        names: '',
      },
    ],
  });
});

test('a time on some days is one weekly reminder for each, soonest first', () => {
  const diary = taking(['08:00'], { weekdays: [1, 4] });
  expect(remindersAt(diary).map(({ trigger }) => trigger)).toEqual([
    { kind: 'weekly', time: '08:00', weekday: 1 },
    { kind: 'weekly', time: '08:00', weekday: 4 },
  ]);
  expect(idsAt(diary, '2027-01-04 08:00')).toEqual(['weekly-08:00-4', 'weekly-08:00-1']);
});

test('a daily reminder stays as it is once its dose is due or answered on time', () => {
  const diary = taking(['08:00']);
  const taken = withAnswer(diary, '2027-01-04 08:05', 'A/08:00/2027-01-04');
  expect(remindersAt(diary, '2027-01-04 08:00')).toEqual(remindersAt(diary));
  expect(remindersAt(taken, '2027-01-04 08:05')).toEqual(remindersAt(diary));
});

test.each([
  ['reminders are off', () => taking(['08:00'], {}, { remindersOn: false })],
  ['the medication has reminders off', () => taking(['08:00'], { remindersOff: true })],
  ['it is taken as needed', () => taking([])],
  ['it is paused', () => withMedication(taking(['08:00']), MONDAY, ['08:00'], { state: 'paused' })],
])('nothing rings when %s', (_, diaryOf) => expect(remindersAt(diaryOf())).toEqual([]));

test('a medication with reminders off is left out of a shared time, and its snooze is silent', () => {
  let diary = withMedication(named(['08:00']), MONDAY, ['08:00'], { id: 'B', remindersOff: true });
  diary = withAnswer(diary, '2027-01-04 08:00', 'B/08:00/2027-01-04', snooze(10));
  expect(remindersAt(diary, '2027-01-04 08:01')).toMatchObject([
    { names: 'A 5 mg', target: { slots: ['A/08:00'], also: [] } },
  ]);
});

test('names are listed in order, and a time whose names differ by day rings weekly', () => {
  const daily = named(['08:00'], { id: 'Zinc', dose: '' });
  expect(remindersAt(withMedication(daily, MONDAY, ['08:00']))).toMatchObject([
    { id: 'daily-08:00', names: 'A 5 mg, Zinc' },
  ]);
  const onTuesdays = withMedication(daily, MONDAY, ['08:00'], { weekdays: [2] });
  expect(remindersAt(onTuesdays).map(({ names }) => names)).toEqual([
    'Zinc',
    'A 5 mg, Zinc',
    ...Array(5).fill('Zinc'),
  ]);
});

test('a snooze rings once at its end, for every dose that shares it, until it has passed', () => {
  let diary = withMedication(named(['08:00']), MONDAY, ['08:00'], { id: 'B' });
  for (const id of ['A', 'B'])
    diary = withAnswer(diary, '2027-01-04 08:05', `${id}/08:00/2027-01-04`, snooze(30));
  const end = at('2027-01-04 08:35');
  expect(remindersAt(diary, '2027-01-04 08:06')[0]).toEqual({
    id: `snooze-${end}`,
    trigger: { kind: 'once', at: end },
    target: { doses: ['A/08:00/2027-01-04', 'B/08:00/2027-01-04'] },
    names: 'A 5 mg, B 5 mg',
  });
  expect(idsAt(diary, '2027-01-04 08:35')).toEqual(['daily-08:00']);
});

test("a snooze of last night's dose rings after midnight", () => {
  const diary = withAnswer(taking(['23:45']), '2027-01-04 23:50', 'A/23:45/2027-01-04', snooze(60));
  expect(idsAt(diary, '2027-01-05 00:10')).toEqual([
    `snooze-${at('2027-01-05 00:50')}`,
    'daily-23:45',
  ]);
});

test("today's dose rings at its old time when the new one has passed", () => {
  const diary = withMedication(taking(['16:00']), '2027-01-04 15:00', ['09:00']);
  expect(remindersAt(diary, '2027-01-04 15:00')).toMatchObject([
    { id: `dated-${at('2027-01-04 16:00')}`, target: { doses: ['A/16:00/2027-01-04'] } },
    { id: 'daily-09:00', target: { slots: ['A/16:00'], except: [] } },
  ]);
  expect(idsAt(diary, '2027-01-04 16:00')).toEqual(['daily-09:00']);
});

test('a dose taken early does not ring, and its weekday rings by one-offs for 12 weeks', () => {
  const reminders = remindersAt(withAnswer(named(['08:00']), MONDAY, 'A/08:00/2027-01-04'));
  expect(ofKind(reminders, 'weekly').map(({ trigger }) => trigger.weekday)).toEqual([
    2, 3, 4, 5, 6, 7,
  ]);
  const oneOffs = ofKind(reminders, 'once');
  expect([reminders.length, oneOffs.length]).toEqual([18, 12]);
  expect(oneOffs[0]).toEqual({
    id: `dose-08:00-${at('2027-01-11 08:00')}`,
    trigger: { kind: 'once', at: at('2027-01-11 08:00') },
    target: { doses: ['A/08:00/2027-01-11'] },
    names: 'A 5 mg',
  });
  expect(oneOffs.at(-1).trigger.at).toBe(at('2027-03-29 08:00'));
  expect(reminders.map((reminder) => reminderSchema.parse(reminder))).toEqual(reminders);
});

describe('when one of two doses that share a time is taken early', () => {
  const oneTaken = (diary) =>
    withAnswer(withMedication(diary, MONDAY, ['08:00'], { id: 'B' }), MONDAY, 'A/08:00/2027-01-04');

  test('an unnamed reminder still rings, and answers only the other', () => {
    const [reminder, ...others] = remindersAt(oneTaken(taking(['08:00'])));
    expect([reminder.id, others]).toEqual(['daily-08:00', []]);
    expect(doseKeysFor(reminder.target, at('2027-01-04 08:00'))).toEqual(['B/08:00/2027-01-04']);
    expect(doseKeysFor(reminder.target, at('2027-01-05 08:00'))).toEqual([
      'A/08:00/2027-01-05',
      'B/08:00/2027-01-05',
    ]);
  });

  test('a named reminder names only the other today, and both next week', () => {
    expect(ofKind(remindersAt(oneTaken(named(['08:00']))), 'once').slice(0, 2)).toMatchObject([
      {
        id: `dose-08:00-${at('2027-01-04 08:00')}`,
        names: 'B 5 mg',
        target: { doses: ['B/08:00/2027-01-04'] },
      },
      { trigger: { at: at('2027-01-11 08:00') }, names: 'A 5 mg, B 5 mg' },
    ]);
  });
});

test("a dose that kept its old time joins another medication's reminder for that day only", () => {
  let diary = withMedication(taking(['16:00']), MONDAY, ['16:00'], { id: 'B' });
  diary = withMedication(diary, '2027-01-04 15:00', ['09:00']);
  const [shared, ...others] = remindersAt(diary, '2027-01-04 15:00');
  expect(others.map(({ id }) => id)).toEqual(['daily-09:00']);
  expect(doseKeysFor(shared.target, at('2027-01-04 16:00'))).toEqual([
    'B/16:00/2027-01-04',
    'A/16:00/2027-01-04',
  ]);
  expect(doseKeysFor(shared.target, at('2027-01-05 16:00'))).toEqual(['B/16:00/2027-01-05']);
});

test('only the times asked to stay weekly are split by weekday', () => {
  const reminders = remindersAt(taking(['08:00', '20:00']), MONDAY, ['08:00']);
  expect(ofKind(reminders, 'weekly').map(({ trigger }) => trigger.time)).toEqual(
    Array(7).fill('08:00'),
  );
  expect(ofKind(reminders, 'daily').map(({ id }) => id)).toEqual(['daily-20:00']);
});

describe('with little room', () => {
  /** Adds medications that take up this many places, at one daily reminder each. */
  function crowded(diary, places) {
    const times = ['10', '20', '30'].flatMap((minute) => hours(0, 24, minute)).slice(0, places);
    return [0, 24, 48].reduce(
      (before, first) =>
        withMedication(before, '2027-01-01 00:00', times.slice(first, first + 24), {
          id: `M${first}`,
        }),
      diary,
    );
  }
  const takenEarly = (diary, ...times) =>
    times.reduce((before, time) => withAnswer(before, MONDAY, `A/${time}/2027-01-04`), diary);

  test('63 reminders fit, and a 64th is named as the end of cover', () => {
    expect(planAt(crowded(diaryWith(), 63)).coveredUntil).toBeNull();
    const { reminders, coveredUntil } = planAt(crowded(diaryWith(), 64));
    expect([reminders.length, reminders[0].id]).toEqual([63, 'daily-07:10']);
    expect(coveredUntil).toBe(at('2027-01-05 06:30'));
  });

  // Silencing takes 10 places: 6 other weekdays and 4 one-offs.
  test.each([
    [50, 7],
    [53, 4],
    [54, 0],
  ])('beside %i others, a dose taken early leaves %i one-offs', (places, oneOffs) => {
    const { reminders, coveredUntil } = planAt(
      takenEarly(crowded(taking(['08:00']), places), '08:00'),
    );
    expect([ofKind(reminders, 'once').length, coveredUntil]).toEqual([oneOffs, null]);
    expect(reminders.some(({ id }) => id === 'daily-08:00')).toBe(oneOffs === 0);
  });

  test('two silenced times share the spare places', () => {
    const diary = takenEarly(crowded(taking(['08:00', '09:00']), 38), '08:00', '09:00');
    expect(ofKind(remindersAt(diary), 'once')).toHaveLength(12);
  });

  test('a snooze takes its place before a dose taken early is silenced', () => {
    let diary = takenEarly(crowded(taking(['08:00']), 53), '08:00');
    diary = withAnswer(diary, MONDAY, 'M0/06:10/2027-01-04', snooze(30));
    expect(idsAt(diary)).toEqual(
      expect.arrayContaining([`snooze-${at('2027-01-04 07:30')}`, 'daily-08:00']),
    );
  });

  test('the sooner of two doses taken early is the one silenced', () => {
    const diary = takenEarly(crowded(taking(['06:00', '08:00']), 50), '08:00');
    const ids = idsAt(withAnswer(diary, MONDAY, 'A/06:00/2027-01-05'));
    expect([ids.includes('daily-06:00'), ids.includes('daily-08:00')]).toEqual([true, false]);
  });

  test('a reminder that cannot be silenced names nothing and answers nothing that day', () => {
    const diary = takenEarly(crowded(named(['08:00']), 60), '08:00');
    const { names, target } = remindersAt(diary).find(({ id }) => id === 'daily-08:00');
    expect([names, doseKeysFor(target, at('2027-01-04 08:00'))]).toEqual(['', []]);
  });

  test('a daily reminder whose names differ by day names nothing', () => {
    const diary = withMedication(crowded(named(['08:00']), 60), MONDAY, ['08:00'], {
      id: 'B',
      weekdays: [2],
    });
    expect(remindersAt(diary).find(({ id }) => id === 'daily-08:00').names).toBe('');
  });
});

test.each([
  ['on time', 'Europe/London', '2027-01-04T23:45Z', '2027-01-04'],
  ['late, after midnight', 'Europe/London', '2027-01-05T00:30Z', '2027-01-04'],
  ["by London's clock in Auckland", 'Pacific/Auckland', '2027-01-04T23:45Z', '2027-01-04'],
  ["by Auckland's clock", 'Pacific/Auckland', '2027-01-05T10:45Z', '2027-01-05'],
])(
  'a 23:45 reminder set in London that rings %s answers the right date',
  (_, zone, rungAt, date) => {
    setTimeZone(zone);
    const target = { time: '23:45', slots: ['A/s'], except: [], also: [], utcOffset: 0 };
    expect(doseKeysFor(target, Date.parse(rungAt))).toEqual([`A/s/${date}`]);
  },
);

test('any regimen of up to 8 clock times fits, with every dose answered early', () => {
  const clocks = fc.constantFrom(
    '00:00',
    '01:30',
    '08:00',
    '09:00',
    '12:30',
    '16:00',
    '20:00',
    '23:45',
  );
  const weekdays = fc.oneof(
    fc.constant(EVERY_WEEKDAY),
    fc.subarray(EVERY_WEEKDAY, { minLength: 1 }),
  );
  const regimen = fc.array(
    fc.record({ times: fc.uniqueArray(clocks, { minLength: 1 }), weekdays }),
    { minLength: 1, maxLength: 8 },
  );
  fc.assert(
    fc.property(regimen, fc.boolean(), (medications, namesInReminders) => {
      let diary = diaryWith({ settings: { namesInReminders } });
      for (const [index, { times, ...changes }] of medications.entries())
        diary = withMedication(diary, MONDAY, times, { id: `M${index}`, ...changes });
      for (const { key } of dosesIn(diary, { from: '2027-01-04', to: '2027-01-04' }, at(MONDAY)))
        diary = withAnswer(diary, MONDAY, key);
      const { reminders, coveredUntil } = planAt(diary);
      expect([reminders.length < 64, coveredUntil]).toEqual([true, null]);
      expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
    }),
    seeded(100),
  );
});
