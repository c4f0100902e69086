// What an edit does to the doses around it.
import { adherenceOf } from '../../src/domain/medications/adherence';
import { dosesIn, isOpen } from '../../src/domain/medications/doses';
import { nextDosesIfSaved, soonAfterTaken } from '../../src/domain/medications/draftPreview';
import { medicationEdits } from '../../src/domain/medications/medications';
import { rangeAround } from '../../src/domain/time/days';
import { clockRepairEdits } from '../../src/domain/time/wrongClock';
import {
  at,
  diaryWith,
  edited,
  medicationDraft,
  withAnswer,
  withMedication,
} from '../support/diaries';

// Times are written as a day of January 2027 and a clock time. The 4th is a Monday.
const time = (text) => `2027-01-${text}`;
const date = (day) => `2027-01-${day}`;
const SNOOZE = { status: 'snoozed', minutes: 30 };
const EVERY_THIRD = { cycle: { on: 1, off: 2 } };

const save = (when, times, changes) => (diary) => withMedication(diary, time(when), times, changes);
const answer = (when, due, given) => (diary) => {
  const doses = dosesIn(diary, rangeAround(date(due.slice(0, 2)), 0, 0), at(time(when)));
  const { key } = doses.find((dose) => dose.time === due.slice(3));
  return withAnswer(diary, time(when), key, given);
};
const take = (due, when = due) => answer(when, due);
const after = (...steps) => steps.reduce((diary, step) => step(diary), diaryWith());
afterEach(() => setTimeZone());
const taking = (times, changes) => save('01 00:00', times, changes);

const textOf = (dose) => `${dose.date.slice(8)} ${dose.time}`;
const dosesOf = (diary, from, to, now = '04 00:00') =>
  dosesIn(diary, { from: date(from), to: date(to) }, at(time(now)));
const listed = (diary, from = '04', to = '06') => dosesOf(diary, from, to).map(textOf).join(', ');
afterEach(() => setTimeZone());

describe('a moved time', () => {
  test.each([
    [
      '23:30 moved to 00:30 in the afternoon is due once that night',
      [taking(['23:30']), save('04 14:00', ['00:30'])],
      '05 00:30, 06 00:30',
    ],
    [
      '22:00 taken and then moved to midnight is not due again that night',
      [taking(['22:00']), take('04 22:00'), save('04 22:05', ['00:00'])],
      '04 22:00, 06 00:00',
    ],
    [
      '23:30 taken early and then moved to 00:30 is not due again',
      [taking(['23:30']), take('04 23:30', '04 21:00'), save('04 21:05', ['00:30'])],
      '04 23:30, 06 00:30',
    ],
    [
      '00:30 taken and then moved to 23:30 is due that evening',
      [taking(['00:30']), take('04 00:30'), save('04 00:40', ['23:30'])],
      '04 00:30, 04 23:30, 05 23:30, 06 23:30',
    ],
    [
      '00:30 with no answer, moved to 23:30, is still due that evening',
      [taking(['00:30']), save('04 14:00', ['23:30'])],
      '04 00:30, 04 23:30, 05 23:30, 06 23:30',
    ],
    [
      '00:30 moved to 23:30 just after that has passed keeps its old time once',
      [taking(['00:30']), save('04 23:45', ['23:30'])],
      '04 00:30, 05 00:30, 05 23:30, 06 23:30',
    ],
    [
      'moved by 12 hours keeps its date, going later',
      [taking(['08:00']), take('04 08:00'), save('04 09:00', ['20:00'])],
      '04 08:00, 05 20:00, 06 20:00',
    ],
    [
      'moved by 12 hours keeps its date, going earlier',
      [taking(['20:00']), take('04 20:00'), save('04 21:00', ['08:00'])],
      '04 20:00, 05 08:00, 06 08:00',
    ],
    [
      'moved by 12 hours before its time is not kept at the old one',
      [taking(['08:00']), save('04 07:00', ['20:00'])],
      '04 20:00, 05 20:00, 06 20:00',
    ],
    [
      'moved in small steps cannot creep up on the last dose',
      [
        taking(['08:00']),
        take('04 08:00'),
        save('04 08:10', ['01:00']),
        save('04 08:11', ['21:00']),
        save('04 08:12', ['14:00']),
      ],
      '04 08:00, 05 14:00, 06 14:00',
    ],
    [
      'moved there and back changes nothing',
      [
        taking(['00:30']),
        take('04 00:30'),
        save('04 09:00', ['23:30']),
        save('04 09:01', ['00:30']),
      ],
      '04 00:30, 05 00:30, 06 00:30',
    ],
    [
      'of a weekly dose never gives two on its day',
      [
        taking(['00:30'], { weekdays: [1] }),
        take('04 00:30'),
        save('04 00:40', ['23:30'], { weekdays: [1] }),
      ],
      '04 00:30',
    ],
    [
      'of a weekly dose keeps the old time if the new one has passed',
      [taking(['23:30'], { weekdays: [1] }), save('04 14:00', ['00:30'], { weekdays: [1] })],
      '04 23:30',
    ],
    [
      'of a weekly dose moves within its day',
      [taking(['00:30'], { weekdays: [2] }), save('04 14:00', ['23:30'], { weekdays: [2] })],
      '05 23:30',
    ],
    [
      'adds no dose on the last day of a course',
      [
        taking(['00:30'], { lastDate: date('04') }),
        save('04 14:00', ['23:30'], { lastDate: date('04') }),
      ],
      '04 00:30',
    ],
    [
      'before the first dose starts at once',
      [save('04 14:00', ['08:00']), save('04 14:01', ['15:00'])],
      '04 15:00, 05 15:00, 06 15:00',
    ],
    [
      'before the first dose keeps it, if the new time has passed',
      [save('04 14:00', ['16:00']), save('04 15:00', ['09:00'])],
      '04 16:00, 05 09:00, 06 09:00',
    ],
    [
      'before the first dose follows it across midnight',
      [save('04 13:00', ['23:30']), save('04 14:00', ['00:30'])],
      '05 00:30, 06 00:30',
    ],
  ])('%s', (_, steps, expected) => expect(listed(after(...steps))).toBe(expected));

  test('waits a day when the clocks going back would make the gap over 36 hours', () => {
    setTimeZone('Europe/London');
    const diary = withMedication(
      withMedication(diaryWith(), '2027-10-28 00:00', ['08:00']),
      '2027-10-30 09:00',
      ['19:30'],
    );
    const doses = dosesIn(diary, { from: '2027-10-30', to: '2027-11-01' }, 0);
    expect(doses.map(textOf)).toEqual(['30 08:00', '31 08:00', '01 19:30']);
  });

  test('keeps its slot, unless that would give the slot two doses on one date', () => {
    const slotsAfter = (from, to) =>
      after(taking([from]), save('04 14:00', [to])).medications[0].slots;
    expect(slotsAfter('23:30', '00:30')).toEqual(['23:30']);
    expect(slotsAfter('00:30', '23:30')).toEqual(['00:30..1']);
  });

  test('made on a clock that was ahead does not double a dose once the clock is right', () => {
    const ahead = withMedication(after(taking(['22:00']), take('04 22:00')), '2028-03-01 12:00', [
      '00:00',
    ]);
    const reading = { now: at(time('04 22:30')), today: date('04'), months: ['2027-01'] };
    expect(listed(edited(ahead, clockRepairEdits(ahead, reading)))).toBe('04 22:00, 06 00:00');
  });
});

describe('after the 08:00 dose is taken', () => {
  const taken = (times = ['08:00']) => [taking(times), take('04 08:00')];
  test.each([
    [
      'removing it and adding 09:00 gives no second dose',
      [...taken(), save('04 08:10', []), save('04 08:11', ['09:00'])],
      '04 08:00, 05 09:00',
    ],
    [
      'adding 09:00 and then removing it gives no second dose',
      [...taken(), save('04 08:10', ['08:00', '09:00']), save('04 08:11', ['09:00'])],
      '04 08:00, 05 09:00',
    ],
    [
      'replacing it twice gives no second dose',
      [
        ...taken(),
        save('04 08:10', []),
        save('04 08:11', ['09:00']),
        save('04 08:12', []),
        save('04 08:13', ['10:00']),
      ],
      '04 08:00, 05 10:00',
    ],
    [
      'pausing and resuming at 09:00 gives no second dose',
      [...taken(), save('04 08:10', ['08:00'], { state: 'paused' }), save('04 08:11', ['09:00'])],
      '04 08:00, 05 09:00',
    ],
    [
      'starting a cycle today at 09:00 gives no second dose',
      [...taken(), save('04 08:10', ['09:00'], { ...EVERY_THIRD, firstDate: date('04') })],
      '04 08:00',
    ],
    [
      'replacing both times holds back only the morning',
      [...taken(['08:00', '20:00']), save('04 08:10', []), save('04 08:11', ['09:00', '19:00'])],
      '04 08:00, 04 19:00, 05 09:00, 05 19:00',
    ],
    [
      'adding an evening time gives a dose that evening',
      [...taken(), save('04 08:10', ['08:00', '18:00'])],
      '04 08:00, 04 18:00, 05 08:00, 05 18:00',
    ],
    [
      'removing it leaves the afternoon dose, also on the first day',
      [save('04 07:00', ['08:00', '14:00']), take('04 08:00'), save('04 08:10', ['14:00'])],
      '04 08:00, 04 14:00, 05 14:00',
    ],
    [
      'going down to one time, typed in the evening row, gives no second dose',
      [
        ...taken(['08:00', '20:00']),
        (diary) => edited(diary, editsOfRows(diary, [{ slot: '20:00', text: '09:00' }])),
      ],
      '04 08:00, 05 09:00',
    ],
  ])('%s', (_, steps, expected) => expect(listed(after(...steps), '04', '05')).toBe(expected));

  function editsOfRows(diary, times) {
    return medicationEdits(diary, medicationDraft('A', [], { times }), at(time('04 08:10')));
  }

  test('taking the answer back after an edit leaves the dose due', () => {
    const diary = after(
      ...taken(),
      save('04 08:10', ['09:00']),
      answer('04 08:20', '04 08:00', { status: 'pending' }),
    );
    expect(dosesOf(diary, '04', '04', '04 08:30')).toMatchObject([
      { time: '08:00', status: 'pending' },
    ]);
  });
});

describe('a new time follows the right removed one', () => {
  const removed = (times, when) => [taking(times), save(when, [])];
  test.each([
    [
      'the nearest of two new times, not the first',
      [...removed(['20:00'], '04 20:10'), save('04 20:11', ['07:00', '21:00'])],
      '05 07:00, 05 21:00',
      '04 20:00',
    ],
    [
      'the nearest across midnight',
      [...removed(['23:30'], '04 23:40'), save('04 23:41', ['00:30', '09:00'])],
      '05 09:00',
      '04 23:30',
    ],
  ])('%s', (_, [start, ...steps], expected, taken) => {
    expect(listed(after(start, take(taken), ...steps), '04', '05')).toBe(`${taken}, ${expected}`);
  });

  test('also when the new time was itself in use yesterday', () => {
    const diary = after(
      ...removed(['09:00'], '03 22:00'),
      save('03 22:01', ['08:00']),
      take('04 08:00'),
      save('04 08:10', []),
      save('04 08:11', ['09:00']),
    );
    expect(listed(diary, '04', '05')).toBe('04 08:00, 05 09:00');
  });

  test('one dose holds back one new time only', () => {
    const diary = after(
      taking(['08:00']),
      take('04 08:00'),
      save('04 08:10', []),
      save('04 08:11', ['09:00', '18:00']),
    );
    expect(listed(diary, '04', '04')).toBe('04 08:00, 04 18:00');
  });

  test('a time that was there all along follows none', () => {
    const diary = after(
      taking(['14:00']),
      save('04 07:00', ['08:00', '14:00']),
      take('04 08:00'),
      save('04 08:10', ['14:00']),
    );
    expect(listed(diary, '04', '04')).toBe('04 08:00, 04 14:00');
  });
});

test('an edit in the repeated hour of autumn counts at its true moment', () => {
  setTimeZone('Europe/London');
  const now = Date.parse('2027-10-31T01:10:00Z');
  const diary = edited(
    diaryWith(),
    medicationEdits(diaryWith(), medicationDraft('A', ['01:30']), now),
  );
  expect(dosesIn(diary, rangeAround('2027-10-31', 0, 1), now).map(textOf)).toEqual(['01 01:30']);
});

test('a dose moved to this very minute is due', () => {
  expect(listed(after(taking(['16:00']), save('04 15:00', ['15:00'])), '04', '04')).toBe(
    '04 15:00',
  );
});

test('a cycle moved a few hours later keeps no old time', () => {
  const cycle = { cycle: { on: 1, off: 1 }, firstDate: date('01') };
  expect(listed(after(taking(['08:00'], cycle), save('04 14:00', ['12:00'], cycle)))).toBe(
    '05 12:00',
  );
});

describe('an open dose', () => {
  const snoozed = [taking(['08:00']), answer('04 08:05', '04 08:00', SNOOZE)];

  test.each([
    ['stopping', ['08:00'], { state: 'stopped' }],
    ['pausing', ['08:00'], { state: 'paused' }],
    ['stopping with a new dose', ['08:00'], { state: 'stopped', dose: '1 mg' }],
    ['removing its time', [], {}],
    ['removing its weekday', ['08:00'], { weekdays: [3] }],
    ['ending the course the day before', ['08:00'], { lastDate: date('03') }],
  ])('is withdrawn with its snooze by %s, and is not missed', (_, times, changes) => {
    const diary = after(...snoozed, save('04 08:10', times, changes));
    expect(diary.doseEvents).toEqual([]);
    expect(listed(diary, '03', '05')).toBe('03 08:00');
    expect(adherenceOf(dosesOf(diary, '01', '05', '20 00:00')).missed).toBe(3);
  });

  test('stays withdrawn through later saves and a resume', () => {
    const diary = after(
      ...snoozed,
      save('04 08:10', ['08:00'], { state: 'paused' }),
      save('04 08:11', ['08:00'], { state: 'stopped' }),
    );
    expect(listed(diary)).toBe('');
    expect(listed(save('04 21:00', ['08:00'])(diary))).toBe('05 08:00, 06 08:00');
  });

  test('from last night is withdrawn too, but not once it has lapsed', () => {
    const stoppedAt = (when) =>
      listed(after(taking(['20:00']), save(when, ['20:00'], { state: 'stopped' })));
    expect([stoppedAt('05 07:59'), stoppedAt('05 08:00')]).toEqual(['', '04 20:00']);
  });

  test('takes a new name and dose, snoozed or not, while answered and missed ones keep theirs', () => {
    const times = ['02:00', '08:00', '12:00', '14:00'];
    const diary = after(
      taking(times),
      take('04 08:00'),
      answer('04 12:05', '04 12:00', SNOOZE),
      save('04 14:00', times, { name: 'B', dose: '2 mg' }),
    );
    expect(
      dosesOf(diary, '04', '04', '04 14:00').map(
        (dose) => `${dose.name} ${dose.dose} ${dose.status}`,
      ),
    ).toEqual(['A 5 mg missed', 'A 5 mg taken', 'B 2 mg snoozed', 'B 2 mg pending']);
  });

  test('stays due when its time is moved, and switching reminders off changes nothing', () => {
    const diary = after(
      ...snoozed,
      save('04 08:10', ['09:00']),
      save('04 08:11', ['09:00'], { remindersOff: true }),
    );
    expect(dosesOf(diary, '04', '05', '04 08:20').filter(isOpen).map(textOf)).toEqual([
      '04 08:00',
      '05 09:00',
    ]);
  });
});

test("a medication added at noon can include this morning's dose, but an edit cannot", () => {
  const earlier = { includesEarlierToday: true };
  expect(listed(after(save('04 12:00', ['08:00'])), '03', '04')).toBe('');
  expect(listed(after(save('04 12:00', ['08:00'], earlier)), '03', '04')).toBe('04 08:00');
  expect(listed(after(taking([]), save('04 12:00', ['08:00'], earlier)), '03', '04')).toBe('');
});

describe('before saving', () => {
  const ask = (question, diary, when, times, changes) =>
    question(diary, medicationDraft('A', times, changes, diary.medications[0]), at(time(when)));

  test.each([
    [
      'a nameless new one',
      [],
      ['08:00', '20:00'],
      { name: '' },
      ['04 20:00', '05 08:00', '05 20:00'],
    ],
    [
      'a time moved across midnight',
      [taking(['23:30'])],
      ['00:30'],
      {},
      ['05 00:30', '06 00:30', '07 00:30'],
    ],
    ['one that is due', [taking(['08:00'])], ['09:00'], {}, ['04 08:00', '05 09:00', '06 09:00']],
    [
      'a cycle that starts later',
      [],
      ['08:00'],
      { cycle: { on: 1, off: 9 }, firstDate: date('10') },
      ['10 08:00', '20 08:00', '30 08:00'],
    ],
    ['a course about to end', [], ['08:00'], { lastDate: date('05') }, ['05 08:00']],
    ['a paused one', [], ['08:00'], { state: 'paused' }, []],
    ['a faulty time', [], ['soon'], {}, undefined],
  ])('the next doses are known for %s', (_, steps, times, changes, expected) => {
    expect(ask(nextDosesIfSaved, after(...steps), '04 14:00', times, changes)?.map(textOf)).toEqual(
      expected,
    );
  });

  const patch = (day) => ({ ...EVERY_THIRD, firstDate: date(day) });
  test.each([
    ['a second time an hour later', ['08:00'], {}, ['08:00', '09:00'], {}, '04 09:00'],
    ['a move to that evening', ['08:00'], {}, ['21:00'], {}, '04 21:00'],
    [
      'a patch that was daily, restarted tomorrow',
      ['08:00'],
      {},
      ['08:00'],
      patch('05'),
      '05 08:00',
    ],
    [
      "a cycle's first date moved by a day",
      ['08:00'],
      patch('04'),
      ['08:00'],
      patch('05'),
      '05 08:00',
    ],
    [
      'a weekly dose moved to two days on',
      ['08:00'],
      { weekdays: [1] },
      ['08:00'],
      { weekdays: [3] },
      '06 08:00',
    ],
    [
      'a time inside the prescribed gap',
      ['08:00'],
      {},
      ['08:00', '16:00'],
      { gapMinutes: 600 },
      '04 16:00',
    ],
    ['an evening time', ['08:00'], {}, ['08:00', '16:00'], {}, undefined],
    ['a move by an hour', ['08:00'], {}, ['07:00'], {}, undefined],
    [
      'a new dose text on close times',
      ['08:00', '09:00'],
      {},
      ['08:00', '09:00'],
      { dose: '1 mg' },
      undefined,
    ],
    ['a patch counted from today', ['08:00'], {}, ['08:00'], patch('04'), undefined],
  ])(
    'a question after 08:00 is taken, or none, for %s',
    (_, times, changes, newTimes, newChanges, expected) => {
      const diary = after(taking(times, changes), take('04 08:00'));
      const soon = ask(soonAfterTaken, diary, '04 08:10', newTimes, newChanges);
      expect(soon ? textOf(soon.next) : undefined).toBe(expected);
      if (soon) expect(soon.takenAt).toBe(at(time('04 08:00')));
    },
  );
});
