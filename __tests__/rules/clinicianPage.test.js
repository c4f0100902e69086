import * as fc from 'fast-check';

import { FIGURE_SECTIONS } from '../../src/domain/records/settings';
import { EVERY_WEEKDAY, shiftDate } from '../../src/domain/time/days';
import { activity, crash, rating, seeded, stamp } from '../support/diaries';
import { printed, rated, textOf, TODAY, under } from '../support/periods';

const FIRST = '2027-01-11';
const dateOf = (index) => shiftDate(FIRST, index);
const page = (lists, choices) =>
  printed(lists, { reader: 'clinician', firstPageOnly: true, ...choices });
const without = (section) => ({ sections: FIGURE_SECTIONS.filter((other) => other !== section) });
const spent = (costs) => costs.map((cost, index) => activity(dateOf(index), cost));
const LOGGED = { symptomEntries: rated(FIRST, [4, 4, 4, 8, 8, 8, 6]) };

const medication = (name, rest) => ({
  id: name,
  name,
  dose: '5 mg',
  times: ['08:00'],
  weekdays: EVERY_WEEKDAY,
  active: true,
  since: stamp('2027-01-01 07:00'),
  ...rest,
});
const answer = (medicationId, date, status, time = '08:00') => ({
  id: `${medicationId} ${date} ${time}`,
  medicationId,
  slot: time,
  scheduledAt: stamp(`${date} ${time}`),
  status,
});
const asNeeded = (medicationId, date, time) => ({
  ...answer(medicationId, date, 'taken', time),
  slot: undefined,
  asNeeded: true,
});

describe('on random weeks', () => {
  const NAMES = ['Messages', 'Stairs', 'Wash hair'];
  const day = fc.record({
    done: fc.array(fc.constantFrom(...NAMES), { maxLength: 4 }),
    fatigue: fc.array(fc.integer({ min: 4, max: 10 }), { maxLength: 2 }),
    inCrash: fc.boolean(),
    status: fc.constantFrom('taken', 'skipped', 'missed', 'missed'),
    extra: fc.nat(3),
  });
  const total = (values) => values.reduce((a, b) => a + b, 0);
  const listsOf = (days) => {
    const each = (make) => days.flatMap((one, index) => make(one, dateOf(index)));
    return {
      activityEntries: [
        activity('2027-01-01', 1),
        ...each(({ done }, date) => done.map((name) => activity(date, 2, name))),
      ],
      symptomEntries: each(({ fatigue }, date) => fatigue.map((value) => rating(date, value))),
      crashes: each(({ inCrash }, date) =>
        inCrash ? crash(`${date} 09:00`, `${date} 20:00`) : [],
      ),
      medications: [medication('A'), medication('B', { times: [] })],
      doseEvents: each(({ status, extra }, date) => [
        answer('A', date, status),
        ...['10:00', '12:00', '14:00'].slice(0, extra).map((time) => asNeeded('B', date, time)),
      ]),
    };
  };
  const holds = (check) =>
    fc.assert(
      fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), (days) => {
        check(days, page(listsOf(days)));
      }),
      seeded(60),
    );

  test('days in a crash, and days with fatigue that rounds to 7 or more, are counted', () =>
    holds((days, html) => {
      const ratedDays = days.filter(({ fatigue }) => fatigue.length);
      const high = ratedDays.filter(
        ({ fatigue }) => Math.round(total(fatigue) / fatigue.length) >= 7,
      );
      const inCrash = days.filter((one) => one.inCrash).length;
      expect(textOf(html)).toContain(`${high.length} of ${ratedDays.length} rated days`);
      expect(textOf(html)).toContain(inCrash ? `${inCrash} of 7 days in` : 'No crash was logged');
    }));

  test('an activity counts once a day, out of the logged days in a crash and outside one', () =>
    holds((days, html) => {
      const logged = days.filter(({ done, fatigue }) => done.length + fatigue.length);
      const groups = [false, true]
        .map((inCrash) => logged.filter((one) => one.inCrash === inCrash))
        .filter(({ length }) => length);
      const expected = NAMES.filter((name) => days.some(({ done }) => done.includes(name))).map(
        (name) => {
          const cell = (group) =>
            `${group.filter(({ done }) => done.includes(name)).length} of ${group.length}`;
          return [name, ...groups.map(cell)].join('|');
        },
      );
      const { rows, paragraphs } = under('Logged days with each activity', html);
      expect(rows.slice(1).sort()).toEqual(expected);
      expect(paragraphs).toEqual(['Not logged does not mean not done.']);
    }));

  test('the halves are compared only when both have spoons, which leave out today', () =>
    holds((days, html) => {
      const cell = (values) =>
        `${(Math.round((total(values) / values.length) * 10) / 10).toFixed(1)} (${values.length})`;
      const spoons = [days.slice(0, 3), days.slice(3, 6)].map((half) =>
        half.map(({ done }) => done.length * 2).filter(Boolean),
      );
      const fatigue = [days.slice(0, 3), days.slice(3)].map((half) =>
        half
          .filter((one) => one.fatigue.length)
          .map((one) => total(one.fatigue) / one.fatigue.length),
      );
      const isComparable = spoons.every(({ length }) => length >= 2);
      expect(html.includes('First half')).toBe(isComparable);
      if (!isComparable) return;
      const ratings = fatigue.map((half) => (half.length >= 2 ? cell(half) : 'too few days'));
      expect(under('First half, second half', html).rows).toEqual([
        '|11–13 Jan|14–17 Jan',
        `Spoons used|${spoons.map(cell).join('|')}`,
        ...(fatigue.some(({ length }) => length >= 2) ? [`Fatigue|${ratings.join('|')}`] : []),
      ]);
    }));

  test('doses are counted, and adherence means little when most have no answer', () =>
    holds((days, html) => {
      const [taken, skipped, missed] = ['taken', 'skipped', 'missed'].map(
        (status) => days.filter((one) => one.status === status).length,
      );
      const extras = days.map(({ extra }) => extra).filter(Boolean);
      const { rows, paragraphs } = under('Medications', html);
      expect(rows[1]).toBe(`A 5 mg|08:00, every day|${taken}|${skipped}|${missed}`);
      expect(rows[2]).toMatch(new RegExp(`; ${total(extras)} doses? on ${extras.length} day`));
      expect(rows[2].match(/at most (\d)/)?.[1] ?? '1').toBe(
        `${extras.length > 1 ? Math.max(...extras) : 1}`,
      );
      expect(paragraphs[0]).toContain(
        `${missed} with no answer. Adherence is ${Math.round((taken * 100) / 7)}%`,
      );
      expect(paragraphs[0].includes('means little')).toBe(missed >= 4);
    }));
});

test('a budget that fell from 12 to 4 is told as that, with its date', () => {
  const pastDefaultBudgets = [{ until: '2027-01-13', budget: 12 }];
  const html = page({ ...LOGGED, pastDefaultBudgets, settings: { defaultBudget: 4 } });
  expect(textOf(html)).toMatch(/12 → 4 daily spoon budget, since 1[34] Jan/);
});

test('with spoons unticked, fatigue is not compared between halves', () => {
  const lists = { ...LOGGED, activityEntries: spent([9, 9, 9, 3, 3, 3]) };
  expect(under('First half, second half', page(lists)).rows).toContain('Fatigue|4.0 (3)|7.5 (4)');
  expect(under('Daily averages', page(lists, without('budget'))).rows).toEqual([
    '|Whole period',
    'Fatigue|6.0 (7)',
  ]);
});

test('rest is not listed as something done, and a rough total is marked', () => {
  const html = page({
    activityEntries: [activity(FIRST, 0, 'Rest'), activity(FIRST, 2)],
    dayNotes: [{ date: dateOf(1), roughTotal: 6 }],
  });
  expect(under('Logged days with each activity', html).rows).toEqual(['|Days', 'Stairs|1 of 2']);
  expect(under('Daily averages', html).rows[1]).toBe('Spoons used|about 4.0 (2)');
});

test('lying 67 and standing 126 are kept apart, with the rise', () => {
  const pulse = (date, time, value, posture) => ({
    ...rating(date, value, 'heartRate'),
    at: stamp(`${date} ${time}`),
    posture,
  });
  const pair = [pulse(FIRST, '09:00', 67, 'lying'), pulse(FIRST, '09:10', 126, 'standing')];
  const more = [pulse(TODAY, '09:00', 71, 'lying'), pulse(TODAY, '09:05', 112, 'standing')];
  const said = (symptomEntries) => under('Heart rate', page({ symptomEntries })).paragraphs[0];
  expect(said(pair)).toBe(
    'Lying 67 bpm (1 reading). Standing 126 bpm (1 reading). ' +
      'From lying to standing: +59 bpm, in 1 pair of readings.',
  );
  expect(said([...pair, ...more])).toContain('typically +50 bpm (41 to 59), in 2 pairs');
});

test('what was not logged has no heading or chart', () => {
  const html = page({ crashes: [crash(`${FIRST} 09:00`, `${FIRST} 20:00`)] });
  expect(html).not.toMatch(/<h2|<svg|<table/);
});

describe('medications', () => {
  const many = (count, rest) =>
    Array.from({ length: count }, (_, index) => medication(`M${index + 10}`, rest));

  test('a dose change is named under the chart and beside the schedule', () => {
    const changed = stamp('2027-01-14 07:00');
    const before = medication('A', { dose: '2.5 mg', until: changed });
    const lists = {
      ...LOGGED,
      pastSchedules: [{ ...before, medicationId: 'A', order: 0 }],
      medications: [
        medication('A', { since: changed }),
        medication('B', { active: false, until: stamp('2027-01-16 07:00') }),
      ],
    };
    expect(textOf(page(lists))).toContain('▲ 14 Jan, A: 2.5 mg → 5 mg. ▲ 16 Jan, B: Stopped.');
    expect(under('Medications', page(lists)).rows.slice(1)).toEqual([
      'A 5 mg|08:00, every day; was 2.5 mg before 14 Jan|0|0|7',
      'B 5 mg (stopped 16 Jan)|08:00, every day|0|0|5',
    ]);
    expect(page(lists, without('adherence'))).not.toMatch(/▲|5 mg/);
  });

  test('twelve are listed, and more point only to pages that are there', () => {
    const listed = (count, choices) =>
      under('Medications', page({ ...LOGGED, medications: many(count) }, choices));
    expect(listed(12).rows).toHaveLength(13);
    expect(listed(12).paragraphs[0]).not.toContain('Not listed');
    expect(listed(14).paragraphs[0]).toContain('2 more current medications. Ask the patient');
    expect(listed(14, { firstPageOnly: false }).paragraphs[0]).toContain('See “Medications and');
  });

  test.each(['slow release ', '散歩', '🥄'])('at every limit, nothing of "%s" is cut', (unit) => {
    const text = (length, end) => `${[...unit.repeat(length)].slice(0, length - 2).join('')}${end}`;
    const times = Array.from({ length: 24 }, (_, hour) => `${`${hour}`.padStart(2, '0')}:00`);
    const medications = many(12, { times }).map((one, index) => ({
      ...one,
      name: text(60, index + 10),
      dose: text(60, 'mg'),
    }));
    const toDiscuss = text(400, 'zz');
    const html = page({ ...LOGGED, medications }, { toDiscuss, name: text(60, 'yy') });
    const words = textOf(html);
    for (const { name, dose } of medications) {
      expect(words).toContain(`${name} ${dose}: 24 times every day`);
    }
    expect(words).toContain(toDiscuss);
    expect(words.includes('Left off for room: the chart')).toBe(!html.includes('<svg'));
  });

  test('a lost list is not printed as an empty one', () => {
    const html = page({ ...LOGGED, gaps: [{ collection: 'medications' }] });
    expect(textOf(html)).toContain('The list of medications could not be read.');
  });
});
